/** Just over the 1 ms within which `Decoder` selects a frame. */
const FRAME_EXCLUSION_SEC = 0.002;

/** Resolves with the presentation time of the frame that is on screen at `timeSec`. */
export type FrameProbe = (timeSec: number) => Promise<number>;

export function findPreviousFrame(probeFrame: FrameProbe, frameSec: number): Promise<number> {
  return probeFrame(Math.max(0, frameSec - FRAME_EXCLUSION_SEC));
}

/**
 * The first frame after `frameSec`, or `frameSec` if there is none up to `lastSec`. Frames are
 * unevenly spaced at a variable or limited rate, so `meanFrameDurationSec` is only a first guess.
 */
export async function findNextFrame(
  probeFrame: FrameProbe,
  frameSec: number,
  meanFrameDurationSec: number,
  lastSec: number,
): Promise<number> {
  let laterSec = frameSec;
  let probeSec = frameSec;
  for (let stepSec = 1.5 * meanFrameDurationSec; laterSec <= frameSec; stepSec *= 2) {
    if (probeSec >= lastSec) {
      return frameSec;
    }
    probeSec = Math.min(frameSec + stepSec, lastSec);
    laterSec = await probeFrame(probeSec);
  }

  let earlierSec = await findPreviousFrame(probeFrame, laterSec);
  while (earlierSec > frameSec && earlierSec < laterSec) {
    laterSec = earlierSec;
    earlierSec = await findPreviousFrame(probeFrame, laterSec);
  }
  return laterSec;
}

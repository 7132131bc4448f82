export const MICROSECONDS_PER_SEC = 1_000_000;

/** Switches the time base to microseconds, and prints each timestamp to file descriptor 3. */
export const FRAME_TIME_FILTERS = [
  'settb=AVTB',
  // `print` skips a frame that has no metadata.
  'metadata=mode=add:key=logged:value=1',
  "metadata=mode=print:key=logged:file='pipe\\:3'",
];

/** Reads what `FRAME_TIME_FILTERS` printed, as seconds. */
export function parseFrameTimes(log: string): number[] {
  return Array.from(
    log.matchAll(/ pts:(-?\d+)/g),
    (match) => Number(match[1]) / MICROSECONDS_PER_SEC,
  );
}

/**
 * The positions to seek to, in turn, until decoding starts at or before the frame that is on screen
 * at `timeSec`. With a variable frame rate, a seek can land on a later key frame, and that frame
 * can be arbitrarily old. The last position is 0.
 */
export function listSeekTimes(timeSec: number): number[] {
  const leadsSec = [0, 2, 30, Infinity];
  return [...new Set(leadsSec.map((leadSec) => Math.max(0, timeSec - leadSec)))];
}

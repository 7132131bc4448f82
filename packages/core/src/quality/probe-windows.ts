import type { TimeRange, VideoPlan } from '@pare/contracts';
import { spreadSampleTimes } from '@pare/formats';

import { scaleProgress } from '../pipeline/progress';
import {
  estimateAutoBitrate,
  getBitrateFactor,
  countPixels,
  MIN_VIDEO_BITS_PER_SEC,
} from '../planning';
import { clamp, computeMean, toLogDistortion } from './interpolation';
import { scoreFrames } from './score-video';
import type { SearchContext } from './search-types';

/** The change of `toLogDistortion` per unit of log bitrate, for typical camera footage. */
export const DISTORTION_SLOPE = -0.8;

/** Rate control has not settled in a shorter window. */
const WINDOW_DURATION_SEC = 2;
const SOURCE_SEC_PER_WINDOW = 15;
const MAX_WINDOW_COUNT = 12;
const SAMPLES_PER_WINDOW = 6;

export function clampBitrate(bitsPerSec: number, ceiling: VideoPlan): number {
  return Math.round(
    clamp(bitsPerSec, { min: MIN_VIDEO_BITS_PER_SEC, max: ceiling.videoBitsPerSec }),
  );
}

export function countWindows({ source }: VideoPlan): number {
  return Math.min(MAX_WINDOW_COUNT, Math.round(source.durationSec / SOURCE_SEC_PER_WINDOW));
}

/** Each window starts exactly on a frame, so that its timestamps map back onto the source's. */
async function planWindows(
  { decoder, sourceUri }: SearchContext,
  ceiling: VideoPlan,
): Promise<TimeRange[]> {
  const windowCount = countWindows(ceiling);
  if (windowCount === 0) return [];
  const partSec = ceiling.source.durationSec / windowCount;
  const frames = await decoder.sampleFrames({
    uri: sourceUri,
    timesSec: Array.from(
      { length: windowCount },
      (_, index) => (index + 0.5) * partSec - WINDOW_DURATION_SEC / 2,
    ),
    scaledSize: { width: 16, height: 16 },
    regions: null,
    pixelFormat: 'luma',
  });
  return frames.map(({ timeSec }) => ({
    // Rounded down, so that no rounding in the encoder puts the start after the frame.
    startSec: Math.floor(timeSec * 2000) / 2000,
    durationSec: WINDOW_DURATION_SEC,
  }));
}

/**
 * Predicts the bitrate at which the whole video meets the target. Each window is encoded once, at
 * the best guess so far: in the same time, more windows tell more than repeats of the same ones.
 */
export async function probeWindows(context: SearchContext, ceiling: VideoPlan): Promise<number> {
  const { runner, targetScore, onProgress } = context;
  const bitrateFactor = getBitrateFactor(
    countPixels(ceiling.displaySize),
    ceiling.framesPerSec,
    ceiling.codec,
  );
  let videoBitsPerSec = clampBitrate(estimateAutoBitrate(targetScore, bitrateFactor), ceiling);

  const windows = await planWindows(context, ceiling);
  // Each window's distortion, extrapolated to 1 bit per second. They average as scores do.
  const difficulties: number[] = [];
  for (const [index, timeRange] of windows.entries()) {
    const plan: VideoPlan = { ...ceiling, videoBitsPerSec, timeRange, audio: { mode: 'none' } };
    const { uri } = await runner.runPlan(
      plan,
      scaleProgress(onProgress, index / windows.length, (index + 1) / windows.length),
    );
    const timesSec = spreadSampleTimes(WINDOW_DURATION_SEC, SAMPLES_PER_WINDOW);
    const samples = await scoreFrames(context, { plan, uri }, timesSec);
    await runner.removeFiles();

    const logDistortion = toLogDistortion(computeMean(samples.map(({ score }) => score)));
    difficulties.push(Math.exp(logDistortion - DISTORTION_SLOPE * Math.log(videoBitsPerSec)));
    const logBitrate =
      (toLogDistortion(targetScore) - Math.log(computeMean(difficulties))) / DISTORTION_SLOPE;
    videoBitsPerSec = clampBitrate(Math.exp(logBitrate), ceiling);
  }
  return videoBitsPerSec;
}

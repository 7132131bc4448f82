import type { TimeRange, VideoPlan } from '@pare/contracts';
import { type FrameQuality, getScore, spreadSampleTimes } from '@pare/formats';

import { scaleProgress } from '../pipeline/progress';
import {
  estimateAutoBitrate,
  getBitrateFactor,
  countPixels,
  MIN_VIDEO_BITS_PER_SEC,
} from '../planning';
import { measureHeadroom, scaleLostPoints } from './headroom';
import { clamp, computeMean } from './interpolation';
import { measureFrames } from './score-video';
import type { SearchContext } from './search-types';

/** Lost points fall with this power of the bitrate, for typical camera footage. */
export const HEADROOM_PER_LOG_BITRATE = 0.8;

const WINDOW_DURATION_SEC = 2;
/** Until rate control settles, frames score up to ten points lower than in a long encode. */
const SETTLING_SEC = 0.8;
const SOURCE_SEC_PER_WINDOW = 15;
const MAX_WINDOW_COUNT = 12;
const SAMPLES_PER_WINDOW = 6;
const SAMPLE_TIMES_SEC = spreadSampleTimes(
  WINDOW_DURATION_SEC - SETTLING_SEC,
  SAMPLES_PER_WINDOW,
).map((timeSec) => SETTLING_SEC + timeSec);

// In score points.
const TOLERATED_STANDARD_ERROR = 1;
const MARGIN_PER_STANDARD_ERROR = 1.6;
const MARGIN_RANGE = { min: 0, max: 3 };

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
 * Points to aim above the target. Windows that disagree say little about the scenes between them,
 * and a miss costs a second encode of the whole video.
 */
function getSafetyMargin(framesByWindow: FrameQuality[][]): number {
  if (framesByWindow.length < 2) return 0;
  const scores = framesByWindow.map((frames) => computeMean(frames.map(getScore)));
  const meanScore = computeMean(scores);
  const variance = computeMean(scores.map((score) => (score - meanScore) ** 2));
  const standardError = Math.sqrt(variance / (scores.length - 1));
  return clamp(
    (standardError - TOLERATED_STANDARD_ERROR) * MARGIN_PER_STANDARD_ERROR,
    MARGIN_RANGE,
  );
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
  if (countWindows(ceiling) === 0) return videoBitsPerSec;

  const windows = await planWindows(context, ceiling);
  // The frames of all windows so far, as they would be at `videoBitsPerSec`.
  let framesByWindow: FrameQuality[][] = [];
  const predictBitrate = (score: number): number => {
    const logStep = -measureHeadroom(framesByWindow.flat(), score) / HEADROOM_PER_LOG_BITRATE;
    return clampBitrate(videoBitsPerSec * Math.exp(logStep), ceiling);
  };

  for (const [index, timeRange] of windows.entries()) {
    const plan: VideoPlan = { ...ceiling, videoBitsPerSec, timeRange, audio: { mode: 'none' } };
    const { uri } = await runner.runPlan(
      plan,
      scaleProgress(onProgress, index / windows.length, (index + 1) / windows.length),
    );
    framesByWindow.push(await measureFrames(context, { plan, uri }, SAMPLE_TIMES_SEC));
    await runner.removeFiles();

    videoBitsPerSec = predictBitrate(targetScore);
    const lossFactor = (plan.videoBitsPerSec / videoBitsPerSec) ** HEADROOM_PER_LOG_BITRATE;
    framesByWindow = framesByWindow.map((frames) =>
      frames.map((frame) => scaleLostPoints(frame, lossFactor)),
    );
  }
  return predictBitrate(targetScore + getSafetyMargin(framesByWindow));
}

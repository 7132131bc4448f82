import { type FrameQuality, getScore } from '@pare/formats';

import { computeMean } from './interpolation';

const MAX_HEADROOM = 3;
const HEADROOM_PRECISION = 0.001;

export function scaleLostPoints(frame: FrameQuality, factor: number): FrameQuality {
  return { ...frame, lostPoints: frame.lostPoints * factor };
}

/**
 * The logarithm of the factor by which the lost points may grow until the mean score is
 * `targetScore`: negative for frames that miss it. Unlike the score, it does not level off at 100,
 * and is nearly linear in photo quality and in the logarithm of the bitrate.
 */
export function measureHeadroom(frames: FrameQuality[], targetScore: number): number {
  let low = -MAX_HEADROOM;
  let high = MAX_HEADROOM;
  while (high - low > HEADROOM_PRECISION) {
    const middle = (low + high) / 2;
    const scores = frames.map((frame) => getScore(scaleLostPoints(frame, Math.exp(middle))));
    if (computeMean(scores) >= targetScore) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}

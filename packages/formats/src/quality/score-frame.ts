import { concatBytes } from '../binary/bytes';
import { measureDetailLoss } from './detail-loss';
import { decomposePair, type Plane } from './haar';
import { measureInformationLoss } from './information-loss';
import { CROP_EDGE } from './sampling';

/** The full-range luma of the regions of one `planCrops` layout. */
export type Crops = Uint8Array[];

/** The two parts of a score. They stay apart, and unclipped, so that a search can extrapolate. */
export interface FrameQuality {
  /** The score of a perfect copy. Motion, which hides artifacts, lifts it above 100. */
  losslessScore: number;
  lostPoints: number;
}

// A least-squares fit to VMAF 0.6.1, described in docs/architecture/auto-quality.md.
const LOSSLESS_STILL_SCORE = 98.5;
const POINTS_PER_DETAIL_LOSS = 208;
const POINTS_PER_INFORMATION_LOSS = 79;
const POINTS_PER_MOTION = 0.94;
const MAX_MOTION = 14;

/** The perceptual constants are stated for video-range luma. */
const VIDEO_RANGE_PER_FULL_RANGE = 219 / 255;
const LEVEL_COUNT = 3;

/** Shares no factor with `CROP_EDGE`, so that it visits every column. */
const DIFFERENCE_STEP = 13;

/** No Haar block straddles two crops, so a stack of them can be transformed as one plane. */
function stackCrops(crops: Crops): Plane {
  return { samples: concatBytes(crops), width: CROP_EDGE, lumaPerUnit: VIDEO_RANGE_PER_FULL_RANGE };
}

function measureMeanDifference(first: Crops, second: Crops): number {
  let sum = 0;
  let count = 0;
  first.forEach((firstCrop, cropIndex) => {
    const secondCrop = second[cropIndex];
    for (let index = 0; index < firstCrop.length; index += DIFFERENCE_STEP, count++) {
      sum += Math.abs(firstCrop[index] - secondCrop[index]);
    }
  });
  return (sum / count) * VIDEO_RANGE_PER_FULL_RANGE;
}

/** Estimates VMAF, from 0 to 100. */
export function getScore({ losslessScore, lostPoints }: FrameQuality): number {
  return Math.min(100, Math.max(0, losslessScore - lostPoints));
}

export function measureStill(source: Crops, output: Crops): FrameQuality {
  const levels = decomposePair(stackCrops(source), stackCrops(output), LEVEL_COUNT);
  return {
    losslessScore: LOSSLESS_STILL_SCORE,
    lostPoints:
      POINTS_PER_DETAIL_LOSS * measureDetailLoss(levels) +
      POINTS_PER_INFORMATION_LOSS * measureInformationLoss(levels[LEVEL_COUNT - 1]),
  };
}

/**
 * `sourceFrames` are distinct neighbors in time order. `output` is compared with the one that it
 * resembles most, since a muxer may have shifted its timestamp.
 */
export function measureVideoFrame(sourceFrames: Crops[], output: Crops): FrameQuality {
  const differences = sourceFrames.map((frame) => measureMeanDifference(frame, output));
  const sourceIndex = differences.indexOf(Math.min(...differences));
  // An encoder can reproduce the still parts of a screen recording exactly.
  if (differences[sourceIndex] === 0) {
    return { losslessScore: LOSSLESS_STILL_SCORE, lostPoints: 0 };
  }

  const source = sourceFrames[sourceIndex];
  const motions = sourceFrames
    .filter((_, index) => Math.abs(index - sourceIndex) === 1)
    .map((neighbor) => measureMeanDifference(neighbor, source));
  // The smaller difference, so that a cut does not count as motion.
  const motion = motions.length > 0 ? Math.min(...motions, MAX_MOTION) : 0;
  const { losslessScore, lostPoints } = measureStill(source, output);
  return { losslessScore: losslessScore + POINTS_PER_MOTION * motion, lostPoints };
}

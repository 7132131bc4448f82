import { concatBytes } from '../binary/bytes';
import { measureDetailLoss } from './detail-loss';
import { decomposePair, type Plane } from './haar';
import { measureInformationLoss } from './information-loss';
import { CROP_EDGE } from './sampling';

/** The full-range luma of the regions of one `planCrops` layout. */
export type Crops = Uint8Array[];

// A least-squares fit to VMAF 0.6.1, described in docs/architecture/auto-quality.md.
const IDENTICAL_STILL_SCORE = 98.5;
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

function scoreFrame(source: Crops, output: Crops, motion: number): number {
  const levels = decomposePair(stackCrops(source), stackCrops(output), LEVEL_COUNT);
  const score =
    IDENTICAL_STILL_SCORE -
    POINTS_PER_DETAIL_LOSS * measureDetailLoss(levels) -
    POINTS_PER_INFORMATION_LOSS * measureInformationLoss(levels[LEVEL_COUNT - 1]) +
    POINTS_PER_MOTION * Math.min(motion, MAX_MOTION);
  return Math.min(100, Math.max(0, score));
}

/** Estimates VMAF, from 0 to 100. */
export function scoreStill(source: Crops, output: Crops): number {
  return scoreFrame(source, output, 0);
}

/**
 * Estimates VMAF, from 0 to 100. `sourceFrames` are distinct neighbors in time order, and `output`
 * is held against the one that it resembles most, since a muxer may have shifted its timestamp.
 * Motion hides artifacts. It is the smaller difference to an adjacent frame, so a cut is no motion.
 */
export function scoreVideoFrame(sourceFrames: Crops[], output: Crops): number {
  const differences = sourceFrames.map((frame) => measureMeanDifference(frame, output));
  const sourceIndex = differences.indexOf(Math.min(...differences));
  // An encoder can reproduce the still parts of a screen recording exactly.
  if (differences[sourceIndex] === 0) return IDENTICAL_STILL_SCORE;

  const source = sourceFrames[sourceIndex];
  const motions = sourceFrames
    .filter((_, index) => Math.abs(index - sourceIndex) === 1)
    .map((neighbor) => measureMeanDifference(neighbor, source));
  return scoreFrame(source, output, motions.length > 0 ? Math.min(...motions) : 0);
}

import { COMPARE_CLIP_DURATION_SEC, type QualityReport, type QualitySample } from '@pare/contracts';

import { computeMean } from './interpolation';

/** On VMAF's scale, 70 lies between "fair" and "good". The lowest Auto target is 82. */
const MIN_MEAN_SCORE = 70;
const MIN_CLIP_SCORE = 60;
const MIN_FRAME_SCORE = 35;

function getMeanScore(samples: QualitySample[]): number {
  return computeMean(samples.map(({ score }) => score));
}

/** Of the clips that Compare can center on a sample, the samples of the one that scores lowest. */
function findWeakestClip(samples: QualitySample[]): QualitySample[] {
  return samples
    .map((center) =>
      samples.filter(
        ({ timeSec }) => Math.abs(timeSec - center.timeSec) <= COMPARE_CLIP_DURATION_SEC / 2,
      ),
    )
    .reduce((weakest, clip) => (getMeanScore(clip) < getMeanScore(weakest) ? clip : weakest));
}

/** The time of a brief dip below `meanScore`, or the middle of a long one. */
function findDipCenterSec(clip: QualitySample[], meanScore: number): number {
  const weights = clip.map(({ score }) => Math.max(0, meanScore - score) ** 2);
  const meanWeight = computeMean(weights);
  if (meanWeight === 0) return clip[0].timeSec;
  return computeMean(clip.map(({ timeSec }, index) => timeSec * weights[index])) / meanWeight;
}

export function createVideoReport(samples: QualitySample[]): QualityReport {
  const meanScore = getMeanScore(samples);
  const weakestClip = findWeakestClip(samples);
  return {
    meanScore,
    samples,
    weakestTimeSec: findDipCenterSec(weakestClip, meanScore),
    isLowQuality:
      meanScore < MIN_MEAN_SCORE ||
      getMeanScore(weakestClip) < MIN_CLIP_SCORE ||
      samples.some(({ score }) => score < MIN_FRAME_SCORE),
  };
}

export function createPhotoReport(score: number): QualityReport {
  return {
    meanScore: score,
    samples: [],
    weakestTimeSec: null,
    isLowQuality: score < MIN_MEAN_SCORE,
  };
}

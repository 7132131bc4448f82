import { type PhotoPlan, throwIfCancelled } from '@pare/contracts';
import { getScore, measureStill, planCrops } from '@pare/formats';

import type { EncodedFile } from '../pipeline/plan-runner';
import { AUTO_MAX_SOURCE_SHARE, getStillBytes } from '../planning';
import { measureHeadroom } from './headroom';
import { clamp, type Point, solveForX } from './interpolation';
import { createPhotoReport } from './quality-report';
import type { SearchContext, SearchResult } from './search-types';

interface Trial {
  file: EncodedFile;
  score: number;
}

/** The score sees neither color nor banding, and both suffer at a lower quality. */
const QUALITY_RANGE = { min: 0.3, max: 1 };
const QUALITY_STEPS_PER_UNIT = 50;

const TYPICAL_QUALITY_FOR_SCORE_90 = 0.55;
const TYPICAL_QUALITY_PER_POINT = 0.04;
// Typical changes per unit of quality.
const HEADROOM_SLOPE = 3;
const LOG_BYTES_SLOPE = 3;

const CROP_COUNT = 256;
const MAX_TRIAL_COUNT = 5;
/** In points from the target score. */
const ACCEPTED_RANGE = { min: -0.5, max: 1.5 };

/** In order of precedence: within `maxBytes`, at least `minScore`, and then the fewest bytes. */
function pickBetterTrial(first: Trial, second: Trial, minScore: number, maxBytes: number): Trial {
  const [smaller, larger] =
    first.file.bytes <= second.file.bytes ? [first, second] : [second, first];
  const isLargerNeeded = smaller.score < minScore && larger.score > smaller.score;
  return isLargerNeeded && larger.file.bytes <= maxBytes ? larger : smaller;
}

function snapQuality(quality: number, round: (steps: number) => number): number {
  return clamp(round(quality * QUALITY_STEPS_PER_UNIT) / QUALITY_STEPS_PER_UNIT, QUALITY_RANGE);
}

/** Encodes at the lowest quality that meets the target, or the highest within the size cap. */
export async function searchPhotoQuality(
  { decoder, runner, sourceUri, targetScore, signal, onProgress }: SearchContext,
  plan: PhotoPlan,
): Promise<SearchResult> {
  const layout = planCrops(plan.displaySize, CROP_COUNT);
  const sampleCrops = async (uri: string): Promise<Uint8Array[]> => {
    const [frame] = await decoder.sampleFrames({
      ...layout,
      uri,
      timesSec: null,
      pixelFormat: 'luma',
    });
    throwIfCancelled(signal);
    return frame.planes;
  };
  const sourceCrops = await sampleCrops(sourceUri);
  const maxBytes = getStillBytes(plan.source) * AUTO_MAX_SOURCE_SHARE;
  const minScore = targetScore + ACCEPTED_RANGE.min;

  const headroomPoints: Point[] = [];
  const sizePoints: Point[] = [];
  let quality = snapQuality(
    TYPICAL_QUALITY_FOR_SCORE_90 + (targetScore - 90) * TYPICAL_QUALITY_PER_POINT,
    Math.round,
  );
  let best: Trial | null = null;
  for (let trialCount = 1; ; trialCount++) {
    const file = await runner.runPlan({ ...plan, quality });
    const frame = measureStill(sourceCrops, await sampleCrops(file.uri));
    const score = getScore(frame);
    best = best ? pickBetterTrial(best, { file, score }, minScore, maxBytes) : { file, score };
    await runner.removeFiles(best.file);
    onProgress(trialCount / MAX_TRIAL_COUNT);

    headroomPoints.push({ x: quality, y: measureHeadroom([frame], targetScore) });
    sizePoints.push({ x: quality, y: Math.log(file.bytes) });
    quality = Math.min(
      snapQuality(solveForX(headroomPoints, 0, HEADROOM_SLOPE), Math.ceil),
      snapQuality(solveForX(sizePoints, Math.log(maxBytes), LOG_BYTES_SLOPE), Math.floor),
    );

    const isAccepted =
      file.bytes <= maxBytes && score >= minScore && score <= targetScore + ACCEPTED_RANGE.max;
    if (isAccepted || trialCount === MAX_TRIAL_COUNT || sizePoints.some(({ x }) => x === quality)) {
      return {
        file: best.file,
        quality: createPhotoReport(best.score),
        isTargetMissed: best.score < minScore,
      };
    }
  }
}

import type { VideoPlan } from '@pare/contracts';

import { scaleProgress } from '../pipeline/progress';
import { AUTO_MAX_SOURCE_SHARE, MAX_VIDEO_OVERSHOOT } from '../planning';
import { measureHeadroom } from './headroom';
import { clamp, type Point, solveForX } from './interpolation';
import {
  clampBitrate,
  countWindows,
  HEADROOM_PER_LOG_BITRATE,
  probeWindows,
} from './probe-windows';
import { measureVideo, scoreVideo, summarizeFrames } from './score-video';
import type { SearchContext, SearchResult } from './search-types';

/** A short clip is encoded several times to get close to the target, within this much video. */
const REFINEMENT_BUDGET_SEC = 50;
const REFINING_RUN_COUNT_RANGE = { min: 1, max: 4 };
/** Further runs, for a result that misses the target. The last one is at the ceiling. */
const MAX_CORRECTIVE_RUN_COUNT = 3;

// In points from the target score.
const CLOSE_RANGE = { min: -0.4, max: 0.8 };
const MAX_SHORTFALL = 1.5;

/** Bitrates that differ by less give the same score, within the noise of rate control. */
const MIN_LOG_BITRATE_STEP = 0.02;

const WINDOW_PROGRESS_SHARE = 0.15;
const SINGLE_RUN_PROGRESS_SHARE = 0.9;

/** A point too few counts as much as this many points too many. */
const SHORTFALL_WEIGHT = 2;

function pickBetterRun(
  first: SearchResult,
  second: SearchResult,
  targetScore: number,
): SearchResult {
  if (first.isTargetMissed !== second.isTargetMissed) {
    return first.isTargetMissed ? second : first;
  }
  const measureDistance = ({ quality: { meanScore } }: SearchResult): number =>
    Math.max(meanScore - targetScore, SHORTFALL_WEIGHT * (targetScore - meanScore));
  const difference =
    measureDistance(first) - measureDistance(second) || first.file.bytes - second.file.bytes;
  return difference <= 0 ? first : second;
}

async function encodeToScore(context: SearchContext, ceiling: VideoPlan): Promise<SearchResult> {
  const { runner, targetScore, onProgress } = context;
  const refiningRunCount = clamp(
    Math.floor(REFINEMENT_BUDGET_SEC / ceiling.source.durationSec),
    REFINING_RUN_COUNT_RANGE,
  );
  const maxRunCount = refiningRunCount + MAX_CORRECTIVE_RUN_COUNT;

  let progress = countWindows(ceiling) > 0 ? WINDOW_PROGRESS_SHARE : 0;
  let videoBitsPerSec = await probeWindows(
    { ...context, onProgress: scaleProgress(onProgress, 0, progress) },
    ceiling,
  );

  const points: Point[] = [];
  let best: SearchResult | null = null;
  for (let runCount = 1; ; runCount++) {
    const plan = { ...ceiling, videoBitsPerSec };
    const progressBefore = progress;
    progress += ((1 - progress) * SINGLE_RUN_PROGRESS_SHARE) / Math.min(2, refiningRunCount);
    const file = await runner.runPlan(plan, scaleProgress(onProgress, progressBefore, progress));
    const frames = await measureVideo(context, { plan, uri: file.uri });
    const quality = summarizeFrames(frames);
    const excess = quality.meanScore - targetScore;
    const run = { file, quality, isTargetMissed: excess < -MAX_SHORTFALL };
    best = best ? pickBetterRun(best, run, targetScore) : run;
    await runner.removeFiles(best.file);

    const isClose = excess >= CLOSE_RANGE.min && excess <= CLOSE_RANGE.max;
    if (isClose || (runCount >= refiningRunCount && !best.isTargetMissed)) return best;

    points.push({ x: Math.log(videoBitsPerSec), y: measureHeadroom(frames, targetScore) });
    const logBitrate = solveForX(points, 0, HEADROOM_PER_LOG_BITRATE);
    videoBitsPerSec =
      runCount + 1 < maxRunCount
        ? clampBitrate(Math.exp(logBitrate), ceiling)
        : ceiling.videoBitsPerSec;
    const nextX = Math.log(videoBitsPerSec);
    if (points.some(({ x }) => Math.abs(x - nextX) < MIN_LOG_BITRATE_STEP)) return best;
  }
}

/** Encodes at the lowest bitrate, up to that of `ceiling`, whose mean score meets the target. */
export async function searchBitrate(
  context: SearchContext,
  ceiling: VideoPlan,
): Promise<SearchResult> {
  const result = await encodeToScore(context, ceiling);
  const overshoot = result.file.bytes / (ceiling.source.bytes * AUTO_MAX_SOURCE_SHARE);
  if (overshoot <= MAX_VIDEO_OVERSHOOT) return result;

  const { videoBitsPerSec } = result.file.plan as VideoPlan;
  const plan = { ...ceiling, videoBitsPerSec: clampBitrate(videoBitsPerSec / overshoot, ceiling) };
  if (plan.videoBitsPerSec === videoBitsPerSec) return result;

  const file = await context.runner.runPlan(plan);
  const quality = await scoreVideo(context, { plan, uri: file.uri });
  return { file, quality, isTargetMissed: quality.meanScore < context.targetScore - MAX_SHORTFALL };
}

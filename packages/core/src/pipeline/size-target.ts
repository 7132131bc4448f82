import {
  PHOTO_QUALITY_RANGE,
  type PhotoPlan,
  type PlannedWork,
  type VideoPlan,
} from '@pare/contracts';

import {
  getAudioBitsPerSec,
  getStreamBytes,
  MIN_VIDEO_BITS_PER_SEC,
  MAX_VIDEO_OVERSHOOT,
} from '../planning';
import type { EncodedFile, PlanRunner } from './plan-runner';
import { type ProgressListener, scaleProgress } from './progress';

const MAX_VIDEO_UNDERSHOOT = 0.85;
const PHOTO_QUALITY_STEP = 0.05;

/** Most videos need one run, so it gets most of the progress bar. */
const FIRST_VIDEO_RUN_SHARE = 0.85;
/** The ceiling, then a bisection of at most 18 lower qualities. */
const MAX_PHOTO_RUN_COUNT = 6;

export function missesTarget({ plan, preset, targetBytes }: PlannedWork, bytes: number): boolean {
  if (targetBytes === null) {
    return false;
  }
  if (plan.type !== 'video') {
    return bytes > targetBytes;
  }
  // A built-in preset's percentage is an upper bound. A number that the user typed is a request.
  const isTypedTarget = preset.targetMode !== 'percent' || preset.targetCoversPhotos;
  return (
    bytes > targetBytes * MAX_VIDEO_OVERSHOOT ||
    (isTypedTarget && bytes < targetBytes * MAX_VIDEO_UNDERSHOOT)
  );
}

/** Scales the video's share of the file alone, since the audio will come out the same again. */
function correctBitrate(plan: VideoPlan, outputBytes: number, targetBytes: number): number {
  const { audioTracks, durationSec, videoBitsPerSec: sourceBitsPerSec } = plan.source;
  const audioBytes = getStreamBytes(getAudioBitsPerSec(plan.audio, audioTracks), durationSec);
  const scale = (targetBytes - audioBytes) / Math.max(1, outputBytes - audioBytes);
  const flooredBitsPerSec = Math.max(plan.videoBitsPerSec * scale, MIN_VIDEO_BITS_PER_SEC);
  return Math.floor(Math.min(flooredBitsPerSec, sourceBitsPerSec));
}

async function encodeVideoToSize(
  runner: PlanRunner,
  work: PlannedWork & { plan: VideoPlan; targetBytes: number },
  onProgress: ProgressListener,
): Promise<EncodedFile> {
  const { plan, targetBytes } = work;
  const first = await runner.runPlan(plan, scaleProgress(onProgress, 0, FIRST_VIDEO_RUN_SHARE));
  if (!missesTarget(work, first.bytes) || plan.videoBitsPerSec <= MIN_VIDEO_BITS_PER_SEC) {
    return first;
  }
  const videoBitsPerSec = correctBitrate(plan, first.bytes, targetBytes);
  if (videoBitsPerSec === plan.videoBitsPerSec) {
    return first;
  }
  const second = await runner.runPlan(
    { ...plan, videoBitsPerSec, prefersConstantBitrate: videoBitsPerSec <= MIN_VIDEO_BITS_PER_SEC },
    scaleProgress(onProgress, FIRST_VIDEO_RUN_SHARE, 1),
  );
  const isSecondNearer = Math.abs(second.bytes - targetBytes) < Math.abs(first.bytes - targetBytes);
  return isSecondNearer || !missesTarget(work, second.bytes) ? second : first;
}

/** The highest quality up to the planned one that fits, or the lowest quality if none does. */
async function encodePhotoToSize(
  runner: PlanRunner,
  plan: PhotoPlan,
  targetBytes: number,
  onProgress: ProgressListener,
): Promise<EncodedFile> {
  let best = await runner.runPlan(plan);
  if (best.bytes <= targetBytes) {
    return best;
  }
  let lowStep = 0;
  let highStep =
    Math.ceil((plan.quality - PHOTO_QUALITY_RANGE.min) / PHOTO_QUALITY_STEP - 1e-6) - 1;
  for (let runCount = 1; lowStep <= highStep; runCount += 1) {
    onProgress(runCount / MAX_PHOTO_RUN_COUNT);
    const step = Math.floor((lowStep + highStep) / 2);
    const quality = Number((PHOTO_QUALITY_RANGE.min + step * PHOTO_QUALITY_STEP).toFixed(2));
    const trial = await runner.runPlan({ ...plan, quality });
    if (trial.bytes <= targetBytes) {
      lowStep = step + 1;
    } else {
      highStep = step - 1;
    }
    if (trial.bytes <= targetBytes || best.bytes > targetBytes) {
      best = trial;
    }
    await runner.removeFiles(best);
  }
  return best;
}

/** Encodes as often as the work's size target takes, and returns the run to keep. */
export function encodeToTarget(
  runner: PlanRunner,
  work: PlannedWork,
  onProgress: ProgressListener,
): Promise<EncodedFile> {
  const { plan, targetBytes } = work;
  if (targetBytes === null || plan.type === 'png') {
    return runner.runPlan(plan, onProgress);
  }
  return plan.type === 'video'
    ? encodeVideoToSize(runner, { ...work, plan, targetBytes }, onProgress)
    : encodePhotoToSize(runner, plan, targetBytes, onProgress);
}

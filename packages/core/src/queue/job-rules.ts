import {
  COMPARE_CLIP_DURATION_SEC,
  type CopyReport,
  getErrorCode,
  getErrorMessage,
  type Job,
} from '@pare/contracts';

/** The fraction of the source that a copy must save to be saved without the user looking at it. */
export const MIN_AUTO_SAVE_SAVING = 0.1;

export const MAX_CONSECUTIVE_CRASHES = 3;

export const NO_ERROR: Partial<Job> = { error: null, errorDetail: null, mismatchedProperties: [] };

export const NO_OUTPUT: Partial<Job> = { tempOutputPath: null, outputBytes: null, report: null };

export const REQUEUED: Partial<Job> = { ...NO_ERROR, ...NO_OUTPUT, state: 'queued' };

export function toErrorFields(error: unknown): Partial<Job> {
  return { error: getErrorCode(error), errorDetail: getErrorMessage(error) };
}

/** Auto-save and Save all leave such a copy for the user to judge. */
export function needsComparison(job: Job): boolean {
  if (job.state !== 'encoded' || job.outputBytes === null) return false;
  const isBelowMinSaving =
    job.sourceBytes - job.outputBytes < job.sourceBytes * MIN_AUTO_SAVE_SAVING;
  const isScoreMissed = typeof job.report?.missedTargetScore === 'number';
  return isBelowMinSaving || isScoreMissed || job.report?.quality?.isLowQuality === true;
}

export function canSaveWithoutComparison(job: Job): boolean {
  return job.state === 'encoded' && !needsComparison(job);
}

/** A save that has failed is repeated only when the user asks. */
export function canAutoSave(job: Job): boolean {
  return canSaveWithoutComparison(job) && job.error === null;
}

/** Centres the clip on the weakest moment, as far as the video's length allows. */
export function getCompareClipStartSec({ quality, output }: CopyReport): number {
  const centredStartSec = (quality?.weakestTimeSec ?? 0) - COMPARE_CLIP_DURATION_SEC / 2;
  const lastStartSec = (output.durationSec ?? 0) - COMPARE_CLIP_DURATION_SEC;
  return Math.max(0, Math.min(centredStartSec, lastStartSec));
}

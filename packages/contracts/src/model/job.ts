import type { ErrorCode, SkipReason } from '../errors';
import type { Fingerprint } from './asset';
import type { MediaKind } from './media';
import type { Preset } from './preset';
import type { CopyReport, MediaProperty } from './verification';

export const JOB_STATES = [
  'queued',
  'fetching',
  'encoding',
  'paused',
  'encoded',
  'saving',
  'saved',
  'discarded',
  'cancelled',
  'skipped',
  'failed',
] as const;
export type JobState = (typeof JOB_STATES)[number];

/** A run is in progress. */
export const RUNNING_STATES: readonly JobState[] = ['fetching', 'encoding'];

/** The job has no output yet. */
export const REMAINING_STATES: readonly JobState[] = ['queued', ...RUNNING_STATES, 'paused'];

/** The job may still produce a copy without the user asking again. */
export const LIVE_STATES: readonly JobState[] = [...REMAINING_STATES, 'encoded', 'saving'];

/** Progress is never stored: `QueueService.getJobProgress` has it. */
export interface Job {
  id: string;
  queueId: string;
  sourceAssetId: string;
  sourceFileName: string;
  sourceThumbnailUri: string;
  mediaKind: MediaKind;
  sourceBytes: number;
  sourceIsCloudOnly: boolean;
  /** Taken when the source was opened for encoding. */
  sourceFingerprint: Fingerprint | null;
  isHdr: boolean;
  hasGainMap: boolean;
  state: JobState;
  estimatedOutputBytes: number | null;
  /** Relative to the work directory, whose absolute path changes with each iOS update. */
  tempOutputPath: string | null;
  outputBytes: number | null;
  report: CopyReport | null;
  savedAssetId: string | null;
  skipReason: SkipReason | null;
  /**
   * Why a `failed` job failed. On an `encoded` job, why its save failed. On a `saving` job, why the
   * library cannot yet tell whether the copy was saved.
   */
  error: ErrorCode | null;
  /** For developers. */
  errorDetail: string | null;
  /** What differed from the plan, when `error` is `verification-failed`. */
  mismatchedProperties: MediaProperty[];
  compareClipStartSec: number;
}

/** The library cannot tell yet whether the job's copy was saved. */
export function hasUnresolvedSave(job: Job): boolean {
  return job.state === 'saving' && job.error !== null;
}

export const QUEUE_STATES = ['draft', 'running', 'paused', 'finished'] as const;
export type QueueState = (typeof QUEUE_STATES)[number];

/** All but `user` lift when their cause clears. A queue found running at launch gets `user`. */
export const PAUSE_REASONS = ['user', 'background', 'access', 'space'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

export interface Queue {
  id: string;
  createdAt: string;
  presetSnapshot: Preset;
  state: QueueState;
  pauseReason: PauseReason | null;
  autoSave: boolean;
  /** Empty for an earlier queue until `QueueService.loadQueue` has resolved. */
  jobIds: readonly string[];
}

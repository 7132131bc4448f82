import type { Job, JobState, Queue } from '../model/job';
import type { Preset } from '../model/preset';
import type { Subscribable, Unsubscribe } from '../subscription';

export interface CreateQueueRequest {
  assetIds: readonly string[];
  preset: Preset;
  /** Includes sources that have or had a copy, and Pare's own copies. */
  compressAgain: boolean;
}

export interface CreateQueueResult {
  /** A draft, or `null` when every asset was left out. */
  queueId: string | null;
  alreadyCompressedCount: number;
  /** Sources that have a live job in another queue. */
  alreadyQueuedCount: number;
  missingCount: number;
}

export interface QueueSummary {
  jobCount: number;
  countByState: Record<JobState, number>;
  /** Jobs that are queued, fetching, encoding or paused. */
  remainingCount: number;
  /** Encoded jobs that `saveAll` would save. */
  saveAllCount: number;
  /** Failed jobs, and jobs that keep their output after a failed save. */
  errorCount: number;
  /** 0 to 1, weighted by source bytes. */
  progress: number;
  /** `null` until a speed has been measured. */
  remainingSec: number | null;
  /** Source minus output bytes, over saved jobs and the encoded ones that are smaller. */
  savedBytes: number;
}

/** Something that happened in the background, for the app to word and show. */
export type QueueNotification =
  { type: 'finished'; summary: QueueSummary } | { type: 'paused'; summary: QueueSummary };

/** An action that the current state does not allow, such as a second tap, does nothing. */
export interface QueueService extends Subscribable {
  /** Newest first. Launch reads only queues with a live job; the first call loads the others. */
  getQueues(): readonly Queue[];
  getQueue(queueId: string): Queue | undefined;
  getQueueSummary(queueId: string): QueueSummary | undefined;
  /**
   * The queue's jobs, with the encoded ones that need a comparison first. The array changes when a job
   * does, not on progress. The first call for an earlier queue starts `loadQueue`.
   */
  getQueueJobs(queueId: string): readonly Job[];
  getJob(jobId: string): Job | undefined;
  /** 0 to 1 within the current state: the download while fetching, then the encoding. */
  getJobProgress(jobId: string): number;
  hasLiveJob(assetId: string): boolean;
  subscribeToNotifications(listener: (notification: QueueNotification) => void): Unsubscribe;

  /** Reads an earlier queue and its jobs, which the getters do not know until then. */
  loadQueue(queueId: string): Promise<void>;
  createQueue(request: CreateQueueRequest): Promise<CreateQueueResult>;
  startQueue(queueId: string, options: { autoSave: boolean }): Promise<void>;
  pauseQueue(queueId: string): Promise<void>;
  resumeQueue(queueId: string): Promise<void>;
  /** Cancels every job that has no output yet. */
  cancelQueue(queueId: string): Promise<void>;
  /** `retryJob` for every job that has an `error`. */
  retryFailedJobs(queueId: string): Promise<void>;
  /** Leaves out copies that save under 10% or scored low. Tries all, then rejects if any failed. */
  saveAll(queueId: string): Promise<void>;
  /** Keeps the ledger, and queues with a copy that is neither saved nor discarded. */
  clearFinishedQueues(): Promise<void>;

  cancelJob(jobId: string): Promise<void>;
  /** Requeues a failed job, or saves again after a failed save. */
  retryJob(jobId: string): Promise<void>;
  /** Resolves after the read-back. Rejects, keeping the output, if the copy was not saved. */
  saveJob(jobId: string): Promise<void>;
  discardJob(jobId: string): Promise<void>;
  setCompareClipStart(jobId: string, startSec: number): Promise<void>;

  /** Resolves when no job is running or saving and none can start. */
  waitUntilIdle(): Promise<void>;
}

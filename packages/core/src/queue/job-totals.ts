import {
  hasUnresolvedSave,
  type Job,
  JOB_STATES,
  type JobState,
  LIVE_STATES,
  REMAINING_STATES,
} from '@pare/contracts';

import { canAutoSave, canSaveWithoutComparison } from './job-rules';

/** Running sums over a queue's jobs, so that no change of a job has to visit the others. */
export class JobTotals {
  countByState = Object.fromEntries(JOB_STATES.map((state) => [state, 0])) as Record<
    JobState,
    number
  >;
  liveCount = 0;
  remainingCount = 0;
  saveAllCount = 0;
  autoSaveCount = 0;
  unresolvedSaveCount = 0;
  failedSaveCount = 0;
  sourceBytes = 0;
  remainingSourceBytes = 0;
  savedBytes = 0;

  addJob(job: Job): void {
    this.applyJob(job, 1);
  }

  removeJob(job: Job): void {
    this.applyJob(job, -1);
  }

  private applyJob(job: Job, sign: 1 | -1): void {
    const { state, sourceBytes, outputBytes } = job;
    this.countByState[state] += sign;
    this.sourceBytes += sign * sourceBytes;
    if (LIVE_STATES.includes(state)) this.liveCount += sign;
    if (canSaveWithoutComparison(job)) this.saveAllCount += sign;
    if (canAutoSave(job)) this.autoSaveCount += sign;
    if (hasUnresolvedSave(job)) this.unresolvedSaveCount += sign;
    if (job.error !== null && state !== 'failed') this.failedSaveCount += sign;
    if (REMAINING_STATES.includes(state)) {
      this.remainingCount += sign;
      this.remainingSourceBytes += sign * sourceBytes;
    }
    if (outputBytes === null || state === 'discarded') return;
    // A copy that is larger than its source costs nothing unless the user saves it.
    if (state === 'saved' || outputBytes < sourceBytes) {
      this.savedBytes += sign * (sourceBytes - outputBytes);
    }
  }
}

import type { Job, JobState, QueueSummary } from '@pare/contracts';

import type { QueueModel } from './queue-model';

const PROGRESS_INTERVAL_MS = 100;

/** Before this much of the first job is done, start-up time would distort the speed. */
const MIN_MEASURED_PROGRESS = 0.05;

const STATES_WITH_OUTPUT: readonly JobState[] = ['encoded', 'saving', 'saved'];

interface Phase {
  job: Job;
  startedAtMs: number;
  latestProgress: number;
  publishedProgress: number;
}

/** Progress and speed, which live only in memory. Values change only when `onChange` is called. */
export class ProgressTracker {
  private phase: Phase | null = null;
  private timerId: ReturnType<typeof setTimeout> | undefined;
  private encodedBytes = 0;
  private encodingMs = 0;
  private bytesPerSec: number | null = null;
  private readonly summaries = new WeakMap<QueueModel, QueueSummary>();

  constructor(
    private readonly now: () => number,
    private readonly onChange: () => void,
  ) {}

  /** `job` has just entered `fetching` or `encoding`. */
  startPhase(job: Job): void {
    this.phase = { job, startedAtMs: this.now(), latestProgress: 0, publishedProgress: 0 };
  }

  reportProgress(progress: number): void {
    if (!this.phase) return;
    this.phase.latestProgress = progress;
    this.timerId ??= setTimeout(() => this.publishProgress(), PROGRESS_INTERVAL_MS);
  }

  recordEncodedJob(): void {
    if (!this.phase) return;
    this.encodedBytes += this.phase.job.sourceBytes;
    this.encodingMs += this.now() - this.phase.startedAtMs;
    this.updateSpeed(0, 0);
  }

  endPhase(): void {
    clearTimeout(this.timerId);
    this.timerId = undefined;
    this.phase = null;
  }

  getJobProgress({ id, state }: Job): number {
    if (STATES_WITH_OUTPUT.includes(state)) return 1;
    const { phase } = this;
    return phase?.job.id === id && phase.job.state === state ? phase.publishedProgress : 0;
  }

  /** Returns the same object until a value changes. */
  getSummary(model: QueueModel): QueueSummary {
    const summary = this.createSummary(model);
    const previous = this.summaries.get(model);
    if (previous && JSON.stringify(previous) === JSON.stringify(summary)) return previous;
    this.summaries.set(model, summary);
    return summary;
  }

  private createSummary({ totals }: QueueModel): QueueSummary {
    const { phase, bytesPerSec } = this;
    const { countByState, remainingCount, saveAllCount, savedBytes, sourceBytes } = totals;
    const partialBytes =
      phase && countByState.encoding > 0 ? phase.job.sourceBytes * phase.publishedProgress : 0;
    const remainingBytes = totals.remainingSourceBytes - partialBytes;
    return {
      jobCount: Object.values(countByState).reduce((sum, count) => sum + count, 0),
      countByState: { ...countByState },
      remainingCount,
      saveAllCount,
      errorCount: countByState.failed + totals.failedSaveCount,
      progress: remainingCount === 0 ? 1 : (sourceBytes - remainingBytes) / (sourceBytes || 1),
      remainingSec: bytesPerSec === null ? null : remainingBytes / bytesPerSec,
      savedBytes,
    };
  }

  private publishProgress(): void {
    const { phase } = this;
    this.timerId = undefined;
    if (!phase) return;
    const progress = phase.latestProgress;
    phase.publishedProgress = progress;
    if (phase.job.state === 'encoding' && progress >= MIN_MEASURED_PROGRESS) {
      this.updateSpeed(phase.job.sourceBytes * progress, this.now() - phase.startedAtMs);
    }
    this.onChange();
  }

  private updateSpeed(partialBytes: number, partialMs: number): void {
    const bytes = this.encodedBytes + partialBytes;
    const elapsedSec = (this.encodingMs + partialMs) / 1000;
    if (bytes > 0 && elapsedSec > 0) this.bytesPerSec = bytes / elapsedSec;
  }
}

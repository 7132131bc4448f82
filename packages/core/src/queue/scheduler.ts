import { createEmitter, type Job, type QueueNotification } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import type { EngineContext } from '../engine/context';
import type { CopySaver } from '../saving/copy-saver';
import { isLikelyToFit } from './free-space';
import type { JobRunner } from './job-runner';
import type { ProgressTracker } from './progress-tracker';
import type { QueueModel } from './queue-model';
import type { QueueRegistry } from './queue-registry';
import { getNextStatus, type QueueStatus, RUNNING } from './queue-status';

/** Neither platform sends an event when free space changes. */
const SPACE_POLL_INTERVAL_MS = 2000;

interface SchedulerDependencies {
  registry: QueueRegistry;
  runner: JobRunner;
  saver: CopySaver;
  progress: ProgressTracker;
}

function findFittingJob(model: QueueModel, freeBytes: number | null): Job | undefined {
  const ratio = model.shortageOutputRatio;
  return model.findPendingJob((job) => ratio === null || isLikelyToFit(job, ratio, freeBytes));
}

/** Keeps each queue's status in step with the system, and runs one job at a time across queues. */
export class Scheduler {
  readonly notifications = createEmitter<QueueNotification>();

  private isWorking = false;
  private isKeepAwake = false;
  private isDisposed = false;
  private spaceTimerId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: EngineContext,
    private readonly dependencies: SchedulerDependencies,
  ) {}

  /** Idempotent. Call it after anything that a queue's status depends on has changed. */
  reconcileQueues(): void {
    if (this.isDisposed) return;
    const { system, tasks, writes } = this.context;
    const models = this.dependencies.registry.listOpenModels();
    for (const model of models) {
      const { countByState, unresolvedSaveCount } = model.totals;
      const status = getNextStatus(model.queue, {
        hasPendingJobs: model.hasPendingJobs,
        isSaving: countByState.saving > unresolvedSaveCount,
        hasAccess: system.hasAccess(),
        isForeground: system.getStatus().isForeground,
      });
      this.setQueueStatus(model, status);
    }
    if (!writes.isEmpty) tasks.trackTask(writes.flush(), 'store-write-failed');

    this.setKeepAwake(models.some(({ queue }) => queue.state === 'running'));
    if (models.some(({ queue }) => queue.pauseReason === 'space')) {
      this.spaceTimerId ??= setTimeout(() => this.checkSpacePauses(), SPACE_POLL_INTERVAL_MS);
    }
    if (!this.isWorking && this.findRunnableQueue()) {
      tasks.trackTask(this.runPendingJobs(), 'scheduler-failed');
    }
  }

  setQueueStatus(model: QueueModel, { state, pauseReason }: QueueStatus): void {
    const { registry, runner, progress } = this.dependencies;
    const previous = model.queue;
    if (state === previous.state && pauseReason === previous.pauseReason) return;
    // The queue is stored first: a job that is found running in a paused queue did not crash.
    registry.updateQueue(model, { state, pauseReason });
    if (state === 'paused') runner.pauseRun(model);

    const summary = progress.getSummary(model);
    const { jobCount, remainingCount } = summary;
    this.context.log.recordEvent(`queue-${state}`, { pauseReason, jobCount, remainingCount });
    if (this.context.system.getStatus().isForeground) return;
    if (state === 'finished' || (state === 'paused' && previous.state === 'running')) {
      this.notifications.emit({ type: state, summary });
    }
  }

  /** Resumes the queues that wait for space, if one of their jobs fits by now. */
  checkSpacePauses(): void {
    if (this.spaceTimerId === undefined) return;
    clearTimeout(this.spaceTimerId);
    this.spaceTimerId = undefined;
    this.context.tasks.trackTask(this.resumeQueuesThatFit(), 'space-check-failed');
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.spaceTimerId);
    const { registry, runner } = this.dependencies;
    registry.listOpenModels().forEach((model) => runner.pauseRun(model));
    this.setKeepAwake(false);
  }

  private async resumeQueuesThatFit(): Promise<void> {
    const { system } = this.context;
    const freeBytes = await system.readFreeBytes();
    for (const model of this.dependencies.registry.listOpenModels()) {
      const canResume = model.queue.pauseReason === 'space' && system.getStatus().isForeground;
      if (canResume && findFittingJob(model, freeBytes)) this.setQueueStatus(model, RUNNING);
    }
    this.reconcileQueues();
  }

  private findRunnableQueue(): QueueModel | undefined {
    if (this.isDisposed) return undefined;
    return this.dependencies.registry
      .listOpenModels()
      .find((model) => model.queue.state === 'running' && model.hasPendingJobs);
  }

  private async runPendingJobs(): Promise<void> {
    const slicer = createTimeSlicer();
    this.isWorking = true;
    try {
      for (let model = this.findRunnableQueue(); model; model = this.findRunnableQueue()) {
        await this.runNextJob(model);
        this.reconcileQueues();
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
      }
    } finally {
      this.isWorking = false;
    }
  }

  private async runNextJob(model: QueueModel): Promise<void> {
    const { runner, saver } = this.dependencies;
    const hasSpaceShortage = model.shortageOutputRatio !== null;
    const freeBytes = hasSpaceShortage ? await this.context.system.readFreeBytes() : null;
    if (model !== this.findRunnableQueue()) return;

    const job = findFittingJob(model, freeBytes);
    if (!job) {
      this.setQueueStatus(model, { state: 'paused', pauseReason: 'space' });
    } else if (job.state === 'encoded') {
      // The saver has recorded a failure on the job, where the user sees it.
      await saver.saveJob(job.id).catch(() => undefined);
    } else {
      await runner.runJob(model, job.id);
    }
  }

  private setKeepAwake(isEnabled: boolean): void {
    if (isEnabled === this.isKeepAwake) return;
    this.isKeepAwake = isEnabled;
    const { services, tasks } = this.context;
    tasks.trackTask(services.device.setKeepAwake(isEnabled), 'keep-awake-failed');
  }
}

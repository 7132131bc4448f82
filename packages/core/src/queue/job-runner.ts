import { getErrorCode, RUNNING_STATES } from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { getShortageOutputRatio } from './free-space';
import { toErrorFields } from './job-rules';
import { JobRun, type RunDependencies } from './job-run';
import type { QueueModel } from './queue-model';
import { PAUSED_BY_USER } from './queue-status';

/** The system keeps reclaiming the codec from an app in the foreground, as during a video call. */
const MAX_CONSECUTIVE_INTERRUPTIONS = 3;

/** Holds the one run in progress, and decides what becomes of its job when it rejects. */
export class JobRunner {
  private activeRun: JobRun | null = null;
  private interruptionCount = 0;

  constructor(
    private readonly context: EngineContext,
    private readonly dependencies: RunDependencies,
  ) {}

  async runJob(model: QueueModel, jobId: string): Promise<void> {
    const { context, dependencies } = this;
    const run = new JobRun(context, dependencies, jobId, model.queue.presetSnapshot);
    this.activeRun = run;
    try {
      await run.execute();
      this.interruptionCount = 0;
    } catch (error) {
      if (!run.controller.signal.aborted) await this.handleError(model, run, error);
    } finally {
      this.activeRun = null;
      dependencies.progress.endPhase();
    }
  }

  /** The caller sets the job's state. */
  abortJob(jobId: string): void {
    if (this.activeRun?.jobId === jobId) this.activeRun.controller.abort();
  }

  /** Ends the run of this queue, if it has one. The job starts from 0 when the queue resumes. */
  pauseRun(model: QueueModel): void {
    const { registry } = this.dependencies;
    const job = this.activeRun && registry.findJob(this.activeRun.jobId);
    if (job?.queueId !== model.id) return;
    this.abortJob(job.id);
    if (RUNNING_STATES.includes(job.state)) {
      registry.updateJob(job.id, { state: 'paused' }, { crashCount: 0 });
    }
  }

  private async handleError(model: QueueModel, run: JobRun, error: unknown): Promise<void> {
    const { system, log } = this.context;
    const { registry } = this.dependencies;
    const { jobId, controller } = run;
    const freeBytes = await system.readFreeBytes();
    // If lost access or the background caused the error, this pauses the queue and aborts the run.
    await system.refresh();
    if (controller.signal.aborted) return;

    const code = getErrorCode(error);
    if (code === 'interrupted') return this.handleInterruption(model);

    const { job } = registry.getJobRecord(jobId);
    registry.updateJob(jobId, { state: 'failed', ...toErrorFields(error) });
    log.recordEvent('job-failed', {
      code,
      mediaKind: job.mediaKind,
      sourceBytes: job.sourceBytes,
      mismatches: job.mismatchedProperties.join() || null,
    });
    if (code === 'not-enough-space') {
      registry.setShortageOutputRatio(model, getShortageOutputRatio(job, freeBytes));
    }
  }

  private handleInterruption(model: QueueModel): void {
    this.interruptionCount += 1;
    this.context.log.recordEvent('run-interrupted', { count: this.interruptionCount });
    if (this.interruptionCount >= MAX_CONSECUTIVE_INTERRUPTIONS) {
      this.interruptionCount = 0;
      this.dependencies.registry.updateQueue(model, PAUSED_BY_USER);
    }
    this.pauseRun(model);
  }
}

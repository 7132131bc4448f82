import {
  hasUnresolvedSave,
  type Job,
  type QueueService,
  type QueueState,
  REMAINING_STATES,
} from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { removeWorkFile } from '../engine/work-files';
import type { Ledger } from '../ledger';
import type { CopySaver } from '../saving/copy-saver';
import { canSaveWithoutComparison, NO_ERROR, REQUEUED } from './job-rules';
import type { JobRunner } from './job-runner';
import { canTransition } from './job-transitions';
import type { QueueLoader } from './queue-loader';
import type { QueueModel } from './queue-model';
import type { QueueRegistry } from './queue-registry';
import { PAUSED_BY_USER, RUNNING } from './queue-status';
import type { Scheduler } from './scheduler';

type QueueActions = Pick<
  QueueService,
  | 'startQueue'
  | 'pauseQueue'
  | 'resumeQueue'
  | 'cancelQueue'
  | 'retryFailedJobs'
  | 'saveAll'
  | 'clearFinishedQueues'
  | 'cancelJob'
  | 'retryJob'
  | 'saveJob'
  | 'discardJob'
  | 'setCompareClipStart'
>;

interface ActionDependencies {
  registry: QueueRegistry;
  ledger: Ledger;
  loader: QueueLoader;
  runner: JobRunner;
  saver: CopySaver;
  scheduler: Scheduler;
}

/** The user's commands. An action that the state does not allow does nothing. */
export function createQueueActions(
  context: EngineContext,
  { registry, ledger, loader, runner, saver, scheduler }: ActionDependencies,
): QueueActions {
  async function commitChanges(): Promise<void> {
    scheduler.reconcileQueues();
    await context.writes.tryFlush();
  }

  async function changeQueue(
    queueId: string,
    allowedStates: QueueState[],
    applyChange: (model: QueueModel) => void,
  ): Promise<void> {
    const model = registry.findModel(queueId);
    if (model && allowedStates.includes(model.queue.state)) applyChange(model);
    await commitChanges();
  }

  function cancelJob(jobId: string): void {
    runner.abortJob(jobId);
    registry.updateJob(jobId, { ...NO_ERROR, state: 'cancelled' });
  }

  function requeueFailedJob({ id, sourceAssetId }: Job): void {
    const model = registry.getModelOfJob(id);
    const copyCount = ledger.getCopyJobIds(sourceAssetId).length;
    const isSuperseded =
      registry.hasLiveJob(sourceAssetId) || copyCount > model.getJobRecord(id).knownCopyCount;
    if (isSuperseded) return cancelJob(id);

    registry.updateJob(id, REQUEUED, { crashCount: 0 });
    registry.setShortageOutputRatio(model, null);
    if (model.queue.state === 'finished') scheduler.setQueueStatus(model, RUNNING);
  }

  async function saveJobs(jobs: readonly Job[]): Promise<void> {
    try {
      await saver.saveJobs(jobs.map((job) => job.id));
    } finally {
      await commitChanges();
    }
  }

  async function retryJobs(jobIds: readonly string[]): Promise<void> {
    await ledger.load();
    const jobs = jobIds
      .flatMap((jobId) => registry.findJob(jobId) ?? [])
      .filter((job) => job.error !== null);
    jobs.filter((job) => job.state === 'failed').forEach(requeueFailedJob);
    scheduler.reconcileQueues();
    await saveJobs(jobs.filter((job) => job.state !== 'failed'));
  }

  return {
    startQueue: (queueId, { autoSave }) =>
      changeQueue(queueId, ['draft'], (model) => {
        registry.updateQueue(model, { autoSave });
        scheduler.setQueueStatus(model, RUNNING);
      }),
    pauseQueue: (queueId) =>
      changeQueue(queueId, ['running', 'paused'], (model) => {
        scheduler.setQueueStatus(model, PAUSED_BY_USER);
      }),
    resumeQueue: (queueId) =>
      changeQueue(queueId, ['paused'], (model) => {
        // The prediction may be wrong, so the user can insist on a real attempt.
        if (model.queue.pauseReason === 'space') registry.setShortageOutputRatio(model, null);
        scheduler.setQueueStatus(model, RUNNING);
      }),
    cancelQueue: (queueId) =>
      changeQueue(queueId, ['draft', 'running', 'paused'], (model) => {
        registry.updateQueue(model, { autoSave: false });
        for (const job of model.listJobs()) {
          if (REMAINING_STATES.includes(job.state)) cancelJob(job.id);
        }
      }),
    async retryFailedJobs(queueId) {
      const model = await loader.loadQueue(queueId);
      await retryJobs(model?.queue.jobIds ?? []);
    },
    saveAll: (queueId) =>
      saveJobs(registry.findModel(queueId)?.listJobs().filter(canSaveWithoutComparison) ?? []),
    async clearFinishedQueues() {
      await loader.loadHistory();
      for (const model of registry.listModels()) {
        if (!model.isOpen) registry.removeClosedQueue(model);
      }
      await commitChanges();
    },

    async cancelJob(jobId) {
      const job = registry.findJob(jobId);
      if (job && canTransition(job.state, 'cancelled')) cancelJob(jobId);
      await commitChanges();
    },
    retryJob: (jobId) => retryJobs([jobId]),
    saveJob: (jobId) => saver.saveJob(jobId).finally(commitChanges),
    async discardJob(jobId) {
      const job = registry.findJob(jobId);
      if (!job || (job.state !== 'encoded' && !hasUnresolvedSave(job))) return;
      registry.updateJob(jobId, { ...NO_ERROR, state: 'discarded', tempOutputPath: null });
      await commitChanges();
      await removeWorkFile(context, job.tempOutputPath);
      scheduler.checkSpacePauses();
    },
    async setCompareClipStart(jobId, startSec) {
      if (!registry.findJob(jobId) || !Number.isFinite(startSec)) return;
      registry.updateJob(jobId, { compareClipStartSec: Math.max(0, startSec) });
      await commitChanges();
    },
  };
}

import type { Job, QueueService } from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { CopySaver } from '../saving/copy-saver';
import { createQueue, type CreateQueueDependencies } from './create-queue';
import { JobRunner } from './job-runner';
import { ProgressTracker } from './progress-tracker';
import { createQueueActions } from './queue-actions';
import { QueueLoader } from './queue-loader';
import type { QueueModel } from './queue-model';
import { recoverQueues } from './recover-queues';
import { Scheduler } from './scheduler';

const NO_JOBS: readonly Job[] = [];

interface ManagedQueueService extends QueueService {
  /** Must resolve before any other method is called. */
  recover(): Promise<void>;
  dispose(): Promise<void>;
}

export function createQueueService(
  context: EngineContext,
  dependencies: CreateQueueDependencies,
): ManagedQueueService {
  const { system, tasks, writes } = context;
  const { registry, ledger, estimator } = dependencies;
  const loader = new QueueLoader(context, registry);
  const progress = new ProgressTracker(context.now, () => registry.notifySubscribers());
  const runner = new JobRunner(context, { registry, estimator, progress });
  const saver = new CopySaver(context, registry, ledger);
  const scheduler = new Scheduler(context, { registry, runner, saver, progress });

  function startLoadingHistory(): void {
    if (!loader.hasLoadedHistory) tasks.trackTask(loader.loadHistory(), 'queue-load-failed');
  }

  function findModel(queueId: string): QueueModel | undefined {
    const model = registry.findModel(queueId);
    if (!model) startLoadingHistory();
    return model;
  }

  async function recover(): Promise<void> {
    await loader.loadOpenQueues();
    await recoverQueues(context, registry, saver);
    registry.changes.subscribe(() => scheduler.reconcileQueues());
    system.subscribe(() => {
      scheduler.reconcileQueues();
      scheduler.checkSpacePauses();
    });
    system.access.subscribe(() => {
      if (system.hasAccess()) saver.settleBlockedJobs();
      scheduler.reconcileQueues();
    });
    scheduler.reconcileQueues();
  }

  async function waitUntilIdle(): Promise<void> {
    await tasks.waitUntilIdle();
    await writes.tryFlush();
    if (!tasks.isIdle) await waitUntilIdle();
  }

  return {
    ...createQueueActions(context, { registry, ledger, loader, runner, saver, scheduler }),
    subscribe: registry.changes.subscribe,
    subscribeToNotifications: scheduler.notifications.subscribe,
    getQueues() {
      startLoadingHistory();
      return registry.listQueues();
    },
    getQueue: (queueId) => findModel(queueId)?.queue,
    getQueueSummary(queueId) {
      const model = findModel(queueId);
      return model && progress.getSummary(model);
    },
    getQueueJobs(queueId) {
      const model = registry.findModel(queueId);
      if (model?.hasLoadedJobs) return model.listJobs();
      tasks.trackTask(loader.loadQueue(queueId), 'queue-load-failed');
      return NO_JOBS;
    },
    getJob: (jobId) => registry.findJob(jobId),
    getJobProgress(jobId) {
      const job = registry.findJob(jobId);
      return job ? progress.getJobProgress(job) : 0;
    },
    hasLiveJob: (assetId) => registry.hasLiveJob(assetId),
    async loadQueue(queueId) {
      await loader.loadQueue(queueId);
    },
    createQueue: (request) => createQueue(context, dependencies, request),
    waitUntilIdle,
    recover,
    async dispose() {
      scheduler.dispose();
      saver.dispose();
      await waitUntilIdle();
    },
  };
}

import { REMAINING_STATES } from '@pare/contracts';
import pLimit from 'p-limit';

import type { EngineContext } from '../engine/context';
import { QueueModel } from './queue-model';
import type { QueueRegistry } from './queue-registry';
import { FINISHED } from './queue-status';

/** Reads open queues at launch, and closed queues and their jobs only when someone asks. */
export class QueueLoader {
  hasLoadedHistory = false;

  private readonly runExclusive = pLimit(1);

  constructor(
    private readonly context: EngineContext,
    private readonly registry: QueueRegistry,
  ) {}

  async loadOpenQueues(): Promise<void> {
    const { registry } = this;
    await this.loadQueueRecords(await registry.storage.readOpenQueueIds(), true);
    for (const model of registry.listOpenModels()) {
      if (model.queue.jobIds.length === 0) {
        // A crash came before its first job was stored.
        registry.updateQueue(model, FINISHED);
        registry.removeClosedQueue(model);
      } else if (!model.isOpen) {
        // A crash came between its last change and its removal from the index.
        registry.updateQueue(model, {});
      }
    }
  }

  /** Reads the closed queues, without their jobs. */
  loadHistory(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.hasLoadedHistory) return;
      const queueIds = await this.registry.storage.listQueueIds();
      const closedIds = queueIds.filter((queueId) => !this.registry.findModel(queueId));
      await this.loadQueueRecords(closedIds, false);
      this.hasLoadedHistory = true;
      await this.context.writes.tryFlush();
    });
  }

  async loadQueue(queueId: string): Promise<QueueModel | undefined> {
    const { registry } = this;
    if (!registry.findModel(queueId)) await this.loadHistory();
    const model = registry.findModel(queueId);
    if (!model || model.hasLoadedJobs) return model;
    return this.runExclusive(async () => {
      const records = model.hasLoadedJobs ? null : await registry.storage.readJobs(queueId);
      // The queue may have been cleared meanwhile.
      if (records && registry.findModel(queueId)) registry.registerJobs(model, records);
      return registry.findModel(queueId);
    });
  }

  private async loadQueueRecords(queueIds: string[], isListedAsOpen: boolean): Promise<void> {
    const { registry } = this;
    const replacementModels: QueueModel[] = [];
    for (const [index, record] of (await registry.storage.readQueues(queueIds)).entries()) {
      const model = record
        ? new QueueModel(record.queue, record)
        : this.createReplacementModel(queueIds[index]);
      if (isListedAsOpen || !record) {
        registry.registerJobs(model, await registry.storage.readJobs(model.id));
      }
      registry.registerQueue(model, isListedAsOpen);
      if (!record) replacementModels.push(model);
    }
    // Only now may anything be written: a write can replace the index with the queues known so far.
    replacementModels.forEach((model) => this.storeReplacement(model));
  }

  private createReplacementModel(queueId: string): QueueModel {
    const { settings, now } = this.context;
    return new QueueModel({
      id: queueId,
      createdAt: new Date(now()).toISOString(),
      presetSnapshot: settings.getDefaultPreset(),
      ...FINISHED,
      autoSave: false,
    });
  }

  /** Outputs and intents survive a lost queue record. The rest would need its lost settings. */
  private storeReplacement(model: QueueModel): void {
    this.registry.updateQueue(model, {});
    for (const { id, state } of model.listJobs()) {
      if (REMAINING_STATES.includes(state)) this.registry.updateJob(id, { state: 'cancelled' });
    }
  }
}

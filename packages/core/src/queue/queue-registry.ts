import { createEmitter, type Job, LIVE_STATES, type Queue } from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { canTransition } from './job-transitions';
import type { QueueModel } from './queue-model';
import { QueueStorage } from './queue-storage';
import type { JobRecord } from './records';

type QueueChanges = Partial<Pick<Queue, 'state' | 'pauseReason' | 'autoSave'>>;

/**
 * The queues in memory. A change applies synchronously, so that a second tap sees the first, and
 * joins the engine's write queue.
 */
export class QueueRegistry {
  readonly changes = createEmitter();
  readonly storage: QueueStorage;

  private readonly models = new Map<string, QueueModel>();
  private readonly openModels = new Set<QueueModel>();
  private readonly modelsByJobId = new Map<string, QueueModel>();
  private readonly liveSourceIds = new Set<string>();
  private sortedQueues: readonly Queue[] | null = null;
  private isNotificationScheduled = false;

  constructor(context: EngineContext) {
    this.storage = new QueueStorage(context);
  }

  /** Newest first. */
  listQueues(): readonly Queue[] {
    this.sortedQueues ??= this.listModels()
      .map((model) => model.queue)
      .reverse()
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    return this.sortedQueues;
  }

  listModels(): QueueModel[] {
    return [...this.models.values()];
  }

  /** In the order in which they were opened. */
  listOpenModels(): QueueModel[] {
    return [...this.openModels];
  }

  findModel(queueId: string): QueueModel | undefined {
    return this.models.get(queueId);
  }

  findJob(jobId: string): Job | undefined {
    return this.modelsByJobId.get(jobId)?.getJobRecord(jobId).job;
  }

  getModelOfJob(jobId: string): QueueModel {
    const model = this.modelsByJobId.get(jobId);
    if (!model) throw new Error(`No queue has jobId ${jobId}`);
    return model;
  }

  getJobRecord(jobId: string): JobRecord {
    return this.getModelOfJob(jobId).getJobRecord(jobId);
  }

  hasLiveJob(assetId: string): boolean {
    return this.liveSourceIds.has(assetId);
  }

  /** Makes a queue known without storing anything. */
  registerQueue(model: QueueModel, isListedAsOpen: boolean): void {
    this.models.set(model.id, model);
    if (isListedAsOpen) this.openModels.add(model);
    this.notifyQueueChange();
  }

  registerJobs(model: QueueModel, records: readonly JobRecord[]): void {
    model.setJobRecords(records);
    for (const { job } of records) {
      this.modelsByJobId.set(job.id, model);
      if (LIVE_STATES.includes(job.state)) this.liveSourceIds.add(job.sourceAssetId);
    }
    this.notifyQueueChange();
  }

  addQueue(model: QueueModel, records: readonly JobRecord[]): void {
    this.registerQueue(model, false);
    this.registerJobs(model, records);
    this.updateQueue(model, {});
    this.storage.writeNewJobs(records);
  }

  removeClosedQueue(model: QueueModel): void {
    this.models.delete(model.id);
    for (const jobId of model.queue.jobIds) this.modelsByJobId.delete(jobId);
    this.storage.removeQueue(model.id);
    this.notifyQueueChange();
  }

  updateQueue(model: QueueModel, changes: QueueChanges): void {
    model.queue = { ...model.queue, ...changes };
    this.storeChange(model, () => this.storage.writeQueue(model.toRecord()));
    this.notifyQueueChange();
  }

  setShortageOutputRatio(model: QueueModel, ratio: number | null): void {
    if (model.shortageOutputRatio === ratio) return;
    model.shortageOutputRatio = ratio;
    this.updateQueue(model, {});
  }

  updateJob(jobId: string, changes: Partial<Job>, recordChanges: Partial<JobRecord> = {}): void {
    const model = this.getModelOfJob(jobId);
    const previous = model.getJobRecord(jobId);
    const job = { ...previous.job, ...changes };
    if (job.state !== previous.job.state && !canTransition(previous.job.state, job.state)) {
      throw new Error(`A job cannot go from ${previous.job.state} to ${job.state}`);
    }
    const record = { ...previous, ...recordChanges, job };
    model.replaceJobRecord(record);
    if (LIVE_STATES.includes(job.state)) this.liveSourceIds.add(job.sourceAssetId);
    else if (LIVE_STATES.includes(previous.job.state)) this.liveSourceIds.delete(job.sourceAssetId);
    this.storeChange(model, () => this.storage.writeJob(record, previous));
    this.notifySubscribers();
  }

  /** Emits once for all the changes that are made in one synchronous step. */
  notifySubscribers(): void {
    if (this.isNotificationScheduled) return;
    this.isNotificationScheduled = true;
    queueMicrotask(() => {
      this.isNotificationScheduled = false;
      this.changes.emit();
    });
  }

  private notifyQueueChange(): void {
    this.sortedQueues = null;
    this.notifySubscribers();
  }

  /** The stored index lists a queue before any of its records changes, and until all are final. */
  private storeChange(model: QueueModel, writeChange: () => void): void {
    if (!this.openModels.has(model)) {
      this.openModels.add(model);
      this.writeOpenQueueIds();
    }
    writeChange();
    if (!model.isOpen) {
      this.storage.writeQueue(model.toRecord());
      this.openModels.delete(model);
      this.writeOpenQueueIds();
    }
  }

  private writeOpenQueueIds(): void {
    this.storage.writeOpenQueueIds(this.listOpenModels().map((model) => model.id));
  }
}

import type { EngineContext } from '../engine/context';
import { createRecordTable, type RecordTable, type WriteQueue } from '../storage';
import {
  JOB_FORMAT,
  type JobRecord,
  QUEUE_FORMAT,
  QUEUE_INDEX_FORMAT,
  type QueueRecord,
  SAVING_JOB_FORMAT,
} from './records';

const OPEN_QUEUES_ID = 'open';

function getRecordId({ job }: JobRecord): string {
  return `${job.queueId}/${job.id}`;
}

function hasOpenIntent({ job, saveIntent }: JobRecord): boolean {
  return job.state === 'saving' && saveIntent !== null;
}

/** The keys of queues and jobs. Writes join the engine's write queue, which the caller flushes. */
export class QueueStorage {
  private readonly writes: WriteQueue;
  private readonly index: RecordTable<string[]>;
  private readonly queues: RecordTable<QueueRecord>;
  private readonly jobs: RecordTable<JobRecord>;
  private readonly savingJobs: RecordTable<JobRecord>;

  constructor({ services: { store }, log, writes }: EngineContext) {
    this.writes = writes;
    this.index = createRecordTable({ store, log }, QUEUE_INDEX_FORMAT);
    this.queues = createRecordTable({ store, log }, QUEUE_FORMAT);
    this.jobs = createRecordTable({ store, log }, JOB_FORMAT);
    this.savingJobs = createRecordTable({ store, log }, SAVING_JOB_FORMAT);
  }

  /** Without a readable index, any queue may be open. */
  async readOpenQueueIds(): Promise<string[]> {
    return (await this.index.get(OPEN_QUEUES_ID)) ?? this.listQueueIds();
  }

  listQueueIds(): Promise<string[]> {
    return this.queues.listIds();
  }

  readQueues(queueIds: readonly string[]): Promise<(QueueRecord | null)[]> {
    return this.queues.getMany(queueIds);
  }

  async readJobs(queueId: string): Promise<JobRecord[]> {
    const records = await this.jobs.getAll(`${queueId}/`);
    for (const backup of await this.savingJobs.getAll(`${queueId}/`)) {
      const record = records.find(({ job }) => job.id === backup.job.id);
      if (!record) records.push(backup);
      // Restores a lost record, or removes a backup that a crash left behind.
      this.writeJob(record ?? backup, backup);
    }
    return records.sort((first, second) => first.sortIndex - second.sortIndex);
  }

  writeOpenQueueIds(queueIds: string[]): void {
    this.writes.enqueue(() => this.index.set(OPEN_QUEUES_ID, queueIds));
  }

  writeQueue(record: QueueRecord): void {
    this.writes.enqueue(() => this.queues.set(record.queue.id, record));
  }

  writeNewJobs(records: readonly JobRecord[]): void {
    this.writes.enqueue(() =>
      this.jobs.setMany(records.map((record) => [getRecordId(record), record])),
    );
  }

  writeJob(record: JobRecord, previous: JobRecord): void {
    const recordId = getRecordId(record);
    this.writes.enqueue(() => this.jobs.set(recordId, record));
    if (hasOpenIntent(record)) {
      this.writes.enqueue(() => this.savingJobs.set(recordId, record));
    } else if (hasOpenIntent(previous)) {
      this.writes.enqueue(() => this.savingJobs.remove(recordId));
    }
  }

  /** The queue's own record goes last, so that a crash leaves no job without a queue. */
  removeQueue(queueId: string): void {
    this.writes.enqueue(() => this.jobs.removeAll(`${queueId}/`));
    this.writes.enqueue(() => this.queues.remove(queueId));
  }
}

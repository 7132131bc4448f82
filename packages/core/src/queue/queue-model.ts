import { type Job, type Queue, REMAINING_STATES } from '@pare/contracts';

import { canAutoSave, needsComparison } from './job-rules';
import { JobTotals } from './job-totals';
import type { JobRecord, QueueRecord } from './records';

/** One queue in memory. Only `QueueRegistry` changes it, so that every change is also stored. */
export class QueueModel {
  queue: Queue;
  shortageOutputRatio: number | null;
  totals = new JobTotals();
  hasLoadedJobs = false;

  private records: JobRecord[] = [];
  private readonly indexByJobId = new Map<string, number>();
  /** No job before this index is waiting for the scheduler. */
  private firstPendingIndex = 0;
  private displayedJobs: readonly Job[] | null = null;

  constructor(queue: QueueRecord['queue'], stored?: Omit<QueueRecord, 'queue'>) {
    this.queue = { ...queue, jobIds: [] };
    this.shortageOutputRatio = stored?.shortageOutputRatio ?? null;
    Object.assign(this.totals, stored?.totals);
  }

  get id(): string {
    return this.queue.id;
  }

  /** Launch reads only open queues. */
  get isOpen(): boolean {
    return this.queue.state !== 'finished' || this.totals.liveCount > 0;
  }

  get hasPendingJobs(): boolean {
    return this.totals.remainingCount > 0 || (this.queue.autoSave && this.totals.autoSaveCount > 0);
  }

  toRecord(): QueueRecord {
    const { jobIds, ...queue } = this.queue;
    const { countByState, savedBytes } = this.totals;
    const totals = { countByState: { ...countByState }, savedBytes };
    return { queue, shortageOutputRatio: this.shortageOutputRatio, totals };
  }

  setJobRecords(records: readonly JobRecord[]): void {
    this.records = [...records];
    this.totals = new JobTotals();
    records.forEach(({ job }, index) => {
      this.indexByJobId.set(job.id, index);
      this.totals.addJob(job);
    });
    this.queue = { ...this.queue, jobIds: records.map(({ job }) => job.id) };
    this.displayedJobs = null;
    this.hasLoadedJobs = true;
  }

  getJobRecord(jobId: string): JobRecord {
    return this.records[this.getJobIndex(jobId)];
  }

  replaceJobRecord(record: JobRecord): void {
    const index = this.getJobIndex(record.job.id);
    const previousJob = this.records[index].job;
    this.totals.removeJob(previousJob);
    this.totals.addJob(record.job);
    this.records[index] = record;
    this.firstPendingIndex = Math.min(this.firstPendingIndex, index);
    this.replaceDisplayedJob(previousJob, record.job);
  }

  /** In queue order, but with the copies that need a comparison first. */
  listJobs(): readonly Job[] {
    if (!this.displayedJobs) {
      const jobsToCompare: Job[] = [];
      const otherJobs: Job[] = [];
      for (const { job } of this.records) {
        if (needsComparison(job)) jobsToCompare.push(job);
        else otherJobs.push(job);
      }
      this.displayedJobs = jobsToCompare.concat(otherJobs);
    }
    return this.displayedJobs;
  }

  /** The first job that waits to be encoded or auto-saved and that `canStart`. */
  findPendingJob(canStart: (job: Job) => boolean): Job | undefined {
    for (let index = this.firstPendingIndex; index < this.records.length; index += 1) {
      const { job } = this.records[index];
      const isPending =
        REMAINING_STATES.includes(job.state) || (this.queue.autoSave && canAutoSave(job));
      if (isPending && canStart(job)) return job;
      if (!isPending && index === this.firstPendingIndex) this.firstPendingIndex += 1;
    }
    return undefined;
  }

  /** Copying the array natively is far cheaper than ordering 10,000 jobs again in an interpreter. */
  private replaceDisplayedJob(previousJob: Job, job: Job): void {
    if (!this.displayedJobs || needsComparison(previousJob) !== needsComparison(job)) {
      this.displayedJobs = null;
      return;
    }
    const jobs = this.displayedJobs.slice();
    jobs[jobs.indexOf(previousJob)] = job;
    this.displayedJobs = jobs;
  }

  private getJobIndex(jobId: string): number {
    const index = this.indexByJobId.get(jobId);
    if (index === undefined) throw new Error(`Queue ${this.id} has no job ${jobId}`);
    return index;
  }
}

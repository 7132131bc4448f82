import {
  type AssetSnapshot,
  getErrorCode,
  hasUnresolvedSave,
  type Job,
  type PareError,
} from '@pare/contracts';
import pLimit from 'p-limit';

import type { EngineContext } from '../engine/context';
import { removeWorkFile } from '../engine/work-files';
import { type Ledger, readBackCopy } from '../ledger';
import { NO_ERROR, NO_OUTPUT, REQUEUED, toErrorFields } from '../queue/job-rules';
import type { QueueRegistry } from '../queue/queue-registry';
import type { SaveIntent } from '../queue/records';
import { forEachBatch } from '../utils';
import { findCopy, hasOutputFile, writeCopy } from './copy-writer';
import { createLedgerRecord } from './create-ledger-record';

/** What becomes of a job whose copy is known not to be in the library. `cause` may be `null`. */
function getUnsavedChanges(cause: unknown, hasOutput: boolean): Partial<Job> {
  const code = cause === null ? null : getErrorCode(cause);
  const errorFields = cause === null ? NO_ERROR : toErrorFields(cause);
  if (hasOutput && code !== 'source-changed') return { state: 'encoded', ...errorFields };
  if (code === null || code === 'file-missing') return REQUEUED;
  // A library that consumes each output and then fails must not cause endless encoding.
  return { state: 'failed', ...NO_OUTPUT, ...errorFields };
}

/** The only writer of copies and of the app's album. It saves one job at a time. */
export class CopySaver {
  private readonly runExclusive = pLimit(1);
  private readonly activeSaves = new Map<string, Promise<void>>();
  private isDisposed = false;

  constructor(
    private readonly context: EngineContext,
    private readonly registry: QueueRegistry,
    private readonly ledger: Ledger,
  ) {}

  /** Resolves after the read-back. A second call for the same job shares the first one's result. */
  async saveJob(jobId: string): Promise<void> {
    const job = this.registry.findJob(jobId);
    if (this.isDisposed || !job || (job.state !== 'encoded' && !hasUnresolvedSave(job))) {
      return this.activeSaves.get(jobId);
    }
    const recordChanges = job.error === null ? {} : { crashCount: 0 };
    this.registry.updateJob(jobId, { ...NO_ERROR, state: 'saving' }, recordChanges);
    const save = this.runExclusive(() => this.executeSave(jobId)).then(() =>
      readBackCopy(this.context, this.ledger, jobId),
    );
    this.activeSaves.set(jobId, save);
    this.context.tasks.trackTask(save, 'save-failed');
    try {
      await save;
    } finally {
      this.activeSaves.delete(jobId);
    }
  }

  /** Tries every job, then rejects with the first error. */
  async saveJobs(jobIds: readonly string[]): Promise<void> {
    const errors: unknown[] = [];
    await forEachBatch(jobIds, 1, ([jobId]) =>
      this.saveJob(jobId).catch((error: unknown) => errors.push(error)),
    );
    if (errors.length > 0) throw errors[0];
  }

  /** Settles an interrupted save without repeating it. Does not wait for the read-back. */
  async settleJob(jobId: string, cause: PareError | null): Promise<void> {
    const { context, ledger } = this;
    this.registry.updateJob(jobId, { ...NO_ERROR, state: 'saving' });
    const isSaved = await this.runExclusive(() => this.settleIntent(jobId, cause));
    if (isSaved) context.tasks.trackTask(readBackCopy(context, ledger, jobId), 'read-back-error');
  }

  /** For when access has been granted: takes up the saves that were waiting for it. */
  settleBlockedJobs(): void {
    for (const job of this.registry.listOpenModels().flatMap((model) => model.listJobs())) {
      if (hasUnresolvedSave(job) || (job.state === 'encoded' && job.error === 'access-denied')) {
        this.context.tasks.trackTask(this.settleJob(job.id, null), 'save-failed');
      }
    }
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private async executeSave(jobId: string): Promise<void> {
    try {
      if (await this.adoptCopy(jobId)) return;
      await this.saveCopy(jobId).catch((error: unknown) => {
        // The user removed the album between the two calls, and nothing was saved.
        if (getErrorCode(error) !== 'album-missing') throw error;
        return this.saveCopy(jobId);
      });
    } catch (error) {
      await this.context.system.refresh();
      const isSaved = await this.settleIntent(jobId, error);
      if (!isSaved) throw error;
    }
  }

  private async saveCopy(jobId: string): Promise<void> {
    const { context, registry } = this;
    const record = registry.getJobRecord(jobId);
    const { intent, copy } = await writeCopy(context, record, (saveIntent) => {
      registry.updateJob(jobId, {}, { saveIntent });
      return context.writes.flush();
    });
    this.addLedgerRecord(jobId, intent, copy);
    await this.markSaved(jobId);
  }

  /** Resolves with whether an earlier attempt did save the copy. */
  private async adoptCopy(jobId: string): Promise<boolean> {
    const { saveIntent } = this.registry.getJobRecord(jobId);
    if (!saveIntent) return false;
    if (!(await this.ledger.readRecord(jobId))) {
      const copy = await findCopy(this.context, saveIntent);
      if (!copy) {
        // The answer was certain, so a later retry need not wait for full access.
        this.registry.updateJob(
          jobId,
          {},
          { saveIntent: { ...saveIntent, needsFullAccess: false } },
        );
        return false;
      }
      this.addLedgerRecord(jobId, saveIntent, copy);
    }
    await this.markSaved(jobId);
    return true;
  }

  /** Resolves with whether the job is saved. It stays `saving` if the library cannot tell. */
  private async settleIntent(jobId: string, cause: unknown): Promise<boolean> {
    const { context, registry } = this;
    const { job } = registry.getJobRecord(jobId);
    let changes: Partial<Job>;
    try {
      if (await this.adoptCopy(jobId)) return true;
      changes = getUnsavedChanges(cause, await hasOutputFile(context, job));
    } catch (error) {
      changes = toErrorFields(error);
      context.log.recordEvent('save-unresolved', { code: getErrorCode(error) });
    }
    registry.updateJob(jobId, changes);
    await context.writes.tryFlush();
    if (changes.tempOutputPath === null) await removeWorkFile(context, job.tempOutputPath);
    return false;
  }

  private addLedgerRecord(jobId: string, intent: SaveIntent, copy: AssetSnapshot): void {
    const model = this.registry.getModelOfJob(jobId);
    const { job } = model.getJobRecord(jobId);
    const preset = model.queue.presetSnapshot;
    this.ledger.addRecord(createLedgerRecord({ job, preset, intent, copy }, this.context.now()));
  }

  private async markSaved(jobId: string): Promise<void> {
    const { tempOutputPath } = this.registry.getJobRecord(jobId).job;
    const { copy, report } = this.ledger.getRecord(jobId).entry;
    this.registry.updateJob(
      jobId,
      {
        state: 'saved',
        savedAssetId: copy.assetId,
        tempOutputPath: null,
        outputBytes: copy.bytes,
        report,
      },
      { output: null, saveIntent: null },
    );
    await this.ledger.commitChanges();
    await removeWorkFile(this.context, tempOutputPath);
  }
}

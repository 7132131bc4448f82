import {
  createEmitter,
  type DeletionBlocker,
  type LedgerEntry,
  type Presence,
} from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { createRecordTable, type RecordTable } from '../storage';
import { memoizeLoad } from '../utils';
import { isOriginalDeleted, LEDGER_FORMAT, type LedgerRecord } from './ledger-record';

/** What the library last said about a pair. Never stored. */
export interface PairStatus {
  originalPresence: Presence;
  copyPresence: Presence;
  isOriginalCloudOnly: boolean;
  blocker: DeletionBlocker | null;
}

/** The ledger's records in memory. A change applies at once and joins the engine's write queue. */
export class Ledger {
  readonly changes = createEmitter();
  /** Reads every stored record, once. Records can be added and updated before that. */
  readonly load = memoizeLoad(() => this.readAllRecords());

  /** By job id, so that a save and a refresh of the review share one read-back. */
  readonly activeReadBacks = new Map<string, Promise<void>>();

  private readonly table: RecordTable<LedgerRecord>;
  private readonly records = new Map<string, LedgerRecord>();
  private readonly statuses = new Map<string, PairStatus>();
  private readonly jobIdsByOriginalId = new Map<string, string[]>();
  private readonly copyAssetIds = new Set<string>();

  constructor(private readonly context: EngineContext) {
    const { services, log } = context;
    this.table = createRecordTable({ store: services.store, log }, LEDGER_FORMAT);
  }

  listRecords(): LedgerRecord[] {
    return [...this.records.values()];
  }

  listEntries(): LedgerEntry[] {
    return this.listRecords().map((record) => record.entry);
  }

  findRecord(jobId: string): LedgerRecord | undefined {
    return this.records.get(jobId);
  }

  getRecord(jobId: string): LedgerRecord {
    const record = this.records.get(jobId);
    if (!record) throw new Error(`No ledger record has jobId ${jobId}`);
    return record;
  }

  /** Like `findRecord`, but also correct before `load`. */
  async readRecord(jobId: string): Promise<LedgerRecord | undefined> {
    const storedRecord = await this.table.get(jobId);
    if (storedRecord) this.indexRecord(storedRecord);
    return this.findRecord(jobId);
  }

  /** The jobs that have saved a copy of this asset. */
  getCopyJobIds(assetId: string): readonly string[] {
    return this.jobIdsByOriginalId.get(assetId) ?? [];
  }

  /** One entry for each copy of this asset. */
  listEntriesOfOriginal(assetId: string): LedgerEntry[] {
    return this.getCopyJobIds(assetId).map((jobId) => this.getRecord(jobId).entry);
  }

  /** Pare has deleted this asset as the original of a pair. */
  isDeleted(assetId: string): boolean {
    return this.listEntriesOfOriginal(assetId).some(isOriginalDeleted);
  }

  isCompressed(assetId: string): boolean {
    return this.jobIdsByOriginalId.has(assetId) || this.copyAssetIds.has(assetId);
  }

  findStatus(jobId: string): PairStatus | undefined {
    return this.statuses.get(jobId);
  }

  isCopyMissing(jobId: string): boolean {
    return this.findStatus(jobId)?.copyPresence === 'missing';
  }

  getBlocker(jobId: string): DeletionBlocker | null {
    const isVerified = this.findRecord(jobId)?.entry.readBack === 'verified';
    return this.findStatus(jobId)?.blocker ?? (isVerified ? null : 'copy-unverified');
  }

  setStatus(jobId: string, status: PairStatus): void {
    this.statuses.set(jobId, status);
  }

  addRecord(record: LedgerRecord): void {
    this.indexRecord(record);
    this.context.writes.enqueue(() => this.table.set(record.entry.jobId, record));
  }

  updateRecord(
    jobId: string,
    entryChanges: Partial<LedgerEntry>,
    recordChanges: Partial<LedgerRecord> = {},
  ): void {
    const previous = this.getRecord(jobId);
    const record = { ...previous, ...recordChanges, entry: { ...previous.entry, ...entryChanges } };
    this.records.set(jobId, record);
    this.context.writes.enqueue(() => this.table.set(jobId, record));
  }

  /** Ends a group of changes: notifies subscribers and stores the records. */
  commitChanges(): Promise<void> {
    this.changes.emit();
    return this.context.writes.tryFlush();
  }

  private async readAllRecords(): Promise<void> {
    for (const record of await this.table.getAll()) this.indexRecord(record);
    this.changes.emit();
  }

  /** A record that is already in memory is newer than the stored one. */
  private indexRecord(record: LedgerRecord): void {
    const { jobId, original, copy } = record.entry;
    if (this.records.has(jobId)) return;
    this.records.set(jobId, record);
    this.jobIdsByOriginalId.set(original.assetId, [...this.getCopyJobIds(original.assetId), jobId]);
    this.copyAssetIds.add(copy.assetId);
  }
}

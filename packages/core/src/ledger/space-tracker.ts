import { createFailureLogger } from '../diagnostics';
import type { EngineContext } from '../engine/context';
import { readWorkDirectorySize } from '../engine/work-files';
import type { Ledger } from './ledger';
import { isOriginalDeleted, isRetentionOver, type LedgerRecord } from './ledger-record';

/** Other apps use space too, so not all of a deletion's bytes are seen to return. */
const MIN_RETURNED_FRACTION = 0.8;

/** Groups the deleted originals that are still waiting by the request that deleted them. */
function listWaitingRequests(ledger: Ledger): LedgerRecord[][] {
  const recordsByTime = new Map<string | undefined, LedgerRecord[]>();
  for (const record of ledger.listRecords()) {
    const { entry } = record;
    if (!isOriginalDeleted(entry) || entry.isSpaceFreed) continue;
    const records = recordsByTime.get(entry.deletion?.confirmedAt) ?? [];
    records.push(record);
    recordsByTime.set(entry.deletion?.confirmedAt, records);
  }
  return [...recordsByTime.values()];
}

function hasSpaceReturned(records: LedgerRecord[], adjustedFreeBytes: number | null): boolean {
  const baselineBytes = records[0].spaceBaseline?.adjustedFreeBytes ?? null;
  if (adjustedFreeBytes === null || baselineBytes === null) return false;
  const bytesByAssetId = new Map(
    records.map(({ entry, spaceBaseline }) => [
      entry.original.assetId,
      spaceBaseline?.localBytes ?? 0,
    ]),
  );
  const localBytes = [...bytesByAssetId.values()].reduce((total, bytes) => total + bytes, 0);
  return localBytes > 0 && adjustedFreeBytes - baselineBytes >= localBytes * MIN_RETURNED_FRACTION;
}

/** No app can look into the recently-deleted area, so its emptying is inferred from free space. */
export class SpaceTracker {
  constructor(
    private readonly context: EngineContext,
    private readonly ledger: Ledger,
  ) {}

  /** Free space plus Pare's work files and copies, so that its own work does not move the figure. */
  async readAdjustedFreeBytes(): Promise<number | null> {
    const { system, services, log } = this.context;
    const [freeBytes, workBytes] = await Promise.all([
      system.readFreeBytes(),
      readWorkDirectorySize(services.files).catch(createFailureLogger(log, 'space-check-failed')),
    ]);
    if (freeBytes === null || workBytes === undefined) return null;
    const copyBytes = this.ledger.listEntries().reduce((total, { copy }) => total + copy.bytes, 0);
    return freeBytes + workBytes + copyBytes;
  }

  /** Looks only at records in memory, so it does nothing before the ledger is loaded. */
  async detectFreedSpace(): Promise<void> {
    if (listWaitingRequests(this.ledger).length === 0) return;
    const adjustedFreeBytes = await this.readAdjustedFreeBytes();
    const freedRecords = listWaitingRequests(this.ledger)
      .filter(
        (records) =>
          isRetentionOver(records[0].entry, this.context.now()) ||
          hasSpaceReturned(records, adjustedFreeBytes),
      )
      .flat();
    for (const { entry } of freedRecords) {
      this.ledger.updateRecord(entry.jobId, { isSpaceFreed: true });
    }
    if (freedRecords.length > 0) await this.ledger.commitChanges();
  }
}

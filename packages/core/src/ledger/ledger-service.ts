import type { LedgerEntry, LedgerService } from '@pare/contracts';
import pLimit from 'p-limit';

import { OriginalDeleter } from '../deletion';
import type { EngineContext } from '../engine/context';
import { forEachBatch, mapBatches } from '../storage';
import { buildReview, UNLOADED_REVIEW } from './build-review';
import { checkPairs, PAIRS_PER_LOOKUP } from './check-pairs';
import type { Ledger } from './ledger';
import { isRetentionOver } from './ledger-record';
import { readBackCopy } from './read-back';
import { SpaceTracker } from './space-tracker';

export function createLedgerService(
  context: EngineContext,
  ledger: Ledger,
  getUnsavedBytes: () => number,
): LedgerService & { recover(): Promise<void> } {
  const { services, system, tasks, now } = context;
  const spaceTracker = new SpaceTracker(context, ledger, getUnsavedBytes);
  const deleter = new OriginalDeleter(context, ledger, spaceTracker);
  // A check that overlapped a deletion would record answers that are no longer true.
  const runExclusive = pLimit(1);
  let review = UNLOADED_REVIEW;
  let hasRefreshed = false;
  let isReviewStale = false;

  /** Of the originals that are long gone, only those that were restored in time need a check. */
  async function selectPairsToCheck(entries: LedgerEntry[]): Promise<string[]> {
    const expiredIds = entries
      .filter((entry) => isRetentionOver(entry, now()))
      .map((entry) => entry.original.assetId);
    const lookups = expiredIds.length > 0 ? await services.library.lookUpAssets(expiredIds) : [];
    const goneIds = new Set(
      lookups.filter(({ presence }) => presence !== 'present').map(({ id }) => id),
    );
    return entries
      .filter(({ original }) => !goneIds.has(original.assetId))
      .map(({ jobId }) => jobId);
  }

  async function refreshReview(): Promise<void> {
    await ledger.load();
    await runExclusive(() => deleter.settleIntents());
    const entries = ledger.listRecords().map((record) => record.entry);
    for (const { jobId, readBack } of entries) {
      if (readBack === 'pending') await readBackCopy(context, ledger, jobId);
    }
    const jobIds = await mapBatches(entries, PAIRS_PER_LOOKUP, selectPairsToCheck);
    await forEachBatch(jobIds, PAIRS_PER_LOOKUP, (batch) =>
      runExclusive(() => checkPairs(context, ledger, batch, 'review')),
    );
    await spaceTracker.detectFreedSpace();
    hasRefreshed = true;
    await ledger.commitChanges();
  }

  ledger.changes.subscribe(() => {
    isReviewStale = true;
  });
  // The user has to leave the app to empty the recently-deleted area.
  system.subscribe(() => {
    if (system.getStatus().isForeground) {
      tasks.trackTask(spaceTracker.detectFreedSpace(), 'space-check-failed');
    }
  });

  return {
    subscribe: ledger.changes.subscribe,
    load: ledger.load,
    recover: () => deleter.recoverIntents(),
    isCompressed: (assetId) => ledger.isCompressed(assetId),
    getEntry: (jobId) => ledger.findRecord(jobId)?.entry,
    getReview() {
      if (hasRefreshed && isReviewStale) {
        review = buildReview(ledger, review, now());
        isReviewStale = false;
      }
      return review;
    },
    refreshReview,
    deleteOriginals: (items) => runExclusive(() => deleter.deleteOriginals(items)),
    async dismissEntry(jobId) {
      if (!(await ledger.readRecord(jobId))) return;
      ledger.updateRecord(jobId, {}, { isDismissed: true });
      await ledger.commitChanges();
    },
  };
}

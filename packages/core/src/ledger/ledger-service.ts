import type { LedgerEntry, LedgerService } from '@pare/contracts';
import pLimit from 'p-limit';

import { OriginalDeleter } from '../deletion';
import type { EngineContext } from '../engine/context';
import { forEachBatch, mapBatches } from '../utils';
import { buildReview, UNLOADED_REVIEW } from './build-review';
import { checkPairs, PAIRS_PER_LOOKUP } from './check-pairs';
import type { Ledger } from './ledger';
import { canRestoreOriginal, isRetentionOver } from './ledger-record';
import { readBackCopy } from './read-back';
import { listRestoreAlerts } from './restore-alerts';
import { SpaceTracker } from './space-tracker';

export function createLedgerService(
  context: EngineContext,
  ledger: Ledger,
): LedgerService & { recover(): Promise<void> } {
  const { services, system, tasks, now } = context;
  const spaceTracker = new SpaceTracker(context, ledger);
  const deleter = new OriginalDeleter(context, ledger, spaceTracker);
  // A check that overlapped a deletion would record answers that are no longer true.
  const runExclusive = pLimit(1);
  let review = UNLOADED_REVIEW;
  let restoreAlerts: readonly LedgerEntry[] = [];
  let hasRefreshed = false;
  let isReviewStale = false;

  /** The alerts are rebuilt only here: a save, which is far more frequent, cannot change them. */
  function commitChanges(): Promise<void> {
    restoreAlerts = listRestoreAlerts(ledger, now());
    return ledger.commitChanges();
  }

  async function loadEntries(): Promise<LedgerEntry[]> {
    await ledger.load();
    await runExclusive(() => deleter.settleIntents());
    return ledger.listEntries();
  }

  function checkEntries(entries: LedgerEntry[]): Promise<void> {
    const jobIds = entries.map(({ jobId }) => jobId);
    return forEachBatch(jobIds, PAIRS_PER_LOOKUP, (batch) =>
      runExclusive(() => checkPairs(context, ledger, batch, 'review')),
    );
  }

  /**
   * After the retention period a pair needs a check only if its original was restored in time, or
   * if the totals depend on which of several copies remain.
   */
  async function omitExpiredEntries(entries: LedgerEntry[]): Promise<LedgerEntry[]> {
    const expiredIds = entries
      .filter((entry) => isRetentionOver(entry, now()))
      .map((entry) => entry.original.assetId)
      .filter((assetId) => ledger.getCopyJobIds(assetId).length === 1);
    const lookups = expiredIds.length > 0 ? await services.library.lookUpAssets(expiredIds) : [];
    const absentIds = new Set(
      lookups.filter(({ presence }) => presence !== 'present').map(({ id }) => id),
    );
    return entries.filter(({ original }) => !absentIds.has(original.assetId));
  }

  async function refreshReview(): Promise<void> {
    const entries = await loadEntries();
    await checkEntries(await mapBatches(entries, PAIRS_PER_LOOKUP, omitExpiredEntries));
    await spaceTracker.detectFreedSpace();
    hasRefreshed = true;
    await commitChanges();

    // Last, because a read-back can take minutes: it may have to download a video.
    for (const { jobId, readBack } of entries) {
      if (readBack === 'pending') await readBackCopy(context, ledger, jobId);
    }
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
        review = buildReview(ledger, review);
        isReviewStale = false;
      }
      return review;
    },
    getRestoreAlerts: () => restoreAlerts,
    async refreshRestoreAlerts() {
      const entries = (await loadEntries()).filter((entry) => canRestoreOriginal(entry, now()));
      if (entries.length === 0 && restoreAlerts.length === 0) return;
      await checkEntries(entries);
      await commitChanges();
    },
    refreshReview,
    deleteOriginals: (items) =>
      runExclusive(() => deleter.deleteOriginals(items)).finally(commitChanges),
    async dismissEntries(jobIds) {
      await ledger.load();
      for (const jobId of jobIds) {
        if (ledger.findRecord(jobId)) ledger.updateRecord(jobId, {}, { isDismissed: true });
      }
      await commitChanges();
    },
  };
}

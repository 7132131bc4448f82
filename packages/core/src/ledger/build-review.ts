import type { LedgerEntry, Review, ReviewItem, SpaceTotals } from '@pare/contracts';

import type { Ledger } from './ledger';
import { isOriginalDeleted, isRetentionOver } from './ledger-record';

/** The entry that records each deleted original's deletion, by the original's asset id. */
type DeletionIndex = ReadonlyMap<string, LedgerEntry>;

export const UNLOADED_REVIEW: Review = {
  isLoaded: false,
  items: [],
  restoreAlerts: [],
  totals: { originalBytes: 0, copyBytes: 0, waitingBytes: 0, freedBytes: 0, savedBytes: 0 },
};

/** The asset's copies, less those that went missing. One that Pare deleted has its own entry. */
function listCopies(ledger: Ledger, deletions: DeletionIndex, assetId: string): LedgerEntry[] {
  return ledger
    .getCopyJobIds(assetId)
    .map((jobId) => ledger.getRecord(jobId).entry)
    .filter(
      ({ jobId, copy }) =>
        deletions.has(copy.assetId) || ledger.findStatus(jobId)?.copyPresence !== 'missing',
    );
}

/** A copy that Pare deleted in favour of a smaller one counts for as long as that one does. */
function hasVerifiedCopy(ledger: Ledger, deletions: DeletionIndex, assetId: string): boolean {
  return listCopies(ledger, deletions, assetId).some(
    ({ readBack, copy }) =>
      readBack === 'verified' &&
      (!deletions.has(copy.assetId) || hasVerifiedCopy(ledger, deletions, copy.assetId)),
  );
}

/** An original that has several copies counts once. */
function computeTotals(
  ledger: Ledger,
  deletions: DeletionIndex,
  items: readonly ReviewItem[],
): SpaceTotals {
  const totals = { ...UNLOADED_REVIEW.totals };
  const countedAssetIds = new Set<string>();
  for (const { entry, blocker } of items) {
    if (blocker === 'copy-missing') continue;
    if (!countedAssetIds.has(entry.original.assetId)) totals.originalBytes += entry.original.bytes;
    countedAssetIds.add(entry.original.assetId);
    totals.copyBytes += entry.copy.bytes;
  }
  for (const { original, isSpaceFreed } of deletions.values()) {
    const copies = listCopies(ledger, deletions, original.assetId);
    const savedBytes = copies.reduce((bytes, { copy }) => bytes - copy.bytes, original.bytes);
    totals.savedBytes += savedBytes;
    if (isSpaceFreed) totals.freedBytes += savedBytes;
    else totals.waitingBytes += original.bytes;
  }
  return totals;
}

function compareNewestFirst(first: LedgerEntry, second: LedgerEntry): number {
  return Number(first.savedAt < second.savedAt) - Number(first.savedAt > second.savedAt);
}

/** Reuses the unchanged items of `previous`, so that their rows need not render again. */
export function buildReview(ledger: Ledger, previous: Review, nowMs: number): Review {
  const entries = ledger.listRecords().map((record) => record.entry);
  entries.sort(compareNewestFirst);
  const deletions: DeletionIndex = new Map(
    entries.filter(isOriginalDeleted).map((entry) => [entry.original.assetId, entry]),
  );
  const isShown = ({ jobId }: LedgerEntry): boolean => !ledger.getRecord(jobId).isDismissed;
  const mayHaveOriginal = ({ jobId, original }: LedgerEntry): boolean =>
    !deletions.has(original.assetId) && ledger.findStatus(jobId)?.originalPresence !== 'missing';

  const previousItems = new Map(previous.items.map((item) => [item.entry, item]));
  const items = entries
    .filter((entry) => isShown(entry) && mayHaveOriginal(entry))
    .map((entry): ReviewItem => {
      const blocker = ledger.getBlocker(entry.jobId);
      const previousItem = previousItems.get(entry);
      return previousItem?.blocker === blocker ? previousItem : { entry, blocker };
    });

  const restoreAlerts = [...deletions.values()].filter(
    (entry) =>
      isShown(entry) &&
      !isRetentionOver(entry, nowMs) &&
      !hasVerifiedCopy(ledger, deletions, entry.original.assetId),
  );

  return { isLoaded: true, items, restoreAlerts, totals: computeTotals(ledger, deletions, items) };
}

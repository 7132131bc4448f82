import type { LedgerEntry, Review, ReviewItem, SpaceTotals } from '@pare/contracts';

import type { Ledger } from './ledger';
import { isOriginalDeleted } from './ledger-record';

export const UNLOADED_REVIEW: Review = {
  isLoaded: false,
  items: [],
  totals: { originalBytes: 0, copyBytes: 0, waitingBytes: 0, freedBytes: 0, savedBytes: 0 },
};

/** Keeps one entry of an original that has several copies. */
export function deduplicateByOriginal(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return [...new Map(entries.map((entry) => [entry.original.assetId, entry])).values()];
}

function computeSavedBytes(ledger: Ledger, deletedEntry: LedgerEntry): number {
  const { original } = deletedEntry;
  // A copy that Pare deleted still counts here, because its own entry adds its bytes back.
  const remainingEntries = ledger
    .listEntriesOfOriginal(original.assetId)
    .filter(({ jobId, copy }) => !ledger.isCopyMissing(jobId) || ledger.isDeleted(copy.assetId));
  // Losing the last copy is no saving.
  const countedEntries = remainingEntries.length > 0 ? remainingEntries : [deletedEntry];
  return countedEntries.reduce((bytes, { copy }) => bytes - copy.bytes, original.bytes);
}

function computeTotals(ledger: Ledger, listedEntries: readonly LedgerEntry[]): SpaceTotals {
  const totals = { ...UNLOADED_REVIEW.totals };
  const entriesWithCopy = listedEntries.filter(({ jobId }) => !ledger.isCopyMissing(jobId));
  for (const { copy } of entriesWithCopy) totals.copyBytes += copy.bytes;
  for (const { original } of deduplicateByOriginal(entriesWithCopy)) {
    totals.originalBytes += original.bytes;
  }
  for (const entry of deduplicateByOriginal(ledger.listEntries().filter(isOriginalDeleted))) {
    const savedBytes = computeSavedBytes(ledger, entry);
    totals.savedBytes += savedBytes;
    if (entry.isSpaceFreed) totals.freedBytes += savedBytes;
    else totals.waitingBytes += entry.original.bytes;
  }
  return totals;
}

function isListed(ledger: Ledger, { jobId, original }: LedgerEntry): boolean {
  const isOriginalMissing =
    ledger.isDeleted(original.assetId) || ledger.findStatus(jobId)?.originalPresence === 'missing';
  const isCopyReplaced =
    ledger.isCopyMissing(jobId) &&
    ledger.getCopyJobIds(original.assetId).some((otherJobId) => !ledger.isCopyMissing(otherJobId));
  return !isOriginalMissing && !isCopyReplaced && !ledger.getRecord(jobId).isDismissed;
}

function compareNewestFirst(first: LedgerEntry, second: LedgerEntry): number {
  return Number(first.savedAt < second.savedAt) - Number(first.savedAt > second.savedAt);
}

/** Reuses the unchanged items of `previous`, so that their rows need not render again. */
export function buildReview(ledger: Ledger, previous: Review): Review {
  const entries = ledger
    .listEntries()
    .filter((entry) => isListed(ledger, entry))
    .sort(compareNewestFirst);
  const previousItems = new Map(previous.items.map((item) => [item.entry, item]));
  const items = entries.map((entry): ReviewItem => {
    const blocker = ledger.getBlocker(entry.jobId);
    const previousItem = previousItems.get(entry);
    return previousItem?.blocker === blocker ? previousItem : { entry, blocker };
  });
  return { isLoaded: true, items, totals: computeTotals(ledger, entries) };
}

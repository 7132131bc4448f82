import type { LedgerEntry } from '@pare/contracts';

import { deduplicateByOriginal } from './build-review';
import type { Ledger } from './ledger';
import { canRestoreOriginal, isOriginalDeleted } from './ledger-record';

/**
 * Only a copy that justified the deletion counts: another may predate an edit, or lack something
 * that the user never agreed to lose. One that Pare deleted in turn counts while its own copy does.
 */
function hasRemainingCopy(ledger: Ledger, deletedAssetId: string): boolean {
  return ledger
    .listEntriesOfOriginal(deletedAssetId)
    .filter(isOriginalDeleted)
    .some(({ jobId, copy }) =>
      ledger.isDeleted(copy.assetId)
        ? hasRemainingCopy(ledger, copy.assetId)
        : !ledger.isCopyMissing(jobId),
    );
}

function getDeletionTimeMs({ deletion }: LedgerEntry): number {
  return deletion ? Date.parse(deletion.confirmedAt) : 0;
}

/** The original that will leave the recently-deleted area first comes first. */
export function listRestoreAlerts(ledger: Ledger, nowMs: number): LedgerEntry[] {
  const entries = ledger.listEntries().filter((entry) => canRestoreOriginal(entry, nowMs));
  const dismissedAssetIds = new Set(
    entries
      .filter(({ jobId }) => ledger.getRecord(jobId).isDismissed)
      .map(({ original }) => original.assetId),
  );
  return deduplicateByOriginal(entries)
    .filter(
      ({ original: { assetId } }) =>
        !dismissedAssetIds.has(assetId) && !hasRemainingCopy(ledger, assetId),
    )
    .sort((first, second) => getDeletionTimeMs(first) - getDeletionTimeMs(second));
}

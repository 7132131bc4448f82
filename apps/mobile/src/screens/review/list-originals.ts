import type { LedgerAsset, LedgerEntry } from '@pare/contracts';

/** An original with two copies has two entries, but is deleted and counted once. */
export function listOriginals(entries: readonly LedgerEntry[]): LedgerAsset[] {
  return [...new Map(entries.map(({ original }) => [original.assetId, original])).values()];
}

import { getCopyNamePrefix, parseCopyNamePrefix } from '../saving';
import type { IndexEntry } from './index-entry';

/** Recognises Pare's copies and their originals without the ledger, which a reinstall erases. */
export interface CopyRegistry {
  addEntry(entry: IndexEntry): void;
  removeEntry(entry: IndexEntry): void;
  isCopy(assetId: string): boolean;
  isCopyOrOriginal(entry: IndexEntry): boolean;
}

export function createCopyRegistry(): CopyRegistry {
  const prefixByCopyId = new Map<string, string>();
  // A name prefix is slow to derive, so it is derived only for items that share a copy's date.
  const prefixCountsByDateSec = new Map<number, Map<string, number>>();

  function changePrefixCount(dateSec: number, prefix: string, change: 1 | -1): void {
    const prefixCounts = prefixCountsByDateSec.get(dateSec) ?? new Map<string, number>();
    prefixCounts.set(prefix, (prefixCounts.get(prefix) ?? 0) + change);
    prefixCountsByDateSec.set(dateSec, prefixCounts);
  }

  return {
    addEntry({ id, dateSec, item }) {
      const prefix = item.details && parseCopyNamePrefix(item.details.fileName);
      if (!prefix) return;
      prefixByCopyId.set(id, prefix);
      changePrefixCount(dateSec, prefix, 1);
    },
    removeEntry({ id, dateSec }) {
      const prefix = prefixByCopyId.get(id);
      if (!prefix) return;
      prefixByCopyId.delete(id);
      changePrefixCount(dateSec, prefix, -1);
    },
    isCopy: (assetId) => prefixByCopyId.has(assetId),
    isCopyOrOriginal(entry) {
      const prefixCounts = prefixCountsByDateSec.get(entry.dateSec);
      if (!prefixCounts || !entry.item.details) return false;
      if (prefixByCopyId.has(entry.id)) return true;
      return (prefixCounts.get(getCopyNamePrefix(entry.item.details)) ?? 0) > 0;
    },
  };
}

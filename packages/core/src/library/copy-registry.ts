import type { LibraryItem } from '@pare/contracts';

import { getCopyNamePrefix, parseCopyNamePrefix } from '../saving';

/** Recognises Pare's copies and their originals without the ledger, which a reinstall erases. */
export interface CopyRegistry {
  addItem(item: LibraryItem): void;
  removeItem(item: LibraryItem): void;
  isCopy(assetId: string): boolean;
  hasCopy(item: LibraryItem): boolean;
}

/** Files store dates to the second, so a copy may lack its original's milliseconds. */
function getDateSec(item: LibraryItem): number {
  return Math.floor(item.asset.displayDateMs / 1000);
}

export function createCopyRegistry(): CopyRegistry {
  const prefixByCopyId = new Map<string, string>();
  // A name prefix is slow to derive, so it is derived only for items that share a copy's date.
  const prefixCountsByDateSec = new Map<number, Map<string, number>>();

  function changePrefixCount(item: LibraryItem, prefix: string, change: 1 | -1): void {
    const prefixCounts = prefixCountsByDateSec.get(getDateSec(item)) ?? new Map<string, number>();
    prefixCounts.set(prefix, (prefixCounts.get(prefix) ?? 0) + change);
    prefixCountsByDateSec.set(getDateSec(item), prefixCounts);
  }

  return {
    addItem(item) {
      const prefix = item.details && parseCopyNamePrefix(item.details.fileName);
      if (!prefix) return;
      prefixByCopyId.set(item.asset.id, prefix);
      changePrefixCount(item, prefix, 1);
    },
    removeItem(item) {
      const prefix = prefixByCopyId.get(item.asset.id);
      if (!prefix) return;
      prefixByCopyId.delete(item.asset.id);
      changePrefixCount(item, prefix, -1);
    },
    isCopy: (assetId) => prefixByCopyId.has(assetId),
    hasCopy(item) {
      const prefixCounts = prefixCountsByDateSec.get(getDateSec(item));
      if (!prefixCounts || !item.details) return false;
      return (prefixCounts.get(getCopyNamePrefix(item.details)) ?? 0) > 0;
    },
  };
}

import type { Asset, AssetDetails, Inspection, LibraryItem, LibraryTotals } from '@pare/contracts';

import type { CopyRegistry } from './copy-registry';
import { decodeFlags, encodeFlags } from './flag-codes';
import { isShallowEqual } from './is-shallow-equal';

/** A mutable holder, so that replacing the immutable `item` updates every list at once. */
export interface IndexEntry {
  readonly id: string;
  item: LibraryItem;
  /** The latest listing that contained the asset. */
  listingId: number;
  /** The chunk of the details cache that holds the asset. */
  chunkIndex: number | null;
}

export interface ItemTable {
  getEntry(assetId: string): IndexEntry | undefined;
  /** Newest first. The array is replaced, never changed, so a time-sliced loop may hold it. */
  getEntries(): readonly IndexEntry[];
  getTotals(): LibraryTotals;
  /** Increases with each change of an asset or of its details. */
  getRevision(): number;
  /** Adds or updates an asset. It is in date order after the next `updateDateOrder`. */
  putAsset(asset: Asset, listingId: number): void;
  updateDateOrder(): void;
  removeEntries(isRemoved: (entry: IndexEntry) => boolean): void;
  /** Returns whether anything changed. */
  setDetails(entry: IndexEntry, details: AssetDetails): boolean;
  setInspection(entry: IndexEntry, inspection: Inspection | null): void;
}

function compareNewestFirst(first: IndexEntry, second: IndexEntry): number {
  return second.item.asset.displayDateMs - first.item.asset.displayDateMs;
}

/** Pages are roughly in order, so only the tail that overlaps `added` takes part in the sort. */
function mergeByDate(sorted: readonly IndexEntry[], added: IndexEntry[]): IndexEntry[] {
  added.sort(compareNewestFirst);
  const newestAddedMs = added[0].item.asset.displayDateMs;
  let tailStart = sorted.length;
  while (tailStart > 0 && sorted[tailStart - 1].item.asset.displayDateMs < newestAddedMs) {
    tailStart--;
  }

  const merged = sorted.slice(0, tailStart);
  let tailIndex = tailStart;
  for (const entry of added) {
    const dateMs = entry.item.asset.displayDateMs;
    while (tailIndex < sorted.length && sorted[tailIndex].item.asset.displayDateMs >= dateMs) {
      merged.push(sorted[tailIndex++]);
    }
    merged.push(entry);
  }
  return tailIndex < sorted.length ? merged.concat(sorted.slice(tailIndex)) : merged;
}

export function createItemTable(copies: CopyRegistry): ItemTable {
  const entryById = new Map<string, IndexEntry>();
  let sortedEntries: readonly IndexEntry[] = [];
  let unsortedEntries: IndexEntry[] = [];
  let hasReplacedEntries = false;
  let detailedCount = 0;
  let totalBytes = 0;
  let revision = 0;

  function forgetDetails(item: LibraryItem): void {
    if (!item.details) return;
    detailedCount--;
    totalBytes -= item.details.bytes;
    copies.removeItem(item);
  }

  function isCurrent(entry: IndexEntry): boolean {
    return entryById.get(entry.id) === entry;
  }

  return {
    getEntry: (assetId) => entryById.get(assetId),
    getEntries: () => sortedEntries,
    getTotals: () => ({ assetCount: entryById.size, detailedCount, totalBytes }),
    getRevision: () => revision,

    putAsset(asset, listingId) {
      const previous = entryById.get(asset.id);
      if (previous) {
        previous.listingId = listingId;
        const { modifiedAtMs, displayDateMs } = previous.item.asset;
        if (modifiedAtMs === asset.modifiedAtMs && displayDateMs === asset.displayDateMs) return;
        forgetDetails(previous.item);
        hasReplacedEntries = true;
      }
      // A modified asset gets a new entry, which makes answers about the old one recognisably stale.
      const item = { asset, details: null, inspection: null };
      const entry = { id: asset.id, item, listingId, chunkIndex: null };
      entryById.set(asset.id, entry);
      unsortedEntries.push(entry);
    },

    updateDateOrder() {
      if (unsortedEntries.length === 0) return;
      sortedEntries = mergeByDate(sortedEntries, unsortedEntries);
      if (hasReplacedEntries) sortedEntries = sortedEntries.filter(isCurrent);
      unsortedEntries = [];
      hasReplacedEntries = false;
      revision++;
    },

    removeEntries(isRemoved) {
      const removedEntries = sortedEntries.filter(isRemoved);
      if (removedEntries.length === 0) return;
      for (const entry of removedEntries) {
        entryById.delete(entry.id);
        forgetDetails(entry.item);
      }
      sortedEntries = sortedEntries.filter((entry) => !isRemoved(entry));
      revision++;
    },

    setDetails(entry, { kind, fileName, bytes, isCloudOnly, isFavorite, flags }) {
      if (!isCurrent(entry)) return false;
      const { asset, inspection } = entry.item;
      // The id and the flags are shared rather than held once more for every asset.
      const details: AssetDetails = {
        id: entry.id,
        kind,
        fileName,
        bytes,
        isCloudOnly,
        isFavorite,
        flags: decodeFlags(encodeFlags(flags)),
      };
      if (entry.item.details && isShallowEqual(entry.item.details, details)) return false;
      forgetDetails(entry.item);
      entry.item = { asset, details, inspection };
      detailedCount++;
      totalBytes += bytes;
      copies.addItem(entry.item);
      revision++;
      return true;
    },

    setInspection(entry, inspection) {
      if (entry.item.inspection !== inspection) entry.item = { ...entry.item, inspection };
    },
  };
}

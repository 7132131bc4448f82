import type { Asset, AssetDetails, Inspection, LibraryTotals } from '@pare/contracts';

import { isShallowEqual } from '../utils';
import type { CopyRegistry } from './copy-registry';
import { decodeFlags, encodeFlags } from './flag-codes';
import { createEntry, type IndexEntry, mergeByDate } from './index-entry';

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

export function createItemTable(copies: CopyRegistry): ItemTable {
  const entryById = new Map<string, IndexEntry>();
  let sortedEntries: readonly IndexEntry[] = [];
  let unsortedEntries: IndexEntry[] = [];
  let hasReplacedEntries = false;
  let detailedCount = 0;
  let totalBytes = 0;
  let revision = 0;

  function unindexDetails(entry: IndexEntry): void {
    const { details } = entry.item;
    if (!details) return;
    detailedCount--;
    totalBytes -= details.bytes;
    copies.removeEntry(entry);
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
        unindexDetails(previous);
        hasReplacedEntries = true;
      }
      // A modified asset gets a new entry, which makes answers about the old one recognisably stale.
      const entry = createEntry(asset, listingId);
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
        unindexDetails(entry);
      }
      sortedEntries = sortedEntries.filter((entry) => !isRemoved(entry));
      revision++;
    },

    setDetails(
      entry,
      { kind, fileName, bytes, isCloudOnly, isFavorite, representsBurst = false, flags },
    ) {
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
        representsBurst,
        flags: decodeFlags(encodeFlags(flags)),
      };
      if (entry.item.details && isShallowEqual(entry.item.details, details)) return false;
      unindexDetails(entry);
      entry.item = { asset, details, inspection };
      detailedCount++;
      totalBytes += bytes;
      copies.addEntry(entry);
      revision++;
      return true;
    },

    setInspection(entry, inspection) {
      if (entry.item.inspection !== inspection) entry.item = { ...entry.item, inspection };
    },
  };
}

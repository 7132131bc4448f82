import type { Asset, LibraryItem } from '@pare/contracts';

/** A mutable holder, so that replacing the immutable `item` updates every list at once. */
export interface IndexEntry {
  readonly id: string;
  readonly dateSec: number;
  item: LibraryItem;
  /** The latest listing that contained the asset. */
  listingId: number;
  /** The chunk of the details cache that holds the asset. */
  chunkIndex: number | null;
}

export function createEntry(asset: Asset, listingId: number): IndexEntry {
  return {
    id: asset.id,
    dateSec: Math.floor(asset.displayDateMs / 1000),
    item: { asset, details: null, inspection: null },
    listingId,
    chunkIndex: null,
  };
}

/** Newest first. Pages are roughly in order, so only the tail that overlaps `added` is merged. */
export function mergeByDate(sorted: readonly IndexEntry[], added: IndexEntry[]): IndexEntry[] {
  added.sort((first, second) => second.dateSec - first.dateSec);
  let tailStart = sorted.length;
  while (tailStart > 0 && sorted[tailStart - 1].dateSec < added[0].dateSec) tailStart--;

  const mergedTail: IndexEntry[] = [];
  let tailIndex = tailStart;
  for (const entry of added) {
    while (tailIndex < sorted.length && sorted[tailIndex].dateSec >= entry.dateSec) {
      mergedTail.push(sorted[tailIndex++]);
    }
    mergedTail.push(entry);
  }
  return sorted.slice(0, tailStart).concat(mergedTail, sorted.slice(tailIndex));
}

import type { AssetDetails, CancellationSignal, MediaLibrary } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import type { DetailsCache } from './details-cache';
import type { IndexEntry } from './index-entry';
import type { ItemTable } from './item-table';

/** About half a second of native work on iOS, which a visible item may have to wait behind. */
const BATCH_SIZE = 100;

export interface DetailsLoader {
  /** Reads the details that these entries lack from the library, in order. */
  loadDetails(
    entries: readonly IndexEntry[],
    signal: CancellationSignal,
    onBatch: () => void,
  ): Promise<void>;
  /** Reads the details of these entries, cached or not. */
  refreshDetails(entries: readonly IndexEntry[], signal: CancellationSignal): Promise<void>;
  /** Puts freshly read details into the table and the cache. */
  applyDetails(entry: IndexEntry, details: AssetDetails): void;
}

export function createDetailsLoader(
  library: MediaLibrary,
  table: ItemTable,
  cache: DetailsCache,
): DetailsLoader {
  function applyDetails(entry: IndexEntry, details: AssetDetails): void {
    if (table.setDetails(entry, details)) cache.addEntry(entry);
  }

  async function loadBatch(batch: Map<string, IndexEntry>): Promise<void> {
    for (const details of await library.getAssetDetails([...batch.keys()])) {
      const entry = batch.get(details.id);
      if (entry) applyDetails(entry, details);
    }
  }

  return {
    applyDetails,
    async refreshDetails(entries, signal) {
      for (let start = 0; start < entries.length && !signal.aborted; start += BATCH_SIZE) {
        const batch = entries.slice(start, start + BATCH_SIZE);
        await loadBatch(new Map(batch.map((entry) => [entry.id, entry])));
      }
    },
    async loadDetails(entries, signal, onBatch) {
      const slicer = createTimeSlicer();
      let index = 0;
      while (index < entries.length && !signal.aborted) {
        const batch = new Map<string, IndexEntry>();
        for (; index < entries.length && batch.size < BATCH_SIZE; index++) {
          if (!entries[index].item.details) batch.set(entries[index].id, entries[index]);
        }
        if (batch.size === 0) return;
        await loadBatch(batch);
        onBatch();
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
      }
    },
  };
}

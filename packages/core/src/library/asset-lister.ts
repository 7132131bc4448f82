import {
  type CancellationSignal,
  LIMITS,
  type MediaLibrary,
  PareError,
  throwIfCancelled,
} from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import type { ItemTable } from './item-table';

// The first page fills a tablet's screen. iOS rescans from the start for every page, so pages
// grow quickly, up to a size whose conversion to JavaScript objects does not block the thread.
const FIRST_PAGE_SIZE = 120;
const PAGE_GROWTH_FACTOR = 4;
const MAX_PAGE_SIZE = 6000;

type PageListener = (isFirstPage: boolean) => void;
type ListAssets = (signal: CancellationSignal, onPage: PageListener) => Promise<void>;

/** Returns a function that makes `table` hold exactly the library's assets. */
export function createAssetLister(library: MediaLibrary, table: ItemTable): ListAssets {
  let listingId = 0;

  async function readPages(signal: CancellationSignal, onPage: PageListener): Promise<void> {
    const slicer = createTimeSlicer(signal);
    let cursor: string | null = null;
    let pageSize = FIRST_PAGE_SIZE;
    let listedCount = 0;
    do {
      const { assets, nextCursor } = await library.listAssets(cursor, pageSize);
      throwIfCancelled(signal);
      listedCount += assets.length;
      if (listedCount > LIMITS.maxAssetCount) {
        table.removeEntries(() => true);
        throw new PareError(
          'too-many-assets',
          `The library exceeds ${LIMITS.maxAssetCount} assets`,
        );
      }

      if (cursor !== null) await slicer.yieldToEventLoop();
      for (const asset of assets) table.putAsset(asset, listingId);
      table.updateDateOrder();
      onPage(cursor === null);
      await slicer.yieldToEventLoop();

      cursor = nextCursor;
      pageSize = Math.min(pageSize * PAGE_GROWTH_FACTOR, MAX_PAGE_SIZE);
    } while (cursor !== null);
  }

  /** A change between two pages shifts the offsets, and can hide an asset from that listing. */
  async function keepPresentEntries(): Promise<void> {
    const unlistedEntries = table.getEntries().filter((entry) => entry.listingId !== listingId);
    if (unlistedEntries.length === 0) return;
    const lookups = await library.lookUpAssets(unlistedEntries.map((entry) => entry.id));
    lookups.forEach((lookup, index) => {
      if (lookup.presence === 'present') unlistedEntries[index].listingId = listingId;
    });
  }

  return async (signal, onPage) => {
    listingId++;
    let hasLibraryChanged = false;
    const unsubscribe = library.subscribe((event) => {
      hasLibraryChanged ||= event.type === 'assets-changed';
    });
    await readPages(signal, onPage).finally(unsubscribe);
    if (hasLibraryChanged) await keepPresentEntries();
    table.removeEntries((entry) => entry.listingId !== listingId);
  };
}

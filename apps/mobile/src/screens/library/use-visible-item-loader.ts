import { getErrorCode } from '@pare/contracts';
import { useEffect } from 'react';
import { getEngine } from '../../stores/engine-store';
import type { GridViewport } from './grid-viewport';

const SCROLL_DEBOUNCE_MS = 120;

async function loadItems(assetIds: readonly string[], signal: AbortSignal): Promise<void> {
  const { libraryIndex, log } = getEngine();
  try {
    await libraryIndex.loadDetails(assetIds);
    await libraryIndex.inspectItems(assetIds, signal);
  } catch (error) {
    // The cells stay usable without their badges, and the next scroll tries again.
    log.recordEvent('visible-items-failed', { code: getErrorCode(error) });
  }
}

/** Loads the sizes and badges of the items on screen, whenever scrolling comes to rest. */
export function useVisibleItemLoader(viewport: GridViewport, isEnabled: boolean): void {
  const { layout, height, scrollStore } = viewport;
  useEffect(() => {
    if (!isEnabled || layout.rowCount === 0) {
      return undefined;
    }
    let controller = new AbortController();
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function loadVisibleItems(): void {
      const { offset } = scrollStore.getState();
      const firstRow = layout.findRow(offset);
      const lastRow = layout.findRow(offset + height);
      const endIndex = lastRow.type === 'header' ? lastRow.startIndex : lastRow.endIndex;
      controller = new AbortController();
      void loadItems(layout.view.assetIds.slice(firstRow.startIndex, endIndex), controller.signal);
    }

    function cancelLoading(): void {
      clearTimeout(debounceTimer);
      controller.abort();
    }

    loadVisibleItems();
    const unsubscribe = scrollStore.subscribe(() => {
      cancelLoading();
      debounceTimer = setTimeout(loadVisibleItems, SCROLL_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      cancelLoading();
    };
  }, [height, isEnabled, layout, scrollStore]);
}

import type { LibraryQuery, LibraryView } from '@pare/contracts';
import { useEffect, useState } from 'react';
import { getEngine } from '../../stores/engine-store';
import { runAction } from '../../stores/toast-store';

/** Keeps the previous view until the next one is built, so that the grid never flashes empty. */
export function useLibraryView(query: LibraryQuery): LibraryView | null {
  const [view, setView] = useState<LibraryView | null>(null);
  useEffect(() => {
    const { libraryIndex } = getEngine();
    let latestRequest: Promise<LibraryView> | null = null;

    function refreshView(): void {
      const request = libraryIndex.queryItems(query);
      if (request !== latestRequest) {
        latestRequest = request;
        runAction(request.then((nextView) => request === latestRequest && setView(nextView)));
      }
    }

    refreshView();
    const unsubscribe = libraryIndex.subscribe(refreshView);
    return () => {
      latestRequest = null;
      unsubscribe();
    };
  }, [query]);
  return view;
}

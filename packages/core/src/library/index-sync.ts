import {
  type AccessService,
  type CancellationSignal,
  type DiagnosticsLog,
  type ErrorCode,
  getErrorCode,
  type LedgerService,
  type LibraryStatus,
  type MediaLibrary,
} from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { createThrottle } from '../utils';
import type { AlbumCatalog } from './album-catalog';
import { createAssetLister } from './asset-lister';
import type { DetailsCache } from './details-cache';
import type { DetailsLoader } from './details-loader';
import type { ItemTable } from './item-table';

/** A running queue changes the library with every copy that it saves. */
const MIN_RELIST_DELAY_MS = 400;

interface SyncDependencies {
  library: MediaLibrary;
  access: AccessService;
  ledger: LedgerService;
  log: DiagnosticsLog;
  table: ItemTable;
  albums: AlbumCatalog;
  cache: DetailsCache;
  detailsLoader: DetailsLoader;
  /** The phase, the assets or the albums have changed. */
  onChange(): void;
  /** More details have loaded. Called often. */
  onProgress(): void;
}

/** Keeps the table in step with the library: the listing first, then the details. */
interface IndexSync {
  getState(): Pick<LibraryStatus, 'phase' | 'error'>;
  /** Aborts when access changes or the index is disposed. */
  getSignal(): CancellationSignal;
  load(): Promise<void>;
  /** Like `load`, but does not wait for the details. */
  loadListing(): Promise<void>;
  dispose(): void;
}

export function createIndexSync(dependencies: SyncDependencies): IndexSync {
  const { library, access, ledger, log, table, albums, cache, detailsLoader } = dependencies;
  const { onChange, onProgress } = dependencies;
  const listAssets = createAssetLister(library, table);
  const listingTask = createThrottle(() => runStep(refreshListing), MIN_RELIST_DELAY_MS);
  const detailsTask = createThrottle(() => runStep(fillDetails), 0);
  let controller = new AbortController();
  let knownAccess = access.getAccess();
  let phase: Exclude<LibraryStatus['phase'], 'failed'> = 'idle';
  let error: ErrorCode | null = null;

  async function runStep(step: (signal: CancellationSignal) => Promise<void>): Promise<void> {
    const { signal } = controller;
    try {
      await step(signal);
    } catch (stepError) {
      if (signal.aborted) return;
      error = getErrorCode(stepError);
      log.recordEvent('indexing-failed', { code: error, phase });
    }
    onChange();
  }

  async function refreshListing(signal: CancellationSignal): Promise<void> {
    await listAssets(signal, (isFirstPage) =>
      isFirstPage && phase === 'listing' ? onChange() : onProgress(),
    );
    await albums.refreshAlbums();
    // The listing ends with a pass over every entry, and the details and the views start next.
    await createTimeSlicer(signal).yieldToEventLoop();
    error = null;
    if (phase === 'listing') phase = 'loading-details';
    void detailsTask.runNow();
  }

  async function fillDetails(signal: CancellationSignal): Promise<void> {
    // Access changed while this run was queued. The new listing starts another.
    if (phase === 'listing') return;
    await ledger.load();
    if (phase === 'loading-details') await cache.restoreDetails(onProgress);
    await detailsLoader.loadDetails(table.getEntries(), signal, onProgress);
    await cache.flush();
    // The subscribers rebuild their views next, which needs a time slice of its own.
    await createTimeSlicer(signal).yieldToEventLoop();
    phase = 'ready';
  }

  function handleAccessChange(): void {
    if (access.getAccess() === knownAccess) return;
    knownAccess = access.getAccess();
    if (phase === 'idle') return;
    controller.abort();
    controller = new AbortController();
    table.removeEntries(() => true);
    phase = 'listing';
    restart();
  }

  function restart(): void {
    error = null;
    void listingTask.runNow();
    onChange();
  }

  function loadListing(): Promise<void> {
    if (phase === 'idle') {
      phase = 'listing';
      restart();
    } else if (error) {
      restart();
    }
    return listingTask.flush();
  }

  const unsubscribeAccess = access.subscribe(handleAccessChange);
  const unsubscribeLibrary = library.subscribe((event) => {
    if (event.type === 'assets-changed' && phase !== 'idle') listingTask.schedule();
  });

  return {
    getState: () => ({ phase: error ? 'failed' : phase, error }),
    getSignal: () => controller.signal,
    loadListing,
    async load() {
      do {
        await loadListing();
        await detailsTask.flush();
      } while (phase !== 'ready' && !error && !controller.signal.aborted);
    },
    dispose() {
      controller.abort();
      listingTask.dispose();
      detailsTask.dispose();
      unsubscribeAccess();
      unsubscribeLibrary();
    },
  };
}

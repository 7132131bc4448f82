import {
  type AccessService,
  createEmitter,
  type DiagnosticsLog,
  type LedgerService,
  type LibraryIndex,
  type LibraryQuery,
  type LibraryStatus,
  type LibraryTotals,
  type LibraryView,
  type OpenAsset,
  type Services,
} from '@pare/contracts';

import { createThrottle, isShallowEqual } from '../utils';
import { createAlbumCatalog } from './album-catalog';
import { buildView, dependsOnDetails } from './build-view';
import { createCopyRegistry } from './copy-registry';
import { createDetailsCache } from './details-cache';
import { createDetailsLoader } from './details-loader';
import type { IndexEntry } from './index-entry';
import { createIndexSync } from './index-sync';
import { createItemInspector } from './item-inspector';
import { createItemTable } from './item-table';

/** While details load, views are rebuilt at most this often. */
const VIEW_REFRESH_INTERVAL_MS = 1000;

interface LibraryIndexDependencies {
  services: Services;
  access: AccessService;
  ledger: LedgerService;
  openAsset: OpenAsset;
  log: DiagnosticsLog;
}

export function createLibraryIndex(
  dependencies: LibraryIndexDependencies,
): LibraryIndex & { dispose(): void } {
  const { services, access, ledger, openAsset, log } = dependencies;
  const { library } = services;
  const emitter = createEmitter();
  const copies = createCopyRegistry();
  const table = createItemTable(copies);
  const albums = createAlbumCatalog(library);
  const cache = createDetailsCache({ store: services.store, log }, table);
  const detailsLoader = createDetailsLoader(library, table, cache);
  const inspectEntries = createItemInspector({ services, openAsset, log, table, detailsLoader });
  const publishTask = createThrottle(publishIfChanged, VIEW_REFRESH_INTERVAL_MS);
  const sync = createIndexSync({
    library,
    access,
    ledger,
    log,
    table,
    albums,
    cache,
    detailsLoader,
    onChange: publishChange,
    onProgress: publishTask.schedule,
  });
  let status: LibraryStatus = { ...sync.getState(), ...table.getTotals() };
  let publishedRevision = table.getRevision();
  let hasLedgerChanged = false;
  let cachedView: { query: LibraryQuery; view: Promise<LibraryView> } | null = null;

  function notifySubscribers(): void {
    const nextStatus = { ...sync.getState(), ...table.getTotals() };
    if (!isShallowEqual(status, nextStatus)) status = nextStatus;
    emitter.emit();
  }

  function publishChange(): void {
    publishedRevision = table.getRevision();
    hasLedgerChanged = false;
    cachedView = null;
    notifySubscribers();
  }

  function publishIfChanged(): void {
    if (hasLedgerChanged || publishedRevision !== table.getRevision()) publishChange();
  }

  /** Cells show the items that they asked for at once. The views follow later. */
  function publishItems(): void {
    publishTask.schedule();
    notifySubscribers();
  }

  function isEntryCompressed(entry: IndexEntry): boolean {
    return ledger.isCompressed(entry.id) || copies.isCopyOrOriginal(entry);
  }

  async function createView(query: LibraryQuery): Promise<LibraryView> {
    if (query.isNotCompressed) await ledger.load();
    const albumAssetIds = query.albumId === null ? null : await albums.loadAssetIds(query.albumId);
    const { phase } = status;
    const isComplete =
      phase === 'ready' || (phase === 'loading-details' && !dependsOnDetails(query));
    const source = { entries: table.getEntries(), albumAssetIds, isCompressed: isEntryCompressed };
    return { ...(await buildView(query, source)), isComplete };
  }

  async function findEntries(assetIds: readonly string[]): Promise<IndexEntry[]> {
    if (!assetIds.every(table.getEntry)) await sync.loadListing();
    return assetIds.flatMap((assetId) => table.getEntry(assetId) ?? []);
  }

  function computeTotals(assetIds: Iterable<string>): LibraryTotals {
    const totals = { assetCount: 0, detailedCount: 0, totalBytes: 0 };
    for (const assetId of assetIds) {
      const item = table.getEntry(assetId)?.item;
      if (item) totals.assetCount++;
      if (item?.details) {
        totals.detailedCount++;
        totals.totalBytes += item.details.bytes;
      }
    }
    return totals;
  }

  const unsubscribeLedger = ledger.subscribe(() => {
    if (status.phase === 'idle') return;
    hasLedgerChanged = true;
    publishTask.schedule();
  });

  return {
    subscribe: emitter.subscribe,
    load: sync.load,
    getStatus: () => status,
    getAlbums: albums.getAlbums,
    getItem: (assetId) => table.getEntry(assetId)?.item,
    computeTotals,
    isCopy: copies.isCopy,
    isCompressed(assetId) {
      const entry = table.getEntry(assetId);
      return entry ? isEntryCompressed(entry) : ledger.isCompressed(assetId);
    },
    queryItems(query) {
      if (cachedView?.query !== query) cachedView = { query, view: createView(query) };
      return cachedView.view;
    },
    listItems: () => table.getEntries().map((entry) => entry.item),
    async loadDetails(assetIds) {
      await detailsLoader.loadDetails(await findEntries(assetIds), sync.getSignal(), publishItems);
    },
    async refreshDetails(assetIds) {
      await detailsLoader.refreshDetails(await findEntries(assetIds), sync.getSignal());
      publishItems();
    },
    async inspectItems(assetIds, signal) {
      await inspectEntries(await findEntries(assetIds), signal, publishItems);
    },
    dispose() {
      unsubscribeLedger();
      sync.dispose();
      cache.dispose();
      publishTask.dispose();
    },
  };
}

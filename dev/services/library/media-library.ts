import {
  type AssetLookup,
  createEmitter,
  hasLibraryAccess,
  type LibraryAccess,
  type LibraryEvent,
  type MediaLibrary,
  PareError,
} from '@pare/contracts';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemModel } from '../system/system-model';
import {
  getAssetFilePath,
  toAsset,
  toAssetDetails,
  toAssetSnapshot,
  type AssetRecord,
} from './asset-record';
import type { AssetWriter } from './asset-writer';
import type { Catalog } from './catalog';
import type { Downloader } from './downloader';
import { extendSelection } from './limited-selection';

interface MediaLibraryDependencies {
  paths: SandboxPaths;
  catalog: Catalog;
  system: SystemModel;
  writer: AssetWriter;
  downloader: Downloader;
}

/** Shows the catalog to the app as iOS would: under limited access, without albums. */
export function createMediaLibrary(dependencies: MediaLibraryDependencies): MediaLibrary {
  const { paths, catalog, system, writer, downloader } = dependencies;
  const getAccess = (): LibraryAccess => system.getSwitches().access;
  const hasFullAccess = (): boolean => getAccess() === 'granted';

  const events = createEmitter<LibraryEvent>();
  let lastAccess = getAccess();
  catalog.subscribe(() => events.emit({ type: 'assets-changed' }));
  downloader.subscribe((progress) => events.emit({ type: 'download-progress', ...progress }));
  system.subscribe(() => {
    if (lastAccess !== getAccess()) {
      lastAccess = getAccess();
      events.emit({ type: 'access-changed', access: lastAccess });
    }
  });

  function assertAccess(): void {
    if (!hasLibraryAccess(getAccess())) {
      throw new PareError('access-denied', `Library access is ${getAccess()}`);
    }
  }

  function isVisible(record: AssetRecord | undefined): record is AssetRecord {
    if (!record || record.isTrashed) {
      return false;
    }
    return getAccess() === 'limited' ? record.isSelected || record.isSavedByApp : hasFullAccess();
  }

  function listVisibleRecords(): readonly AssetRecord[] {
    assertAccess();
    return hasFullAccess() ? catalog.listRecords() : catalog.listRecords().filter(isVisible);
  }

  function findVisibleRecords(assetIds: readonly string[]): AssetRecord[] {
    assertAccess();
    return assetIds.map(catalog.getRecord).filter(isVisible);
  }

  function requireVisibleRecord(assetId: string): AssetRecord {
    const [record] = findVisibleRecords([assetId]);
    if (!record) {
      throw new PareError('asset-missing', `No visible asset has the id ${assetId}`);
    }
    return record;
  }

  function listAlbumAssetIds(albumId: string): string[] {
    return listVisibleRecords()
      .filter((record) => hasFullAccess() && record.attributes.albumIds.includes(albumId))
      .map((record) => record.id);
  }

  function addAlbumIds(currentIds: string[], addedIds: string[]): string[] {
    const writableIds = hasFullAccess() ? addedIds.filter(catalog.hasAlbum) : [];
    return [...new Set([...currentIds, ...writableIds])];
  }

  function lookUpAsset(id: string): AssetLookup {
    const record = catalog.getRecord(id);
    return isVisible(record)
      ? { id, presence: 'present', snapshot: toAssetSnapshot(paths, record, hasFullAccess()) }
      : { id, presence: hasFullAccess() ? 'missing' : 'unknown' };
  }

  return {
    subscribe: events.subscribe,
    getAccess: async () => getAccess(),
    async requestAccess() {
      if (getAccess() !== 'undetermined') {
        return getAccess();
      }
      return system.prompts.ask({ type: 'access' }, (access: LibraryAccess) =>
        system.updateSettings({ access }),
      );
    },
    manageLimitedSelection: () => extendSelection(catalog),

    async listAssets(cursor, limit) {
      const records = listVisibleRecords();
      const startIndex = Number(cursor);
      const endIndex = startIndex + limit;
      return {
        assets: records.slice(startIndex, endIndex).map((record) => toAsset(paths, record)),
        nextCursor: endIndex < records.length ? String(endIndex) : null,
      };
    },
    getAssetDetails: async (assetIds) => findVisibleRecords(assetIds).map(toAssetDetails),
    async listAlbums() {
      assertAccess();
      const albums = hasFullAccess() ? catalog.listAlbums() : [];
      return albums.map((album) => ({ ...album, assetCount: listAlbumAssetIds(album.id).length }));
    },
    listAlbumAssetIds: async (albumId) => listAlbumAssetIds(albumId),

    lookUpAssets: async (assetIds) => assetIds.map(lookUpAsset),
    findAssetsByToken: async (token) =>
      listVisibleRecords()
        .filter((record) => record.fileName.includes(token))
        .map((record) => record.id),

    async open(request) {
      const record = requireVisibleRecord(request.assetId);
      return record.isCloudOnly
        ? downloader.download(record, request)
        : { uri: paths.toUri(getAssetFilePath(paths, record)), workPath: null };
    },
    cancelOpen: downloader.cancel,

    async ensureAlbum(knownId, title) {
      assertAccess();
      if (!hasFullAccess()) {
        return null;
      }
      return knownId !== null && catalog.hasAlbum(knownId) ? knownId : catalog.ensureAlbum(title);
    },
    async saveAsset({ appAlbumId, attributes, ...request }) {
      assertAccess();
      if (appAlbumId !== null && !(hasFullAccess() && catalog.hasAlbum(appAlbumId))) {
        throw new PareError('album-missing', `No visible album has the id ${appAlbumId}`);
      }
      const albumIds = addAlbumIds(appAlbumId === null ? [] : [appAlbumId], attributes.albumIds);
      return writer.saveWorkFile({ ...request, attributes: { ...attributes, albumIds } });
    },
    async updateAttributes(assetId, attributes) {
      const record = requireVisibleRecord(assetId);
      await catalog.updateRecords([assetId], {
        attributes: {
          ...attributes,
          capturedAtMs: attributes.capturedAtMs ?? record.attributes.capturedAtMs,
          albumIds: addAlbumIds(record.attributes.albumIds, attributes.albumIds),
        },
        // A cache key, so it must differ also after two changes within one millisecond.
        modifiedAtMs: Math.max(Date.now(), record.modifiedAtMs + 1),
      });
    },
    async requestDeletion(assetIds) {
      const visibleIds = findVisibleRecords(assetIds).map((record) => record.id);
      return system.prompts.ask(
        { type: 'deletion', assetCount: visibleIds.length },
        async (answer: 'confirmed' | 'declined') => {
          if (answer === 'confirmed') {
            await catalog.updateRecords(visibleIds, { isTrashed: true });
          }
        },
      );
    },
  };
}

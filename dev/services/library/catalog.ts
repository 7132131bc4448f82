import { randomUUID } from 'node:crypto';
import { createEmitter, type KeyValueStore, type Subscribable } from '@pare/contracts';
import { getDisplayDateMs, getTotalBytes, type AssetRecord } from './asset-record';

const ASSET_KEY_PREFIX = 'asset:';
const ALBUMS_KEY = 'albums';

interface AlbumRecord {
  id: string;
  title: string;
}

/** The library's records, in memory and stored one key per asset. Emits after each change. */
export interface Catalog extends Subscribable {
  getRecord(assetId: string): AssetRecord | undefined;
  /** Newest first, without the trashed ones. */
  listRecords(): readonly AssetRecord[];
  listTrashedRecords(): readonly AssetRecord[];
  /** Includes trashed assets and leaves out cloud-only ones. */
  getLocalBytes(): number;
  addRecord(record: AssetRecord): Promise<void>;
  /** Ignores ids without a record. */
  updateRecords(assetIds: readonly string[], changes: Partial<AssetRecord>): Promise<void>;
  removeRecords(assetIds: readonly string[]): Promise<void>;
  listAlbums(): readonly AlbumRecord[];
  hasAlbum(albumId: string): boolean;
  /** Resolves with the id of the album with this title, which it creates if there is none. */
  ensureAlbum(title: string): Promise<string>;
}

export async function loadCatalog(store: KeyValueStore): Promise<Catalog> {
  const changes = createEmitter();
  const albums = ((await store.get(ALBUMS_KEY)) ?? []) as AlbumRecord[];
  const records = new Map<string, AssetRecord>();
  const trashedRecords = new Map<string, AssetRecord>();
  let sortedRecords: AssetRecord[] | null = null;
  let localBytes = 0;

  function unindexRecord(assetId: string): void {
    const record = records.get(assetId);
    localBytes -= record && !record.isCloudOnly ? getTotalBytes(record) : 0;
    records.delete(assetId);
    trashedRecords.delete(assetId);
    sortedRecords = null;
  }

  function indexRecord(record: AssetRecord): void {
    unindexRecord(record.id);
    localBytes += record.isCloudOnly ? 0 : getTotalBytes(record);
    records.set(record.id, record);
    if (record.isTrashed) {
      trashedRecords.set(record.id, record);
    }
  }

  async function writeRecords(newRecords: AssetRecord[]): Promise<void> {
    newRecords.forEach(indexRecord);
    await Promise.all(newRecords.map((record) => store.set(ASSET_KEY_PREFIX + record.id, record)));
    changes.emit();
  }

  const storedRecords = await store.getMany(await store.listKeys(ASSET_KEY_PREFIX));
  (storedRecords as AssetRecord[]).forEach(indexRecord);

  return {
    subscribe: changes.subscribe,
    getRecord: (assetId) => records.get(assetId),
    listRecords() {
      sortedRecords ??= [...records.values()]
        .filter((record) => !record.isTrashed)
        .sort(
          (left, right) =>
            getDisplayDateMs(right) - getDisplayDateMs(left) || (left.id < right.id ? -1 : 1),
        );
      return sortedRecords;
    },
    listTrashedRecords: () => [...trashedRecords.values()],
    getLocalBytes: () => localBytes,
    addRecord: (record) => writeRecords([record]),
    updateRecords(assetIds, recordChanges) {
      const existingRecords = assetIds.flatMap((assetId) => records.get(assetId) ?? []);
      return writeRecords(existingRecords.map((record) => ({ ...record, ...recordChanges })));
    },
    async removeRecords(assetIds) {
      assetIds.forEach(unindexRecord);
      await Promise.all(assetIds.map((assetId) => store.remove(ASSET_KEY_PREFIX + assetId)));
      changes.emit();
    },
    listAlbums: () => albums,
    hasAlbum: (albumId) => albums.some((album) => album.id === albumId),
    async ensureAlbum(title) {
      let album = albums.find((candidate) => candidate.title === title);
      if (!album) {
        album = { id: randomUUID(), title };
        albums.push(album);
        await store.set(ALBUMS_KEY, albums);
      }
      return album.id;
    },
  };
}

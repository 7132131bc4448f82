import type { Album, MediaLibrary } from '@pare/contracts';

export interface AlbumCatalog {
  getAlbums(): readonly Album[];
  refreshAlbums(): Promise<void>;
  /** Empty for an album that is gone. */
  loadAssetIds(albumId: string): Promise<ReadonlySet<string>>;
}

export function createAlbumCatalog(library: MediaLibrary): AlbumCatalog {
  let albums: readonly Album[] = [];
  // Keyed by the album object, so that a refresh invalidates it.
  let loaded: { album: Album; assetIds: ReadonlySet<string> } | null = null;

  return {
    getAlbums: () => albums,
    async refreshAlbums() {
      albums = (await library.listAlbums()).map((album) => ({ ...album }));
    },
    async loadAssetIds(albumId) {
      const album = albums.find(({ id }) => id === albumId);
      if (!album) return new Set();
      if (loaded?.album !== album) {
        loaded = { album, assetIds: new Set(await library.listAlbumAssetIds(albumId)) };
      }
      return loaded.assetIds;
    },
  };
}

import type { Album, Asset, AssetDetails, AssetLookup } from '../model/asset';
import type { GeoLocation } from '../model/media';
import type { Subscribable } from '../subscription';
import type { RunProgress } from './encoder';

export type LibraryAccess = 'undetermined' | 'denied' | 'limited' | 'granted';

export function hasLibraryAccess(access: LibraryAccess): boolean {
  return access === 'granted' || access === 'limited';
}

export interface AssetPage {
  assets: Asset[];
  /** `null` after the last page. */
  nextCursor: string | null;
}

export interface OpenAssetRequest {
  runId: string;
  assetId: string;
  /** Where a file must be written, it goes to this `workPath` plus a dot and its extension. */
  downloadStem: string;
  /** When `false`, a cloud-only asset rejects with `needs-internet`. */
  allowDownload: boolean;
}

export interface OpenedAsset {
  /** The full-size current version; for a Live Photo, its still. A local video is never copied. */
  uri: string;
  /** The file that was written, which the caller removes. */
  workPath: string | null;
}

export interface WritableAttributes {
  /** `null` leaves the date to the library. */
  capturedAtMs: number | null;
  location: GeoLocation | null;
  isFavorite: boolean;
  /** User albums to add the asset to. It is removed from none. */
  albumIds: string[];
}

export interface SaveAssetRequest {
  /** The library may move or copy the file. The caller removes what is left. */
  workPath: string;
  fileName: string;
  mediaType: 'video' | 'image';
  /** Rejects with `album-missing`, saving nothing, if this album is gone. */
  appAlbumId: string | null;
  /** Applied where the system allows. `lookUpAssets` tells what was. */
  attributes: WritableAttributes;
}

export type LibraryEvent =
  | { type: 'assets-changed' }
  | { type: 'access-changed'; access: LibraryAccess }
  | ({ type: 'download-progress' } & RunProgress);

/** Without access, `lookUpAssets` answers `unknown` and other reads and writes `access-denied`. */
export interface MediaLibrary extends Subscribable<LibraryEvent> {
  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  manageLimitedSelection(): Promise<void>;

  /** Roughly newest first. Leaves out hidden, shared-album and recently deleted assets. */
  listAssets(cursor: string | null, limit: number): Promise<AssetPage>;
  /** Slow: several milliseconds an asset on iOS. Leaves out ids that are not present. */
  getAssetDetails(assetIds: readonly string[]): Promise<AssetDetails[]>;
  /** Empty under limited access. */
  listAlbums(): Promise<Album[]>;
  listAlbumAssetIds(albumId: string): Promise<string[]>;

  /** One uncached answer per id, in order. Downloads nothing. */
  lookUpAssets(assetIds: readonly string[]): Promise<AssetLookup[]>;
  /**
   * Ids of the present assets whose file name contains `token`. `capturedAtMs` is the date that
   * was passed to `saveAsset`, which lets iOS search a few assets instead of all. The app always
   * sees assets that it saved, also under limited access.
   */
  findAssetsByToken(token: string, capturedAtMs: number | null): Promise<string[]>;

  open(request: OpenAssetRequest): Promise<OpenedAsset>;
  /** Makes `open` reject with `cancelled` and leave no file. */
  cancelOpen(runId: string): Promise<void>;

  /**
   * Returns `knownId` if that album exists, else the id of an album with this title, which it
   * creates if there is none. Returns `null` where albums are out of reach, as under limited access
   * on iOS. Not safe to call concurrently.
   */
  ensureAlbum(knownId: string | null, title: string): Promise<string | null>;
  /** Resolves with the new asset's id. May reject after the asset was stored. */
  saveAsset(request: SaveAssetRequest): Promise<string>;
  /** Applied where the system allows. Leaves the fingerprint as it is. */
  updateAttributes(assetId: string, attributes: WritableAttributes): Promise<void>;
  /** Shows the system prompt, then moves the assets to the recently-deleted area. */
  requestDeletion(assetIds: readonly string[]): Promise<'confirmed' | 'declined'>;
}

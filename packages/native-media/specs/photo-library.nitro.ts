import type { HybridObject } from 'react-native-nitro-modules';
import type { CancellationToken } from './cancellation-token.nitro';

export type AccessState = 'undetermined' | 'denied' | 'limited' | 'granted';

/** Signed decimal degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
  altitudeMeters?: number;
}

/** One file of an asset. An Android asset has exactly one. */
export interface ResourceRecord {
  /**
   * `PHAssetResourceType`: 1 photo, 2 video, 4 alternate photo, 5 edited photo, 6 edited video,
   * 7 adjustment data, 9 paired video, 10 edited paired video. Android reports 1 or 2.
   */
  resourceType: number;
  fileName: string;
  /** A uniform type identifier on iOS (`public.heic`), a MIME type on Android. */
  contentType: string;
  /** Known without a download. 0 where the library does not tell. */
  bytes: number;
}

export interface AssetRecord {
  /** camera-roll's `node.id`: the local identifier on iOS, the MediaStore row id on Android. */
  assetId: string;
  /** camera-roll's `node.image.uri`: `ph://…` or `content://…`. */
  uri: string;
  isVideo: boolean;
  /** Upright on iOS. On Android, before `rotationDegrees`. */
  width: number;
  height: number;
  /** Always 0 on iOS. */
  rotationDegrees: number;
  /** 0 for a photo. */
  durationMs: number;
  /** The bits of `PHAssetMediaSubtype`. 0 on Android. */
  subtypeMask: number;
  /** `PHAsset.PlaybackStyle`, in which 2 is an animated image. 0 on Android. */
  playbackStyle: number;
  resources: ResourceRecord[];
  /** The file that `openAsset` gives is not on the device. Never on Android. */
  isCloudOnly: boolean;
  isFavorite: boolean;
  /** Never on Android. iOS returns no record at all while its Hidden album is locked. */
  isHidden: boolean;
  /** Photos shows this asset in place of a whole burst. Never on Android. */
  representsBurst: boolean;
  capturedAtMs?: number;
  /**
   * The time of the last edit on iOS, the file's modification time on Android. Unaffected by the
   * favourite mark, albums and cloud offload.
   */
  editedAtMs?: number;
  /** Never on Android, whose library keeps the location only in the file. */
  location?: Coordinates;
}

export interface AlbumRecord {
  /** camera-roll's album id: the local identifier on iOS, the bucket id on Android. */
  albumId: string;
  title: string;
}

export interface AssetSearch {
  /** Matched literally against the file name. */
  fileNamePart: string;
  /**
   * Inclusive bounds on the capture date. iOS needs several milliseconds for each asset within
   * them. Android ignores them, since its scanner may derive another date from the file.
   */
  capturedFromMs?: number;
  capturedToMs?: number;
}

export interface AssetFileRequest {
  assetId: string;
  /** An absolute path. An iOS photo is written to it plus a dot and its lowercase extension. */
  outputStem: string;
  allowDownload: boolean;
}

export interface AssetFile {
  /**
   * Readable by every object of this module. On Android it includes the location if the app holds
   * `ACCESS_MEDIA_LOCATION`. An iOS video stays readable until 1,024 others have been opened.
   */
  uri: string;
  /** The name of the file that was written, without its directory. */
  writtenFileName?: string;
  /**
   * iOS shows this asset with edits that no file holds, as it does for slow motion. `uri` is then
   * the unedited original, and a copy of it would not look like the asset.
   */
  lacksEdits: boolean;
}

/** Android applies only `isFavorite` to an existing asset, and only to one that the app saved. */
export interface AssetChanges {
  /** Left as it is when absent. */
  capturedAtMs?: number;
  /** When absent, a new asset takes its file's location and an existing one loses its own. */
  location?: Coordinates;
  isFavorite: boolean;
  /** Albums that are gone or read-only are skipped. */
  albumIds: string[];
}

export interface NewAsset {
  /** An absolute path. The file is copied and stays in place. */
  filePath: string;
  /** Its extension must match the content. */
  fileName: string;
  isVideo: boolean;
  /** iOS rejects with `album-missing`, saving nothing, if this album is gone. */
  requiredAlbumId?: string;
  /** Android saves to `DCIM/<directoryName>`, which it creates when needed. */
  directoryName: string;
  changes: AssetChanges;
}

/** Every method but `getAccess` rejects with `access-denied` without access. None prompts for it. */
export interface PhotoLibrary extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  /** Android cannot tell `undetermined` from `denied`, and answers `denied`. */
  getAccess(): Promise<AccessState>;
  /** Replaces the previous listener. Changes arrive in bursts, the app's own included. */
  observeChanges(onChange: () => void): Promise<void>;

  /**
   * Uncached and in no particular order. Leaves out assets that are deleted, recently deleted or
   * not visible to the app. Several milliseconds an asset on iOS; one query for 500 on Android.
   */
  readAssets(assetIds: string[]): Promise<AssetRecord[]>;
  findAssetIds(search: AssetSearch): Promise<string[]>;
  /**
   * The full-size current version; for a Live Photo, its still. Progress is the download's, from 0
   * to 1. Rejects with `asset-missing`, `needs-internet`, `not-enough-space` or `download-failed`.
   */
  openAsset(
    request: AssetFileRequest,
    token: CancellationToken,
    onProgress: (progress: number) => void,
  ): Promise<AssetFile>;

  /**
   * Unlike camera-roll's list, on iOS this has the empty albums and no shared ones, and is empty
   * under limited access. On Android it has every directory with a visible asset.
   */
  listAlbums(): Promise<AlbumRecord[]>;
  /** On Android, of all directories with this one's name, which camera-roll counts as one. */
  listAlbumAssetIds(albumId: string): Promise<string[]>;
  /** The albums that the user made on iOS; the asset's directory on Android. */
  listContainingAlbumIds(assetId: string): Promise<string[]>;
  /** Resolves with the id. iOS makes a new album at each call; Android, `DCIM/<title>` once. */
  createAlbum(title: string): Promise<string>;

  /** Resolves with the id. Rejects with `album-missing`, `not-enough-space` or `save-failed`. */
  saveAsset(asset: NewAsset): Promise<string>;
  updateAsset(assetId: string, changes: AssetChanges): Promise<void>;
  /**
   * Shows the system prompt, then moves the assets to the recently-deleted area. Resolves with
   * `false` if the user declines, and rejects with `delete-failed` if the system does. Ignores ids
   * that are not present, on iOS those synced from a computer, and on Android those whose file
   * changed after it was last scanned. Android takes at most 2,000 ids a call.
   */
  trashAssets(assetIds: string[]): Promise<boolean>;
}

import type { ErrorCode } from '../errors';
import type { Album, Asset, AssetDetails } from '../model/asset';
import type { MediaKind, TriState } from '../model/media';
import type { MediaInfo } from '../model/media-info';
import type { CancellationSignal, Subscribable } from '../subscription';

export interface Inspection {
  info: MediaInfo;
  hasTransparency: TriState;
  hasEditHistory: boolean;
}

export interface LibraryItem {
  asset: Asset;
  /** `null` until loaded. */
  details: AssetDetails | null;
  /** `null` unless the item is local and has been visible or selected. */
  inspection: Inspection | null;
}

export interface LibraryQuery {
  albumId: string | null;
  kind: MediaKind | null;
  minBytes: number;
  isCloudOnly: boolean;
  isNotCompressed: boolean;
  sortBy: 'date' | 'size';
}

export interface LibraryStatus {
  phase: 'idle' | 'listing' | 'loading-details' | 'ready' | 'failed';
  error: ErrorCode | null;
  assetCount: number;
  /** `totalBytes` is incomplete while this is below `assetCount`. */
  detailedCount: number;
  totalBytes: number;
}

/** Every asset's listing, in memory. It follows changes of the library and of access. */
export interface LibraryIndex extends Subscribable {
  /** Starts indexing if it has not started. Resolves when the phase is `ready` or `failed`. */
  load(): Promise<void>;
  getStatus(): LibraryStatus;
  getAlbums(): readonly Album[];
  getItem(assetId: string): LibraryItem | undefined;
  /** Loads these items' details ahead of the others. */
  loadDetails(assetIds: readonly string[]): Promise<void>;
  /** Reads the headers of the local items among these. Results are cached by fingerprint. */
  inspectItems(assetIds: readonly string[], signal: CancellationSignal): Promise<void>;
}

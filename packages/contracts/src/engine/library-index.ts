import type { CancellationSignal } from '../cancellation';
import type { ErrorCode } from '../errors';
import type { Album, Asset, AssetDetails } from '../model/asset';
import type { MediaKind, TriState } from '../model/media';
import type { MediaInfo } from '../model/media-info';
import type { Subscribable } from '../subscription';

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

export interface LibraryTotals {
  assetCount: number;
  /** `totalBytes` is incomplete while this is below `assetCount`. */
  detailedCount: number;
  totalBytes: number;
}

export interface LibraryStatus extends LibraryTotals {
  phase: 'idle' | 'listing' | 'loading-details' | 'ready' | 'failed';
  error: ErrorCode | null;
}

/** The run of `LibraryView.assetIds` that falls on one local calendar day. */
export interface DaySection {
  dayStartMs: number;
  startIndex: number;
  assetCount: number;
}

export interface LibraryView {
  query: LibraryQuery;
  /** Newest or largest first. Items of unknown size come last in size order. */
  assetIds: readonly string[];
  /** Empty in size order. */
  sections: readonly DaySection[];
  totals: LibraryTotals;
  /** `false` while indexing may still add, remove or reorder items of this view. */
  isComplete: boolean;
}

/** Every asset's listing, in memory. It follows changes of the library and of access. */
export interface LibraryIndex extends Subscribable {
  /**
   * Starts indexing if it has not started or has failed, and applies a pending change of the
   * library at once. Resolves when the phase is `ready` or `failed`.
   */
  load(): Promise<void>;
  getStatus(): LibraryStatus;
  getAlbums(): readonly Album[];
  getItem(assetId: string): LibraryItem | undefined;
  /** Ids that are not in the index are not counted. */
  computeTotals(assetIds: Iterable<string>): LibraryTotals;
  /** The asset is one of Pare's copies, going by its file name. */
  isCopy(assetId: string): boolean;
  /**
   * The asset has or had a copy, or is one. Beside the ledger, this goes by file names and dates,
   * which outlive a reinstall.
   */
  isCompressed(assetId: string): boolean;
  /**
   * Answers from what is indexed so far. For the same `query` object it returns the same
   * promise until the result may have changed, so it can be called after every notification.
   */
  queryItems(query: LibraryQuery): Promise<LibraryView>;
  /** Every item indexed so far, newest first. */
  listItems(): readonly LibraryItem[];
  /** Loads these items' details ahead of the others. */
  loadDetails(assetIds: readonly string[]): Promise<void>;
  /** Reads these items' details again, since cloud offload does not invalidate cached ones. */
  refreshDetails(assetIds: readonly string[]): Promise<void>;
  /** Reads the headers of the local items among these. Results are cached by fingerprint. */
  inspectItems(assetIds: readonly string[], signal: CancellationSignal): Promise<void>;
}

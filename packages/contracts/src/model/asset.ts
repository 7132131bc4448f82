import type { GeoLocation, MediaKind, TriState } from './media';

/** What the library can tell without reading the file. */
export interface AssetFlags {
  isRaw: TriState;
  isSlowMotion: TriState;
  isSpatial: TriState;
  isAnimated: TriState;
  /** A PQ or HLG transfer function. A gain map alone does not count. */
  isHdr: TriState;
  hasGainMap: TriState;
}

/** The fields that are cheap to list. `AssetDetails` has the slow ones. */
export interface Asset {
  id: string;
  /** Provisional: a PNG may be listed as `photo` until its details load. */
  kind: MediaKind;
  /** The date under which the system's gallery shows the asset. */
  displayDateMs: number;
  /** Changes whenever the details may have changed. A cache key, not a fingerprint. */
  modifiedAtMs: number;
  width: number;
  height: number;
  durationSec: number | null;
  /** A source for React Native's `Image`. */
  thumbnailUri: string;
}

export interface AssetDetails {
  id: string;
  kind: MediaKind;
  fileName: string;
  /** All resources together, such as a Live Photo's still and video. */
  bytes: number;
  isCloudOnly: boolean;
  isFavorite: boolean;
  /** iOS shows this photo in place of a whole burst, whose other frames a deletion may take too. */
  representsBurst?: boolean;
  flags: AssetFlags;
}

export interface Album {
  id: string;
  title: string;
  assetCount: number;
}

/** Changes with the content, but not with the favourite mark or a cloud offload. */
export interface Fingerprint {
  /** In ascending order. */
  resourceBytes: number[];
  width: number;
  height: number;
  durationMs: number | null;
  /** Opaque. Differs after every edit, including one that keeps the sizes. */
  editMarker: string;
}

/** What the library stores about an asset, beside its files. */
export interface AssetAttributes {
  capturedAtMs: number | null;
  /** `unknown` where the system hides locations from the app. */
  location: GeoLocation | null | 'unknown';
  isFavorite: boolean;
  /** User albums; `unknown` under limited access. Empty on Android, where an album is a directory. */
  albumIds: string[] | 'unknown';
}

export interface AssetSnapshot {
  details: AssetDetails;
  thumbnailUri: string;
  fingerprint: Fingerprint;
  attributes: AssetAttributes;
  /** The library can revert this asset to an earlier version. */
  hasEditHistory: boolean;
}

/**
 * An asset in the recently-deleted area is `missing`. One that the app cannot see because access
 * is limited or denied is `unknown`.
 */
export type AssetLookup =
  | { id: string; presence: 'present'; snapshot: AssetSnapshot }
  | { id: string; presence: 'missing' | 'unknown' };

export type Presence = AssetLookup['presence'];

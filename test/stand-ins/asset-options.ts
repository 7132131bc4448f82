import type {
  AssetFlags,
  CaptureMetadata,
  GeoLocation,
  HdrTransfer,
  MediaKind,
  PhotoFormat,
  VideoCodec,
} from '@pare/contracts';

/** With no options, an asset is a 100 MB, 60 s, 1080p30 H.264 video with 128 kbps stereo AAC. */
export interface AssetOptions {
  id?: string;
  kind?: MediaKind;
  fileName?: string;
  /** Of the main file. A photo defaults to 4 MB, and a PNG to its real size. */
  bytes?: number;
  width?: number;
  height?: number;
  /** Assets with one id show the same picture. Unique by default. */
  contentId?: number;

  /** Each asset defaults to a minute before the one that was added before it. */
  capturedAtMs?: number | null;
  location?: GeoLocation | null;
  /** What the file says, where that differs from the library. */
  fileMetadata?: Partial<CaptureMetadata>;
  /** What the library reports, where that differs from the file. */
  flags?: Partial<AssetFlags>;
  albumTitles?: string[];
  isFavorite?: boolean;
  isCloudOnly?: boolean;
  hasEditHistory?: boolean;

  hdrTransfer?: HdrTransfer | null;
  /** Marked in the library only, as on iOS. */
  isSlowMotion?: boolean;
  isSpatial?: boolean;

  durationSec?: number;
  framesPerSec?: number;
  codec?: VideoCodec;
  container?: 'mp4' | 'mov';
  hasDolbyVision?: boolean;
  audioTrackCount?: number;
  audioBitsPerSec?: number;
  audioChannelCount?: number;

  /** Defaults to JPEG, unless HDR, depth or transparency needs HEIC. */
  photoFormat?: PhotoFormat;
  isRaw?: boolean;
  hasGainMap?: boolean;
  hasDepth?: boolean;
  isTransparent?: boolean;
  /** Of a Live Photo. Defaults to 3 MB. */
  pairedVideoBytes?: number;
}

import type { PixelSize } from './media';

export const MEDIA_PROPERTIES = [
  'picture',
  'date',
  'location',
  'camera',
  'dimensions',
  'duration',
  'frame-rate',
  'format',
  'sound',
  'hdr',
  'color-profile',
  'transparency',
  'motion',
] as const;
export type MediaProperty = (typeof MEDIA_PROPERTIES)[number];

/** What deleting an original would lose. */
export const LOSSES = [
  'motion',
  'sound-clip',
  'depth',
  'spherical-view',
  'extra-images',
  'extra-video-tracks',
  'extra-audio-tracks',
  'surround-sound',
  'subtitles',
  'hdr',
  'dolby-vision',
  'hdr10-plus',
  'edit-history',
  'location-unknown',
  'albums',
  'favorite',
  'no-saving',
] as const;
export type Loss = (typeof LOSSES)[number];

/** `from` and `to` are technical labels that need no translation, such as `HEVC` or `30 fps`. */
export interface PropertyChange {
  property: MediaProperty;
  from: string;
  to: string;
}

export interface PropertyMismatch {
  property: MediaProperty;
  /** For developers. Holds no coordinates. */
  detail: string;
}

export interface MediaSummary {
  displaySize: PixelSize;
  durationSec: number | null;
  framesPerSec: number | null;
  hasSound: boolean;
  hasTransparency: boolean;
}

export interface QualitySample {
  timeSec: number;
  score: number;
}

/** Scores estimate VMAF, from 0 to 100. */
export interface QualityReport {
  meanScore: number;
  /** Along a video's length, in time order. Empty for a photo. */
  samples: QualitySample[];
  weakestTimeSec: number | null;
  /** Low enough that auto-save and Save all leave the copy for the user to compare. */
  isLowQuality: boolean;
}

export interface CopyReport {
  source: MediaSummary;
  output: MediaSummary;
  kept: MediaProperty[];
  changed: PropertyChange[];
  losses: Loss[];
  /** The output is at least as large as the source. */
  noSaving: boolean;
  /** The size target, where the output still misses it after correction. */
  missedTargetBytes: number | null;
  /** The Auto score, where it cannot be reached within the size cap. */
  missedTargetScore: number | null;
  quality: QualityReport | null;
}

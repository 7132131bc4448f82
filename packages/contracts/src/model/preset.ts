export const TARGET_MODES = ['percent', 'mb', 'mbps', 'auto'] as const;
export type TargetMode = (typeof TARGET_MODES)[number];

export const VIDEO_CODECS = ['hevc', 'h264'] as const;
export type VideoCodec = (typeof VIDEO_CODECS)[number];

export const PHOTO_FORMATS = ['heic', 'jpeg'] as const;
export type PhotoFormat = (typeof PHOTO_FORMATS)[number];

export const AUDIO_KBPS_OPTIONS = [null, 192, 128, 96, 64] as const;
export const MAX_FPS_OPTIONS = [null, 60, 30, 24] as const;
export const MAX_VIDEO_SHORT_EDGE_OPTIONS = [null, 2160, 1080, 720] as const;
export const MAX_LONG_EDGE_OPTIONS = [null, 4096, 3072, 2048, 1024] as const;
export const AUTO_SCORE_OPTIONS = [95, 90, 82] as const;
export const PERCENT_RANGE = { min: 10, max: 95 } as const;
export const PHOTO_QUALITY_RANGE = { min: 0.1, max: 1 } as const;
export const REFERENCE_PHOTO_QUALITY = 0.7;

export const TARGET_RANGES = {
  percent: PERCENT_RANGE,
  mb: { min: 0.01, max: 1_000_000 },
  mbps: { min: 0.1, max: 1000 },
  auto: { min: 1, max: 100 },
} as const;

/** Why a typed target was refused. `ambiguous-number` is a value such as `1,000`. */
export type TargetInputError = 'empty' | 'not-a-number' | 'ambiguous-number' | 'out-of-range';

export const BUILT_IN_PRESET_IDS = ['high', 'balanced', 'small'] as const;
export type BuiltInPresetId = (typeof BUILT_IN_PRESET_IDS)[number];

export interface Preset {
  id: string;
  /** Screens translate a built-in preset by its id. Empty for settings that were never named. */
  name: string;
  targetMode: TargetMode;
  /** Percent, MB or Mbps per item. For `auto`, a score on VMAF's scale. */
  targetValue: number;
  /** A percent or MB target also applies to photos, with `photoQuality` as the ceiling. */
  targetCoversPhotos: boolean;
  videoCodec: VideoCodec;
  /** `null` leaves the audio unchanged. */
  audioKbps: number | null;
  maxFps: number | null;
  maxVideoShortEdge: number | null;
  photoFormat: PhotoFormat;
  photoQuality: number;
  maxLongEdge: number | null;
  /** Copies a gain-map photo without its HDR where the gain map cannot be kept. */
  allowSdrCopy: boolean;
  pngLossless: boolean;
  builtIn: boolean;
}

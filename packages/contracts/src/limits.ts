export const BYTES_PER_MB = 1_000_000;

export const LIMITS = {
  maxAssetCount: 200_000,
  maxJobsPerQueue: 10_000,
  maxPhotoPixels: 250_000_000,
  maxLosslessPngPixels: 64_000_000,
  maxVideoDurationSec: 12 * 60 * 60,
} as const;

/** Free space that must remain after a job's download, output and library copy. */
export const FREE_SPACE_RESERVE_BYTES = 200 * BYTES_PER_MB;

export const COMPARE_CLIP_DURATION_SEC = 5;

/** How long both platforms keep an item in the recently-deleted area. */
export const TRASH_RETENTION_DAYS = 30;

export const APP_ALBUM_TITLE = 'Pare';

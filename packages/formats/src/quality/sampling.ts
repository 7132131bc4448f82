import type { PixelRect, PixelSize } from '@pare/contracts';

export interface CropLayout {
  scaledSize: PixelSize;
  regions: PixelRect[];
}

/** Many small crops predict a frame's score better than a few large ones of the same area. */
export const CROP_EDGE = 16;

/** VMAF gives little weight to the finest scale and to the border of the picture. */
const DOWNSCALE_FACTOR = 2;
const BORDER_SHARE = 0.08;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** A sequence that fills 0 to 1 evenly and has no period. */
function getQuasiRandomFraction(index: number): number {
  return (0.5 + index * GOLDEN_RATIO) % 1;
}

function getCropOffset(pictureEdge: number, fraction: number): number {
  const range = pictureEdge - CROP_EDGE;
  return Math.round(range * (BORDER_SHARE + fraction * (1 - 2 * BORDER_SHARE)));
}

/** The crops to score, for a copy of `displaySize` and its source alike. */
export function planCrops(displaySize: PixelSize, maxCropCount: number): CropLayout {
  const width = Math.max(CROP_EDGE, Math.round(displaySize.width / DOWNSCALE_FACTOR));
  const height = Math.max(CROP_EDGE, Math.round(displaySize.height / DOWNSCALE_FACTOR));
  const cropCount = Math.min(maxCropCount, Math.ceil((width * height) / CROP_EDGE ** 2));
  const regions = Array.from({ length: cropCount }, (_, index) => ({
    x: getCropOffset(width, (index + 0.5) / cropCount),
    y: getCropOffset(height, getQuasiRandomFraction(index)),
    width: CROP_EDGE,
    height: CROP_EDGE,
  }));
  return { scaledSize: { width, height }, regions };
}

/**
 * One time in each of `count` equal parts of `durationSec`. A fixed step could fall on key frames
 * only, which look better than the frames between them.
 */
export function spreadSampleTimes(durationSec: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => ((index + getQuasiRandomFraction(index)) * durationSec) / count,
  );
}

import { PareError, type PixelRect, type PixelSize } from '@pare/contracts';
import type { Viewport } from '../specs/frame-decoder.nitro';

type UnitTransform = readonly [a: number, b: number, c: number, d: number, tx: number, ty: number];

/** For each Exif orientation, the map from the stored picture's unit square to the upright one. */
const UPRIGHT_TRANSFORMS: Partial<Record<number, UnitTransform>> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

interface ViewportOptions {
  /** A photo's Exif orientation. 1 for a video. */
  orientation: number;
  /** The size of the upright picture in the coordinates of `region`, at any scale. */
  pictureSize: PixelSize;
  region: PixelRect;
  /** The size to which `region` is scaled. */
  outputSize: PixelSize;
}

/** Combines orientation, crop and scale into the one transform that native code draws with. */
export function createViewport(options: ViewportOptions): Viewport {
  const { orientation, pictureSize, region, outputSize } = options;
  const transform = UPRIGHT_TRANSFORMS[orientation];
  if (!transform) {
    throw new PareError('unexpected', `orientation must be 1 to 8, got ${orientation}`);
  }
  const [a, b, c, d, tx, ty] = transform;
  const scaleX = outputSize.width / region.width;
  const scaleY = outputSize.height / region.height;
  const scaledWidth = pictureSize.width * scaleX;
  const scaledHeight = pictureSize.height * scaleY;
  return {
    width: outputSize.width,
    height: outputSize.height,
    a: a * scaledWidth,
    b: b * scaledHeight,
    c: c * scaledWidth,
    d: d * scaledHeight,
    tx: tx * scaledWidth - region.x * scaleX,
    ty: ty * scaledHeight - region.y * scaleY,
  };
}

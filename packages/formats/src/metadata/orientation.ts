import type { PixelSize } from '@pare/contracts';

export function transposeSize({ width, height }: PixelSize): PixelSize {
  return { width: height, height: width };
}

/** Converts between stored and displayed size. Exif orientations 5 to 8 exchange the axes. */
export function applyOrientation(size: PixelSize, orientation: number): PixelSize {
  return orientation >= 5 ? transposeSize(size) : size;
}

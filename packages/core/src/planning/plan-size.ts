import { type PixelSize, shrinkToFit } from '@pare/contracts';

export function countPixels(size: PixelSize): number {
  return size.width * size.height;
}

export function planPhotoSize(source: PixelSize, maxLongEdge: number | null): PixelSize {
  if (maxLongEdge === null) {
    return source;
  }
  return shrinkToFit(source, { width: maxLongEdge, height: maxLongEdge });
}

/** 4:2:0 video needs even edges. An odd one is rounded down, so that the size is never raised. */
function scaleToEven(edge: number, scale: number): number {
  const halfEdge = Math.min(Math.round((edge * scale) / 2), Math.floor(edge / 2));
  return Math.max(1, halfEdge) * 2;
}

export function planVideoSize(source: PixelSize, maxShortEdge: number | null): PixelSize {
  const { width, height } = source;
  const scale = maxShortEdge === null ? 1 : Math.min(1, maxShortEdge / Math.min(width, height));
  return { width: scaleToEven(width, scale), height: scaleToEven(height, scale) };
}

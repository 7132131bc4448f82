import { type ImageInfo, LIMITS, type PixelSize } from '@pare/contracts';
import type { ExifData } from '../../metadata/exif-reader';

/** Past this size, an Exif, XMP or ICC block holds only previews, histories or lookup tables. */
export const MAX_METADATA_BYTES = 1024 * 1024;

type DerivedKey =
  'type' | 'bytes' | 'format' | 'displaySize' | 'hasLivePhotoIdentifier' | 'metadata';

/** What one format's parser found. An absent property has the value of a plain 8-bit still. */
export interface ParsedImage extends Partial<Omit<ImageInfo, DerivedKey>> {
  /** After cropping and before orientation. */
  storedSize: PixelSize;
  exif?: ExifData;
  xmp?: string;
}

/** Such a photo is refused by its size, so its image data is not worth searching. */
export function exceedsPixelLimit({ width, height }: PixelSize): boolean {
  return width * height > LIMITS.maxPhotoPixels;
}

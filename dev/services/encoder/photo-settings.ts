import path from 'node:path';
import { PHOTO_QUALITY_RANGE, type PhotoFormat } from '@pare/contracts';

const REFERENCE_QUALITY = 0.7;

/** libheif's scale is steeper: its 50 looks like JPEG 75, and past 70 a phone's HEIC grows. */
const ENCODER_QUALITIES: Record<PhotoFormat, { min: number; reference: number; max: number }> = {
  jpeg: { min: 10, reference: 75, max: 97 },
  heic: { min: 14, reference: 50, max: 68 },
};

/** Maps a plan's quality, 0.1 to 1, onto the encoder's own scale, 0 to 100. */
export function mapPhotoQuality(format: PhotoFormat, quality: number): number {
  const scale = ENCODER_QUALITIES[format];
  const bound = quality < REFERENCE_QUALITY ? 'min' : 'max';
  const fraction = (quality - REFERENCE_QUALITY) / (PHOTO_QUALITY_RANGE[bound] - REFERENCE_QUALITY);
  return Math.round(scale.reference + fraction * (scale[bound] - scale.reference));
}

/** The arguments of `heif-enc` for a plan's `quality`. */
export function buildHeifArguments(
  quality: number,
  inputPath: string,
  outputPath: string,
): string[] {
  return [
    ['--quality', `${mapPhotoQuality('heic', quality)}`, '-p', 'preset=veryfast'],
    ['--output', path.resolve(outputPath), path.resolve(inputPath)],
  ].flat();
}

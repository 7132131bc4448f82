import path from 'node:path';
import { scaleQuality, type PhotoFormat } from '@pare/contracts';

/** libheif's scale is steeper: its 50 looks like JPEG 75, and past 70 a phone's HEIC grows. */
const ENCODER_QUALITIES = {
  jpeg: { min: 10, reference: 75, max: 97 },
  heic: { min: 14, reference: 50, max: 68 },
};

/** Maps a plan's quality, 0.1 to 1, onto the encoder's own scale, 0 to 100. */
export function mapPhotoQuality(format: PhotoFormat, quality: number): number {
  return Math.round(scaleQuality(quality, ENCODER_QUALITIES[format]));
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

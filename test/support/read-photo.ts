import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import sharp, { type Sharp } from 'sharp';
import { createTemporaryPath } from './test-sandbox';

/** The upright picture, decoded by sharp or, for `.heic`, by libheif. */
export async function readPhoto(filePath: string): Promise<Sharp> {
  if (!filePath.endsWith('.heic')) {
    return sharp(await readFile(filePath), { autoOrient: true });
  }
  const pngPath = createTemporaryPath('decoded.png');
  await execa('heif-convert', [filePath, pngPath]);
  return sharp(pngPath);
}

/** RGBA in sRGB, row by row. */
export async function readPhotoPixels(filePath: string): Promise<Uint8Array> {
  return (await readPhoto(filePath)).toColourspace('srgb').ensureAlpha().raw().toBuffer();
}

/** The mean absolute difference of two pictures' samples, from 0 to 255. */
export function measureDifference(left: Uint8Array, right: Uint8Array): number {
  if (left.length !== right.length) {
    throw new Error(`The pictures have ${left.length} and ${right.length} samples`);
  }
  return (
    left.reduce((sum, sample, index) => sum + Math.abs(sample - right[index]), 0) / left.length
  );
}

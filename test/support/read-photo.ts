import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import sharp, { type Sharp, type SharpOptions } from 'sharp';

interface ReadOptions extends Pick<SharpOptions, 'failOn'> {
  /** The format that libheif decodes to. JPEG is quicker, but lossy and without alpha. */
  heifIntermediate?: 'png' | 'jpg';
}

/** The upright picture, decoded by sharp or, for `.heic` and `.heif`, by libheif. */
export async function readPhoto(
  filePath: string,
  { heifIntermediate = 'png', failOn = 'warning' }: ReadOptions = {},
): Promise<Sharp> {
  if (!/\.hei[cf]$/i.test(filePath)) {
    return sharp(await readFile(filePath), { autoOrient: true, failOn });
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'pare-test-'));
  try {
    // Newer libheif installs this name as a link to heif-dec.
    await execa('heif-convert', [filePath, path.join(directory, `image.${heifIntermediate}`)]);
    const [firstFileName] = (await readdir(directory)).sort();
    return sharp(await readFile(path.join(directory, firstFileName)), { failOn });
  } finally {
    await rm(directory, { recursive: true });
  }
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

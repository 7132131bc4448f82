import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PareError, type ImageInfo } from '@pare/contracts';
import { LRUCache } from 'lru-cache';
import sharp, { type Sharp } from 'sharp';
import type { SandboxPaths } from '../sandbox-paths';
import { toPareError } from '../service-errors';
import type { MediaTools } from '../tools/media-tools';
import { runProgram } from '../tools/run-program';
import { assignGamut, readHeifColor, type WideGamut } from './photo-color';

// Verification and Compare read several regions of one original and its copy in a row.
const HEIC_CACHE_OPTIONS = { max: 4, ttl: 60_000, ttlAutopurge: true, updateAgeOnGet: true };

const MAX_JPEG_EDGE = 65_500;
// ITU-T H.273 code points.
const JPEG_MATRICES = [2, 5, 6];
const BT2020_PRIMARIES = 9;

export interface PhotoReader {
  /** A sharp pipeline that starts with the upright picture. */
  openPhoto(filePath: string, info: ImageInfo): Promise<Sharp>;
}

/**
 * libheif writes a JPEG of quality 100 three times as fast as a PNG. It copies the samples without
 * converting them, so they must already have JPEG's matrix and range.
 */
async function fitsJpeg(
  filePath: string,
  { hasAlphaChannel, displaySize }: ImageInfo,
): Promise<boolean> {
  const color = await readHeifColor(filePath);
  const hasJpegColor = !color || (color.isFullRange && JPEG_MATRICES.includes(color.matrix));
  const longEdge = Math.max(displaySize.width, displaySize.height);
  return hasJpegColor && !hasAlphaChannel && longEdge <= MAX_JPEG_EDGE;
}

async function findWideGamut(filePath: string, info: ImageInfo): Promise<WideGamut | null> {
  if (info.colorProfile === 'other' && ['heic', 'avif'].includes(info.format)) {
    return (await readHeifColor(filePath))?.primaries === BT2020_PRIMARIES ? 'bt2020' : null;
  }
  return info.colorProfile === 'display-p3' ? 'display-p3' : null;
}

export function createPhotoReader(paths: SandboxPaths, { heicDecoder }: MediaTools): PhotoReader {
  const decodedHeics = new LRUCache<string, Promise<Buffer>>(HEIC_CACHE_OPTIONS);

  /** sharp's prebuilt binaries have no HEVC decoder. */
  async function decodeHeic(filePath: string, info: ImageInfo): Promise<Buffer> {
    if (!heicDecoder) {
      throw new PareError('decode-failed', "Decoding HEIC needs libheif's tools");
    }
    return paths.withScratchDirectory(async (directory) => {
      const outputPath = path.join(
        directory,
        (await fitsJpeg(filePath, info)) ? 'image.jpg' : 'image.png',
      );
      await runProgram(heicDecoder, ['--quality', '100', filePath, outputPath]);
      // The outputs are numbered when the file has several images.
      const [firstFileName] = (await readdir(directory)).sort();
      return readFile(path.join(directory, firstFileName));
    });
  }

  async function readDecodedHeic(filePath: string, info: ImageInfo): Promise<Buffer> {
    // The inode stays the same when a copy moves from the work directory into the library.
    const { ino, size, mtimeMs } = await stat(filePath);
    const cacheKey = `${ino}:${size}:${mtimeMs}`;
    const decoding = decodedHeics.get(cacheKey) ?? decodeHeic(filePath, info);
    decodedHeics.set(cacheKey, decoding);
    return decoding.catch((error) => {
      decodedHeics.delete(cacheKey);
      throw toPareError(error, 'decode-failed');
    });
  }

  return {
    async openPhoto(filePath, info) {
      const isHeic = info.format === 'heic';
      // Bytes rather than a path, because libvips reads brackets in a file name as options.
      const bytes = await (isHeic ? readDecodedHeic(filePath, info) : readFile(filePath));
      const image = sharp(bytes, {
        // libheif has applied the rotation already, but leaves the Exif tag that repeats it.
        autoOrient: !isHeic && info.orientation !== 1,
        // Phones write JPEGs that decode correctly with warnings.
        failOn: 'error',
      });
      // sharp ignores a gamut that the file states by code points rather than by an ICC profile.
      const gamut = await findWideGamut(filePath, info);
      return gamut && !(await image.metadata()).hasProfile ? assignGamut(image, gamut) : image;
    },
  };
}

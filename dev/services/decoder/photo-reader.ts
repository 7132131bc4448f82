import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { PareError, type ImageInfo } from '@pare/contracts';
import { LRUCache } from 'lru-cache';
import sharp, { type Sharp } from 'sharp';
import type { SandboxPaths } from '../sandbox-paths';
import { toPareError } from '../service-errors';
import type { MediaTools } from '../tools/media-tools';
import { runProgram } from '../tools/run-program';

// Verification and Compare read several regions of one original and its copy in a row.
const HEIC_CACHE_OPTIONS = { max: 4, ttl: 60_000, ttlAutopurge: true, updateAgeOnGet: true };

export interface PhotoReader {
  /** A sharp pipeline that starts with the upright picture. */
  openPhoto(filePath: string, info: ImageInfo): Promise<Sharp>;
}

export function createPhotoReader(paths: SandboxPaths, { heicDecoder }: MediaTools): PhotoReader {
  const decodedHeics = new LRUCache<string, Promise<Buffer>>(HEIC_CACHE_OPTIONS);

  /** sharp's prebuilt binaries have no HEVC decoder. */
  async function decodeHeic(filePath: string, info: ImageInfo): Promise<Buffer> {
    if (!heicDecoder) {
      throw new PareError('decode-failed', "Decoding HEIC needs libheif's tools");
    }
    return paths.withScratchDirectory(async (directory) => {
      const outputPath = path.join(directory, info.hasAlphaChannel ? 'image.png' : 'image.jpg');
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
      return sharp(bytes, {
        // libheif has applied the rotation already, but leaves the Exif tag that repeats it.
        autoOrient: !isHeic && info.orientation !== 1,
        // Phones write JPEGs that decode correctly with warnings.
        failOn: 'error',
      });
    },
  };
}

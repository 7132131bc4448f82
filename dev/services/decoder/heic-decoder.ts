import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PareError, type ImageInfo } from '@pare/contracts';
import { LRUCache } from 'lru-cache';
import type { SandboxPaths } from '../sandbox-paths';
import { toPareError } from '../service-errors';
import type { MediaTools } from '../tools/media-tools';
import { runProgram } from '../tools/run-program';
import { detachMetadata, findHeifColor, hideSecondaryItems } from './heif-boxes';

// Verification and Compare read several regions of one original and its copy in a row.
const CACHE_OPTIONS = { max: 4, ttl: 60_000, ttlAutopurge: true, updateAgeOnGet: true };

const MAX_JPEG_EDGE = 65_500;
/** Unspecified and BT.601, as ITU-T H.273 code points. */
const JPEG_MATRICES = [2, 5, 6];

/** Resolves with the upright picture in a format that sharp reads, as it has no HEVC decoder. */
type HeicDecoder = (heic: Buffer, info: ImageInfo) => Promise<Buffer>;

/**
 * libheif writes a JPEG of quality 100 three times as fast as a PNG. It copies the samples without
 * converting them, so they must already have JPEG's matrix and range.
 */
function canUseJpeg(heic: Buffer, { hasAlphaChannel, displaySize }: ImageInfo): boolean {
  const color = findHeifColor(heic);
  const hasJpegColor = !color || (color.isFullRange && JPEG_MATRICES.includes(color.matrix));
  const longEdge = Math.max(displaySize.width, displaySize.height);
  return hasJpegColor && !hasAlphaChannel && longEdge <= MAX_JPEG_EDGE;
}

export function createHeicDecoder(paths: SandboxPaths, tools: MediaTools): HeicDecoder {
  const cache = new LRUCache<string, Promise<Buffer>>(CACHE_OPTIONS);

  async function runDecoder(heic: Buffer, info: ImageInfo, directory: string): Promise<Buffer> {
    if (!tools.heicDecoder) {
      throw new PareError('decode-failed', "Decoding HEIC needs libheif's tools");
    }
    const inputPath = path.join(directory, 'input.heic');
    const outputPath = path.join(directory, canUseJpeg(heic, info) ? 'output.jpg' : 'output.png');
    const input = Uint8Array.from(heic);
    detachMetadata(input);
    hideSecondaryItems(input);
    await writeFile(inputPath, input);
    await runProgram(tools.heicDecoder, ['--quality', '100', inputPath, outputPath]);
    return readFile(outputPath);
  }

  return (heic, info) => {
    const digest = createHash('sha256').update(heic).digest('hex');
    const decoding =
      cache.get(digest) ??
      paths.withScratchDirectory((directory) => runDecoder(heic, info, directory));
    cache.set(digest, decoding);
    return decoding.catch((error) => {
      cache.delete(digest);
      throw toPareError(error, 'decode-failed');
    });
  };
}

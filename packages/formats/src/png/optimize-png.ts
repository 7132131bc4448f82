import { type CancellationSignal, throwIfCancelled, type Zlib } from '@pare/contracts';

import { createTimeSlicer } from '../time-slicer';
import { type Chunk, getFileSize, joinImageData, replaceChunk, writeChunks } from './chunks';
import { compressRaster } from './compress-raster';
import { decodePng, parsePng, type PngFile } from './decode-png';
import { serializeHeader } from './header';
import { reduceColorType } from './reduce-color-type';

export interface OptimizePngOptions {
  zlib: Zlib;
  /** Replaces the `eXIf` chunk. Without it the source's is kept. */
  exif?: Uint8Array | null;
  signal?: CancellationSignal;
  /** 0 to 1. */
  onProgress?(progress: number): void;
}

const PROGRESS_AFTER_DECODING = 0.35;
const PROGRESS_OF_FILTERING = 0.4;

/**
 * A chunk type that ends in a capital letter may depend on how the image data is stored, as the
 * offsets in Apple's `iDOT` do. These are known to depend on the pixels at most.
 */
const STORAGE_INDEPENDENT_TYPES = new Set([
  ...['PLTE', 'IDAT', 'IEND', 'tRNS', 'bKGD', 'hIST', 'sPLT', 'tIME', 'pCAL', 'sCAL', 'sTER'],
  ...['cHRM', 'gAMA', 'iCCP', 'sBIT', 'sRGB', 'cICP', 'mDCV', 'cLLI'],
  // The gain map of an HDR screenshot.
  ...['gmAP', 'gdAT'],
]);

function isSafeToCopy({ type }: Chunk): boolean {
  return /[a-z]$/.test(type) || STORAGE_INDEPENDENT_TYPES.has(type);
}

function assembleChunks({ header, chunks }: PngFile, imageData: Uint8Array): Chunk[] {
  const keptChunks = [serializeHeader(header), ...chunks.filter(isSafeToCopy)];
  return replaceChunk(keptChunks, { type: 'IDAT', data: imageData });
}

/**
 * Rewrites a still PNG with identical pixels, including the color of transparent ones. Only a
 * longer `exif` can make the result larger than `bytes`.
 */
export async function optimizePng(
  bytes: Uint8Array,
  { zlib, exif, signal, onProgress }: OptimizePngOptions,
): Promise<Uint8Array> {
  throwIfCancelled(signal);
  const slicer = createTimeSlicer(signal);
  const source = await parsePng(bytes, slicer);
  const reduced = await reduceColorType(await decodePng(source, zlib, slicer), slicer);
  const imageData = await compressRaster(reduced, {
    zlib,
    slicer,
    onProgress: (progress) =>
      onProgress?.(PROGRESS_AFTER_DECODING + progress * PROGRESS_OF_FILTERING),
  });
  throwIfCancelled(signal);

  const recompressed = assembleChunks(reduced, imageData);
  const repackaged = assembleChunks(source, joinImageData(source.chunks));
  const smallest = getFileSize(recompressed) < getFileSize(repackaged) ? recompressed : repackaged;
  const chunks = exif ? replaceChunk(smallest, { type: 'eXIf', data: exif }) : smallest;
  const output = await writeChunks(chunks, slicer);
  onProgress?.(1);
  return output;
}

import { PareError, type Zlib } from '@pare/contracts';

import { createCorruptError } from '../binary/format-errors';
import type { TimeSlicer } from '../time-slicer';
import { type Chunk, findChunkData, joinImageData, readChunks } from './chunks';
import { FILTER_TYPE, unfilterRowInPlace } from './filters';
import { COLOR_TYPE, getBytesPerPixel, getStride, type Header, parseHeader } from './header';
import { listPasses, scatterPass } from './interlace';
import { createRaster, getRow, type Raster, visitRows } from './raster';

export interface PngFile {
  header: Header;
  /** Every chunk after `IHDR`. */
  chunks: Chunk[];
}

export type DecodedPng = PngFile & Raster;

const SUPPORTED_CRITICAL_TYPES = ['PLTE', 'IDAT', 'IEND'];

function isSupported({ type }: Chunk): boolean {
  const isAncillary = /^[a-z]/.test(type);
  // `fdAT` holds an animation frame, which a copy would lose.
  return isAncillary ? type !== 'fdAT' : SUPPORTED_CRITICAL_TYPES.includes(type);
}

export async function parsePng(bytes: Uint8Array, slicer: TimeSlicer): Promise<PngFile> {
  const [headerChunk, ...chunks] = await readChunks(bytes, slicer);
  const header = parseHeader(headerChunk);
  const unsupportedChunk = chunks.find((chunk) => !isSupported(chunk));
  if (unsupportedChunk) {
    throw new PareError('decode-failed', `PNG chunk ${unsupportedChunk.type} is not supported`);
  }
  const requiredTypes = header.colorType === COLOR_TYPE.indexed ? ['PLTE', 'IDAT'] : ['IDAT'];
  const missingType = requiredTypes.find((type) => !findChunkData(chunks, type));
  if (missingType) {
    throw createCorruptError(`The PNG file has no ${missingType} chunk`);
  }
  return { header, chunks };
}

function unfilterInPlace(raster: Raster, slicer: TimeSlicer): Promise<void> {
  const stride = getStride(raster.header);
  const bytesPerPixel = getBytesPerPixel(raster.header);
  return visitRows(raster, slicer, (row, rowIndex) => {
    const filterType = raster.scanlines[rowIndex * stride];
    const previousRow = getRow(raster, rowIndex - 1);
    unfilterRowInPlace({ filterType, row, previousRow, bytesPerPixel });
    raster.scanlines[rowIndex * stride] = FILTER_TYPE.none;
  });
}

export async function decodePng(
  { header, chunks }: PngFile,
  zlib: Zlib,
  slicer: TimeSlicer,
): Promise<DecodedPng> {
  const passes = listPasses(header);
  const passSizes = passes.map((pass) => getStride(pass.header) * pass.header.height);
  const expectedSize = passSizes.reduce((total, size) => total + size);
  const scanlines = await zlib.inflate(joinImageData(chunks), expectedSize);
  if (scanlines.length !== expectedSize) {
    throw createCorruptError(
      `IDAT inflates to ${scanlines.length} bytes, expected ${expectedSize}`,
    );
  }

  if (!header.isInterlaced) {
    await unfilterInPlace({ header, scanlines }, slicer);
    return { header, chunks, scanlines };
  }

  const raster = createRaster({ ...header, isInterlaced: false });
  let offset = 0;
  for (const [passIndex, pass] of passes.entries()) {
    const passScanlines = scanlines.subarray(offset, offset + passSizes[passIndex]);
    await unfilterInPlace({ header: pass.header, scanlines: passScanlines }, slicer);
    await scatterPass(pass, passScanlines, raster, slicer);
    offset += passScanlines.length;
  }
  return { ...raster, chunks };
}

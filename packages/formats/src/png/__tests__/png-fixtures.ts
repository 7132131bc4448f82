import { constants, deflateSync, inflateSync } from 'node:zlib';
import { PareError, type Zlib } from '@pare/contracts';
import fc from 'fast-check';
import sharp from 'sharp';
import { buildChunk } from '../../../../../test/file-builders/png';

export type TestChunk = [type: string, data: ArrayLike<number>];

interface PngOptions {
  width: number;
  height: number;
  colorType?: number;
  bitDepth?: number;
  isInterlaced?: boolean;
  /** Placed before the image data. */
  chunks?: TestChunk[];
  /** With each row's filter-type byte. */
  scanlines: ArrayLike<number>;
}

export const zlib: Zlib = {
  deflate: async (bytes, { level, strategy }) =>
    deflateSync(bytes, {
      level,
      strategy: strategy === 'filtered' ? constants.Z_FILTERED : constants.Z_DEFAULT_STRATEGY,
    }),
  async inflate(bytes, maxOutputLength) {
    try {
      return inflateSync(bytes, { maxOutputLength });
    } catch (cause) {
      throw new PareError('corrupt-file', 'Invalid zlib stream', { cause });
    }
  },
};

export function joinChunks(chunks: TestChunk[]) {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunks.map(([type, data]) => buildChunk(type, Uint8Array.from(data))),
  ]);
}

export function splitChunks(png: Uint8Array) {
  const bytes = Buffer.from(png);
  const chunks: [type: string, data: number[]][] = [];
  for (let offset = 8; offset < bytes.length; offset += bytes.readUInt32BE(offset) + 12) {
    const data = bytes.subarray(offset + 8, offset + 8 + bytes.readUInt32BE(offset));
    chunks.push([bytes.toString('latin1', offset + 4, offset + 8), [...data]]);
  }
  return chunks;
}

/** Uncompressed by default, so that an optimized copy never reuses its image data. */
export function buildPng(options: PngOptions) {
  const { colorType = 2, bitDepth = 8, isInterlaced = false, chunks = [] } = options;
  const header = Buffer.from([
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    bitDepth,
    colorType,
    0,
    0,
    Number(isInterlaced),
  ]);
  header.writeUInt32BE(options.width, 0);
  header.writeUInt32BE(options.height, 4);
  const imageData = deflateSync(Uint8Array.from(options.scanlines), { level: 0 });
  return joinChunks([['IHDR', header], ...chunks, ['IDAT', imageData], ['IEND', []]]);
}

/** An unfiltered image, 64 pixels square by default. */
export function drawPng(
  getPixelBytes: (x: number, y: number) => number[],
  options: Partial<PngOptions> = {},
) {
  const { width = 64, height = 64 } = options;
  const drawRow = (y: number) => Array.from({ length: width }, (_, x) => getPixelBytes(x, y));
  const scanlines = Array.from({ length: height }, (_, y) => [0, drawRow(y)]).flat(3);
  return buildPng({ ...options, width, height, scanlines });
}

/** 16-bit RGBA from libvips, which shares no code with the decoder under test. */
export function decodeWithSharp(png: Uint8Array) {
  return sharp(png).toColourspace('rgb16').ensureAlpha().raw({ depth: 'ushort' }).toBuffer();
}

const PIXEL_FORMATS = [
  ...[1, 2, 4, 8, 16].map((bitDepth) => ({ colorType: 0, channelCount: 1, bitDepth })),
  ...[8, 16].map((bitDepth) => ({ colorType: 2, channelCount: 3, bitDepth })),
  ...[1, 2, 4, 8].map((bitDepth) => ({ colorType: 3, channelCount: 1, bitDepth })),
  ...[8, 16].map((bitDepth) => ({ colorType: 4, channelCount: 2, bitDepth })),
  ...[8, 16].map((bitDepth) => ({ colorType: 6, channelCount: 4, bitDepth })),
];

const ADAM7_TILE = [
  '16462646',
  '77777777',
  '56565656',
  '77777777',
  '36463646',
  '77777777',
  '56565656',
  '77777777',
];

function listScanlineWidths(width: number, height: number, isInterlaced: boolean): number[] {
  if (!isInterlaced) return Array(height).fill(width);
  const rows = Array.from({ length: height }, (_, y) => [...''.padEnd(width, ADAM7_TILE[y % 8])]);
  return [...'1234567']
    .flatMap((pass) => rows.map((row) => row.filter((pixel) => pixel === pass).length))
    .filter((pixelCount) => pixelCount > 0);
}

/** Valid files of every pixel format, since any bytes are valid filtered data. */
export const arbitraryPng = fc
  .record({
    format: fc.constantFrom(...PIXEL_FORMATS),
    width: fc.integer({ min: 1, max: 40 }),
    height: fc.integer({ min: 1, max: 40 }),
    isInterlaced: fc.boolean(),
    hasTransparencyChunk: fc.boolean(),
    filterTypes: fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 1 }),
    pattern: fc.uint8Array({ minLength: 1, maxLength: 60 }),
  })
  .map(({ format, width, height, isInterlaced, hasTransparencyChunk, filterTypes, pattern }) => {
    const { colorType, channelCount, bitDepth } = format;
    let patternIndex = 0;
    const takeBytes = (length: number) =>
      Array.from({ length }, () => pattern[patternIndex++ % pattern.length]);
    const scanlines = listScanlineWidths(width, height, isInterlaced).flatMap(
      (pixelCount, index) => [
        filterTypes[index % filterTypes.length],
        ...takeBytes(Math.ceil((pixelCount * channelCount * bitDepth) / 8)),
      ],
    );
    const chunks: TestChunk[] = colorType === 3 ? [['PLTE', takeBytes(3 << bitDepth)]] : [];
    if (hasTransparencyChunk && colorType < 4) {
      chunks.push(['tRNS', colorType === 3 ? takeBytes(2) : new Uint8Array(2 * channelCount)]);
    }
    return buildPng({ ...format, width, height, isInterlaced, chunks, scanlines });
  });

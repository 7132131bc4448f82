import type { TimeSlicer } from '../time-slicer';
import { type Chunk, findChunkData, replaceChunk } from './chunks';
import type { DecodedPng } from './decode-png';
import { COLOR_TYPE, getBytesPerPixel, hasAlphaChannel, isTruecolor } from './header';
import { createRaster, getRow, testEveryRow, visitRows } from './raster';

const MAX_PALETTE_SIZE = 256;
const OPAQUE = 0xff;

/** `sBIT` has one entry per channel, and none for the alpha of a palette. */
function removeAlphaSignificantBits({ header, chunks }: DecodedPng): Chunk[] {
  const colorChannelCount = isTruecolor(header) ? 3 : 1;
  return chunks.map(({ type, data }) => ({
    type,
    data: type === 'sBIT' ? data.subarray(0, colorChannelCount) : data,
  }));
}

function isOpaqueRow(row: Uint8Array, bytesPerPixel: number, colorBytes: number): boolean {
  const { length } = row;
  for (let alphaByte = colorBytes; alphaByte < bytesPerPixel; alphaByte++) {
    for (let index = alphaByte; index < length; index += bytesPerPixel) {
      if (row[index] !== OPAQUE) return false;
    }
  }
  return true;
}

function copyColorBytes(
  row: Uint8Array,
  target: Uint8Array,
  bytesPerPixel: number,
  colorBytes: number,
): void {
  const { length } = row;
  for (let colorByte = 0; colorByte < colorBytes; colorByte++) {
    let targetIndex = colorByte;
    for (let index = colorByte; index < length; index += bytesPerPixel) {
      target[targetIndex] = row[index];
      targetIndex += colorBytes;
    }
  }
}

async function removeOpaqueAlpha(png: DecodedPng, slicer: TimeSlicer): Promise<DecodedPng | null> {
  const { header } = png;
  if (!hasAlphaChannel(header)) return null;

  const bytesPerPixel = getBytesPerPixel(header);
  const colorBytes = bytesPerPixel - header.bitDepth / 8;
  const isOpaque = await testEveryRow(png, slicer, (row) =>
    isOpaqueRow(row, bytesPerPixel, colorBytes),
  );
  if (!isOpaque) return null;

  const colorType = isTruecolor(header) ? COLOR_TYPE.rgb : COLOR_TYPE.gray;
  const raster = createRaster({ ...header, colorType });
  await visitRows(png, slicer, (row, rowIndex) =>
    copyColorBytes(row, getRow(raster, rowIndex), bytesPerPixel, colorBytes),
  );
  return { ...raster, chunks: removeAlphaSignificantBits(png) };
}

/** Adds new ARGB colors to `palette`. Returns `false` once it would overflow. */
function indexRow(row: Uint8Array, target: Uint8Array, palette: Map<number, number>): boolean {
  const width = target.length;
  const bytesPerPixel = row.length / width;
  let previousColor: number | null = null;
  let paletteIndex = 0;
  for (let column = 0, offset = 0; column < width; column++, offset += bytesPerPixel) {
    const alpha = bytesPerPixel === 4 ? row[offset + 3] : OPAQUE;
    const color = (alpha << 24) | (row[offset] << 16) | (row[offset + 1] << 8) | row[offset + 2];
    if (color !== previousColor) {
      paletteIndex = palette.get(color) ?? palette.size;
      if (paletteIndex === MAX_PALETTE_SIZE) return false;
      palette.set(color, paletteIndex);
      previousColor = color;
    }
    target[column] = paletteIndex;
  }
  return true;
}

async function convertToIndexed(png: DecodedPng, slicer: TimeSlicer): Promise<DecodedPng | null> {
  // A suggested palette or a background color would be read as part of the new palette.
  const hasConflictingChunk = png.chunks.some(({ type }) => type === 'PLTE' || type === 'bKGD');
  if (!isTruecolor(png.header) || png.header.bitDepth !== 8 || hasConflictingChunk) return null;

  const raster = createRaster({ ...png.header, colorType: COLOR_TYPE.indexed });
  const palette = new Map<number, number>();
  const fitsPalette = await testEveryRow(png, slicer, (row, rowIndex) =>
    indexRow(row, getRow(raster, rowIndex), palette),
  );
  if (!fitsPalette) return null;

  const colors = [...palette.keys()];
  const rgbEntries = Uint8Array.from(colors.flatMap((color) => [color >> 16, color >> 8, color]));
  const alphaEntries = Uint8Array.from(colors, (color) => color >>> 24);
  let chunks = replaceChunk(removeAlphaSignificantBits(png), { type: 'PLTE', data: rgbEntries });
  if (alphaEntries.some((alpha) => alpha !== OPAQUE)) {
    chunks = replaceChunk(chunks, { type: 'tRNS', data: alphaEntries });
  }
  return { ...raster, chunks };
}

/** Stores the same pixels in fewer bytes where a palette fits or the alpha channel is unused. */
export async function reduceColorType(png: DecodedPng, slicer: TimeSlicer): Promise<DecodedPng> {
  // The meaning of `tRNS` depends on the color type.
  if (findChunkData(png.chunks, 'tRNS')) return png;
  return (await convertToIndexed(png, slicer)) ?? (await removeOpaqueAlpha(png, slicer)) ?? png;
}

import type { TimeSlicer } from '../time-slicer';
import { getStride, type Header } from './header';

/**
 * Unfiltered, non-interlaced pixels. Each scanline starts with filter type 0, so `scanlines` can be
 * deflated as it is.
 */
export interface Raster {
  header: Header;
  scanlines: Uint8Array;
}

export function createRaster(header: Header): Raster {
  return { header, scanlines: new Uint8Array(getStride(header) * header.height) };
}

/** A view of one row's pixels. Row -1, which filters read above the first row, is all zeros. */
export function getRow({ header, scanlines }: Raster, rowIndex: number): Uint8Array {
  const stride = getStride(header);
  if (rowIndex < 0) return new Uint8Array(stride - 1);
  return scanlines.subarray(rowIndex * stride + 1, (rowIndex + 1) * stride);
}

/** Reads a sample from a row with 1, 2 or 4 bits a sample. */
export function readPackedSample(row: Uint8Array, sampleIndex: number, bitDepth: number): number {
  const bitOffset = sampleIndex * bitDepth;
  return (row[bitOffset >> 3] >> (8 - bitDepth - (bitOffset & 7))) & ((1 << bitDepth) - 1);
}

/** Like `Array.every` over the rows from the top, yielding to the event loop between rows. */
export async function testEveryRow(
  raster: Raster,
  slicer: TimeSlicer,
  predicate: (row: Uint8Array, rowIndex: number) => boolean,
): Promise<boolean> {
  for (let rowIndex = 0; rowIndex < raster.header.height; rowIndex++) {
    if (!predicate(getRow(raster, rowIndex), rowIndex)) return false;
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
  }
  return true;
}

export async function visitRows(
  raster: Raster,
  slicer: TimeSlicer,
  visitRow: (row: Uint8Array, rowIndex: number) => void,
): Promise<void> {
  await testEveryRow(raster, slicer, (row, rowIndex) => {
    visitRow(row, rowIndex);
    return true;
  });
}

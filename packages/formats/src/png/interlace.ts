import type { TimeSlicer } from '../time-slicer';
import { getBytesPerPixel, type Header } from './header';
import { getRow, type Raster, readPackedSample, visitRows } from './raster';

interface PassGrid {
  firstColumn: number;
  firstRow: number;
  columnStep: number;
  rowStep: number;
}

/** A reduced image that is filtered on its own. */
export interface Pass extends PassGrid {
  header: Header;
}

const FULL_GRID: PassGrid = { firstColumn: 0, firstRow: 0, columnStep: 1, rowStep: 1 };

const ADAM7_GRIDS: PassGrid[] = [
  { firstColumn: 0, firstRow: 0, columnStep: 8, rowStep: 8 },
  { firstColumn: 4, firstRow: 0, columnStep: 8, rowStep: 8 },
  { firstColumn: 0, firstRow: 4, columnStep: 4, rowStep: 8 },
  { firstColumn: 2, firstRow: 0, columnStep: 4, rowStep: 4 },
  { firstColumn: 0, firstRow: 2, columnStep: 2, rowStep: 4 },
  { firstColumn: 1, firstRow: 0, columnStep: 2, rowStep: 2 },
  { firstColumn: 0, firstRow: 1, columnStep: 1, rowStep: 2 },
];

/** The passes that hold at least one pixel, in stream order. */
export function listPasses(header: Header): Pass[] {
  return (header.isInterlaced ? ADAM7_GRIDS : [FULL_GRID])
    .map((grid) => ({
      ...grid,
      header: {
        ...header,
        width: Math.ceil((header.width - grid.firstColumn) / grid.columnStep),
        height: Math.ceil((header.height - grid.firstRow) / grid.rowStep),
        isInterlaced: false,
      },
    }))
    .filter((pass) => pass.header.width > 0 && pass.header.height > 0);
}

function scatterRow(pass: Pass, passRow: Uint8Array, targetRow: Uint8Array): void {
  const { bitDepth, width } = pass.header;
  const bytesPerPixel = getBytesPerPixel(pass.header);
  for (let passColumn = 0; passColumn < width; passColumn++) {
    const column = pass.firstColumn + passColumn * pass.columnStep;
    if (bitDepth < 8) {
      const bitOffset = column * bitDepth;
      const sample = readPackedSample(passRow, passColumn, bitDepth);
      targetRow[bitOffset >> 3] |= sample << (8 - bitDepth - (bitOffset & 7));
    } else {
      for (let byte = 0; byte < bytesPerPixel; byte++) {
        targetRow[column * bytesPerPixel + byte] = passRow[passColumn * bytesPerPixel + byte];
      }
    }
  }
}

/** Copies the unfiltered `scanlines` of `pass` to their positions in `target`, which must be zero. */
export function scatterPass(
  pass: Pass,
  scanlines: Uint8Array,
  target: Raster,
  slicer: TimeSlicer,
): Promise<void> {
  return visitRows({ header: pass.header, scanlines }, slicer, (row, rowIndex) =>
    scatterRow(pass, row, getRow(target, pass.firstRow + rowIndex * pass.rowStep)),
  );
}

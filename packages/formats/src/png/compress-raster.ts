import type { DeflateOptions, Zlib } from '@pare/contracts';

import type { TimeSlicer } from '../time-slicer';
import { refineStream } from './deflate/refine-stream';
import { FILTER_TYPE, filterRow } from './filters';
import { getBytesPerPixel, getStride } from './header';
import { getRow, type Raster } from './raster';

interface CompressionContext {
  zlib: Zlib;
  slicer: TimeSlicer;
  onProgress(progress: number): void;
}

interface RowRange {
  firstRow: number;
  rowCount: number;
}

/** One filter type is chosen per band, so a photo inside a screenshot gets its own. */
const BAND_BYTES = 512 * 1024;
const TRIAL_BYTES = 48 * 1024;
const TRIAL_OPTIONS: DeflateOptions = { level: 6, strategy: 'default' };
const MAX_LEVEL = 9;
/** Refinement saves a few percent, and takes seconds per megabyte in an interpreter. */
const MAX_REFINED_BYTES = 2_000_000;

/** Rows that deflate below this ratio are text and flat color, whose repeats a filter destroys. */
const FLAT_CONTENT_RATIO = 1 / 20;
/** A short trial understates how much unfiltered rows gain from matches in earlier rows. */
const UNFILTERED_TRIAL_DISCOUNT = 0.9;

const PREDICTIVE_FILTER_TYPES = [
  FILTER_TYPE.sub,
  FILTER_TYPE.up,
  FILTER_TYPE.average,
  FILTER_TYPE.paeth,
];

async function filterRows(
  raster: Raster,
  { firstRow, rowCount }: RowRange,
  filterType: number,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const stride = getStride(raster.header);
  const bytesPerPixel = getBytesPerPixel(raster.header);
  const scanlines = new Uint8Array(rowCount * stride);
  for (let index = 0; index < rowCount; index++) {
    const row = getRow(raster, firstRow + index);
    const previousRow = getRow(raster, firstRow + index - 1);
    const target = scanlines.subarray(index * stride + 1, (index + 1) * stride);
    scanlines[index * stride] = filterType;
    filterRow({ filterType, row, previousRow, bytesPerPixel }, target);
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
  }
  return scanlines;
}

async function chooseFilterType(
  raster: Raster,
  band: RowRange,
  { zlib, slicer }: CompressionContext,
): Promise<number> {
  const rowCount = Math.min(band.rowCount, Math.ceil(TRIAL_BYTES / getStride(raster.header)));
  const trialRows = { firstRow: band.firstRow + ((band.rowCount - rowCount) >> 1), rowCount };
  const measureSize = async (filterType: number): Promise<number> => {
    const scanlines = await filterRows(raster, trialRows, filterType, slicer);
    return (await zlib.deflate(scanlines, TRIAL_OPTIONS)).length;
  };

  const unfilteredSize = await measureSize(FILTER_TYPE.none);
  if (unfilteredSize < rowCount * getStride(raster.header) * FLAT_CONTENT_RATIO) {
    return FILTER_TYPE.none;
  }
  let bestType: number = FILTER_TYPE.none;
  let bestSize = unfilteredSize * UNFILTERED_TRIAL_DISCOUNT;
  for (const filterType of PREDICTIVE_FILTER_TYPES) {
    const size = await measureSize(filterType);
    if (size < bestSize) {
      bestType = filterType;
      bestSize = size;
    }
  }
  return bestType;
}

/** Filters and deflates the pixels into the zlib stream of an `IDAT` chunk. */
export async function compressRaster(
  raster: Raster,
  context: CompressionContext,
): Promise<Uint8Array> {
  const { zlib, slicer, onProgress } = context;
  const { height } = raster.header;
  const stride = getStride(raster.header);
  const rowsPerBand = Math.ceil(BAND_BYTES / stride);
  const scanlines = new Uint8Array(raster.scanlines.length);
  let filteredRowCount = 0;
  for (let firstRow = 0; firstRow < height; firstRow += rowsPerBand) {
    const band = { firstRow, rowCount: Math.min(rowsPerBand, height - firstRow) };
    const filterType = await chooseFilterType(raster, band, context);
    scanlines.set(await filterRows(raster, band, filterType, slicer), firstRow * stride);
    if (filterType !== FILTER_TYPE.none) filteredRowCount += band.rowCount;
    onProgress((firstRow + band.rowCount) / height);
  }

  const deflateScanlines = (strategy: DeflateOptions['strategy']): Promise<Uint8Array> =>
    zlib.deflate(scanlines, { level: MAX_LEVEL, strategy });
  const isPhotographic = filteredRowCount > height / 2;
  if (isPhotographic) {
    const [first, second] = await Promise.all([
      deflateScanlines('default'),
      deflateScanlines('filtered'),
    ]);
    return first.length <= second.length ? first : second;
  }
  const stream = await deflateScanlines('default');
  return stream.length <= MAX_REFINED_BYTES ? refineStream(stream, scanlines, slicer) : stream;
}

import { createDataView, EMPTY_BYTES } from '../../binary/bytes';
import { createCorruptError } from '../../binary/format-errors';
import { type Box, findBoxBody, parseFullBox, requireBoxBody } from '../../containers/boxes';

export const RUN_ENTRY_BYTES = 8;
export const CHUNK_RUN_ENTRY_BYTES = 12;

/** Views of a track's tables as the file stores them. Nothing is expanded per sample. */
export interface SampleTable {
  sampleCount: number;
  /** 0 if `sizes` lists each sample. */
  constantSampleBytes: number;
  sizes: DataView;
  sizeFieldBytes: number;
  /** Pairs of a sample count and a duration. */
  durationRuns: DataView;
  /** Pairs of a sample count and the offset from decoding time to presentation time. */
  compositionRuns: DataView;
  /** Triples of a first chunk number, samples per chunk and a description number. */
  chunkRuns: DataView;
  chunkOffsets: DataView;
  offsetFieldBytes: number;
}

function parseEntries(body: Uint8Array | undefined, entryBytes: number): DataView {
  if (!body) return createDataView(EMPTY_BYTES);
  const { reader } = parseFullBox(body);
  return createDataView(reader.readBytes(reader.readUint32() * entryBytes));
}

export function parseSampleTable(tableBoxes: Box[]): SampleTable {
  const compactSizes = findBoxBody(tableBoxes, 'stz2');
  const { reader } = parseFullBox(compactSizes ?? requireBoxBody(tableBoxes, 'stsz'));
  const constantSampleBytes = compactSizes ? 0 : reader.readUint32();
  const sizeFieldBytes = compactSizes ? reader.readUint32() / 8 : 4;
  if (![1, 2, 4].includes(sizeFieldBytes)) {
    throw createCorruptError(`Unsupported sample size field of ${sizeFieldBytes * 8} bits`);
  }
  const sampleCount = reader.readUint32();
  const sizes = reader.readBytes(constantSampleBytes > 0 ? 0 : sampleCount * sizeFieldBytes);
  const largeOffsets = findBoxBody(tableBoxes, 'co64');
  const offsetFieldBytes = largeOffsets ? 8 : 4;
  return {
    sampleCount,
    constantSampleBytes,
    sizes: createDataView(sizes),
    sizeFieldBytes,
    durationRuns: parseEntries(findBoxBody(tableBoxes, 'stts'), RUN_ENTRY_BYTES),
    compositionRuns: parseEntries(findBoxBody(tableBoxes, 'ctts'), RUN_ENTRY_BYTES),
    chunkRuns: parseEntries(findBoxBody(tableBoxes, 'stsc'), CHUNK_RUN_ENTRY_BYTES),
    chunkOffsets: parseEntries(largeOffsets ?? findBoxBody(tableBoxes, 'stco'), offsetFieldBytes),
    offsetFieldBytes,
  };
}

export function sumSampleBytes(table: SampleTable, startIndex: number, count: number): number {
  const { constantSampleBytes, sizes, sizeFieldBytes } = table;
  if (constantSampleBytes > 0) return constantSampleBytes * count;
  const endOffset = (startIndex + count) * sizeFieldBytes;
  let totalBytes = 0;
  for (let offset = startIndex * sizeFieldBytes; offset < endOffset; offset += sizeFieldBytes) {
    if (sizeFieldBytes === 4) totalBytes += sizes.getUint32(offset);
    else totalBytes += sizeFieldBytes === 2 ? sizes.getUint16(offset) : sizes.getUint8(offset);
  }
  return totalBytes;
}

/** The length of the whole table, whatever part of it the edits present. */
export function sumDurationTicks({ durationRuns }: SampleTable): number {
  const tableBytes = durationRuns.byteLength;
  let totalTicks = 0;
  for (let offset = 0; offset < tableBytes; offset += RUN_ENTRY_BYTES) {
    totalTicks += durationRuns.getUint32(offset) * durationRuns.getInt32(offset + 4);
  }
  return totalTicks;
}

export function getChunkOffset(
  { chunkOffsets, offsetFieldBytes }: SampleTable,
  index: number,
): number {
  const offset = index * offsetFieldBytes;
  const firstWord = chunkOffsets.getUint32(offset);
  return offsetFieldBytes === 8
    ? firstWord * 2 ** 32 + chunkOffsets.getUint32(offset + 4)
    : firstWord;
}

function countSamplesInChunk({ chunkRuns }: SampleTable, chunkNumber: number): number {
  let offset = chunkRuns.byteLength - CHUNK_RUN_ENTRY_BYTES;
  while (offset >= 0 && chunkRuns.getUint32(offset) > chunkNumber) offset -= CHUNK_RUN_ENTRY_BYTES;
  return offset < 0 ? 0 : chunkRuns.getUint32(offset + 4);
}

export interface DataRange {
  start: number;
  end: number;
}

/** The file offsets of the first sample and of the end of the last one. */
export function getDataRange(table: SampleTable): DataRange | null {
  if (table.sampleCount === 0) return null;
  const chunkCount = table.chunkOffsets.byteLength / table.offsetFieldBytes;
  if (chunkCount === 0) throw createCorruptError('A track has samples but no chunk offsets');
  const lastCount = Math.min(countSamplesInChunk(table, chunkCount), table.sampleCount);
  const lastChunkBytes = sumSampleBytes(table, table.sampleCount - lastCount, lastCount);
  return {
    start: getChunkOffset(table, 0),
    end: getChunkOffset(table, chunkCount - 1) + lastChunkBytes,
  };
}

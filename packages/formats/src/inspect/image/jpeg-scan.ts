import type { ByteSource, CancellationSignal } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { createBufferedSource, readExactly } from '../../binary/byte-source';
import { concatBytes } from '../../binary/bytes';
import { createTruncatedError } from '../../binary/format-errors';
import { JPEG_MARKER } from '../../containers/jpeg-segments';
import { createTimeSlicer } from '../../time-slicer';
import {
  type BlockTables,
  type HuffmanTable,
  JpegBlockCounter,
  MAX_CODE_BITS,
} from './jpeg-block-counter';
import { type JpegHeader, readJpegHeader } from './jpeg-header';

/** Baseline and extended sequential. */
const SEQUENTIAL_FRAME_MARKERS = [0xc0, 0xc1];
const HUFFMAN_TABLE_MARKER = 0xc4;
const AC_TABLE_FLAG = 0x10;
const TABLE_KEY_MASK = 0x13;
/** Bit depth, size and component count. */
const FRAME_PREFIX_BYTES = 6;
const BLOCK_EDGE = 8;
/** A few milliseconds of work in an interpreter. */
const BYTES_PER_STEP = 8 * 1024;

interface ScanLayout {
  unitTables: BlockTables[];
  unitCount: number;
}

async function readSegments(
  source: ByteSource,
  { segments }: JpegHeader,
  markers: number[],
): Promise<ByteReader> {
  const bodies: Uint8Array[] = [];
  for (const { bodyStart, end } of segments.filter(({ marker }) => markers.includes(marker))) {
    bodies.push(await readExactly(source, bodyStart, end - bodyStart));
  }
  return new ByteReader(concatBytes(bodies));
}

/** By the byte that holds a table's class and number. */
function parseHuffmanTables(reader: ByteReader): Map<number, HuffmanTable> {
  const tables = new Map<number, HuffmanTable>();
  while (reader.remainingBytes > MAX_CODE_BITS) {
    const key = reader.readUint8() & TABLE_KEY_MASK;
    const table = tables.get(key) ?? new Uint16Array(2 ** MAX_CODE_BITS);
    let start = 0;
    reader.readBytes(MAX_CODE_BITS).forEach((codeCount, index) => {
      const codeBitCount = index + 1;
      for (const symbol of reader.readBytes(codeCount)) {
        const end = start + 2 ** (MAX_CODE_BITS - codeBitCount);
        table.fill((codeBitCount << 8) | symbol, start, end);
        start = end;
      }
    });
    // Decoders read an unassigned code as symbol 0.
    tables.set(key, table.fill(MAX_CODE_BITS << 8, start));
  }
  return tables;
}

/** Returns `null` unless one sequential scan holds every component, as cameras write it. */
async function readScanLayout(source: ByteSource, header: JpegHeader): Promise<ScanLayout | null> {
  const frame = await readSegments(source, header, SEQUENTIAL_FRAME_MARKERS);
  const scan = await readSegments(source, header, [JPEG_MARKER.startOfScan]);
  if (frame.remainingBytes === 0 || scan.readUint8() !== header.componentCount) return null;
  const tables = parseHuffmanTables(await readSegments(source, header, [HUFFMAN_TABLE_MARKER]));

  const unitTables: BlockTables[] = [];
  const unitSize = { width: BLOCK_EDGE, height: BLOCK_EDGE };
  frame.skip(FRAME_PREFIX_BYTES);
  for (let index = 0; index < header.componentCount; index++) {
    const [frameId, sampling] = frame.readBytes(3);
    const [scanId, selectors] = scan.readBytes(2);
    const dc = tables.get(selectors >> 4);
    const ac = tables.get(AC_TABLE_FLAG | (selectors & 0x0f));
    // A single component is not interleaved, so its sampling factors do not apply.
    const [columnCount, rowCount] =
      header.componentCount === 1 ? [1, 1] : [sampling >> 4, sampling & 0x0f];
    if (frameId !== scanId || !dc || !ac) return null;
    unitTables.push(...Array.from({ length: columnCount * rowCount }, () => ({ dc, ac })));
    unitSize.width = Math.max(unitSize.width, columnCount * BLOCK_EDGE);
    unitSize.height = Math.max(unitSize.height, rowCount * BLOCK_EDGE);
  }
  const { width, height } = header.size;
  const unitCount = Math.ceil(width / unitSize.width) * Math.ceil(height / unitSize.height);
  return { unitTables, unitCount };
}

/**
 * Rejects with `truncated-file` if a JPEG's image data ends before its last block, although
 * an end marker or a trailer follows. This walks all of the data, which is slow in an interpreter.
 */
export async function assertCompleteJpegScan(
  file: ByteSource,
  signal?: CancellationSignal,
): Promise<void> {
  const source = createBufferedSource(file);
  const header = await readJpegHeader(source, 0);
  const layout = await readScanLayout(source, header);
  if (!layout) return;

  const expectedBlockCount = layout.unitCount * layout.unitTables.length;
  const counter = new JpegBlockCounter(layout.unitTables);
  const slicer = createTimeSlicer(signal);
  for (
    let offset = header.scanOffset;
    counter.blockCount < expectedBlockCount;
    offset += BYTES_PER_STEP
  ) {
    if (counter.isFinished || offset >= source.size) {
      throw createTruncatedError(
        `The JPEG image data ends after ${counter.blockCount} of ${expectedBlockCount} blocks`,
      );
    }
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    counter.addBytes(await source.read(offset, BYTES_PER_STEP));
  }
}

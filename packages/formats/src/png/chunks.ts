import { PareError } from '@pare/contracts';

import {
  concatBytes,
  createDataView,
  decodeLatin1,
  encodeLatin1,
  hasSignature,
} from '../binary/bytes';
import { createCorruptError, createTruncatedError } from '../binary/format-errors';
import type { TimeSlicer } from '../time-slicer';
import { computeCrc32 } from './crc32';

export interface Chunk {
  type: string;
  data: Uint8Array;
}

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const TYPE_OFFSET = 4;
const DATA_OFFSET = 8;
const CRC_BYTES = 4;

export function findChunkData(chunks: readonly Chunk[], type: string): Uint8Array | undefined {
  return chunks.find((chunk) => chunk.type === type)?.data;
}

/** Returns the chunks up to and including `IEND`, as views of `bytes`. */
export async function readChunks(bytes: Uint8Array, slicer: TimeSlicer): Promise<Chunk[]> {
  if (bytes.length === 0) {
    throw new PareError('empty-file', 'The PNG file has no bytes');
  }
  if (!hasSignature(bytes, SIGNATURE)) {
    throw createCorruptError('The file does not start with the PNG signature');
  }

  const view = createDataView(bytes);
  const chunks: Chunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + DATA_OFFSET <= bytes.length) {
    const crcOffset = offset + DATA_OFFSET + view.getUint32(offset);
    if (crcOffset + CRC_BYTES > bytes.length) break;

    const crc = await computeCrc32(bytes.subarray(offset + TYPE_OFFSET, crcOffset), slicer);
    if (crc !== view.getUint32(crcOffset)) {
      throw createCorruptError(`The PNG chunk at offset ${offset} has a wrong CRC`);
    }
    const type = decodeLatin1(bytes.subarray(offset + TYPE_OFFSET, offset + DATA_OFFSET));
    chunks.push({ type, data: bytes.subarray(offset + DATA_OFFSET, crcOffset) });
    if (type === 'IEND') return chunks;
    offset = crcOffset + CRC_BYTES;
  }
  throw createTruncatedError('The PNG file ends before its IEND chunk');
}

export function getFileSize(chunks: readonly Chunk[]): number {
  return chunks.reduce(
    (size, { data }) => size + DATA_OFFSET + data.length + CRC_BYTES,
    SIGNATURE.length,
  );
}

export async function writeChunks(
  chunks: readonly Chunk[],
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(getFileSize(chunks));
  const view = createDataView(bytes);
  bytes.set(encodeLatin1(SIGNATURE));
  let offset = SIGNATURE.length;
  for (const { type, data } of chunks) {
    view.setUint32(offset, data.length);
    bytes.set(encodeLatin1(type), offset + TYPE_OFFSET);
    bytes.set(data, offset + DATA_OFFSET);
    const crcOffset = offset + DATA_OFFSET + data.length;
    const crc = await computeCrc32(bytes.subarray(offset + TYPE_OFFSET, crcOffset), slicer);
    view.setUint32(crcOffset, crc);
    offset = crcOffset + CRC_BYTES;
  }
  return bytes;
}

/** The zlib stream that the `IDAT` chunks hold between them. */
export function joinImageData(chunks: readonly Chunk[]): Uint8Array {
  return concatBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data));
}

/** Puts `chunk` directly before the image data, in place of all chunks of its type. */
export function replaceChunk(chunks: readonly Chunk[], chunk: Chunk): Chunk[] {
  const imageDataIndex = chunks.findIndex(({ type }) => type === 'IDAT');
  const hasOtherType = ({ type }: Chunk): boolean => type !== chunk.type;
  return [
    ...chunks.slice(0, imageDataIndex).filter(hasOtherType),
    chunk,
    ...chunks.slice(imageDataIndex).filter(hasOtherType),
  ];
}

import { PareError } from '@pare/contracts';

import type { TimeSlicer } from '../time-slicer';
import { computeCrc32 } from './crc32';

export interface Chunk {
  type: string;
  data: Uint8Array;
}

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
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
  if (bytes.subarray(0, SIGNATURE.length).some((byte, index) => byte !== SIGNATURE[index])) {
    throw new PareError('corrupt-file', 'The file does not start with the PNG signature');
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const chunks: Chunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + DATA_OFFSET <= bytes.length) {
    const crcOffset = offset + DATA_OFFSET + view.getUint32(offset);
    if (crcOffset + CRC_BYTES > bytes.length) break;

    const crc = await computeCrc32(bytes.subarray(offset + TYPE_OFFSET, crcOffset), slicer);
    if (crc !== view.getUint32(crcOffset)) {
      throw new PareError('corrupt-file', `The PNG chunk at offset ${offset} has a wrong CRC`);
    }
    const type = String.fromCharCode(...bytes.subarray(offset + TYPE_OFFSET, offset + DATA_OFFSET));
    chunks.push({ type, data: bytes.subarray(offset + DATA_OFFSET, crcOffset) });
    if (type === 'IEND') return chunks;
    offset = crcOffset + CRC_BYTES;
  }
  throw new PareError('truncated-file', 'The PNG file ends before its IEND chunk');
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
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);
  let offset = SIGNATURE.length;
  for (const { type, data } of chunks) {
    const typeBytes = Array.from(type, (character) => character.charCodeAt(0));
    view.setUint32(offset, data.length);
    bytes.set(typeBytes, offset + TYPE_OFFSET);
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
  const parts = chunks.filter(({ type }) => type === 'IDAT');
  const stream = new Uint8Array(parts.reduce((size, { data }) => size + data.length, 0));
  let offset = 0;
  for (const { data } of parts) {
    stream.set(data, offset);
    offset += data.length;
  }
  return stream;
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

import { crc32 } from 'node:zlib';

/** The signature and the IHDR chunk. */
const HEADER_BYTES = 33;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Inserts a chunk after IHDR. sharp has no way to embed a ready-made block of metadata. */
export function insertPngChunk(png: Buffer, type: string, data: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'latin1'), data]);
  return Buffer.concat([
    png.subarray(0, HEADER_BYTES),
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
    png.subarray(HEADER_BYTES),
  ]);
}

import { Unzlib } from 'fflate';
import { ByteReader } from '../../binary/byte-reader';
import { concatBytes, decodeLatin1, hasSignature } from '../../binary/bytes';
import { createCorruptError, parseOptional } from '../../binary/format-errors';

export const TEXT_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt'];

/** Deflate expands at most about a thousandfold, so one step overshoots by at most 1 MB. */
const INFLATE_STEP_BYTES = 1024;
/** Holds a full Exif segment in hexadecimal. Inflating is slow in an interpreter. */
const MAX_INFLATED_BYTES = 160 * 1024;

export interface PngChunk {
  type: string;
  body: Uint8Array;
}

function inflatePrefix(compressed: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let inflatedBytes = 0;
  const inflater = new Unzlib((part) => {
    parts.push(part);
    inflatedBytes += part.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_STEP_BYTES) {
      const end = start + INFLATE_STEP_BYTES;
      inflater.push(compressed.subarray(start, end));
      if (inflatedBytes >= MAX_INFLATED_BYTES) break;
    }
  } catch {
    throw createCorruptError('A PNG metadata chunk holds an invalid zlib stream');
  }
  return concatBytes(parts).subarray(0, MAX_INFLATED_BYTES);
}

/** Returns what follows the keyword of a text or `iCCP` chunk, inflated if need be. */
export function getChunkContent(chunk: PngChunk | undefined): Uint8Array | null {
  return parseOptional(chunk?.body, (body) => {
    const reader = new ByteReader(body);
    reader.readNullTerminatedString();
    if (chunk?.type === 'tEXt') return reader.readRemainingBytes();
    if (chunk?.type !== 'iTXt') return inflatePrefix(reader.skip(1).readRemainingBytes());
    const isCompressed = reader.readUint8() === 1;
    reader.skip(1).readNullTerminatedString(); // Compression method and language.
    reader.readNullTerminatedString(); // Translated keyword.
    return isCompressed ? inflatePrefix(reader.readRemainingBytes()) : reader.readRemainingBytes();
  });
}

function findText(chunks: PngChunk[], keyword: string): Uint8Array | null {
  return getChunkContent(
    chunks.find(
      ({ type, body }) => TEXT_CHUNK_TYPES.includes(type) && hasSignature(body, `${keyword}\0`),
    ),
  );
}

/** ImageMagick and GIMP store a profile as lines of text: its name, its length, then hexadecimal. */
function findRawProfile(chunks: PngChunk[], name: string): Uint8Array | null {
  const text = findText(chunks, `Raw profile type ${name}`);
  if (!text) return null;
  const hex = decodeLatin1(text.subarray(0, MAX_INFLATED_BYTES)).split('\n').slice(3).join('');
  return Uint8Array.from(hex.match(/[\da-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));
}

export function findPngExif(chunks: PngChunk[]): Uint8Array | null {
  return (
    chunks.find(({ type }) => type === 'eXIf')?.body ??
    findRawProfile(chunks, 'exif') ??
    findRawProfile(chunks, 'APP1')
  );
}

export function findPngXmp(chunks: PngChunk[]): Uint8Array | null {
  return findText(chunks, 'XML:com.adobe.xmp') ?? findRawProfile(chunks, 'xmp');
}

import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { assertWithinFile, readExactly } from '../../binary/byte-source';
import { createCorruptError } from '../../binary/format-errors';
import { parseExifBlock } from '../../metadata/exif-reader';
import { decodeXmp } from '../../metadata/xmp';
import { getImageColor } from './image-color';
import { MAX_METADATA_BYTES, type ParsedImage } from './parsed-image';
import {
  findPngExif,
  findPngXmp,
  getChunkContent,
  type PngChunk,
  TEXT_CHUNK_TYPES,
} from './png-metadata';

const SIGNATURE_BYTES = 8;
const CHUNK_HEADER_BYTES = 8;
const CHECKSUM_BYTES = 4;
const INSPECTED_TYPES = ['IHDR', 'acTL', 'tRNS', 'iCCP', 'cICP', 'eXIf', ...TEXT_CHUNK_TYPES];
const MAX_INSPECTED_CHUNK_COUNT = 256;
const COLOR_TYPES = [0, 2, 3, 4, 6];
const BIT_DEPTHS = [1, 2, 4, 8, 16];
const COLOR_TYPE_FLAG = { color: 2, alpha: 4 };
/** Room for the metadata that some writers put after the image data. */
const TRAILING_METADATA_BYTES = 16 * 1024;

interface ChunkHeader {
  type: string;
  length: number;
  end: number;
}

async function readChunkHeader(source: ByteSource, offset: number): Promise<ChunkHeader> {
  const reader = new ByteReader(await readExactly(source, offset, CHUNK_HEADER_BYTES));
  const length = reader.readUint32();
  const end = offset + CHUNK_HEADER_BYTES + length + CHECKSUM_BYTES;
  return { type: reader.readFourCc(), length, end };
}

/**
 * Encoders split image data into chunks of one length, so the offset of one near the end can be
 * predicted. Returns the end of that chunk, or that of `first` if the prediction fails.
 */
async function skipImageData(source: ByteSource, first: ChunkHeader): Promise<number> {
  const stride = CHUNK_HEADER_BYTES + first.length + CHECKSUM_BYTES;
  const chunkCount = Math.floor((source.size - TRAILING_METADATA_BYTES - first.end) / stride);
  if (chunkCount < 1) return first.end;
  const predicted = await readChunkHeader(source, first.end + (chunkCount - 1) * stride);
  return predicted.type === 'IDAT' && predicted.length === first.length ? predicted.end : first.end;
}

function hasSeveralFrames(chunks: PngChunk[]): boolean {
  return chunks.some(({ type, body }) => type === 'acTL' && new ByteReader(body).readUint32() > 1);
}

async function readInspectedChunks(source: ByteSource): Promise<PngChunk[]> {
  const chunks: PngChunk[] = [];
  let hasImageData = false;
  let offset = SIGNATURE_BYTES;
  for (;;) {
    const header = await readChunkHeader(source, offset);
    const { type, length } = header;
    if (!/^[A-Za-z]{4}$/.test(type) || (type === 'IEND' && !hasImageData)) {
      throw createCorruptError(`Invalid PNG chunk at offset ${offset}`);
    }
    if (type === 'IDAT' && !hasImageData) {
      if (hasSeveralFrames(chunks)) return chunks;
      hasImageData = true;
      offset = await skipImageData(source, header);
      continue;
    }
    assertWithinFile(source, header.end);
    if (type === 'IEND') return chunks;
    if (INSPECTED_TYPES.includes(type) && chunks.length < MAX_INSPECTED_CHUNK_COUNT) {
      const bodyLength = Math.min(length, MAX_METADATA_BYTES);
      chunks.push({ type, body: await source.read(offset + CHUNK_HEADER_BYTES, bodyLength) });
    }
    offset = header.end;
  }
}

export async function parsePng(source: ByteSource): Promise<ParsedImage> {
  const chunks = await readInspectedChunks(source);
  const findChunk = (chunkType: string): PngChunk | undefined =>
    chunks.find(({ type }) => type === chunkType);
  const header = findChunk('IHDR');
  if (!header) throw createCorruptError('The IHDR chunk is missing');
  const reader = new ByteReader(header.body);
  const storedSize = { width: reader.readUint32(), height: reader.readUint32() };
  const [bitDepth, colorType] = reader.readBytes(2);
  if (!BIT_DEPTHS.includes(bitDepth) || !COLOR_TYPES.includes(colorType)) {
    throw createCorruptError(`Invalid PNG bit depth ${bitDepth} or colour type ${colorType}`);
  }
  const codePoints = findChunk('cICP')?.body;
  return {
    storedSize,
    bitDepth,
    ...getImageColor({
      model: colorType & COLOR_TYPE_FLAG.color ? 'rgb' : 'gray',
      iccProfile: getChunkContent(findChunk('iCCP')),
      codePoints: codePoints && { primaries: codePoints[0], transfer: codePoints[1] },
    }),
    hasAlphaChannel: (colorType & COLOR_TYPE_FLAG.alpha) !== 0 || findChunk('tRNS') !== undefined,
    isAnimated: hasSeveralFrames(chunks),
    exif: await parseExifBlock(findPngExif(chunks)),
    xmp: decodeXmp(findPngXmp(chunks)),
  };
}

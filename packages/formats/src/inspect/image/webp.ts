import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { assertWithinFile, readExactly } from '../../binary/byte-source';
import { createCorruptError } from '../../binary/format-errors';
import { parseExifBlock } from '../../metadata/exif-reader';
import { decodeXmp } from '../../metadata/xmp';
import { getImageColor } from './image-color';
import { MAX_METADATA_BYTES, type ParsedImage } from './parsed-image';

const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTES = 8;
const FRAME_HEADER_BYTES = 10;
const FEATURE_FLAG = { animation: 0x02, alpha: 0x10 };
const DIMENSION_MASK = 0x3fff;
/** A still has at most six chunks, and an animation is known by its second frame. */
const MAX_CHUNK_COUNT = 16;

interface RiffChunk {
  type: string;
  bodyStart: number;
  length: number;
}

async function readChunkHeader(source: ByteSource, offset: number): Promise<RiffChunk> {
  const header = await readExactly(source, offset, CHUNK_HEADER_BYTES);
  const reader = new ByteReader(header, { isLittleEndian: true });
  const type = reader.readFourCc();
  return { type, bodyStart: offset + CHUNK_HEADER_BYTES, length: reader.readUint32() };
}

async function listChunks(source: ByteSource, endOffset: number): Promise<RiffChunk[]> {
  const chunks: RiffChunk[] = [];
  let offset = FIRST_CHUNK_OFFSET;
  do {
    const chunk = await readChunkHeader(source, offset);
    chunks.push(chunk);
    offset = chunk.bodyStart + chunk.length + (chunk.length % 2);
  } while (offset + CHUNK_HEADER_BYTES <= endOffset && chunks.length < MAX_CHUNK_COUNT);
  return chunks;
}

async function readFirstChunk(source: ByteSource, chunk: RiffChunk): Promise<ParsedImage> {
  const body = await readExactly(
    source,
    chunk.bodyStart,
    Math.min(chunk.length, FRAME_HEADER_BYTES),
  );
  const reader = new ByteReader(body, { isLittleEndian: true });
  switch (chunk.type) {
    case 'VP8X': {
      const flags = reader.readUint32();
      return {
        storedSize: { width: reader.readUint(3) + 1, height: reader.readUint(3) + 1 },
        hasAlphaChannel: (flags & FEATURE_FLAG.alpha) !== 0,
        isAnimated: (flags & FEATURE_FLAG.animation) !== 0,
      };
    }
    case 'VP8L': {
      const bits = reader.skip(1).readUint32();
      const width = (bits & DIMENSION_MASK) + 1;
      const height = ((bits >> 14) & DIMENSION_MASK) + 1;
      return { storedSize: { width, height }, hasAlphaChannel: ((bits >> 28) & 1) === 1 };
    }
    case 'VP8 ': {
      const width = reader.skip(6).readUint16() & DIMENSION_MASK;
      return { storedSize: { width, height: reader.readUint16() & DIMENSION_MASK } };
    }
    default:
      throw createCorruptError('The first WebP chunk is not an image header');
  }
}

export async function parseWebp(source: ByteSource): Promise<ParsedImage> {
  const riff = await readChunkHeader(source, 0);
  const riffEnd = riff.bodyStart + riff.length;
  const chunks = await listChunks(source, Math.min(riffEnd, source.size));
  const image = await readFirstChunk(source, chunks[0]);
  const frameCount = chunks.filter(({ type }) => type === 'ANMF').length;
  const isAnimated = image.isAnimated === true && (frameCount > 1 || riffEnd > source.size);
  if (!isAnimated) {
    // Some writers omit the padding byte of the last chunk.
    assertWithinFile(source, riffEnd - 1);
    for (const chunk of chunks) assertWithinFile(source, chunk.bodyStart + chunk.length);
  }

  async function readMetadata(chunkType: string): Promise<Uint8Array | undefined> {
    const chunk = chunks.find(({ type }) => type === chunkType);
    return chunk && source.read(chunk.bodyStart, Math.min(chunk.length, MAX_METADATA_BYTES));
  }
  return {
    ...image,
    ...getImageColor({ model: 'rgb', iccProfile: await readMetadata('ICCP') }),
    isAnimated,
    exif: await parseExifBlock(await readMetadata('EXIF')),
    xmp: decodeXmp(await readMetadata('XMP ')),
  };
}

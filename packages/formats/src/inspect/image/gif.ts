import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { readExactly } from '../../binary/byte-source';
import { createCorruptError, createTruncatedError } from '../../binary/format-errors';
import type { ParsedImage } from './parsed-image';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const INTRODUCER = { extension: 0x21, image: 0x2c };
const GRAPHIC_CONTROL_LABEL = 0xf9;
const CHUNK_BYTES = 16 * 1024;

function measureColorTable(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0;
}

/** Returns the offset after the terminator of a chain of length-prefixed sub-blocks. */
async function skipSubBlocks(source: ByteSource, startOffset: number): Promise<number> {
  let offset = startOffset;
  for (;;) {
    const chunk = await source.read(offset, CHUNK_BYTES);
    if (chunk.length === 0) throw createTruncatedError('The file ends inside a GIF block');
    let index = 0;
    while (index < chunk.length && chunk[index] !== 0) index += chunk[index] + 1;
    if (index < chunk.length) return offset + index + 1;
    offset += index;
  }
}

export async function parseGif(source: ByteSource): Promise<ParsedImage> {
  const header = new ByteReader(await readExactly(source, 0, HEADER_BYTES), {
    isLittleEndian: true,
  });
  const storedSize = { width: header.skip(6).readUint16(), height: header.readUint16() };
  let offset = HEADER_BYTES + measureColorTable(header.readUint8());
  let hasFrame = false;
  let hasAlphaChannel = false;

  for (;;) {
    const block = await source.read(offset, IMAGE_DESCRIPTOR_BYTES);
    if (block[0] === INTRODUCER.extension) {
      hasAlphaChannel ||= block[1] === GRAPHIC_CONTROL_LABEL && (block[3] & 1) === 1;
      offset = await skipSubBlocks(source, offset + 2);
    } else if (hasFrame) {
      return { storedSize, hasAlphaChannel, isAnimated: block[0] === INTRODUCER.image };
    } else if (block[0] === INTRODUCER.image) {
      hasFrame = true;
      const codeSizeOffset = offset + IMAGE_DESCRIPTOR_BYTES + measureColorTable(block[9]);
      offset = await skipSubBlocks(source, codeSizeOffset + 1);
    } else if (block.length === 0) {
      throw createTruncatedError('The file ends before its first GIF frame');
    } else {
      throw createCorruptError(`Invalid GIF block at offset ${offset}`);
    }
  }
}

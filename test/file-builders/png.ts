import { crc32 } from 'node:zlib';
import { type BytePart, createPadding, encodeInt32, encodeInt8, joinBytes } from './bytes';

export function buildChunk(type: string, ...parts: BytePart[]) {
  const content = joinBytes(type, parts);
  return joinBytes(encodeInt32(content.length - 4), content, encodeInt32(crc32(content)));
}

/** A structurally valid 40x30 PNG whose image data is filler. */
export function buildPng(
  leadingChunks: BytePart = [],
  { colorType = 2, dataLengths = [100], trailingChunks = [] as BytePart } = {},
) {
  return joinBytes(
    '\x89PNG\r\n\x1a\n',
    buildChunk('IHDR', encodeInt32(40, 30), encodeInt8(8, colorType, 0, 0, 0)),
    leadingChunks,
    dataLengths.map((length) => buildChunk('IDAT', createPadding(length))),
    trailingChunks,
    buildChunk('IEND'),
  );
}

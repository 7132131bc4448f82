import { crc32 } from 'node:zlib';
import { createPadding, joinBytes, type Part, toInt32, toInt8 } from './bytes';

export function buildChunk(type: string, ...parts: Part[]) {
  const content = joinBytes(type, parts);
  return joinBytes(toInt32(content.length - 4), content, toInt32(crc32(content)));
}

/** A structurally valid 40x30 PNG whose image data is filler. */
export function buildPng(
  leadingChunks: Part = [],
  { colorType = 2, dataLengths = [100], trailingChunks = [] as Part } = {},
) {
  return joinBytes(
    '\x89PNG\r\n\x1a\n',
    buildChunk('IHDR', toInt32(40, 30), toInt8(8, colorType, 0, 0, 0)),
    leadingChunks,
    dataLengths.map((length) => buildChunk('IDAT', createPadding(length))),
    trailingChunks,
    buildChunk('IEND'),
  );
}

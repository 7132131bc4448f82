import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../binary/byte-reader';
import { hasSignature } from '../binary/bytes';
import { parseOptional } from '../binary/format-errors';

export const SAMSUNG_BLOCK_TYPE = {
  sourceImage: 0x0001,
  soundClip: 0x0100,
  slowMotion: 0x0890,
  dualCameraImage: 0x0a20,
  dualShotDepthMap: 0x0ab1,
  superSlowMotion: 0x0b00,
  singleShotDepthMap: 0x0b41,
  editRecord: 0x0ba1,
} as const;

const FOOTER_BYTES = 8;
const MAX_DIRECTORY_BYTES = 16 * 1024;

export interface SamsungBlock {
  type: number;
  offset: number;
  length: number;
}

function parseDirectory(directory: Uint8Array, directoryOffset: number): SamsungBlock[] {
  const reader = new ByteReader(directory, { isLittleEndian: true });
  if (reader.readFourCc() !== 'SEFH') return [];
  const blockCount = reader.skip(4).readUint32();
  const blocks: SamsungBlock[] = [];
  while (blocks.length < blockCount) {
    blocks.push({
      type: reader.skip(2).readUint16(),
      offset: directoryOffset - reader.readUint32(),
      length: reader.readUint32(),
    });
  }
  return blocks.filter(({ offset }) => offset >= 0);
}

/** Lists the blocks of the SEF trailer that Samsung appends to photos and videos of every kind. */
export async function readSamsungTrailer(source: ByteSource): Promise<SamsungBlock[]> {
  const footerOffset = source.size - FOOTER_BYTES;
  const footer = await source.read(footerOffset, FOOTER_BYTES);
  if (!hasSignature(footer, 'SEFT', 4)) return [];
  const directoryLength = new ByteReader(footer, { isLittleEndian: true }).readUint32();
  if (directoryLength > Math.min(MAX_DIRECTORY_BYTES, footerOffset)) return [];
  const directoryOffset = footerOffset - directoryLength;
  const directory = await source.read(directoryOffset, directoryLength);
  return parseOptional(directory, (bytes) => parseDirectory(bytes, directoryOffset)) ?? [];
}

export function hasSamsungBlock(blocks: SamsungBlock[], ...types: number[]): boolean {
  return blocks.some((block) => types.includes(block.type));
}

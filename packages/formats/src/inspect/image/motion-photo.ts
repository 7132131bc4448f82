import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { findSignature } from '../../binary/byte-source';
import { hasSignature } from '../../binary/bytes';
import { getXmpProperty } from '../../metadata/xmp';
import type { SamsungBlock } from '../samsung-trailer';

/** The block's type and the length of its name. */
const SAMSUNG_BLOCK_HEADER_BYTES = 8;
const MAX_SAMSUNG_BLOCK_COUNT = 32;
const MAX_CONTAINER_ITEM_COUNT = 16;

export interface ByteRange {
  offset: number;
  length: number;
}

/** Lays out `lengths` back to back so that they finish at `endOffset`. */
export function alignRangesToEnd(lengths: number[], endOffset: number): ByteRange[] {
  let nextOffset = lengths.reduce((offset, length) => offset - length, endOffset);
  return lengths.map((length) => {
    nextOffset += length;
    return { offset: nextOffset - length, length };
  });
}

/** The lengths of the items that Google's XMP container directory appends to a photo. */
export function getContainerItemLengths(xmp: string): number[] {
  return xmp
    .split('<rdf:li')
    .filter((item) => item.includes(':Mime'))
    .slice(0, MAX_CONTAINER_ITEM_COUNT)
    .map((item) => Number(getXmpProperty(item, 'Length')))
    .filter((length) => Number.isSafeInteger(length) && length > 0);
}

export function isVideoAnnounced(xmp: string): boolean {
  return getXmpProperty(xmp, 'MotionPhoto') === '1' || getXmpProperty(xmp, 'MicroVideo') === '1';
}

async function isVideoStart(source: ByteSource, offset: number): Promise<boolean> {
  if (!Number.isSafeInteger(offset) || offset <= 0) return false;
  const header = await source.read(offset, 8);
  return hasSignature(header, '\0\0\0') && hasSignature(header, 'ftyp', 4);
}

async function locateSamsungPayload(source: ByteSource, block: SamsungBlock): Promise<ByteRange> {
  const header = await source.read(block.offset, SAMSUNG_BLOCK_HEADER_BYTES);
  const nameLength = new ByteReader(header, { isLittleEndian: true }).skip(4).readUint32();
  const prefixBytes = SAMSUNG_BLOCK_HEADER_BYTES + nameLength;
  return { offset: block.offset + prefixBytes, length: block.length - prefixBytes };
}

/** XMP outlives the video that it announces, so a range counts only if a video starts there. */
export async function findDeclaredVideo(
  source: ByteSource,
  xmp: string,
  samsungBlocks: SamsungBlock[],
): Promise<ByteRange | null> {
  // Motion photos, motion panoramas and surround shots each have their own block type.
  const samsungRanges: ByteRange[] = [];
  for (const block of samsungBlocks.slice(0, MAX_SAMSUNG_BLOCK_COUNT)) {
    samsungRanges.push(await locateSamsungPayload(source, block));
  }
  const candidates = [
    ...samsungRanges,
    ...alignRangesToEnd(getContainerItemLengths(xmp), source.size),
    ...alignRangesToEnd([Number(getXmpProperty(xmp, 'MicroVideoOffset'))], source.size),
  ];
  for (const { offset, length } of candidates) {
    if (length > 0 && (await isVideoStart(source, offset))) {
      return { offset, length: Math.min(length, source.size - offset) };
    }
  }
  return null;
}

/** Searches a vendor's trailer for a video that no XMP declares, as Huawei writes it. */
export async function findUndeclaredVideo(
  source: ByteSource,
  trailerOffset: number,
): Promise<ByteRange | null> {
  const typeOffset = await findSignature(source, 'ftyp', trailerOffset, (offset) =>
    isVideoStart(source, offset - 4),
  );
  return typeOffset === null
    ? null
    : { offset: typeOffset - 4, length: source.size - typeOffset + 4 };
}

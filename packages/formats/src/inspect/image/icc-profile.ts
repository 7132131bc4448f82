import type { ColorProfile, HdrTransfer, ImageInfo } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { decodeLatin1, EMPTY_BYTES, hasSignature } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import { getHdrTransfer } from '../color';

export type ImageColor = Pick<ImageInfo, 'colorProfile' | 'hdrTransfer'>;
type IccTags = Map<string, Uint8Array>;

const COLOR_SPACE_OFFSET = 16;
const TAG_TABLE_OFFSET = 128;
const TAG_TYPE_BYTES = 8;
const MAX_TAG_COUNT = 256;
const MAX_DESCRIPTION_BYTES = 512;

const COLORANT_TAGS = ['rXYZ', 'gXYZ', 'bXYZ'];
/** X and Y of red, green and blue, adapted to D50. Profile names vary too much to go by. */
const KNOWN_COLORANTS: [ColorProfile, number[]][] = [
  ['srgb', [0.4361, 0.2225, 0.3851, 0.7169, 0.1431, 0.0606]],
  ['display-p3', [0.5151, 0.2412, 0.292, 0.6922, 0.1571, 0.0666]],
];
/** The sRGB curve, which Display P3 shares, at an input of 0.5. */
const SRGB_MIDTONE = 0.214;
const TOLERANCE = 0.01;

function parseTags(profile: Uint8Array): IccTags {
  const reader = new ByteReader(profile).skip(TAG_TABLE_OFFSET);
  const tagCount = Math.min(reader.readUint32(), MAX_TAG_COUNT);
  const tags: IccTags = new Map();
  for (let index = 0; index < tagCount; index++) {
    const signature = reader.readFourCc();
    const offset = reader.readUint32();
    tags.set(signature, profile.subarray(offset, offset + reader.readUint32()));
  }
  return tags;
}

function parseColorant(tag: Uint8Array): number[] {
  const reader = new ByteReader(tag).skip(TAG_TYPE_BYTES);
  return [reader.readFixedPoint(), reader.readFixedPoint()];
}

function evaluateMidtone(curveTag: Uint8Array): number {
  const reader = new ByteReader(curveTag).skip(TAG_TYPE_BYTES);
  if (hasSignature(curveTag, 'para')) {
    const isPureGamma = reader.readUint16() === 0;
    const gamma = reader.skip(2).readFixedPoint();
    return (isPureGamma ? 0.5 : reader.readFixedPoint() * 0.5 + reader.readFixedPoint()) ** gamma;
  }
  const pointCount = reader.readUint32();
  if (pointCount === 0) return 0.5;
  if (pointCount === 1) return 0.5 ** (reader.readUint16() / 256);
  const lower = reader.skip(Math.floor((pointCount - 1) / 2) * 2).readUint16();
  const upper = pointCount % 2 === 0 ? reader.readUint16() : lower;
  return (lower + upper) / 2 / 0xffff;
}

function classifyRgbProfile(tags: IccTags): ColorProfile {
  const isClose = (actual: number, expected: number): boolean =>
    Math.abs(actual - expected) < TOLERANCE;
  const midtone = parseOptional(tags.get('gTRC'), evaluateMidtone);
  if (midtone === null || !isClose(midtone, SRGB_MIDTONE)) return 'other';
  const colorants = COLORANT_TAGS.flatMap(
    (name) => parseOptional(tags.get(name), parseColorant) ?? [],
  );
  const match = KNOWN_COLORANTS.find(([, expected]) =>
    expected.every((value, index) => isClose(colorants[index], value)),
  );
  return match ? match[0] : 'other';
}

function findHdrTransfer(tags: IccTags): HdrTransfer | null {
  const codePoints = tags.get('cicp');
  if (codePoints) return getHdrTransfer(codePoints[TAG_TYPE_BYTES + 1]);
  // Profiles older than the `cicp` tag state it only in their ASCII or UTF-16 description.
  const descriptionTag = (tags.get('desc') ?? EMPTY_BYTES).subarray(0, MAX_DESCRIPTION_BYTES);
  const words = decodeLatin1(descriptionTag)
    .replace(/\0/g, '')
    .split(/[^A-Za-z]/);
  if (words.includes('PQ')) return 'pq';
  return words.includes('HLG') ? 'hlg' : null;
}

/** Returns `null` for a profile that is not RGB, which decoders ignore in an RGB image. */
export function parseIccProfile(profile: Uint8Array): ImageColor | null {
  if (!hasSignature(profile, 'RGB ', COLOR_SPACE_OFFSET)) return null;
  const tags = parseTags(profile);
  return { colorProfile: classifyRgbProfile(tags), hdrTransfer: findHdrTransfer(tags) };
}

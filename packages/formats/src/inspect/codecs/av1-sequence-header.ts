import { BitReader } from '../../binary/bit-reader';
import { ByteReader } from '../../binary/byte-reader';
import { hasSignature } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import { type BitstreamInfo, HDR10_PLUS_SIGNATURE } from './bitstream-info';
import { readColorDescription } from './sps-fields';

const UNIT_TYPE = { sequenceHeader: 1, metadata: 5 };
const T35_METADATA_TYPE = '\x04';
const PROFILE = { high: 1, professional: 2 };
const MAX_LEB128_BYTES = 8;

function readLeb128(reader: ByteReader): number {
  let value = 0;
  for (let index = 0; index < MAX_LEB128_BYTES; index++) {
    const byte = reader.readUint8();
    value += (byte & 0x7f) * 128 ** index;
    if (byte < 0x80) break;
  }
  return value;
}

/** Returns the width of the buffer delay fields, or 0 without a decoder model. */
function readTimingInfo(reader: BitReader): number {
  if (!reader.readFlag()) return 0;
  const hasEqualIntervals = reader.skip(64).readFlag();
  if (hasEqualIntervals) reader.skipExpGolomb(1);
  if (!reader.readFlag()) return 0;
  const bufferDelayBits = reader.readBits(5) + 1;
  reader.skip(42);
  return bufferDelayBits;
}

function skipOperatingPoints(reader: BitReader): void {
  const bufferDelayBits = readTimingInfo(reader);
  const hasDisplayDelay = reader.readFlag();
  const pointCount = reader.readBits(5) + 1;
  for (let index = 0; index < pointCount; index++) {
    const level = reader.skip(12).readBits(5);
    if (level > 7) reader.skip(1); // seq_tier
    if (bufferDelayBits > 0 && reader.readFlag()) reader.skip(2 * bufferDelayBits + 1);
    if (hasDisplayDelay && reader.readFlag()) reader.skip(4);
  }
}

function skipInterCodingTools(reader: BitReader): void {
  const hasOrderHint = reader.skip(4).readFlag();
  if (hasOrderHint) reader.skip(2);
  const isScreenContentChosenPerFrame = reader.readFlag();
  const allowsScreenContent = isScreenContentChosenPerFrame || reader.readFlag();
  if (allowsScreenContent && !reader.readFlag()) reader.skip(1); // seq_force_integer_mv
  if (hasOrderHint) reader.skip(3);
}

function getBitDepth(isHighBitDepth: boolean, isTwelveBit: boolean): number {
  if (!isHighBitDepth) return 8;
  return isTwelveBit ? 12 : 10;
}

function parseSequenceHeader(payload: Uint8Array): BitstreamInfo {
  const reader = new BitReader(payload);
  const profile = reader.readBits(3);
  const isReducedHeader = reader.skip(1).readFlag();
  if (isReducedHeader) reader.skip(5);
  else skipOperatingPoints(reader);
  reader.skip(reader.readBits(4) + reader.readBits(4) + 2); // Maximum frame size.
  if (!isReducedHeader && reader.readFlag()) reader.skip(7); // Frame id lengths.
  reader.skip(3); // Superblock size and intra tools.
  if (!isReducedHeader) skipInterCodingTools(reader);
  reader.skip(3); // Post-processing filters.

  const isHighBitDepth = reader.readFlag();
  const isTwelveBit = profile === PROFILE.professional && isHighBitDepth && reader.readFlag();
  if (profile !== PROFILE.high) reader.skip(1); // mono_chrome
  const color = { ...readColorDescription(reader), isFullRange: reader.readFlag() };
  return { bitDepth: getBitDepth(isHighBitDepth, isTwelveBit), color };
}

function findUnitPayload(units: Uint8Array, unitType: number, signature = ''): Uint8Array | null {
  const reader = new ByteReader(units);
  while (reader.remainingBytes > 0) {
    const header = new BitReader(reader.readBytes(1));
    const type = header.skip(1).readBits(4);
    if (header.readFlag()) reader.skip(1); // Extension header.
    const payload = reader.readBytes(
      header.readFlag() ? readLeb128(reader) : reader.remainingBytes,
    );
    if (type === unitType && hasSignature(payload, signature)) return payload;
  }
  return null;
}

function findSequenceHeader(units: Uint8Array): BitstreamInfo | null {
  const payload = findUnitPayload(units, UNIT_TYPE.sequenceHeader);
  return payload && parseSequenceHeader(payload);
}

function findHdr10PlusMetadata(units: Uint8Array): Uint8Array | null {
  return findUnitPayload(units, UNIT_TYPE.metadata, T35_METADATA_TYPE + HDR10_PLUS_SIGNATURE);
}

/** `config` is the body of an `av1C` box, which need not repeat the sequence header. */
export function parseAv1Bitstream(config: Uint8Array, firstSample: Uint8Array): BitstreamInfo {
  const reader = new BitReader(config).skip(17);
  const bitDepth = getBitDepth(reader.readFlag(), reader.readFlag());
  const sequenceHeader =
    parseOptional(config.subarray(4), findSequenceHeader) ??
    parseOptional(firstSample, findSequenceHeader);
  const hasHdr10Plus = parseOptional(firstSample, findHdr10PlusMetadata) !== null;
  return { bitDepth, ...sequenceHeader, hasHdr10Plus };
}

import type { SourceVideoCodec } from '@pare/contracts';
import { BitReader } from '../../binary/bit-reader';
import { EMPTY_BYTES } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import { type Box, parseFullBox } from '../../containers/boxes';
import { parseAv1Bitstream } from './av1-sequence-header';
import type { BitstreamInfo } from './bitstream-info';
import { parseH264Bitstream, parseHevcBitstream } from './nal-units';

/** Enough of a first sample to hold the headers that precede its picture data. */
export const SAMPLE_HEADER_BYTES = 16 * 1024;

const VP9_SYNC_CODE = 0x498342;

type BitstreamParser = (config: Uint8Array, firstSample: Uint8Array) => BitstreamInfo;

function parseVpConfigBox(config: Uint8Array): BitstreamInfo {
  const { version, reader } = parseFullBox(config);
  const format = reader.skip(2).readUint8();
  const bitDepth = format >> 4;
  if (version === 0) return { bitDepth };
  const [primaries, transfer, matrix] = reader.readBytes(3);
  return { bitDepth, color: { primaries, transfer, matrix, isFullRange: (format & 1) === 1 } };
}

function parseVp9KeyFrame(frame: Uint8Array): BitstreamInfo {
  const reader = new BitReader(frame).skip(2);
  const profile = reader.readBits(1) + 2 * reader.readBits(1);
  reader.skip(profile === 3 ? 5 : 4); // Frame type and display flags.
  if (profile < 2 || reader.readBits(24) !== VP9_SYNC_CODE) return {};
  return { bitDepth: reader.readFlag() ? 12 : 10 };
}

const PARSERS: { boxType: string; codec?: SourceVideoCodec; parse: BitstreamParser }[] = [
  { boxType: 'avcC', codec: 'h264', parse: parseH264Bitstream },
  { boxType: 'hvcC', codec: 'hevc', parse: parseHevcBitstream },
  { boxType: 'av1C', codec: 'av1', parse: parseAv1Bitstream },
  { boxType: 'vpcC', parse: parseVpConfigBox },
];

/** For MP4 and HEIF, where one of `boxes` holds the codec configuration. */
export function parseConfigBoxes(boxes: Box[], firstSample = EMPTY_BYTES): BitstreamInfo {
  for (const { type, body } of boxes) {
    const parser = PARSERS.find(({ boxType }) => boxType === type);
    if (parser) return parseOptional(body, (config) => parser.parse(config, firstSample)) ?? {};
  }
  return {};
}

/** For WebM, whose `CodecPrivate` element has the layout of the matching MP4 box, VP9 aside. */
export function parseCodecPrivate(
  codec: SourceVideoCodec,
  codecPrivate: Uint8Array | undefined,
  firstSample: Uint8Array,
): BitstreamInfo {
  if (codec === 'vp9') return parseOptional(firstSample, parseVp9KeyFrame) ?? {};
  const parser = PARSERS.find((candidate) => candidate.codec === codec);
  return parseOptional(codecPrivate, (config) => parser?.parse(config, firstSample)) ?? {};
}

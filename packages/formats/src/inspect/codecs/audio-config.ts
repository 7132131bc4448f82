import type { AudioTrackInfo, SourceAudioCodec } from '@pare/contracts';
import { BitReader } from '../../binary/bit-reader';
import { ByteReader } from '../../binary/byte-reader';
import { createCorruptError, parseOptional } from '../../binary/format-errors';
import { parseFullBox } from '../../containers/boxes';

export type AudioFormat = Pick<AudioTrackInfo, 'codec' | 'channelCount' | 'sampleRateHz'>;

const DESCRIPTOR_TAG = { elementaryStream: 3, decoderConfig: 4, decoderSpecificInfo: 5 };
const STREAM_FLAG = { dependency: 0x80, url: 0x40, clockReference: 0x20 };
const CODECS_BY_OBJECT_TYPE: Record<number, SourceAudioCodec | undefined> = {
  0x40: 'aac',
  0x66: 'aac',
  0x67: 'aac',
  0x68: 'aac',
  0x69: 'mp3',
  0x6b: 'mp3',
  0xa5: 'ac3',
  0xad: 'opus',
  0xdd: 'vorbis',
};
const AAC_OBJECT_TYPE = { spectralBandReplication: 5, parametricStereo: 29, escape: 31 };
const AAC_EXPLICIT_RATE_INDEX = 15;
const AAC_SAMPLE_RATES_HZ = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
/** Indexed by channel configuration. */
const AAC_CHANNEL_COUNTS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8, 0];
/** Indexed by audio coding mode, without the low-frequency channel. */
const AC3_CHANNEL_COUNTS = [2, 1, 2, 3, 3, 4, 4, 5];

function readAacSampleRate(reader: BitReader): number | undefined {
  const index = reader.readBits(4);
  return index === AAC_EXPLICIT_RATE_INDEX ? reader.readBits(24) : AAC_SAMPLE_RATES_HZ[index];
}

/** A layout without a channel configuration, such as quadraphonic, lists its elements. */
function readProgramChannelCount(reader: BitReader): number {
  reader.skip(13); // General audio flags, element tag, object type and sample rate.
  const elementCount = reader.readBits(4) + reader.readBits(4) + reader.readBits(4);
  let channelCount = reader.readBits(2);
  reader.skip(7); // Data and coupling element counts.
  for (const mixdownBits of [4, 4, 3]) {
    if (reader.readFlag()) reader.skip(mixdownBits);
  }
  for (let index = 0; index < elementCount; index++) {
    channelCount += reader.readFlag() ? 2 : 1;
    reader.skip(4);
  }
  return channelCount;
}

function parseAacConfig(config: Uint8Array): Partial<AudioFormat> {
  const reader = new BitReader(config);
  const objectType = reader.readBits(5);
  if (objectType === AAC_OBJECT_TYPE.escape) reader.skip(6);
  const coreRateHz = readAacSampleRate(reader);
  const configuration = reader.readBits(4);
  const isParametricStereo = objectType === AAC_OBJECT_TYPE.parametricStereo;
  const hasOutputRate =
    isParametricStereo || objectType === AAC_OBJECT_TYPE.spectralBandReplication;
  const sampleRateHz = hasOutputRate ? readAacSampleRate(reader) : coreRateHz;
  if (hasOutputRate) reader.skip(5); // The core object type.
  const codedChannelCount =
    configuration === 0 ? readProgramChannelCount(reader) : AAC_CHANNEL_COUNTS[configuration];
  const channelCount = isParametricStereo ? 2 : codedChannelCount;
  return sampleRateHz && channelCount ? { sampleRateHz, channelCount } : {};
}

function enterDescriptor(reader: ByteReader, expectedTag: number): ByteReader {
  const tag = reader.readUint8();
  if (tag !== expectedTag) throw createCorruptError(`Descriptor tag ${tag} is not ${expectedTag}`);
  let hasMoreLengthBytes = true;
  while (hasMoreLengthBytes) hasMoreLengthBytes = reader.readUint8() >= 0x80;
  return reader;
}

/** Parses the body of an `esds` box. */
export function parseStreamDescriptor(body: Uint8Array): Partial<AudioFormat> {
  const { reader } = parseFullBox(body);
  const flags = enterDescriptor(reader, DESCRIPTOR_TAG.elementaryStream).skip(2).readUint8();
  if (flags & STREAM_FLAG.dependency) reader.skip(2);
  if (flags & STREAM_FLAG.url) reader.skip(reader.readUint8());
  if (flags & STREAM_FLAG.clockReference) reader.skip(2);
  const objectType = enterDescriptor(reader, DESCRIPTOR_TAG.decoderConfig).readUint8();
  const codec = CODECS_BY_OBJECT_TYPE[objectType] ?? 'other';
  if (codec !== 'aac') return { codec };
  const aacFormat = parseOptional(reader.skip(12).readRemainingBytes(), (descriptor) => {
    const config = enterDescriptor(new ByteReader(descriptor), DESCRIPTOR_TAG.decoderSpecificInfo);
    return parseAacConfig(config.readRemainingBytes());
  });
  return { codec, ...aacFormat };
}

function readAc3Channels(reader: BitReader): Partial<AudioFormat> {
  return { channelCount: AC3_CHANNEL_COUNTS[reader.readBits(3)] + reader.readBits(1) };
}

/** Parses the body of a `dac3` box. */
export function parseAc3Config(body: Uint8Array): Partial<AudioFormat> {
  return readAc3Channels(new BitReader(body).skip(10));
}

/** Parses the body of a `dec3` box. */
export function parseEnhancedAc3Config(body: Uint8Array): Partial<AudioFormat> {
  return readAc3Channels(new BitReader(body).skip(28));
}

import type { AudioTrackInfo, SourceAudioCodec } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { parseOptional } from '../../binary/format-errors';
import { type Box, findBoxBody, parseBoxes } from '../../containers/boxes';
import {
  type AudioFormat,
  parseAc3Config,
  parseEnhancedAc3Config,
  parseStreamDescriptor,
} from '../codecs/audio-config';
import type { MeasuredTrack } from './measure-tracks';

const CODEC_PATTERNS: [SourceAudioCodec, RegExp][] = [
  ['aac', /mp4a/],
  ['mp3', /\.mp3/],
  ['opus', /Opus/],
  ['amr', /samr|sawb/],
  ['pcm', /[lif]pcm|sowt|twos|raw |in24|in32|fl32|fl64|[ua]law/],
  ['ac3', /[ae]c-3/],
  ['alac', /alac/],
  ['flac', /fLaC/],
  ['apac', /apac/],
];
/** 3GPP fixes the sample entry's channel count at 2, although AMR is always mono. */
const AMR_FORMATS: Record<string, Partial<AudioFormat> | undefined> = {
  samr: { channelCount: 1, sampleRateHz: 8000 },
  sawb: { channelCount: 1, sampleRateHz: 16000 },
};
const QUICKTIME_V1_EXTENSION_BYTES = 16;

interface SoundDescription {
  channelCount: number;
  sampleRateHz: number;
  bitsPerSample: number;
  boxes: Box[];
}

function parseSoundDescription(body: Uint8Array): SoundDescription {
  const reader = new ByteReader(body);
  const version = reader.skip(8).readUint16();
  if (version === 2) {
    return {
      sampleRateHz: Math.round(reader.skip(22).readFloat(8)),
      channelCount: reader.readUint32(),
      bitsPerSample: reader.skip(4).readUint32(),
      boxes: parseBoxes(reader.skip(12).readRemainingBytes()),
    };
  }
  const extensionBytes = version === 1 ? QUICKTIME_V1_EXTENSION_BYTES : 0;
  return {
    channelCount: reader.skip(6).readUint16(),
    bitsPerSample: reader.readUint16(),
    sampleRateHz: reader.skip(4).readUint16(),
    boxes: parseBoxes(reader.skip(2).readRemainingBytes().subarray(extensionBytes)),
  };
}

/** Most writers put stereo in the sample entry whatever the stream holds. */
function findCodecFormat(entryType: string, boxes: Box[]): Partial<AudioFormat> | undefined {
  const descriptor = findBoxBody(boxes, 'esds') ?? findBoxBody(boxes, 'wave', 'esds');
  return (
    parseOptional(descriptor, parseStreamDescriptor) ??
    parseOptional(findBoxBody(boxes, 'dac3'), parseAc3Config) ??
    parseOptional(findBoxBody(boxes, 'dec3'), parseEnhancedAc3Config) ??
    AMR_FORMATS[entryType]
  );
}

export function describeAudioTrack(track: MeasuredTrack): AudioTrackInfo {
  const { type, body } = track.sampleEntry;
  const { channelCount, bitsPerSample, boxes, ...description } = parseSoundDescription(body);
  const codec = CODEC_PATTERNS.find(([, pattern]) => pattern.test(type))?.[0] ?? 'other';
  // The 16-bit field cannot hold high rates, and the timescale is the sample rate by convention.
  const hasRate = Number.isSafeInteger(description.sampleRateHz) && description.sampleRateHz > 1;
  const sampleRateHz = hasRate ? description.sampleRateHz : track.timescale;
  // Older QuickTime files give each PCM frame a nominal size of 1.
  const hasNominalSizes = codec === 'pcm' && track.samples.constantSampleBytes === 1;
  return {
    trackIndex: track.index,
    codec,
    channelCount,
    sampleRateHz,
    ...findCodecFormat(type, boxes),
    bitsPerSec: hasNominalSizes
      ? sampleRateHz * channelCount * bitsPerSample
      : track.presented.bitsPerSec,
    durationSec: track.presented.durationSec,
  };
}

import type { AudioTrackInfo, VideoPlan } from '@pare/contracts';
import { createQuickTimeTags } from '@pare/formats';
import {
  buildBox,
  buildFullBox,
  encodeInt16,
  encodeInt32,
  encodeInt64,
  joinBytes,
} from '../../file-builders/bytes';
import { buildHandlerBox, buildMediaDataHeader, MEDIA_DATA_HEADER_BYTES } from './boxes';
import { buildColorBox } from './color';
import { serializeContent } from './content';
import { createMemoryFile, type MemoryFile } from './memory-file';

export type AacTrack = Pick<AudioTrackInfo, 'bitsPerSec' | 'channelCount' | 'sampleRateHz'>;

type PlannedFields = Pick<
  VideoPlan,
  'container' | 'codec' | 'displaySize' | 'framesPerSec' | 'bitDepth' | 'color' | 'metadata'
>;

interface VideoSpec extends PlannedFields {
  contentId: number;
  bytes: number;
  durationSec: number;
  audioTracks: AacTrack[];
  hasDolbyVision?: boolean;
  isSpatial?: boolean;
}

/** One chunk of samples that share a size and a duration. */
interface Track {
  handlerType: 'vide' | 'soun';
  sampleEntry: Buffer;
  sampleCount: number;
  sampleBytes: number;
}

/** Holds `ftyp`, `moov` and padding, so that chunk offsets do not depend on the size of `moov`. */
export const VIDEO_HEADER_BYTES = 4096;

const TIMESCALE = 48_000;
const AUDIO_PACKETS_PER_SEC = 50;
const IDENTITY_MATRIX = encodeInt32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const TRACK_ENABLED_FLAGS = 3;

export function buildVideoFile(spec: VideoSpec): MemoryFile {
  const { contentId, displaySize, durationSec } = spec;
  const frameCount = Math.max(1, Math.round(durationSec * spec.framesPerSec));
  const brand = spec.container === 'mov' ? 'qt  ' : 'mp42';
  const boxes = joinBytes(
    buildBox('ftyp', brand, encodeInt32(0), brand),
    buildMovieBox(spec, createTracks(spec, frameCount)),
  );
  const timeline = { frameCount, durationSec };
  const head = joinBytes(
    boxes,
    buildBox('free', Buffer.alloc(VIDEO_HEADER_BYTES - MEDIA_DATA_HEADER_BYTES - boxes.length - 8)),
    buildMediaDataHeader(spec.bytes - VIDEO_HEADER_BYTES),
    serializeContent({ contentId, displaySize, isTransparent: false, timeline }),
  );
  return createMemoryFile(head, spec.bytes);
}

function createTracks(spec: VideoSpec, frameCount: number): Track[] {
  const audioTracks = spec.audioTracks.map((track): Track => ({
    handlerType: 'soun',
    sampleEntry: buildAudioSampleEntry(track),
    sampleCount: Math.max(1, Math.round(spec.durationSec * AUDIO_PACKETS_PER_SEC)),
    sampleBytes: Math.round(track.bitsPerSec / 8 / AUDIO_PACKETS_PER_SEC),
  }));
  const videoBytes = spec.bytes - VIDEO_HEADER_BYTES - sumTrackBytes(audioTracks);
  if (videoBytes < frameCount) {
    throw new RangeError(`bytes ${spec.bytes} is too small for durationSec ${spec.durationSec}`);
  }
  const videoTrack: Track = {
    handlerType: 'vide',
    sampleEntry: buildVideoSampleEntry(spec),
    sampleCount: frameCount,
    sampleBytes: Math.floor(videoBytes / frameCount),
  };
  return [videoTrack, ...audioTracks];
}

function sumTrackBytes(tracks: Track[]): number {
  return tracks.reduce((total, track) => total + track.sampleCount * track.sampleBytes, 0);
}

function buildMovieBox(spec: VideoSpec, tracks: Track[]): Buffer {
  return buildBox(
    'moov',
    buildFullBox(
      'mvhd',
      encodeInt32(0, 0, TIMESCALE, Math.round(spec.durationSec * TIMESCALE)),
      encodeInt32(0x10000, 0x1000000, 0, 0),
      IDENTITY_MATRIX,
      Buffer.alloc(24),
      encodeInt32(tracks.length + 1),
    ),
    ...tracks.map((track, index) => {
      const chunkOffset = VIDEO_HEADER_BYTES + sumTrackBytes(tracks.slice(0, index));
      return buildTrackBox(spec, track, index + 1, chunkOffset);
    }),
    buildMetadataBox(spec),
  );
}

function buildTrackBox(
  spec: VideoSpec,
  track: Track,
  trackId: number,
  chunkOffset: number,
): Buffer {
  const sampleDuration = Math.round((spec.durationSec * TIMESCALE) / track.sampleCount);
  const duration = sampleDuration * track.sampleCount;
  const { width, height } =
    track.handlerType === 'vide' ? spec.displaySize : { width: 0, height: 0 };
  const sampleTable = buildBox(
    'stbl',
    buildFullBox('stsd', encodeInt32(1), track.sampleEntry),
    buildFullBox('stts', encodeInt32(1, track.sampleCount, sampleDuration)),
    buildFullBox('stsc', encodeInt32(1, 1, track.sampleCount, 1)),
    buildFullBox('stsz', encodeInt32(track.sampleBytes, track.sampleCount)),
    buildFullBox('co64', encodeInt32(1), encodeInt64(chunkOffset)),
  );
  return buildBox(
    'trak',
    buildBox(
      'tkhd',
      encodeInt32(TRACK_ENABLED_FLAGS, 0, 0, trackId, 0, duration),
      Buffer.alloc(16),
      IDENTITY_MATRIX,
      encodeInt16(width, 0, height, 0),
    ),
    buildBox(
      'mdia',
      buildFullBox('mdhd', encodeInt32(0, 0, TIMESCALE, duration, 0)),
      buildHandlerBox(track.handlerType),
      buildBox('minf', sampleTable),
    ),
  );
}

function buildVideoSampleEntry(spec: VideoSpec): Buffer {
  const bitDepthByte = 0xf8 | (spec.bitDepth - 8);
  const hevcFormat = [0xf0, 0, 0xfc, 0xfd, bitDepthByte, bitDepthByte, 0, 0, 0x0f, 0];
  const configuration =
    spec.codec === 'hevc'
      ? buildBox('hvcC', [1, spec.bitDepth === 10 ? 2 : 1], Buffer.alloc(11), hevcFormat)
      : buildBox('avcC', [1, 100, 0, 40, 0xff, 0xe0, 0]);
  return buildBox(
    spec.codec === 'hevc' ? 'hvc1' : 'avc1',
    encodeInt32(0, 1, 0, 0, 0, 0),
    encodeInt16(spec.displaySize.width, spec.displaySize.height, 72, 0, 72, 0, 0, 0, 1),
    Buffer.alloc(32),
    encodeInt16(24, 0xffff),
    configuration,
    buildColorBox(spec.color),
    spec.hasDolbyVision ? buildBox('dvvC', [1, 0, 0x10, 0x25, 0x40], Buffer.alloc(19)) : [],
    spec.isSpatial ? buildBox('vexu', buildBox('eyes', buildFullBox('stri', [3]))) : [],
  );
}

function buildAudioSampleEntry({ bitsPerSec, channelCount, sampleRateHz }: AacTrack): Buffer {
  const aacDescriptor = joinBytes(
    [4, 13, 0x40, 0x15, 0, 0, 0],
    encodeInt32(bitsPerSec, bitsPerSec),
  );
  return buildBox(
    'mp4a',
    encodeInt32(0, 1, 0, 0),
    encodeInt16(channelCount, 16, 0, 0, sampleRateHz, 0),
    buildFullBox('esds', [3, 3 + aacDescriptor.length, 0, 0, 0], aacDescriptor),
  );
}

function buildMetadataBox({ metadata }: VideoSpec): Buffer {
  const entries = createQuickTimeTags(metadata);
  const items = entries.map(({ text }, index) => {
    const keyIndex = String.fromCharCode(...encodeInt32(index + 1));
    return buildBox(keyIndex, buildBox('data', encodeInt32(1, 0), Buffer.from(text)));
  });
  const keys = entries.map(({ key }) => buildBox('mdta', key));
  return buildBox(
    'meta',
    buildHandlerBox('mdta'),
    buildFullBox('keys', encodeInt32(keys.length), ...keys),
    buildBox('ilst', ...items),
  );
}

import type { AudioTrackInfo, ByteSource, MediaInfo, SourceAudioCodec } from '@pare/contracts';
import { createCorruptError, createTruncatedError } from '../../binary/format-errors';
import { SAMPLE_HEADER_BYTES } from '../codecs/parse-bitstream';
import { orderAudioTracks, selectMainVideoTrack } from '../track-selection';
import {
  type EbmlElement,
  findBody,
  findFloat,
  findInteger,
  findString,
  parseEach,
  parseElements,
} from './ebml';
import { ELEMENT_ID } from './element-ids';
import { scanSegment, type SegmentScan } from './segment-scan';
import { getWebmMetadata } from './webm-metadata';
import { parseWebmVideoFormat } from './webm-video-format';

const TRACK_TYPE = { video: 1, audio: 2, subtitle: 17 };
const NANOSECONDS_PER_SEC = 1e9;
const DEFAULT_TICK_NANOSECONDS = 1e6;
const DEFAULT_SAMPLE_RATE_HZ = 8000;
const AUDIO_CODECS = new Map<string, SourceAudioCodec>([
  ['A_OPUS', 'opus'],
  ['A_VORBIS', 'vorbis'],
  ['A_AAC', 'aac'],
  ['A_MPEG', 'mp3'],
  ['A_AC3', 'ac3'],
  ['A_EAC3', 'ac3'],
  ['A_FLAC', 'flac'],
  ['A_PCM', 'pcm'],
]);

interface WebmTrack {
  entry: EbmlElement[];
  /** Index among the tracks of its type. */
  index: number;
  isEnabled: boolean;
  durationSec: number;
  frameCount: number;
  maxFrameDurationSec: number;
  bitsPerSec: number;
  firstFrameOffset: number;
}

function measureTrack(scan: SegmentScan, entry: EbmlElement[], index: number): WebmTrack | null {
  const totals = scan.totalsByTrackNumber.get(findInteger(entry, ELEMENT_ID.trackNumber));
  if (!totals) return null;
  const info = parseElements(findBody(scan.headers, ELEMENT_ID.info));
  const tickNanoseconds = findInteger(info, ELEMENT_ID.timestampScale) || DEFAULT_TICK_NANOSECONDS;
  const toSeconds = (ticks: number): number => (ticks * tickNanoseconds) / NANOSECONDS_PER_SEC;
  const intervalCount = totals.frameCount - 1;
  const scannedTicks = totals.lastTicks - totals.firstTicks;
  const nominalFrameTicks = (findInteger(entry, ELEMENT_ID.defaultDuration) ?? 0) / tickNanoseconds;
  // The nominal duration is exact where it fits: timestamps are rounded, and a skip splits a frame.
  const toleranceTicks = scan.skippedTicks > 0 ? 2 * nominalFrameTicks : 1;
  const isNominalRate =
    Math.abs(intervalCount * nominalFrameTicks - scannedTicks) <= toleranceTicks;
  const frameTicks = isNominalRate ? nominalFrameTicks : scannedTicks / intervalCount;
  if (!Number.isFinite(frameTicks) || frameTicks <= 0) return null;

  const unroundedFrameCount = totals.frameCount + scan.skippedTicks / frameTicks;
  const durationSec = toSeconds(unroundedFrameCount * frameTicks);
  // Sound has a steady bitrate, whereas the picture's share follows the bytes that were skipped.
  const scannedBytes = [...scan.totalsByTrackNumber.values()].reduce(
    (sum, { byteCount }) => sum + byteCount,
    0,
  );
  const byteScale =
    findInteger(entry, ELEMENT_ID.trackType) === TRACK_TYPE.audio
      ? unroundedFrameCount / totals.frameCount
      : 1 + scan.skippedBytes / Math.max(scannedBytes, 1);
  return {
    entry,
    index,
    isEnabled: findInteger(entry, ELEMENT_ID.flagDefault) !== 0,
    durationSec,
    frameCount: Math.round(unroundedFrameCount),
    maxFrameDurationSec: toSeconds(Math.max(totals.maxIntervalTicks, frameTicks)),
    bitsPerSec: Math.round((totals.byteCount * byteScale * 8) / durationSec),
    firstFrameOffset: totals.firstFrameOffset,
  };
}

function measureTracks(scan: SegmentScan, entries: EbmlElement[][]): WebmTrack[] {
  return entries.flatMap((entry, index) => measureTrack(scan, entry, index) ?? []);
}

function findTrackEntries({ headers }: SegmentScan, trackType: number): EbmlElement[][] {
  const tracks = findBody(headers, ELEMENT_ID.tracks);
  if (!tracks) throw createCorruptError('The Tracks element is missing');
  return parseEach(parseElements(tracks), ELEMENT_ID.trackEntry).filter(
    (entry) => findInteger(entry, ELEMENT_ID.trackType) === trackType,
  );
}

function describeAudioTrack({ entry, index, bitsPerSec, durationSec }: WebmTrack): AudioTrackInfo {
  const audio = parseElements(findBody(entry, ELEMENT_ID.audio));
  const [codecFamily] = findString(entry, ELEMENT_ID.codecId).split('/');
  return {
    trackIndex: index,
    codec: AUDIO_CODECS.get(codecFamily) ?? 'other',
    channelCount: findInteger(audio, ELEMENT_ID.channels) ?? 1,
    sampleRateHz: findFloat(audio, ELEMENT_ID.samplingFrequency) ?? DEFAULT_SAMPLE_RATE_HZ,
    bitsPerSec,
    durationSec,
  };
}

/** Also reads Matroska, of which WebM is a subset. */
export async function inspectWebm(source: ByteSource): Promise<MediaInfo> {
  const scan = await scanSegment(source);
  if (scan.totalsByTrackNumber.size === 0) {
    throw createTruncatedError('The file ends before its first WebM block');
  }
  const videoEntries = findTrackEntries(scan, TRACK_TYPE.video);
  if (videoEntries.length === 0) return { type: 'unrecognized', bytes: source.size };
  const mainTrack = selectMainVideoTrack(
    measureTracks(scan, videoEntries),
    ({ frameCount }) => frameCount,
  );
  if (!mainTrack) throw createCorruptError('The video track presents no frames');

  const firstFrame = await source.read(mainTrack.firstFrameOffset, SAMPLE_HEADER_BYTES);
  const audioTracks = measureTracks(scan, findTrackEntries(scan, TRACK_TYPE.audio));
  return {
    type: 'video',
    bytes: source.size,
    container: 'webm',
    ...parseWebmVideoFormat(mainTrack.entry, firstFrame),
    durationSec: mainTrack.durationSec,
    frameCount: mainTrack.frameCount,
    framesPerSec: mainTrack.frameCount / mainTrack.durationSec,
    maxFrameDurationSec: mainTrack.maxFrameDurationSec,
    videoBitsPerSec: mainTrack.bitsPerSec,
    hasDepth: false,
    hasSubtitles: findTrackEntries(scan, TRACK_TYPE.subtitle).length > 0,
    hasEditHistory: false,
    isSlowMotion: false,
    videoTrackIndex: mainTrack.index,
    videoTrackCount: videoEntries.length,
    audioTracks: orderAudioTracks(
      audioTracks.map((track) => ({ info: describeAudioTrack(track), isEnabled: track.isEnabled })),
    ),
    metadata: getWebmMetadata(scan.headers),
  };
}

import type { ByteSource, MediaInfo, VideoContainer } from '@pare/contracts';
import { assertWithinFile } from '../../binary/byte-source';
import { createCorruptError, createTruncatedError } from '../../binary/format-errors';
import { readBoxBody, requireFileBox } from '../../containers/boxes';
import { hasSamsungBlock, readSamsungTrailer, SAMSUNG_BLOCK_TYPE } from '../samsung-trailer';
import { orderAudioTracks, selectMainVideoTrack } from '../track-selection';
import { describeAudioTrack } from './audio-tracks';
import { measureTracks } from './measure-tracks';
import { type Movie, parseMovie, type Track } from './movie';
import { getMovieMetadata } from './movie-metadata';
import { type MovieTags, parseMovieTags } from './movie-tags';
import { detectSlowMotion } from './slow-motion';
import { hasSubtitleTrack } from './subtitle-tracks';
import { readVideoFormat } from './video-format';

/** Android appends its depth tracks as a second movie, which these keys locate. */
const DEPTH_TRACK_KEYS = ['auxiliary.tracks.offset', 'editable.tracks.offset'];

function isVideoTrack({ handler }: Track): boolean {
  return handler === 'vide';
}

function hasDepthTrack({ tracks }: Movie, tags: MovieTags): boolean {
  return (
    tracks.some(
      ({ handler, referenceTypes }) => handler === 'auxv' || referenceTypes.includes('vdep'),
    ) || DEPTH_TRACK_KEYS.some((key) => tags.has(key))
  );
}

export async function inspectMp4(
  source: ByteSource,
  container: VideoContainer,
): Promise<MediaInfo> {
  const movie = parseMovie(await readBoxBody(source, await requireFileBox(source, 'moov')));
  if (!movie.tracks.some(isVideoTrack)) return { type: 'unrecognized', bytes: source.size };
  const tracks = await measureTracks(source, movie);
  const videoTracks = tracks.filter(isVideoTrack);
  const mainTrack = selectMainVideoTrack(videoTracks, ({ presented }) => presented.sampleCount);
  if (!mainTrack) {
    throw movie.isFragmented
      ? createTruncatedError('The file ends before its first video fragment')
      : createCorruptError('The video track presents no frames');
  }

  const tags = parseMovieTags(movie.boxes);
  const format = await readVideoFormat(source, mainTrack);
  const samsungBlocks = await readSamsungTrailer(source);
  const isSlowMotion = detectSlowMotion(mainTrack, tags, samsungBlocks);
  if (!isSlowMotion && !format.isSpatial) {
    for (const { dataRange } of tracks) assertWithinFile(source, dataRange.end);
  }
  const audioCandidates = tracks
    .filter(({ handler }) => handler === 'soun')
    .map((track) => ({ info: describeAudioTrack(track), isEnabled: track.isEnabled }));
  return {
    type: 'video',
    bytes: source.size,
    container,
    ...format,
    rotation: mainTrack.rotation,
    durationSec: mainTrack.presented.durationSec,
    frameCount: mainTrack.presented.sampleCount,
    framesPerSec: mainTrack.presented.samplesPerSec,
    maxFrameDurationSec: mainTrack.presented.maxSampleDurationSec,
    videoBitsPerSec: mainTrack.presented.bitsPerSec,
    hasDepth: hasDepthTrack(movie, tags),
    hasSubtitles: hasSubtitleTrack(movie),
    hasEditHistory: hasSamsungBlock(samsungBlocks, SAMSUNG_BLOCK_TYPE.editRecord),
    isSlowMotion,
    videoTrackIndex: mainTrack.index,
    videoTrackCount: videoTracks.length,
    audioTracks: orderAudioTracks(audioCandidates),
    metadata: getMovieMetadata(movie, tags),
  };
}

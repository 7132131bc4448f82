import path from 'node:path';
import type { PixelSize, SourceAudioCodec, VideoColor, VideoInfo } from '@pare/contracts';

/** Ticks per second. The usual frame rates and phones' time scales divide it. */
const TIME_SCALE = 90_000;
const MAX_PACKET_DURATION_TICKS = 2 ** 31 - 1;

/** The `scale` filter's names, by ITU-T H.273 code point. */
const MATRIX_NAMES: Record<number, string> = { 1: 'bt709', 5: 'bt601', 6: 'bt601', 9: 'bt2020' };

export const DECODABLE_AUDIO_CODECS: SourceAudioCodec[] = [
  'aac',
  'mp3',
  'opus',
  'vorbis',
  'amr',
  'pcm',
  'ac3',
  'alac',
  'flac',
];

export interface VideoFile {
  filePath: string;
  info: VideoInfo;
}

/** FFmpeg's time syntax has no exponent notation. */
export function formatSeconds(seconds: number): string {
  return seconds.toFixed(6);
}

/** Seeks to a presentation time, rather than to an offset from the file's first timestamp. */
export function buildSeekOptions(timeSec: number): string[] {
  return timeSec > 0 ? ['-seek_timestamp', '1', '-ss', formatSeconds(timeSec)] : ['-copyts'];
}

/** Naming the demuxer keeps FFmpeg from reading a file name as a pattern or a playlist. */
export function buildInputArguments({ filePath, info }: VideoFile, options: string[]): string[] {
  return [
    ['-nostdin', '-y', '-loglevel', 'error'],
    options,
    ['-f', info.container === 'webm' ? 'matroska' : 'mov', '-i', path.resolve(filePath)],
    ['-map', `0:V:${info.videoTrackIndex}`],
  ].flat();
}

/** FFmpeg applies a clean aperture itself from version 7.1 on, and this crop then removes nothing. */
export function buildApertureFilters({ cleanAperture }: VideoInfo): string[] {
  if (!cleanAperture) {
    return [];
  }
  const { width, height, offsetX, offsetY } = cleanAperture;
  const size = `'min(iw,${width})':'min(ih,${height})'`;
  return [`crop=${size}:(iw-ow)/2+(${offsetX}):(ih-oh)/2+(${offsetY})`];
}

/** Writes each frame at its own timestamp, and presents the last one until `durationSec`. */
export function buildTimingArguments(durationSec: number, framesPerSec: number): string[] {
  // FFmpeg 5 loses frame durations in its encoders, so a long last frame would be cut short. The
  // muxer reads packet durations only to find the track's end, so each packet gets the time that
  // remains. The last packet can be the last frame but one, and its decode time then ends the track.
  const frameTicks = Math.round(TIME_SCALE / framesPerSec);
  const elapsedTicks = `clip(DTS-STARTDTS\\,PTS-STARTPTS\\,PTS-STARTPTS+${frameTicks})`;
  const remainingTicks = `${Math.round(durationSec * TIME_SCALE)}-${elapsedTicks}`;
  const duration = `clip(${remainingTicks}\\,1\\,${MAX_PACKET_DURATION_TICKS})`;
  return [
    ['-fps_mode', 'passthrough', '-enc_time_base:v', `1:${TIME_SCALE}`],
    ['-video_track_timescale', `${TIME_SCALE}`, '-movie_timescale', `${TIME_SCALE}`],
    ['-bsf:v', `setts=pts=PTS:dts=DTS:duration=${duration}`],
  ].flat();
}

export function getMatrixName({ matrix }: VideoColor): string {
  return MATRIX_NAMES[matrix] ?? 'auto';
}

/** 4:2:0 with square pixels, tagged with `color`. A YUV input must already have that matrix. */
export function buildEncoderInputFilters(
  { width, height }: PixelSize,
  color: VideoColor,
  bitDepth: 8 | 10,
): string[] {
  const matrix = getMatrixName(color);
  const range = color.isFullRange ? 'pc' : 'tv';
  return [
    `scale=${width}:${height}:in_color_matrix=${matrix}:out_color_matrix=${matrix}:out_range=${range}`,
    `format=${bitDepth === 10 ? 'yuv420p10le' : 'yuv420p'}`,
    'setsar=1',
    `setparams=range=${range}:color_primaries=${color.primaries}` +
      `:color_trc=${color.transfer}:colorspace=${color.matrix}`,
  ];
}

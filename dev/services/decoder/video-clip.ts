import { FRAME_TOLERANCE_SEC, type TimeRange, type VideoInfo } from '@pare/contracts';
import {
  buildApertureFilters,
  buildInputArguments,
  buildSeekOptions,
  buildTimingArguments,
  DECODABLE_AUDIO_CODECS,
  formatSeconds,
  type VideoFile,
} from '../tools/ffmpeg-options';
import { runProgram } from '../tools/run-program';
import { FRAME_TIME_FILTERS, listSeekTimes, parseFrameTimes } from './frame-times';
import { buildClipFilters } from './video-color';

/** A clip starts this much before its range, to include the frame that is then on screen. */
const LEAD_SEC = 0.1;

// Visually lossless, with frequent key frames so that stepping backwards is quick.
const CODEC_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'ultrafast', '-qp', '10', '-g', '10'];

function buildClipAudioArguments({ audioTracks: [track] }: VideoInfo): string[] {
  if (!track || !DECODABLE_AUDIO_CODECS.includes(track.codec)) {
    return [];
  }
  return [
    ['-map', `0:a:${track.trackIndex}`, '-ac', '2', '-ar', '48000'],
    ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '256k'],
  ].flat();
}

function roundUpToEven(length: number): number {
  return length + (length % 2);
}

function buildClipArguments(video: VideoFile, range: TimeRange, outputPath: string): string[] {
  const { width, height } = video.info.displaySize;
  const durationSec = Math.min(range.durationSec, video.info.durationSec - range.startSec);
  const filters = [
    `trim=end=${formatSeconds(range.durationSec)}`,
    ...FRAME_TIME_FILTERS,
    // Only the first frame moves, so two clips of one range present their frames at equal times.
    "setpts='if(eq(N,0),0,PTS)'",
    ...buildApertureFilters(video.info),
    ...buildClipFilters(video.info, { width: roundUpToEven(width), height: roundUpToEven(height) }),
  ];
  const inputOptions = [
    ...buildSeekOptions(range.startSec),
    '-t',
    formatSeconds(range.durationSec),
  ];
  return [
    buildInputArguments(video, inputOptions),
    ['-vf', filters.join(',')],
    CODEC_ARGUMENTS,
    buildTimingArguments(durationSec, video.info.framesPerSec),
    buildClipAudioArguments(video.info),
    [
      '-map_metadata',
      '-1',
      '-map_chapters',
      '-1',
      '-movflags',
      'faststart',
      '-f',
      'mp4',
      outputPath,
    ],
  ].flat();
}

/**
 * Transcodes `range` to H.264, since Chromium cannot play HEVC everywhere. Resolves with the
 * position in the clip at which the range begins.
 */
export async function writeClip(
  video: VideoFile,
  range: TimeRange,
  outputPath: string,
  signal: AbortSignal,
): Promise<number> {
  let leadSec = 0;
  for (const seekSec of listSeekTimes(range.startSec - LEAD_SEC)) {
    leadSec = range.startSec - seekSec;
    const clipRange = { startSec: seekSec, durationSec: leadSec + range.durationSec };
    const log = await runProgram('ffmpeg', buildClipArguments(video, clipRange, outputPath), {
      signal,
    });
    const [firstFrameSec = Infinity] = parseFrameTimes(log);
    if (firstFrameSec <= leadSec + FRAME_TOLERANCE_SEC) {
      break;
    }
  }
  return leadSec;
}

import path from 'node:path';
import type { AudioPlan, CaptureMetadata, VideoPlan } from '@pare/contracts';
import { createQuickTimeTags, formatIso6709 } from '@pare/formats';
import {
  buildApertureFilters,
  buildEncoderInputFilters,
  buildInputArguments,
  buildSeekOptions,
  buildTimingArguments,
  formatSeconds,
} from '../tools/ffmpeg-options';

/** In frame intervals. Keeps timestamp jitter from moving a frame into the previous interval. */
const JITTER_TOLERANCE = 0.1;

/** Keeps the fine texture that x265's fast presets smooth away, worth about 2.5 VMAF points. */
const X265_DETAIL_PARAMETERS = 'rdoq-level=2:psy-rdoq=1:aq-mode=0:sao=0';

/** A shorter clip ends before rate control converges, so it needs a buffer model to meet its rate. */
const RATE_CONVERGENCE_SEC = 2;

/** A stream exceeds its bitrate by less than its buffer, so this share bounds the overshoot. */
const CONSTANT_RATE_BUFFER_SHARE = 0.05;
/** A smaller buffer has no room for a key frame. */
const MIN_CONSTANT_RATE_BUFFER_SEC = 0.5;

/** Keeps the first frame of each interval of 1 / `frameRateLimit` seconds. */
function buildFrameDropFilter(frameRateLimit: number): string {
  const getInterval = (time: string): string =>
    `floor((${time}-start_t)*${frameRateLimit}+${JITTER_TOLERANCE})`;
  return `select='eq(n,0)+gt(${getInterval('t')},${getInterval('prev_selected_t')})'`;
}

function buildFilters(plan: VideoPlan): string[] {
  return [
    ...(plan.timeRange ? ['setpts=PTS-STARTPTS'] : []),
    ...(plan.frameRateLimit ? [buildFrameDropFilter(plan.frameRateLimit)] : []),
    ...buildApertureFilters(plan.source),
    ...buildEncoderInputFilters(plan.displaySize, plan.color, plan.bitDepth),
  ];
}

function buildCodecArguments(plan: VideoPlan): string[] {
  const keyFrameInterval = Math.max(1, Math.round(plan.keyFrameIntervalSec * plan.framesPerSec));
  // Rate control divides the bitrate by `fps`, which FFmpeg would set to the source's nominal rate.
  const parameters = `fps=${Math.round(plan.framesPerSec * 1000)}/1000:keyint=${keyFrameInterval}`;
  const argumentsByCodec = {
    h264: [
      ['-c:v', 'libx264', '-preset', 'veryfast'],
      ['-x264-params', parameters],
    ],
    hevc: [
      // Apple's players need the hvc1 tag.
      ['-c:v', 'libx265', '-preset', 'veryfast', '-tag:v', 'hvc1'],
      ['-x265-params', `${parameters}:${X265_DETAIL_PARAMETERS}:open-gop=0:info=0:log-level=error`],
    ],
  };
  return argumentsByCodec[plan.codec].flat();
}

function buildRateArguments(plan: VideoPlan): string[] {
  const { videoBitsPerSec, prefersConstantBitrate, source } = plan;
  const bitrate = `${Math.round(videoBitsPerSec)}`;
  if (source.durationSec >= RATE_CONVERGENCE_SEC && !prefersConstantBitrate) {
    return ['-b:v', bitrate];
  }
  const bufferSec = prefersConstantBitrate
    ? Math.max(source.durationSec * CONSTANT_RATE_BUFFER_SHARE, MIN_CONSTANT_RATE_BUFFER_SEC)
    : source.durationSec;
  const bufferBits = `${Math.round(videoBitsPerSec * bufferSec)}`;
  return ['-b:v', bitrate, '-maxrate:v', bitrate, '-bufsize:v', bufferBits];
}

function buildAudioArguments(audio: AudioPlan): string[] {
  if (audio.mode === 'none') {
    return [];
  }
  const trackArguments = ['-map', `0:a:${audio.trackIndex}`];
  if (audio.mode === 'copy') {
    return [...trackArguments, '-c:a', 'copy'];
  }
  return [
    trackArguments,
    ['-c:a', 'aac', '-b:a', `${Math.round(audio.bitsPerSec)}`],
    ['-ac', `${audio.channelCount}`, '-ar', `${audio.sampleRateHz}`],
  ].flat();
}

/** Writes these tags and none of the source's, some of which would be stale in the copy. */
function buildMetadataArguments(metadata: CaptureMetadata): string[] {
  return [
    ['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', 'use_metadata_tags+write_colr'],
    metadata.location ? ['-metadata', `location=${formatIso6709(metadata.location)}`] : [],
    ...createQuickTimeTags(metadata).map(({ key, text }) => ['-metadata', `${key}=${text}`]),
  ].flat();
}

/** FFmpeg's arguments for `plan`. The pixels are rotated upright, so the copy has no matrix. */
export function buildVideoArguments(
  plan: VideoPlan,
  sourcePath: string,
  outputPath: string,
): string[] {
  const { timeRange } = plan;
  const inputOptions = [
    ...buildSeekOptions(timeRange?.startSec ?? 0),
    ...(timeRange ? ['-t', formatSeconds(timeRange.durationSec)] : []),
  ];
  return [
    buildInputArguments({ filePath: sourcePath, info: plan.source }, inputOptions),
    ['-vf', buildFilters(plan).join(',')],
    buildCodecArguments(plan),
    buildRateArguments(plan),
    buildTimingArguments(getOutputDurationSec(plan), plan.framesPerSec),
    buildAudioArguments(plan.audio),
    buildMetadataArguments(plan.metadata),
    ['-f', plan.container, path.resolve(outputPath)],
  ].flat();
}

export function getOutputDurationSec({ source, timeRange }: VideoPlan): number {
  return timeRange
    ? Math.min(timeRange.durationSec, source.durationSec - timeRange.startSec)
    : source.durationSec;
}

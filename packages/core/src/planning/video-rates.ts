import {
  type AudioPlan,
  BYTES_PER_MB,
  type EncoderCapabilities,
  type Preset,
  type VideoInfo,
} from '@pare/contracts';

import { getAudioBitsPerSec, planAudio } from './plan-audio';

export const MIN_VIDEO_BITS_PER_SEC = 300_000;

/** Auto searches downwards from a plan of this share of the source. */
export const AUTO_MAX_SOURCE_SHARE = 0.8;

export type VideoMeasures = Pick<
  VideoInfo,
  'bytes' | 'durationSec' | 'framesPerSec' | 'videoBitsPerSec' | 'audioTracks'
>;

interface VideoRates {
  audio: AudioPlan;
  audioBitsPerSec: number;
  videoBitsPerSec: number;
  /** For Auto, the size cap. */
  targetBytes: number;
  /** `false` if the target or the bitrate floor reaches the source, or the floor exceeds Auto's cap. */
  isBelowSource: boolean;
}

export function getStreamBytes(bitsPerSec: number, durationSec: number): number {
  return Math.round((bitsPerSec * durationSec) / 8);
}

function getSizeTargetBytes(sourceBytes: number, preset: Preset): number {
  if (preset.targetMode === 'mb') {
    return Math.round(preset.targetValue * BYTES_PER_MB);
  }
  const share = preset.targetMode === 'auto' ? AUTO_MAX_SOURCE_SHARE : preset.targetValue / 100;
  return Math.round(sourceBytes * share);
}

export function planVideoRates(
  source: VideoMeasures,
  preset: Preset,
  capabilities: EncoderCapabilities,
): VideoRates {
  const { bytes, durationSec, audioTracks } = source;
  const audio = planAudio(audioTracks, preset, capabilities);
  const audioBitsPerSec = getAudioBitsPerSec(audio, audioTracks);

  if (preset.targetMode === 'mbps') {
    const videoBitsPerSec = Math.round(preset.targetValue * 1_000_000);
    return {
      audio,
      audioBitsPerSec,
      videoBitsPerSec,
      targetBytes: getStreamBytes(videoBitsPerSec + audioBitsPerSec, durationSec),
      isBelowSource: videoBitsPerSec < source.videoBitsPerSec,
    };
  }

  const targetBytes = getSizeTargetBytes(bytes, preset);
  const targetBitsPerSec = (targetBytes * 8) / durationSec - audioBitsPerSec;
  const flooredBitsPerSec = Math.max(targetBitsPerSec, MIN_VIDEO_BITS_PER_SEC);
  const exceedsAutoCap = preset.targetMode === 'auto' && flooredBitsPerSec > targetBitsPerSec;
  // Dropped tracks do not count: a copy that is smaller only by them is no compression.
  const keptBitsPerSec = source.videoBitsPerSec + (audioTracks[0]?.bitsPerSec ?? 0);
  return {
    audio,
    audioBitsPerSec,
    videoBitsPerSec: Math.floor(Math.min(flooredBitsPerSec, source.videoBitsPerSec)),
    targetBytes,
    isBelowSource:
      !exceedsAutoCap &&
      targetBytes < bytes &&
      MIN_VIDEO_BITS_PER_SEC + audioBitsPerSec < keptBitsPerSec,
  };
}

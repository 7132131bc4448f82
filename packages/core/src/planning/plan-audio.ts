import type { AudioPlan, AudioTrackInfo, EncoderCapabilities, Preset } from '@pare/contracts';

/** Bitrates per channel that AAC-LC encoders accept at each sample rate, highest rate first. */
const AAC_MODES = [
  { sampleRateHz: 48_000, minBitsPerSec: 32_000, maxBitsPerSec: 160_000 },
  { sampleRateHz: 44_100, minBitsPerSec: 32_000, maxBitsPerSec: 160_000 },
  { sampleRateHz: 32_000, minBitsPerSec: 24_000, maxBitsPerSec: 96_000 },
  { sampleRateHz: 24_000, minBitsPerSec: 16_000, maxBitsPerSec: 64_000 },
  { sampleRateHz: 22_050, minBitsPerSec: 16_000, maxBitsPerSec: 64_000 },
  { sampleRateHz: 16_000, minBitsPerSec: 12_000, maxBitsPerSec: 48_000 },
  { sampleRateHz: 8_000, minBitsPerSec: 8_000, maxBitsPerSec: 24_000 },
];

/** For "unchanged" audio in a codec that the output container cannot hold. */
const TRANSPARENT_BITS_PER_SEC_PER_CHANNEL = 96_000;

/** A track recorded at 128 kbps measures slightly more. Encoding it again would only degrade it. */
const NOMINAL_BITRATE_TOLERANCE = 1.05;

const SURROUND_CHANNEL_COUNT = 6;

/** Keeps 5.1 where the device and the bitrate allow. Other layouts are ambiguous, and become stereo. */
function planChannelCount(sourceCount: number, bitsPerSec: number, maxCount: number): number {
  const canKeepSurround =
    sourceCount === SURROUND_CHANNEL_COUNT &&
    sourceCount <= maxCount &&
    bitsPerSec >= sourceCount * AAC_MODES[0].minBitsPerSec;
  return canKeepSurround ? sourceCount : Math.min(sourceCount, 2);
}

function planAac(
  track: AudioTrackInfo,
  limitBitsPerSec: number,
  maxChannelCount: number,
): AudioPlan {
  const ceilingBitsPerSec = Math.min(limitBitsPerSec, track.bitsPerSec || Infinity);
  const channelCount = planChannelCount(track.channelCount, ceilingBitsPerSec, maxChannelCount);
  const channelCeiling = Math.min(
    ceilingBitsPerSec / channelCount,
    limitBitsPerSec === Infinity ? TRANSPARENT_BITS_PER_SEC_PER_CHANNEL : Infinity,
  );
  const aacMode =
    AAC_MODES.find(
      (mode) => mode.sampleRateHz <= track.sampleRateHz && mode.minBitsPerSec <= channelCeiling,
    ) ?? AAC_MODES[AAC_MODES.length - 1];
  const channelBitsPerSec = Math.max(
    aacMode.minBitsPerSec,
    Math.min(channelCeiling, aacMode.maxBitsPerSec),
  );
  return {
    mode: 'aac',
    trackIndex: track.trackIndex,
    bitsPerSec: Math.round(channelBitsPerSec * channelCount),
    channelCount,
    sampleRateHz: aacMode.sampleRateHz,
  };
}

/** Plans the first of `tracks`, which inspection has chosen as the one to keep. */
export function planAudio(
  tracks: readonly AudioTrackInfo[],
  preset: Preset,
  capabilities: EncoderCapabilities,
): AudioPlan {
  if (tracks.length === 0) {
    return { mode: 'none' };
  }
  const track = tracks[0];
  const limitBitsPerSec = preset.audioKbps === null ? Infinity : preset.audioKbps * 1000;
  const shouldReduce =
    track.bitsPerSec > limitBitsPerSec * NOMINAL_BITRATE_TOLERANCE &&
    capabilities.decodableAudioCodecs.includes(track.codec);
  if (!shouldReduce && capabilities.passthroughAudioCodecs.includes(track.codec)) {
    return { mode: 'copy', trackIndex: track.trackIndex };
  }
  return planAac(track, limitBitsPerSec, capabilities.maxAacChannelCount);
}

export function getAudioBitsPerSec(audio: AudioPlan, tracks: readonly AudioTrackInfo[]): number {
  switch (audio.mode) {
    case 'none':
      return 0;
    case 'copy':
      return tracks[0].bitsPerSec;
    case 'aac':
      return audio.bitsPerSec;
  }
}

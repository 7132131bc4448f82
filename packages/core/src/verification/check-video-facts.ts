import type { PropertyMismatch, VideoInfo, VideoPlan } from '@pare/contracts';

import { collectMismatches, createMetadataChecks, type FactCheck } from './fact-checks';
import { formatGamut, formatSize } from './labels';

const DURATION_TOLERANCE_SEC = 0.1;
const FRAME_COUNT_TOLERANCE = 2;
const FRAME_RATE_TOLERANCE = 0.02;
const MAX_CUT_OVERHANG_SEC = 0.25;

/** An AAC encoder adds up to 2,112 priming samples and pads its last block of 1,024. */
const AAC_PADDING_SAMPLE_COUNT = 3136;

function createDurationCheck(plan: VideoPlan, output: VideoInfo): FactCheck {
  const toleranceSec = Math.max(DURATION_TOLERANCE_SEC, FRAME_COUNT_TOLERANCE / plan.framesPerSec);
  return {
    property: 'duration',
    expected: `${plan.source.durationSec.toFixed(3)} s`,
    actual: `${output.durationSec.toFixed(3)} s`,
    isMatch: Math.abs(output.durationSec - plan.source.durationSec) <= toleranceSec,
  };
}

function isFrameCountInRange(frameCount: number, minCount: number, maxCount: number): boolean {
  const tolerance = Math.max(FRAME_COUNT_TOLERANCE, maxCount * FRAME_RATE_TOLERANCE);
  return frameCount >= minCount - tolerance && frameCount <= maxCount + tolerance;
}

/** Compares frame counts, since on a short clip one frame moves the rate by more than 2%. */
function createFrameRateCheck(plan: VideoPlan, output: VideoInfo): FactCheck {
  const { source, frameRateLimit, framesPerSec } = plan;
  // Where a variable-rate source runs below the limit, so does its copy.
  const minFramesPerSec =
    frameRateLimit === null
      ? framesPerSec
      : Math.min(frameRateLimit, 1 / source.maxFrameDurationSec);
  return {
    property: 'frame-rate',
    expected: `${framesPerSec.toFixed(2)} fps`,
    actual: `${output.framesPerSec.toFixed(2)} fps`,
    isMatch: isFrameCountInRange(
      output.frameCount,
      minFramesPerSec * Math.min(source.durationSec, output.durationSec),
      framesPerSec * Math.max(source.durationSec, output.durationSec),
    ),
  };
}

function createSoundCheck({ audio, source }: VideoPlan, output: VideoInfo): FactCheck {
  const actual =
    output.audioTracks
      .map((track) => `${track.codec}, ${track.channelCount} ch, ${track.durationSec.toFixed(2)} s`)
      .join('; ') || 'no audio';
  if (audio.mode === 'none') {
    return { property: 'sound', expected: 'no audio', actual };
  }
  const sourceTrack = source.audioTracks[0];
  const { codec, channelCount, sampleRateHz } =
    audio.mode === 'copy' ? sourceTrack : { ...audio, codec: 'aac' };
  const toleranceSec = DURATION_TOLERANCE_SEC + AAC_PADDING_SAMPLE_COUNT / sampleRateHz;
  // An encoder may end the sound with the picture, by padding it or by cutting a short overhang.
  const overhangSec = Math.max(0, sourceTrack.durationSec - source.durationSec);
  const minDurationSec =
    sourceTrack.durationSec - Math.min(overhangSec, MAX_CUT_OVERHANG_SEC) - toleranceSec;
  const maxDurationSec = Math.max(sourceTrack.durationSec, source.durationSec) + toleranceSec;
  return {
    property: 'sound',
    expected: `${codec}, ${channelCount} ch, ${sourceTrack.durationSec.toFixed(2)} s`,
    actual,
    isMatch: output.audioTracks.some(
      (track) =>
        track.codec === codec &&
        track.channelCount === channelCount &&
        track.durationSec >= minDurationSec &&
        track.durationSec <= maxDurationSec,
    ),
  };
}

function formatHdr({ hdrTransfer, bitDepth }: VideoPlan | VideoInfo): string {
  return hdrTransfer ? `${hdrTransfer}, ${bitDepth}-bit` : 'SDR';
}

export function checkVideoFacts(plan: VideoPlan, output: VideoInfo): PropertyMismatch[] {
  return collectMismatches([
    { property: 'format', expected: plan.codec, actual: output.codec },
    {
      property: 'dimensions',
      expected: formatSize(plan.displaySize),
      actual: formatSize(output.displaySize),
    },
    createDurationCheck(plan, output),
    createFrameRateCheck(plan, output),
    createSoundCheck(plan, output),
    { property: 'hdr', expected: formatHdr(plan), actual: formatHdr(output) },
    // Matrix and range may be converted. If they are mislabelled, the picture check shows it.
    {
      property: 'color-profile',
      expected: formatGamut(plan.color.primaries),
      actual: formatGamut(output.color.primaries),
    },
    ...createMetadataChecks(plan.metadata, output.metadata),
  ]);
}

import {
  type EncoderCapabilities,
  type EstimateWarning,
  type ItemEstimate,
  PHOTO_QUALITY_RANGE,
  type Preset,
} from '@pare/contracts';

import { getExceededLimit, getLosses, getSkipReason, type SourceFacts } from '../eligibility';
import {
  countPixels,
  estimateAutoBitrate,
  getBitrateFactor,
  getPhotoTargetBytes,
  getStreamBytes,
  isLosslessPng,
  planVideoRates,
  planVideoSize,
  type VideoMeasures,
} from '../planning';
import { estimatePhotoBytes, estimatePhotoQuality } from './photo-size-model';

type SizeEstimate = Pick<ItemEstimate, 'outputBytes' | 'encodeSec'>;

const NONE: readonly never[] = [];

// Rough speeds of a mid-range phone.
const VIDEO_PIXELS_PER_SEC = 250_000_000;
const PHOTO_PIXELS_PER_SEC = 15_000_000;
const PNG_PIXELS_PER_SEC = 2_000_000;

/** HEVC, for camera footage at 1080p and 30 fps. */
const POOR_REFERENCE_BITS_PER_SEC = 1_000_000;

const POOR_PHOTO_QUALITY = 0.3;
const MIN_PANORAMA_ASPECT_RATIO = 2;

function estimateVideo(
  facts: SourceFacts,
  video: VideoMeasures,
  preset: Preset,
  capabilities: EncoderCapabilities,
  warnings: EstimateWarning[],
): SizeEstimate {
  const rates = planVideoRates(video, preset, capabilities);
  const pixelCount = countPixels(planVideoSize(facts.displaySize, preset.maxVideoShortEdge));
  const framesPerSec = Math.min(video.framesPerSec, preset.maxFps ?? Infinity);
  const bitrateFactor = getBitrateFactor(pixelCount, framesPerSec, preset.videoCodec);
  let { videoBitsPerSec } = rates;
  if (preset.targetMode === 'auto') {
    videoBitsPerSec = Math.min(
      videoBitsPerSec,
      estimateAutoBitrate(preset.targetValue, bitrateFactor),
    );
  }
  const outputBytes = getStreamBytes(videoBitsPerSec + rates.audioBitsPerSec, video.durationSec);
  if (preset.targetMode !== 'auto') {
    if (outputBytes > rates.targetBytes) warnings.push('target-unreachable');
    if (videoBitsPerSec < POOR_REFERENCE_BITS_PER_SEC * bitrateFactor)
      warnings.push('poor-quality');
  }
  return {
    outputBytes,
    encodeSec: (pixelCount * framesPerSec * video.durationSec) / VIDEO_PIXELS_PER_SEC,
  };
}

function shrinksPanorama(
  { displaySize: { width, height } }: SourceFacts,
  maxLongEdge: number,
): boolean {
  const longEdge = Math.max(width, height);
  return longEdge > maxLongEdge && longEdge >= Math.min(width, height) * MIN_PANORAMA_ASPECT_RATIO;
}

function estimatePhoto(
  facts: SourceFacts,
  preset: Preset,
  sizeCorrection: number,
  warnings: EstimateWarning[],
): SizeEstimate {
  const ceilingBytes = estimatePhotoBytes(facts, preset) * sizeCorrection;
  const targetBytes = getPhotoTargetBytes(facts.stillBytes, preset) ?? Infinity;
  const pixelCount = countPixels(facts.displaySize);
  if (isLosslessPng(facts.kind, preset)) {
    if (ceilingBytes > targetBytes) warnings.push('target-unreachable');
    return { outputBytes: Math.round(ceilingBytes), encodeSec: pixelCount / PNG_PIXELS_PER_SEC };
  }

  let outputBytes = ceilingBytes;
  let isPoor = estimatePhotoQuality(preset) < POOR_PHOTO_QUALITY;
  if (targetBytes < ceilingBytes) {
    const estimateAt = (photoQuality: number): number =>
      estimatePhotoBytes(facts, { ...preset, photoQuality }) * sizeCorrection;
    outputBytes = Math.max(targetBytes, estimateAt(PHOTO_QUALITY_RANGE.min));
    isPoor = targetBytes < estimateAt(POOR_PHOTO_QUALITY);
  }
  if (outputBytes > targetBytes) warnings.push('target-unreachable');
  if (isPoor) warnings.push('poor-quality');
  if (preset.maxLongEdge !== null && shrinksPanorama(facts, preset.maxLongEdge)) {
    warnings.push('shrinks-panorama');
  }
  return { outputBytes: Math.round(outputBytes), encodeSec: pixelCount / PHOTO_PIXELS_PER_SEC };
}

/** `sizeCorrection` is the measured size of similar photos over their modelled size. */
export function estimateSource(
  facts: SourceFacts,
  isCloudOnly: boolean,
  preset: Preset,
  capabilities: EncoderCapabilities,
  sizeCorrection: number,
): ItemEstimate {
  const skipReason = getSkipReason(facts, preset, capabilities);
  if (skipReason !== null) {
    return { skipReason, outputBytes: null, encodeSec: 0, losses: NONE, warnings: NONE };
  }
  if (getExceededLimit(facts, preset) !== null) {
    return {
      skipReason,
      outputBytes: null,
      encodeSec: 0,
      losses: NONE,
      warnings: ['exceeds-limit'],
    };
  }
  const losses = getLosses(facts, preset, capabilities);
  const warnings: EstimateWarning[] = isCloudOnly ? ['needs-download'] : [];
  if (facts.video === null && facts.stillBytes === 0) {
    return { skipReason, outputBytes: facts.assetBytes, encodeSec: 0, losses, warnings };
  }
  const { outputBytes, encodeSec } = facts.video
    ? estimateVideo(facts, facts.video, preset, capabilities, warnings)
    : estimatePhoto(facts, preset, sizeCorrection, warnings);
  return { skipReason, outputBytes, encodeSec, losses, warnings };
}

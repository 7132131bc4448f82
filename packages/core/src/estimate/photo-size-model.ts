import { type PhotoFormat, type Preset, REFERENCE_PHOTO_QUALITY } from '@pare/contracts';

import type { SourceFacts } from '../eligibility';
import { countPixels, isLosslessPng, planPhotoSize } from '../planning';

// Rounded fits to camera photos and screenshots, encoded with libjpeg and libheif. A phone's own
// encoders differ, which calibration corrects.

/** Bits per pixel of a JPEG at the reference quality, as a power of those of the source. */
const LOSSY_SOURCE_CURVE = { scale: 0.55, exponent: 0.75 };
const PNG_SOURCE_CURVE = { scale: 0.42, exponent: 0.3 };

const LOG_SIZE_PER_QUALITY = 3;
const FORMAT_FACTORS: Record<PhotoFormat, number> = { jpeg: 1, heic: 0.85 };
/** Below 1, since a smaller picture has more detail in each pixel. */
const PIXEL_SHARE_EXPONENT = 0.85;
const LOSSLESS_PNG_SHARE = 0.75;
const AUTO_QUALITY_PER_SCORE_POINT = 0.02;

/** Auto ignores `photoQuality`. A score of 90 is taken to need the reference quality. */
export function estimatePhotoQuality({ targetMode, targetValue, photoQuality }: Preset): number {
  return targetMode === 'auto'
    ? REFERENCE_PHOTO_QUALITY + (targetValue - 90) * AUTO_QUALITY_PER_SCORE_POINT
    : photoQuality;
}

/** The size that the preset's quality gives, before any size target. */
export function estimatePhotoBytes(facts: SourceFacts, preset: Preset): number {
  const { kind, stillBytes, displaySize } = facts;
  if (isLosslessPng(kind, preset)) {
    return stillBytes * LOSSLESS_PNG_SHARE;
  }
  const pixelCount = countPixels(displaySize);
  if (pixelCount <= 0) {
    return stillBytes;
  }
  const curve = kind === 'png' ? PNG_SOURCE_CURVE : LOSSY_SOURCE_CURVE;
  const bitsPerPixel = curve.scale * ((stillBytes * 8) / pixelCount) ** curve.exponent;
  const pixelShare = countPixels(planPhotoSize(displaySize, preset.maxLongEdge)) / pixelCount;
  return (
    ((pixelCount * bitsPerPixel) / 8) *
    pixelShare ** PIXEL_SHARE_EXPONENT *
    FORMAT_FACTORS[preset.photoFormat] *
    Math.exp(LOG_SIZE_PER_QUALITY * (estimatePhotoQuality(preset) - REFERENCE_PHOTO_QUALITY))
  );
}

import { type ErrorCode, LIMITS, type Preset } from '@pare/contracts';

import { countPixels, isLosslessPng } from '../planning';
import type { SourceFacts } from './source-facts';

/** The error with which a job for this source is refused, or `null` within the limits. */
export function getExceededLimit(facts: SourceFacts, preset: Preset): ErrorCode | null {
  if (facts.kind === 'video') {
    const isTooLong = facts.video !== null && facts.video.durationSec > LIMITS.maxVideoDurationSec;
    return isTooLong ? 'video-too-long' : null;
  }
  const pixelCount = countPixels(facts.displaySize);
  if (pixelCount > LIMITS.maxPhotoPixels) {
    return 'photo-too-large';
  }
  if (pixelCount > LIMITS.maxLosslessPngPixels && isLosslessPng(facts.kind, preset)) {
    return 'png-too-large';
  }
  return null;
}

import type { Preset } from '@pare/contracts';

import type { SourceFacts } from '../eligibility';
import { countPixels, isLosslessPng, planPhotoSize } from '../planning';

const LOSSLESS_PNG_SHARE = 0.8;

/** The size that the preset's quality gives, before any size target. */
export function estimatePhotoBytes(facts: SourceFacts, preset: Preset): number {
  if (isLosslessPng(facts.kind, preset)) {
    return facts.stillBytes * LOSSLESS_PNG_SHARE;
  }
  const pixelShare =
    countPixels(planPhotoSize(facts.displaySize, preset.maxLongEdge)) /
      countPixels(facts.displaySize) || 1;
  const formatShare = preset.photoFormat === 'heic' ? 0.35 : 0.5;
  return (
    facts.stillBytes * formatShare * pixelShare ** 0.9 * Math.exp(3 * (preset.photoQuality - 0.7))
  );
}

import type { EncoderCapabilities, Preset, SkipReason } from '@pare/contracts';

import { getSkipReason, type SourceFacts } from '../eligibility';
import { adaptPreset, applyPresetChange, BUILT_IN_PRESETS } from '../presets';

/** In order of preference: a change that loses nothing comes first. */
function listCandidateFixes(reason: SkipReason, preset: Preset): Partial<Preset>[] {
  // Picking a format would otherwise switch lossless off, and skip other items instead.
  const useHeic: Partial<Preset> = { photoFormat: 'heic', pngLossless: preset.pngLossless };
  const { targetMode, targetValue, targetCoversPhotos } = BUILT_IN_PRESETS.balanced;
  switch (reason) {
    case 'hdr-needs-hevc':
      return [{ videoCodec: 'hevc' }];
    case 'hdr-needs-heic':
      return [useHeic];
    case 'hdr-unsupported':
      return [{ allowSdrCopy: true }];
    case 'transparency':
      return [{ pngLossless: true }, useHeic];
    case 'already-smaller':
      return [{ targetMode, targetValue, targetCoversPhotos }];
    default:
      return [];
  }
}

/** The first change of settings under which one of the skipped sources is eligible on this device. */
export function findSkipFix(
  reason: SkipReason,
  skippedSources: readonly SourceFacts[],
  preset: Preset,
  capabilities: EncoderCapabilities,
): Partial<Preset> | null {
  const fix = listCandidateFixes(reason, preset).find((candidate) => {
    const fixedPreset = adaptPreset(applyPresetChange(preset, candidate), capabilities);
    return skippedSources.some((facts) => getSkipReason(facts, fixedPreset, capabilities) === null);
  });
  return fix ?? null;
}

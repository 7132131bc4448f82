import type { Preset, TargetMode } from '@pare/contracts';

/** A value means something else in each mode, so a change of mode alone starts from these. */
const INITIAL_TARGET_VALUES: Record<TargetMode, number> = {
  percent: 40,
  mb: 10,
  mbps: 4,
  auto: 90,
};

/** Applies an edit made in Settings. A field that `change` names wins over an implied one. */
export function applyPresetChange(preset: Preset, change: Partial<Preset>): Preset {
  const targetMode = change.targetMode ?? preset.targetMode;
  const implied: Partial<Preset> = {};
  if (targetMode !== preset.targetMode) {
    implied.targetValue = INITIAL_TARGET_VALUES[targetMode];
  }
  if (change.targetMode !== undefined || change.targetValue !== undefined) {
    implied.targetCoversPhotos = targetMode === 'percent' || targetMode === 'mb';
  }
  if (change.photoFormat !== undefined) {
    implied.pngLossless = false;
  }
  return { ...preset, ...implied, ...change, id: 'custom', name: '', builtIn: false };
}

import { BUILT_IN_PRESET_IDS, type Preset } from '@pare/contracts';
import { t } from 'i18next';

export function getPresetName(preset: Preset): string {
  const builtInId = BUILT_IN_PRESET_IDS.find((id) => id === preset.id);
  if (builtInId !== undefined) {
    return t(`presets.${builtInId}`);
  }
  return preset.name || t('presets.custom');
}

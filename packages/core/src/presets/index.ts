export { adaptPreset } from './adapt-preset';
export { applyPresetChange } from './apply-preset-change';
export { BUILT_IN_PRESETS } from './built-in-presets';
export { parseTargetValue } from './parse-target-value';
export { presetSchema } from './preset-schema';

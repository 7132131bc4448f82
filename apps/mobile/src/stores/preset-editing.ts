// Screens reach `core` only through the stores, also for rules that need no state.
export { applyPresetChange, parseTargetValue } from '@pare/core';

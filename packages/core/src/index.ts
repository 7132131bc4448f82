export { getLosses, getOpenedFacts } from './eligibility';
export * from './engine';
export * from './library';
export * from './pipeline';
export * from './presets';
export { createCopyFileName } from './saving';
export { memoizeLoad } from './utils';

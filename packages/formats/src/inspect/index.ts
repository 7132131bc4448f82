export { getAssetFlags } from './asset-flags';
export { inspectMedia } from './inspect-media';

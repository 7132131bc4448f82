export { buildHeifArguments, mapPhotoQuality } from './encoder/photo-settings';
export { buildVideoArguments } from './encoder/video-arguments';
export { openSandbox } from './open-sandbox';
export type * from './sandbox-types';
export { findMediaTools } from './tools/media-tools';

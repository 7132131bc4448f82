export { inspectUri, openByteSource } from './inspect-uri';
export { createMediaPipeline } from './media-pipeline';

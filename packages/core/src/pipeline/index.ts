export { inspectUri } from './inspect-uri';
export { createMediaPipeline } from './media-pipeline';

export { getAssetFlags } from './asset-flags';
export { HDR_TRANSFER_CODES, isSpecifiedCodePoint } from './color';
export { assertCompleteJpegScan } from './image/jpeg-scan';
export { inspectMedia } from './inspect-media';
export { probeSoundContent } from './mp4/sound-content';

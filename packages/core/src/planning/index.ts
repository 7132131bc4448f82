export { estimateAutoBitrate, getBitrateFactor } from './bitrate-model';
export { getAudioBitsPerSec, planAudio } from './plan-audio';
export {
  canKeepAlpha,
  canKeepGainMap,
  getPhotoTargetBytes,
  getStillBytes,
  isLosslessPng,
} from './photo-rules';
export { planLosslessPng, planPhoto } from './plan-photo';
export { planVideo } from './plan-video';
export { countPixels, planPhotoSize, planVideoSize } from './plan-size';
export { hasStandardColor } from './video-color';
export {
  AUTO_MAX_SOURCE_SHARE,
  getStreamBytes,
  MIN_VIDEO_BITS_PER_SEC,
  planVideoRates,
  type VideoMeasures,
} from './video-rates';
export { MAX_VIDEO_OVERSHOOT } from './size-tolerance';

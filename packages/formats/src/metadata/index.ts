export { buildExifBlock } from './build-exif-block';
export { createLocation, formatIso6709, isSameLocation } from './location';
export { createMp4DatePatches } from './mp4-date-patches';
export { createQuickTimeTags } from './quicktime-tags';
export { replaceJpegExif } from './replace-jpeg-exif';
export { resolveCaptureMetadata } from './resolve-capture-metadata';
export { formatQuickTimeDate, isSameCaptureTime, toEpochMs } from './timestamp';

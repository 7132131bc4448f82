export * from './compress-files';
export * from './generate-photo';
export * from './generate-video';
export * from './patch-video';
export * from './read-photo';
export * from './read-video';
export * from './test-sandbox';

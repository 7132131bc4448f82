import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');
export const NATIVE_MEDIA_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/native-media');

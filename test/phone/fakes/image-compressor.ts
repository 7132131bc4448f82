import type { NativeLibraries } from '../../../apps/mobile/src/services/native-libraries';
import { readContent } from '../../stand-ins/media/content';
import { buildJpegFile } from '../../stand-ins/media/jpeg-file';
import { buildExif } from '../../stand-ins/media/tiff';
import { PHOTO_OUTPUT_BYTES } from './encoders';
import { CACHES_DIRECTORY, type PhoneState } from './phone-state';

const DEFAULT_MAX_EDGE = 1280;
const NO_METADATA = { capturedAt: null, location: null, cameraMake: null, cameraModel: null };

/** The manual mode of react-native-compressor on Android. */
export function createFakeImageCompressor(state: PhoneState): NativeLibraries['imageCompressor'] {
  let outputCount = 0;
  return {
    async compress(uri, { maxWidth = DEFAULT_MAX_EDGE, maxHeight = DEFAULT_MAX_EDGE } = {}) {
      const source = state.resolveFile(uri);
      if (source.size < PHOTO_OUTPUT_BYTES) return uri;
      const { contentId, displaySize } = readContent(source);
      const { width, height } = displaySize;
      const scale = width > height ? maxWidth / width : maxHeight / height;
      const output = buildJpegFile({
        contentId,
        bytes: PHOTO_OUTPUT_BYTES,
        displaySize: { width: Math.round(width * scale), height: Math.round(height * scale) },
        exif: buildExif(NO_METADATA),
        hasGainMap: false,
        isTransparent: false,
      });
      const path = `${CACHES_DIRECTORY}/${++outputCount}.jpg`;
      state.cachedFiles.set(path, output);
      return `file:${path}`;
    },
  };
}

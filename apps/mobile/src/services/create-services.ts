import { convertServiceErrors, type Services } from '@pare/contracts';
import { parseNativeError } from '@pare/native-media';
import { createDecoder } from './decoder';
import { createDevice } from './device';
import { createEncoder } from './encoder/encoder';
import { createFiles } from './files';
import { createForegroundMonitor } from './foreground-monitor';
import { createKeyValueStore } from './key-value-store';
import { createMediaLibrary } from './library/media-library';
import type { NativeLibraries } from './native-libraries';
import type { ServiceContext } from './service-context';
import { createWorkDirectory } from './work-directory';

export function createServices(libraries: NativeLibraries): Services {
  const workDirectory = createWorkDirectory(libraries.media);
  const files = convertServiceErrors(createFiles(libraries, workDirectory), parseNativeError);
  const context: ServiceContext = {
    ...libraries,
    workDirectory,
    files,
    foreground: createForegroundMonitor(libraries),
    promptHistory: createKeyValueStore(libraries, 'prompt-history'),
  };
  return {
    library: convertServiceErrors(createMediaLibrary(context), parseNativeError),
    encoder: convertServiceErrors(createEncoder(context), parseNativeError),
    decoder: convertServiceErrors(createDecoder(context), parseNativeError),
    store: convertServiceErrors(createKeyValueStore(libraries, 'records'), parseNativeError),
    files,
    device: convertServiceErrors(createDevice(context), parseNativeError),
  };
}

import type { Services } from '@pare/contracts';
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

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

function convertRejection(method: AsyncMethod): AsyncMethod {
  return async (...args) => {
    try {
      return await method(...args);
    } catch (error) {
      throw parseNativeError(error);
    }
  };
}

/** Makes every asynchronous method of `service` reject with a `PareError`. */
function convertErrors<Service extends object>(service: Service): Service {
  const methods = Object.entries(service).map(([name, method]) => [
    name,
    name === 'subscribe' ? method : convertRejection(method),
  ]);
  return Object.fromEntries(methods);
}

export function createServices(libraries: NativeLibraries): Services {
  const workDirectory = createWorkDirectory(libraries.media);
  const files = convertErrors(createFiles(libraries, workDirectory));
  const context: ServiceContext = {
    ...libraries,
    workDirectory,
    files,
    foreground: createForegroundMonitor(libraries),
    promptHistory: createKeyValueStore(libraries, 'prompt-history'),
  };
  return {
    library: convertErrors(createMediaLibrary(context)),
    encoder: convertErrors(createEncoder(context)),
    decoder: convertErrors(createDecoder(context)),
    store: convertErrors(createKeyValueStore(libraries, 'records')),
    files,
    device: convertErrors(createDevice(context)),
  };
}

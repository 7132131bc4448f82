import type { PareError } from '../errors';
import type { Decoder } from './decoder';
import type { Device } from './device';
import type { Encoder } from './encoder';
import type { Files } from './files';
import type { KeyValueStore } from './key-value-store';
import type { MediaLibrary } from './media-library';

/**
 * Everything that differs between platforms. Apart from `subscribe`, every method is asynchronous,
 * passes only plain data and bytes, and rejects with a `PareError`.
 */
export interface Services {
  library: MediaLibrary;
  encoder: Encoder;
  decoder: Decoder;
  store: KeyValueStore;
  files: Files;
  device: Device;
}

/** Makes every method of `service` but `subscribe` reject with the result of `toPareError`. */
export function convertServiceErrors<Service extends object>(
  service: Service,
  toPareError: (error: unknown) => PareError,
): Service {
  const entries = Object.entries(service).map(([methodName, method]) => {
    const callMethod = async (...parameters: unknown[]): Promise<unknown> => {
      try {
        return await method(...parameters);
      } catch (error) {
        throw toPareError(error);
      }
    };
    return [methodName, methodName === 'subscribe' ? method : callMethod];
  });
  return Object.fromEntries(entries);
}

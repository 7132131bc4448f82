import type { HybridObject, NitroModules } from 'react-native-nitro-modules';
import type { AppEnvironment } from '../specs/app-environment.nitro';
import type { CancellationToken } from '../specs/cancellation-token.nitro';
import type { FileBytes } from '../specs/file-bytes.nitro';
import type { FrameDecoder } from '../specs/frame-decoder.nitro';
import type { PhotoEncoder } from '../specs/photo-encoder.nitro';
import type { PhotoLibrary } from '../specs/photo-library.nitro';
import type { VideoEncoder } from '../specs/video-encoder.nitro';

type OwnMethods<Spec> = Omit<Spec, keyof HybridObject<{ ios: 'swift'; android: 'kotlin' }>>;

/** Pass every rejection through `parseNativeError`. */
export interface NativeMedia {
  library: OwnMethods<PhotoLibrary>;
  videoEncoder: OwnMethods<VideoEncoder>;
  photoEncoder: OwnMethods<PhotoEncoder>;
  decoder: OwnMethods<FrameDecoder>;
  bytes: OwnMethods<FileBytes>;
  environment: OwnMethods<AppEnvironment>;
  createCancellationToken(): CancellationToken;
}

/** Takes `NitroModules` as an argument because importing it throws anywhere but on a phone. */
export function createNativeMedia(nitro: typeof NitroModules): NativeMedia {
  return {
    library: nitro.createHybridObject<PhotoLibrary>('PhotoLibrary'),
    videoEncoder: nitro.createHybridObject<VideoEncoder>('VideoEncoder'),
    photoEncoder: nitro.createHybridObject<PhotoEncoder>('PhotoEncoder'),
    decoder: nitro.createHybridObject<FrameDecoder>('FrameDecoder'),
    bytes: nitro.createHybridObject<FileBytes>('FileBytes'),
    environment: nitro.createHybridObject<AppEnvironment>('AppEnvironment'),
    createCancellationToken: () => nitro.createHybridObject<CancellationToken>('CancellationToken'),
  };
}

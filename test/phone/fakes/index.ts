import type { Services } from '@pare/contracts';
import { createServices } from '../../../apps/mobile/src/services/create-services';
import type {
  NativeLibraries,
  PhonePlatform,
} from '../../../apps/mobile/src/services/native-libraries';
import type { LibraryState } from '../../stand-ins/library-state';
import { createFakeCameraRoll } from './camera-roll';
import { createFakeDeviceLibraries } from './device-libraries';
import { createFakeFileSystem } from './file-system';
import { createFakeImageCompressor } from './image-compressor';
import { createFakeNativeMedia } from './native-media';
import { PhoneState } from './phone-state';

export const PLATFORMS = ['ios', 'android'] as const;

/** The real adapters, on fakes of the native libraries. */
export interface FakePhone extends Services {
  state: PhoneState;
  libraries: NativeLibraries;
  /** The photo library as the system holds it. */
  gallery: LibraryState;
}

export function createFakeLibraries(state: PhoneState): NativeLibraries {
  return {
    platform: state.platform,
    media: createFakeNativeMedia(state),
    cameraRoll: createFakeCameraRoll(state),
    imageCompressor: createFakeImageCompressor(state),
    fileSystem: createFakeFileSystem(state),
    ...createFakeDeviceLibraries(state),
  };
}

export function createFakePhone(os: PhonePlatform['os'], apiLevel = 34): FakePhone {
  const state = new PhoneState(os === 'ios' ? { os } : { os, apiLevel });
  const libraries = createFakeLibraries(state);
  return { ...createServices(libraries), state, libraries, gallery: state.system.library };
}

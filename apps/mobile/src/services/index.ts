import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { Services } from '@pare/contracts';
import { createNativeMedia } from '@pare/native-media';
import {
  CameraRoll,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { Image as ImageCompressor } from 'react-native-compressor';
import DeviceInfo from 'react-native-device-info';
import FileSystem from 'react-native-fs';
import { getLocales } from 'react-native-localize';
import { createMMKV } from 'react-native-mmkv';
import { NitroModules } from 'react-native-nitro-modules';
import Share from 'react-native-share';
import { createServices } from './create-services';

/** The only module that loads the native libraries, which throw anywhere but on a phone. */
export function createPhoneServices(): Services {
  return createServices({
    platform:
      Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' },
    media: createNativeMedia(NitroModules),
    cameraRoll: CameraRoll,
    iosPermissions: { iosRequestReadWriteGalleryPermission, iosRefreshGallerySelection },
    androidPermissions: PermissionsAndroid,
    imageCompressor: ImageCompressor,
    fileSystem: FileSystem,
    createMMKV,
    appState: AppState,
    linking: Linking,
    netInfo: NetInfo,
    deviceInfo: DeviceInfo,
    getLocales,
    notifee,
    AuthorizationStatus,
    share: Share,
  });
}

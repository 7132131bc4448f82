import type notifee from '@notifee/react-native';
import type { AuthorizationStatus } from '@notifee/react-native';
import type { NativeMedia } from '@pare/native-media';
import type * as CameraRollModule from '@react-native-camera-roll/camera-roll';
import type NetInfo from '@react-native-community/netinfo';
import type { AppState, Linking, PermissionsAndroid } from 'react-native';
import type { Image as ImageCompressor } from 'react-native-compressor';
import type DeviceInfo from 'react-native-device-info';
import type * as FileSystemModule from 'react-native-fs';
import type { getLocales } from 'react-native-localize';
import type { Configuration, MMKV } from 'react-native-mmkv';
import type Share from 'react-native-share';

export type PhonePlatform = { os: 'ios' } | { os: 'android'; apiLevel: number };

/** Omits `read`, whose position is 32-bit on Android. */
export type FileSystem = Pick<
  typeof FileSystemModule,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'copyFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'readdir'
  | 'stat'
  | 'unlink'
>;

/** The part of each library that the adapters may call. */
export interface NativeLibraries {
  platform: PhonePlatform;
  media: NativeMedia;
  /** Omits `deletePhotos`, which is permanent on Android, and `saveAsset`, which loses the date. */
  cameraRoll: Pick<typeof CameraRollModule.CameraRoll, 'getPhotos' | 'getAlbums'>;
  iosPermissions: Pick<
    typeof CameraRollModule,
    'iosRequestReadWriteGalleryPermission' | 'iosRefreshGallerySelection'
  >;
  androidPermissions: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>;
  imageCompressor: typeof ImageCompressor;
  fileSystem: FileSystem;
  createMMKV(
    configuration: Configuration,
  ): Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>;
  appState: Pick<typeof AppState, 'addEventListener'>;
  linking: Pick<typeof Linking, 'openSettings'>;
  netInfo: Pick<typeof NetInfo, 'configure' | 'refresh' | 'addEventListener'>;
  deviceInfo: Pick<typeof DeviceInfo, 'getVersion' | 'getFreeDiskStorage'>;
  getLocales: typeof getLocales;
  notifee: Pick<
    typeof notifee,
    'getNotificationSettings' | 'requestPermission' | 'createChannel' | 'displayNotification'
  >;
  AuthorizationStatus: Pick<typeof AuthorizationStatus, 'AUTHORIZED'>;
  share: Pick<typeof Share, 'open'>;
}

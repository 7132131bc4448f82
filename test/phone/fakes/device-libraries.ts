import type { AuthorizationStatus, NotificationSettings } from '@notifee/react-native';
import type { NetInfoState } from '@react-native-community/netinfo';
import type { Permission, PermissionStatus } from 'react-native';
import type { NativeLibraries } from '../../../apps/mobile/src/services/native-libraries';
import type { PhoneState } from './phone-state';

const DENIED: AuthorizationStatus.DENIED = 0;
const AUTHORIZED: AuthorizationStatus.AUTHORIZED = 1;

type DeviceLibraries = Omit<
  NativeLibraries,
  'platform' | 'media' | 'cameraRoll' | 'imageCompressor' | 'fileSystem'
>;

function createFakeMmkvFactory(): NativeLibraries['createMMKV'] {
  const entriesById = new Map<string, Map<string, string>>();
  return ({ id }) => {
    const entries = entriesById.get(id) ?? new Map<string, string>();
    entriesById.set(id, entries);
    return {
      getString: (key) => entries.get(key),
      set: (key, value) => void entries.set(key, String(value)),
      remove: (key) => entries.delete(key),
      getAllKeys: () => [...entries.keys()],
    };
  };
}

function createFakeNotifee(state: PhoneState): NativeLibraries['notifee'] {
  const { device } = state.system;
  const channelNames = new Map<string | undefined, string>();

  async function getNotificationSettings(): Promise<NotificationSettings> {
    const authorizationStatus = device.hasNotificationPermission ? AUTHORIZED : DENIED;
    return { authorizationStatus } as NotificationSettings;
  }

  return {
    getNotificationSettings,
    requestPermission: () => state.showPrompt(getNotificationSettings),
    async createChannel({ id, name }) {
      channelNames.set(id, name);
      return id;
    },
    async displayNotification({ id = '', title = '', body = '', android }) {
      const channelName = channelNames.get(android?.channelId);
      if (channelName === undefined) throw new Error('android.channelId names no channel');
      if (!device.hasNotificationPermission) throw new Error('Notifications are not allowed');
      device.notifications.push({ title, body, channelName });
      return id;
    },
  };
}

export function createFakeDeviceLibraries(state: PhoneState): DeviceLibraries {
  const { device, disk, services } = state.system;
  const getConnection = (): NetInfoState =>
    ({ isConnected: device.status.isOnline, isInternetReachable: false }) as NetInfoState;
  return {
    iosPermissions: {
      async iosRequestReadWriteGalleryPermission() {
        const access = await state.showPrompt(services.library.requestAccess);
        return access === 'undetermined' ? 'not-determined' : access;
      },
      iosRefreshGallerySelection: async () => true,
    },
    androidPermissions: {
      check: async () => true,
      async requestMultiple(permissions) {
        const access = await state.showPrompt(services.library.requestAccess);
        const statuses = permissions.map((name) => [
          name,
          access === 'granted' ? access : 'denied',
        ]);
        return Object.fromEntries(statuses) as Record<Permission, PermissionStatus>;
      },
    },
    createMMKV: createFakeMmkvFactory(),
    appState: {
      addEventListener: (_type, listener) => ({
        remove: state.appStateChanges.subscribe(listener),
      }),
    },
    linking: { openSettings: services.device.openSystemSettings },
    netInfo: {
      configure() {},
      refresh: async () => getConnection(),
      addEventListener: (listener) => device.events.subscribe(() => listener(getConnection())),
    },
    deviceInfo: { getVersion: () => '1.0.0', getFreeDiskStorage: async () => disk.freeBytes },
    getLocales: () => [
      { languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB', isRTL: false },
    ],
    notifee: createFakeNotifee(state),
    AuthorizationStatus: { AUTHORIZED },
    share: {
      /** The user always dismisses the sheet. */
      open: ({ url = '', failOnCancel = true }) =>
        state.showPrompt(async () => {
          device.sharedUris.push(url);
          if (failOnCancel) throw new Error('User did not share');
          return { success: false, message: '', dismissedAction: true };
        }),
    },
  };
}

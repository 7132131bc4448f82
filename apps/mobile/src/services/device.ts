import type { Device } from '@pare/contracts';
import { createStatusMonitor } from './device-status';
import type { ServiceContext } from './service-context';
import { createFileSharer } from './share-file';

const NOTIFICATION_ID = 'queue';
const NOTIFICATION_PROMPT_KEY = 'notifications';
/** A drawable in `android/app/src/main/res`. */
const NOTIFICATION_ICON = 'ic_notification';

export function createDevice(context: ServiceContext): Device {
  const { deviceInfo, fileSystem, notifee, promptHistory } = context;

  async function readFreeBytes(): Promise<number> {
    // `important` includes what iOS purges on demand. A failure reads as 0, on Android as -1.
    const freeBytes = await deviceInfo.getFreeDiskStorage('important');
    return freeBytes > 0 ? freeBytes : (await fileSystem.getFSInfo()).freeSpace;
  }

  return {
    ...createStatusMonitor(context),
    getInfo: async () => ({
      appVersion: deviceInfo.getVersion(),
      locales: context.getLocales().map((locale) => locale.languageTag),
    }),
    getFreeBytes: () => readFreeBytes().catch(() => null),
    setKeepAwake: (isEnabled) => context.media.environment.setKeepAwake(isEnabled),

    async requestNotificationPermission() {
      if (await promptHistory.get(NOTIFICATION_PROMPT_KEY)) return;
      await notifee.requestPermission();
      await promptHistory.set(NOTIFICATION_PROMPT_KEY, true);
    },
    async showNotification({ title, body, channelName }) {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus !== context.AuthorizationStatus.AUTHORIZED) return;
      // Does nothing on iOS.
      await notifee.createChannel({ id: NOTIFICATION_ID, name: channelName });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: NOTIFICATION_ID,
          smallIcon: NOTIFICATION_ICON,
          pressAction: { id: 'default' },
        },
      });
    },

    shareFile: createFileSharer(context),
    openSystemSettings: () => context.linking.openSettings(),
  };
}

import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Device, DeviceStatus } from '@pare/contracts';
import appManifest from '../../../apps/mobile/package.json';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemModel } from './system-model';

export function createDevice(paths: SandboxPaths, system: SystemModel): Device {
  function getStatus(): DeviceStatus {
    const { isOnline, isForeground } = system.getSwitches();
    return { isOnline, isForeground };
  }

  async function showMessage(lastMessage: string): Promise<void> {
    system.setIndicators({ lastMessage });
  }

  return {
    subscribe(listener) {
      let lastStatus = getStatus();
      return system.subscribe(() => {
        if (!isDeepStrictEqual(lastStatus, getStatus())) {
          lastStatus = getStatus();
          listener(lastStatus);
        }
      });
    },
    getInfo: async () => ({ appVersion: appManifest.version, locales: ['en-US'] }),
    getStatus: async () => getStatus(),
    getFreeBytes: async () => system.getFreeBytes(),
    setKeepAwake: async (isKeepAwake) => system.setIndicators({ isKeepAwake }),
    // The simulated phone always allows notifications.
    requestNotificationPermission: async () => {},
    showNotification: ({ title, body }) => showMessage(`Notification: ${title}. ${body}`),
    shareFile: (uri, fileName) =>
      showMessage(`Share sheet: ${fileName ?? path.basename(paths.resolvePath(uri))}`),
    openSystemSettings: () => showMessage('System settings opened'),
  };
}

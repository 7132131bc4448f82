import {
  createEmitter,
  type Device,
  type DeviceStatus,
  type LocalNotification,
} from '@pare/contracts';
import type { Disk } from './disk';

export class DeviceState {
  readonly events = createEmitter<DeviceStatus>();
  /** Every notification that was shown. */
  readonly notifications: LocalNotification[] = [];
  readonly sharedUris: string[] = [];
  readonly sharedFileNames: (string | undefined)[] = [];
  hasNotificationPermission = true;
  isKeepAwake = false;
  settingsOpenCount = 0;

  constructor(public status: DeviceStatus) {}

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.status.isOnline) this.setStatus({ ...this.status, isOnline });
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.status.isForeground) this.setStatus({ ...this.status, isForeground });
  }

  private setStatus(status: DeviceStatus): void {
    this.status = status;
    this.events.emit(status);
  }
}

export function createMemoryDevice(state: DeviceState, disk: Disk): Device {
  return {
    subscribe: state.events.subscribe,
    getInfo: async () => ({ appVersion: '1.0.0', locales: ['en-US'] }),
    getStatus: async () => state.status,
    getFreeBytes: async () => disk.freeBytes,
    async setKeepAwake(isEnabled) {
      state.isKeepAwake = isEnabled;
    },
    async requestNotificationPermission() {},
    async showNotification(notification) {
      if (state.hasNotificationPermission) state.notifications.push(notification);
    },
    async shareFile(uri, fileName) {
      state.sharedUris.push(uri);
      state.sharedFileNames.push(fileName);
    },
    async openSystemSettings() {
      state.settingsOpenCount++;
    },
  };
}

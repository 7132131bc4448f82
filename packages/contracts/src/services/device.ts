import type { Subscribable } from '../subscription';

export interface DeviceStatus {
  isOnline: boolean;
  /** Stays `true` while a system prompt covers the app. */
  isForeground: boolean;
}

export interface DeviceInfo {
  appVersion: string;
  /** BCP 47 tags, most preferred first. Never empty. */
  locales: string[];
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
}

/** Emits the whole status after each change. */
export interface Device extends Subscribable<DeviceStatus> {
  getInfo(): Promise<DeviceInfo>;
  getStatus(): Promise<DeviceStatus>;
  /** `null` when the system cannot tell. */
  getFreeBytes(): Promise<number | null>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Prompts only if the user has not decided yet. */
  requestNotificationPermission(): Promise<void>;
  /** Replaces the previous notification. Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * Resolves when the share sheet closes, whether or not the user shared. `fileName` is the name
   * that the recipient sees, without a directory. It defaults to the file's own name.
   */
  shareFile(uri: string, fileName?: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

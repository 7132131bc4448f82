import type { HybridObject } from 'react-native-nitro-modules';

export interface AppEnvironment extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  /**
   * Creates the work directory, which is neither backed up nor purged by the system, and resolves
   * with its absolute path. The path needs no escaping in a `file://` URI, and may change between
   * launches.
   */
  prepareWorkDirectory(): Promise<string>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /**
   * Replaces the previous listener, and calls it at once and after each change. It may repeat a
   * value. The app stays in the foreground behind a system prompt or the share sheet.
   */
  observeForeground(onChange: (isForeground: boolean) => void): Promise<void>;
}

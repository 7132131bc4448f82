import type { HybridObject } from 'react-native-nitro-modules';

export interface AppEnvironment extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  /**
   * Creates the work directory, which is neither backed up nor purged by the system, and resolves
   * with its absolute path. The path needs no escaping in a `file://` URI, and may change between
   * launches.
   */
  prepareWorkDirectory(): Promise<string>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

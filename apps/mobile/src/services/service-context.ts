import type { Files, KeyValueStore } from '@pare/contracts';
import type { ForegroundMonitor } from './foreground-monitor';
import type { NativeLibraries } from './native-libraries';
import type { WorkDirectory } from './work-directory';

export interface ServiceContext extends NativeLibraries {
  workDirectory: WorkDirectory;
  files: Files;
  foreground: ForegroundMonitor;
  /** `true` for each permission prompt that was answered, which Android does not report. */
  promptHistory: KeyValueStore;
}

import type { CancellationSignal } from '../cancellation';
import type { EncoderCapabilities } from '../services/encoder';
import type { LibraryAccess } from '../services/media-library';
import type { Subscribable } from '../subscription';
import type { Estimator } from './estimator';
import type { LedgerService } from './ledger-service';
import type { LibraryIndex } from './library-index';
import type { QueueService } from './queue-service';
import type { DiagnosticsLog, SettingsService } from './settings-service';
import type { SpacePlanner } from './space-planner';

export interface AccessService extends Subscribable {
  getAccess(): LibraryAccess;
  requestAccess(): Promise<void>;
}

/** An open file. `close` removes whatever was downloaded for it. */
export interface FileHandle {
  uri: string;
  close(): Promise<void>;
}

export interface OpenOptions {
  allowDownload: boolean;
  signal?: CancellationSignal;
  onProgress?: (progress: number) => void;
}

/** The one way in which `core` and the screens open a library asset. */
export type OpenAsset = (assetId: string, options: OpenOptions) => Promise<FileHandle>;

/**
 * The app without its screens. Each part notifies its subscribers after a change, and its `get…`
 * methods are cheap and return the same immutable object until that value changes.
 */
export interface Engine {
  capabilities: EncoderCapabilities;
  access: AccessService;
  libraryIndex: LibraryIndex;
  estimator: Estimator;
  queues: QueueService;
  ledger: LedgerService;
  spacePlanner: SpacePlanner;
  settings: SettingsService;
  log: DiagnosticsLog;
  openAsset: OpenAsset;
  /** Stops all work and timers, and unsubscribes from the services. */
  dispose(): Promise<void>;
}

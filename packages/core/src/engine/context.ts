import type { DiagnosticsLog, MediaPipeline, OpenAsset, Services } from '@pare/contracts';

import type { ManagedSettings } from '../settings';
import type { WriteQueue } from '../storage';
import type { SystemMonitor } from './system-monitor';
import type { TaskTracker } from './task-tracker';

/** What the queue, the saver and the ledger of one engine share. */
export interface EngineContext {
  services: Services;
  system: SystemMonitor;
  settings: ManagedSettings;
  pipeline: MediaPipeline;
  log: DiagnosticsLog;
  /** One order for all job, queue, ledger and intent records. */
  writes: WriteQueue;
  tasks: TaskTracker;
  openAsset: OpenAsset;
  /** Milliseconds since the epoch. */
  now(): number;
  createId(): string;
}

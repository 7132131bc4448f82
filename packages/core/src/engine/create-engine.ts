import type { Engine, Services } from '@pare/contracts';
import { v4 as createUuid } from 'uuid';

import { createDiagnosticsLog } from '../diagnostics';
import { createEstimator } from '../estimate';
import { createLedgerService, Ledger } from '../ledger';
import { createLibraryIndex } from '../library';
import { createMediaPipeline } from '../pipeline';
import { createQueueService, QueueRegistry } from '../queue';
import { createSettingsService } from '../settings';
import { createSpacePlanner } from '../space';
import { WriteQueue } from '../storage';
import type { EngineContext } from './context';
import { createOpenAsset } from './open-asset';
import { createSystemMonitor } from './system-monitor';
import { TaskTracker } from './task-tracker';

type EngineOptions = Partial<Pick<EngineContext, 'now' | 'createId'>>;

/** Hermes has no `crypto`, and these ids need only be distinct, not unpredictable. */
function createRandomId(): string {
  return createUuid({ random: new Uint8Array(16).map(() => Math.random() * 256) });
}

/** Resolves once the previous launch's intents are settled and its orphan files are removed. */
export async function createEngine(
  services: Services,
  { now = Date.now, createId = createRandomId }: EngineOptions = {},
): Promise<Engine> {
  const { store, encoder } = services;
  const log = createDiagnosticsLog(store, now);
  const capabilities = await encoder.getCapabilities();
  const settings = await createSettingsService({ store, log, capabilities, createId });
  const system = await createSystemMonitor(services, log);
  const { access } = system;
  const pipeline = createMediaPipeline(services, capabilities);
  const openAsset = createOpenAsset({ services, log, createId });
  const estimator = createEstimator({ services, capabilities, pipeline, openAsset, createId });
  const context: EngineContext = {
    services,
    system,
    settings,
    pipeline,
    log,
    writes: new WriteQueue(log),
    tasks: new TaskTracker(log),
    openAsset,
    now,
    createId,
  };

  const registry = new QueueRegistry(context);
  const ledger = new Ledger(context);
  const ledgerService = createLedgerService(context, ledger);
  const libraryIndex = createLibraryIndex({ ...context, access, ledger: ledgerService });
  const queues = createQueueService(context, { registry, ledger, libraryIndex, estimator });
  const spacePlanner = createSpacePlanner({
    ...context,
    libraryIndex,
    estimator,
    queues,
    ledger: ledgerService,
  });

  async function dispose(): Promise<void> {
    system.dispose();
    spacePlanner.dispose();
    libraryIndex.dispose();
    await queues.dispose();
    await log.flush();
  }

  try {
    await ledgerService.recover();
    await queues.recover();
  } catch (error) {
    await dispose();
    throw error;
  }

  return {
    capabilities,
    access,
    libraryIndex,
    estimator,
    queues,
    ledger: ledgerService,
    spacePlanner,
    settings,
    log,
    openAsset,
    dispose,
  };
}

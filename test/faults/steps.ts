import { MB, type TestApp } from '../in-memory/test-app';
import { type FaultInjector, FAULTS } from './fault-injector';
import type { Oracle } from './oracle';

export interface SequenceContext {
  app: TestApp;
  oracle: Oracle;
  injector: FaultInjector;
  /** The user can do nothing while the app launches. */
  isLaunched: boolean;
  /** From the confirm sheet until the results are shown. */
  isDeleting: boolean;
  /** No app can guard against a change between its last lookup and the system's deletion. */
  isLibraryFrozen: boolean;
}

/** `choice` is a random whole number from which a step derives all of its choices. */
type Step = (context: SequenceContext, choice: number) => unknown;

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Keeps each item with a probability of three in four. */
function pickItems<Item>(items: readonly Item[], choice: number): Item[] {
  return items.filter((_item, index) => ((choice >>> ((index * 2) % 28)) & 3) !== 0);
}

function createQueueStep(action: string): Step {
  return ({ app }, choice) =>
    app.queues[action](pickItem(app.queues.getQueues(), choice)?.id ?? '');
}

function createJobStep(action: string): Step {
  return ({ app, oracle }, choice) => {
    const job = pickItem(oracle.listJobs(), choice);
    const discardsUnresolvedSave = action === 'discardJob' && job?.state === 'saving' && job.error;
    if (discardsUnresolvedSave) oracle.recordRepeatRequest(job.sourceAssetId);
    return app.queues[action](job?.id ?? '');
  };
}

function createAssetStep(changeAsset): Step {
  return (context, choice) => {
    const { library } = context.app.system;
    const asset = pickItem(library.listAssets(), choice);
    if (asset && !context.isLibraryFrozen) changeAsset(library, asset, context, choice);
  };
}

function createCompressStep(compressAgain: boolean): Step {
  return ({ app, oracle }, choice) => {
    // A truncated copy is no valid source, and its job could never finish.
    const intactAssets = app.system.library.listAssets().filter(({ bytes }) => bytes > 100);
    const assetIds = pickItems(intactAssets, choice)
      .slice(0, compressAgain ? 3 : 5)
      .map(({ id }) => id);
    if (compressAgain) {
      assetIds.push(...intactAssets.slice(-1).map(({ id }) => id));
      new Set(assetIds).forEach((assetId) => oracle.recordRepeatRequest(assetId));
    }
    return app.startQueue(assetIds, { compressAgain, autoSave: choice % 3 !== 0 });
  };
}

/** Uses the review as it was last loaded, however stale, and ticks blocked pairs too. */
async function deleteOriginals(context: SequenceContext, choice: number) {
  const { app, oracle } = context;
  if (!app.ledger.getReview().isLoaded) await app.loadReview();
  if (context.isDeleting) return;
  const jobIds = pickItems(app.ledger.getReview().items, choice).map(({ entry }) => entry.jobId);
  oracle.recordConfirmation(jobIds);
  app.system.library.deletionAnswer = choice % 5 === 0 ? 'declined' : 'confirmed';
  const { engine } = app;
  context.isDeleting = context.isLibraryFrozen = true;
  try {
    await app.deleteOriginals(...jobIds);
  } finally {
    if (app.engine === engine) context.isDeleting = context.isLibraryFrozen = false;
  }
}

export async function relaunchApp(context: SequenceContext) {
  context.isLaunched = context.isDeleting = context.isLibraryFrozen = false;
  context.injector.hasFailedRemoval = false;
  await context.app.relaunch();
  context.isLaunched = true;
}

const USER_ACTIONS: Step[] = [
  ...Array(2).fill(createCompressStep(false)),
  createCompressStep(true),
  ...Array(6).fill(deleteOriginals),
  ...Array(4).fill(createQueueStep('resumeQueue')),
  ...['pauseQueue', 'cancelQueue', 'retryFailedJobs', 'saveAll', 'saveAll'].map(createQueueStep),
  ...['saveJob', 'saveJob', 'discardJob', 'cancelJob', 'retryJob'].map(createJobStep),
  ({ app }) => app.loadReview(),
  ({ app }) => app.loadRestoreAlerts(),
  ({ app }) => app.queues.clearFinishedQueues(),
];

const OUTSIDE_CHANGES: Step[] = [
  ...Array(2).fill(
    createAssetStep((library, asset, { oracle }) => {
      oracle.recordTrashing(asset);
      library.trashAsset(asset.id);
    }),
  ),
  ...Array(2).fill(createAssetStep((library, asset) => library.editAsset(asset.id))),
  createAssetStep((library, asset) => library.offloadAsset(asset.id)),
  createAssetStep((library, asset, _context, choice) =>
    library.updateAsset(asset.id, {
      isFavorite: !asset.isFavorite,
      capturedAtMs: asset.capturedAtMs + 3_600_000,
      location: { latitude: 1 + (choice % 80), longitude: 9, altitudeMeters: null },
    }),
  ),
  ({ app: { system } }, choice) => {
    const asset = pickItem(system.library.listTrash(), choice);
    if (asset) system.library.restoreAsset(asset.id);
  },
  ({ app }) => app.system.library.emptyTrash(),
  ({ app }) => app.system.library.removeAlbum('Pare'),
  ({ app }) => app.system.library.setAccess('denied'),
  ({ app: { system } }, choice) => {
    const selectedIds = pickItems(system.library.listAssets(), choice).map(({ id }) => id);
    system.library.setAccess('limited', selectedIds);
  },
  ({ app }) => app.system.device.setForeground(false),
  ({ app }) => app.system.device.setOnline(false),
  ({ app }, choice) => app.system.disk.setFreeBytes(pickItem([0, 205, 215], choice) * MB),
  ({ app: { system } }, choice) => {
    const workPath = pickItem(system.disk.listWorkPaths(), choice);
    if (workPath) system.disk.removeWorkFile(workPath);
  },
  ...Array(8).fill(restoreConditions),
];

const FAILURES: Step[] = [
  ...FAULTS.map(
    (fault): Step =>
      ({ injector }, choice) =>
        injector.addFault(fault, pickItem([1, 1, 3, 12], choice)),
  ),
  ...Array(3).fill(({ injector }) => (injector.shouldTruncateNextSave = true)),
];

export function restoreConditions({ app: { system } }: SequenceContext) {
  system.disk.setFreeBytes(Math.max(system.disk.freeBytes, 10_000 * MB));
  system.library.setAccess('granted');
  system.device.setOnline(true);
  system.device.setForeground(true);
}

/** A step or a kind that is listed several times is that much more likely. */
export const STEP_KINDS = [
  ...Array(9).fill({ label: 'user actions', steps: USER_ACTIONS, needsApp: true }),
  ...Array(6).fill({ label: 'outside changes', steps: OUTSIDE_CHANGES }),
  ...Array(3).fill({ label: 'failures', steps: FAILURES }),
  ...Array(2).fill({ label: 'kills', steps: [relaunchApp] }),
];

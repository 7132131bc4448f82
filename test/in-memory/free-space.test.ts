import { FREE_SPACE_RESERVE_BYTES } from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import type { AssetOptions } from '../stand-ins';
import { CLIP, launchApp, launchAppWithCopy, MB, type TestApp } from './test-app';

const GB = 1000 * MB;

async function createPlan(app: TestApp, targetBytes: number, includeFavorites = false) {
  const planner = app.engine.spacePlanner;
  await planner.load();
  const plan = planner.createPlan(
    { targetBytes, includeFavorites },
    planner.getSurvey()!,
    planner.getFreeBytes(),
  );
  return { ...plan, rounds: plan.rounds.map((round) => round.map(({ assetId }) => assetId)) };
}

async function startGoal(app: TestApp, targetBytes: number) {
  await app.engine.spacePlanner.load();
  return app.engine.spacePlanner.startGoal({ targetBytes, includeFavorites: false });
}

async function refreshGoal(app: TestApp) {
  await app.queues.waitUntilIdle();
  await app.engine.spacePlanner.refreshProgress();
  return app.engine.spacePlanner.getGoal()!;
}

async function deleteAllOriginals(app: TestApp) {
  const { items } = await app.loadReview();
  await app.deleteOriginals(...items.map(({ entry }) => entry.jobId));
}

describe('the plan', () => {
  it('picks the fewest items that reach the target', async () => {
    const { app, library } = await launchApp();
    for (const megabytes of [20, 100, 10, 50]) {
      library.addAsset({ ...CLIP, id: `${megabytes} MB`, bytes: megabytes * MB });
    }

    expect(await createPlan(app, 80 * MB)).toMatchObject({
      rounds: [['100 MB', '50 MB']],
      shortfall: null,
    });
  });

  it('leaves out cloud-only, ineligible, compressed and queued items', async () => {
    const { app, library } = await launchAppWithCopy();
    library.addAsset({ isCloudOnly: true });
    library.addAsset({ isSlowMotion: true });
    await app.createQueue([library.addAsset()]);
    const eligibleId = library.addAsset(CLIP);

    expect(await createPlan(app, GB)).toMatchObject({
      rounds: [[eligibleId]],
      shortfall: 'too-few-items',
    });
  });

  it('excludes favourites unless they are included', async () => {
    const { app, library } = await launchApp();
    const favoriteId = library.addAsset({ isFavorite: true });
    const otherId = library.addAsset(CLIP);

    expect((await createPlan(app, MB)).rounds).toEqual([[otherId]]);
    expect((await createPlan(app, MB, true)).rounds).toEqual([[favoriteId]]);
  });

  it('starts with smaller items when the largest does not fit yet', async () => {
    const { app, library } = await launchApp({ freeBytes: 400 * MB });
    const largeId = library.addAsset({ bytes: 300 * MB });
    const smallIds = library.addAssets(2, () => ({ bytes: 100 * MB }));

    expect((await createPlan(app, 150 * MB)).rounds).toEqual([smallIds, [largeId]]);
  });

  it('follows a deletion in the library automatically', async () => {
    const { app, library } = await launchApp();
    const assetId = library.addAsset(CLIP);
    await app.engine.spacePlanner.load();

    library.trashAsset(assetId);

    await expect
      .poll(() => app.engine.spacePlanner.getSurvey()?.candidates, { timeout: 30_000 })
      .toEqual([]);
  });

  it('starts nothing when no copy fits', async () => {
    const { app, library } = await launchApp({ freeBytes: 210 * MB });
    library.addAsset();

    expect(await createPlan(app, MB)).toMatchObject({ rounds: [], shortfall: 'not-enough-space' });
    expect(await startGoal(app, MB)).toBe(false);
  });
});

describe('a goal', () => {
  it('counts a saving as deletable, then waiting, and as freed only once the space returns', async () => {
    const { app, library } = await launchApp();
    library.addAsset(CLIP);
    await startGoal(app, 5 * MB);
    const afterCompressing = await refreshGoal(app);
    await deleteAllOriginals(app);
    const afterDeleting = await refreshGoal(app);
    library.emptyTrash();
    const afterEmptying = await refreshGoal(app);

    const savingBytes = 10 * MB - library.listSavedCopies()[0].bytes;
    const none = { deletableBytes: 0, waitingBytes: 0, freedBytes: 0 };
    expect([afterCompressing, afterDeleting, afterEmptying]).toMatchObject([
      { ...none, step: 'review', deletableBytes: savingBytes },
      { ...none, step: 'empty-trash', waitingBytes: savingBytes },
      { ...none, step: 'done', freedBytes: savingBytes },
    ]);
  });

  it('moves on to the review automatically once the copies are saved', async () => {
    const { app, library } = await launchApp();
    library.addAsset(CLIP);

    await startGoal(app, MB);
    await app.queues.waitUntilIdle();

    expect(app.engine.spacePlanner.getGoal()?.step).toBe('review');
  });

  it('counts the saved copies against the free space', async () => {
    const { app, library } = await launchApp({ freeBytes: GB });
    library.addAsset(CLIP);

    await startGoal(app, MB);
    await app.queues.waitUntilIdle();

    await expect
      .poll(() => app.engine.spacePlanner.getFreeBytes(), { timeout: 30_000 })
      .toBe(GB - library.listSavedCopies()[0].bytes);
  });

  it('deletes nothing by itself', async () => {
    const { app, library } = await launchApp();
    library.addAsset(CLIP);

    await startGoal(app, MB);
    await refreshGoal(app);

    expect(library.listSavedCopies()).toHaveLength(1);
    expect(library.deletionPrompts).toEqual([]);
  });

  it('survives clearing the queues and a relaunch', async () => {
    const { app, library } = await launchApp();
    library.addAssets(2, () => CLIP);
    await startGoal(app, 8 * MB);
    const goal = await refreshGoal(app);

    await app.queues.clearFinishedQueues();
    await app.relaunch();
    await app.engine.spacePlanner.load();

    expect(app.engine.spacePlanner.getGoal()).toEqual(goal);
  });

  it('starts one round for a double tap', async () => {
    const { app, library } = await launchApp();
    library.addAssets(2, () => CLIP);

    await Promise.all([startGoal(app, MB), startGoal(app, MB)]);
    await app.queues.waitUntilIdle();

    expect(library.listSavedCopies()).toHaveLength(1);
  });

  it('replaces an item that failed in the next round', async () => {
    const { app, library } = await launchApp();
    library.addAsset({ ...CLIP, bytes: 20 * MB });
    const replacementId = library.addAsset(CLIP);
    app.failNextCall('encoder.start', 'encode-failed');
    await startGoal(app, MB);
    await refreshGoal(app);

    await app.engine.spacePlanner.startNextRound();

    const { queueId } = await refreshGoal(app);
    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { sourceAssetId: replacementId, state: 'saved' },
    ]);
  });

  it('replaces an item that has moved to the cloud since it was indexed', async () => {
    const { app, system, library } = await launchApp();
    const offloadedId = library.addAsset({ ...CLIP, bytes: 20 * MB });
    library.addAsset(CLIP);
    await app.engine.spacePlanner.load();
    // iOS neither reports an offload nor changes the modification date.
    library.getAsset(offloadedId).isCloudOnly = true;

    await startGoal(app, MB);

    expect((await refreshGoal(app)).step).toBe('review');
    expect(system.downloads.runs).toEqual([]);
  });

  it('downloads no item that has moved to the cloud since it was inspected', async () => {
    const { app, system, library } = await launchApp();
    const assetId = library.addAsset(CLIP);
    await app.engine.spacePlanner.load();
    await app.engine.libraryIndex.inspectItems([assetId], new AbortController().signal);
    library.getAsset(assetId).isCloudOnly = true;

    await startGoal(app, MB);
    await app.queues.waitUntilIdle();

    expect(system.downloads.runs).toHaveLength(0);
  });

  it('finds the one local item after hundreds of larger ones have moved to the cloud', async () => {
    const { app, library } = await launchApp();
    const offloadedIds = library.addAssets(300, () => ({ ...CLIP, bytes: 20 * MB }));
    const localId = library.addAsset(CLIP);
    await app.engine.spacePlanner.load();
    for (const assetId of offloadedIds) library.getAsset(assetId).isCloudOnly = true;

    await startGoal(app, MB);

    const { queueId } = await refreshGoal(app);
    expect(app.queues.getQueueJobs(queueId)).toMatchObject([{ sourceAssetId: localId }]);
  });

  it('fails no job for space when the default preset is Auto', async () => {
    const { app, library } = await launchApp({ freeBytes: GB });
    const { settings } = app.engine;
    const autoPreset = await settings.savePreset('Auto', {
      ...settings.getDefaultPreset(),
      targetMode: 'auto',
      targetValue: 90,
    });
    await settings.setDefaultPreset(autoPreset.id);
    library.addAsset({ bytes: 600 * MB, durationSec: 100 });
    library.addAsset({ bytes: 300 * MB, durationSec: 50 });

    await startGoal(app, GB);

    expect(app.getJobStates((await refreshGoal(app)).queueId)).toEqual(['saved']);
  });

  it('cancels its unfinished jobs when it is ended', async () => {
    const { app, system, library } = await launchApp();
    library.addAsset(CLIP);
    system.encoder.hold();
    await startGoal(app, MB);
    const { queueId } = app.engine.spacePlanner.getGoal()!;

    await app.engine.spacePlanner.endGoal();

    expect(await refreshGoal(app)).toBeNull();
    expect(app.getJobStates(queueId)).toEqual(['cancelled']);
  });
});

/** One item in twenty is a 4K video of 5 s to 5 min, most of them short. */
function createPhoneAsset(index: number): AssetOptions {
  const shared = { isFavorite: index % 13 === 0, isCloudOnly: index % 7 === 0 };
  if (index % 20 !== 0) return { ...shared, kind: 'photo', bytes: (2 + (index % 4)) * MB };
  const durationSec = Math.round(5 + 295 * (((index * 37) % 40_009) / 40_009) ** 40);
  return { ...shared, width: 3840, height: 2160, durationSec, bytes: durationSec * 6 * MB };
}

it('frees 20 GB from a 40,000-item phone with 1 GB free, with no job failing for space', async () => {
  const { app, system, library } = await launchApp({ freeBytes: GB, movesSavedFile: false });
  library.addAssets(40_000, createPhoneAsset);

  let hasRoundStarted = await startGoal(app, 20 * GB);
  while (hasRoundStarted) {
    await app.queues.waitUntilIdle();
    await deleteAllOriginals(app);
    library.emptyTrash();
    await refreshGoal(app);
    hasRoundStarted = await app.engine.spacePlanner.startNextRound();
  }

  const jobStates = app.queues.getQueues().flatMap((queue) => app.getJobStates(queue.id));
  expect(new Set(jobStates)).toEqual(new Set(['saved']));
  expect(app.engine.spacePlanner.getGoal()?.step).toBe('done');
  expect(system.disk.freeBytes).toBeGreaterThanOrEqual(21 * GB);
  expect(system.disk.minimumFreeBytes).toBeGreaterThanOrEqual(FREE_SPACE_RESERVE_BYTES);
});

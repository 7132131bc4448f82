import { describe, expect, test } from 'vitest';

import { cloneLedgerPair } from './clone-ledger-pair';
import { CLIP, launchAppWithCopy, PHOTO } from './test-app';

const LISBON = { latitude: 38.72, longitude: -9.14, altitudeMeters: null };
const MAY_2019_MS = Date.UTC(2019, 4, 4, 8);

describe('the check at the moment of deletion', () => {
  test.each([
    ['copy-missing', ({ library, copyId }) => library.trashAsset(copyId)],
    ['copy-changed', ({ library, copyId }) => library.editAsset(copyId)],
    ['original-changed', ({ library, originalId }) => library.editAsset(originalId)],
    ['original-missing', ({ library, originalId }) => library.trashAsset(originalId)],
    ['presence-unknown', ({ library }) => library.setAccess('limited', [])],
  ])('finds %s, which the review did not show', async (blocker, changeLibrary) => {
    const setup = await launchAppWithCopy();
    const { app, library, jobId } = setup;
    expect((await app.loadReview()).items).toMatchObject([{ blocker: null }]);
    changeLibrary(setup);

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'blocked', blocker }]);
    expect(library.deletionPrompts).toEqual([]);
  });

  test('is repeated when the user left the app during it', async () => {
    const { app, system, library, jobId, copyId } = await launchAppWithCopy();
    system.interceptOnce('library.lookUpAssets', async (_call, proceed) => {
      const staleLookups = await proceed();
      system.device.setForeground(false);
      library.trashAsset(copyId);
      system.device.setForeground(true);
      return staleLookups;
    });

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ blocker: 'copy-missing' }]);
  });

  test('is not trusted when the user left the app between it and the prompt', async () => {
    const { app, system, library, jobId, copyId } = await launchAppWithCopy();
    system.intercept('store.set', ({ args: [key] }, proceed) => {
      if (key === 'deletion-intents/open') {
        system.device.setForeground(false);
        library.trashAsset(copyId);
        system.device.setForeground(true);
      }
      return proceed();
    });

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'failed' }]);
    expect(library.deletionPrompts).toEqual([]);
  });

  test('is repeated when a sync changes the library during it', async () => {
    const { app, system, library, jobId, copyId } = await launchAppWithCopy();
    const otherJob = await app.runJob(library.addAsset(CLIP));
    library.updateAsset(otherJob.sourceAssetId, { isFavorite: true });
    system.interceptOnce('library.updateAttributes', (_call, proceed) => {
      library.trashAsset(copyId);
      return proceed();
    });

    expect(await app.deleteOriginals(jobId, otherJob.id)).toMatchObject([
      { blocker: 'copy-missing' },
      { result: 'deleted' },
    ]);
  });

  test('passes assets that were offloaded to the cloud', async () => {
    const { app, library, jobId, originalId, copyId } = await launchAppWithCopy();
    library.offloadAsset(originalId);
    library.offloadAsset(copyId);

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ result: 'deleted' }]);
  });

  test('blocks a loss that the user has not accepted', async () => {
    const { app, jobId } = await launchAppWithCopy({ kind: 'live' });
    const { deleteOriginals } = app.ledger;

    expect(await deleteOriginals([{ jobId, acceptedLosses: [] }])).toMatchObject([
      { blocker: 'new-loss' },
    ]);
    expect(await deleteOriginals([{ jobId, acceptedLosses: ['motion'] }])).toMatchObject([
      { result: 'deleted' },
    ]);
  });

  test('never deletes an original together with the copy that justifies it', async () => {
    const { app, library, jobId, originalId, copyId } = await launchAppWithCopy();
    const secondJob = await app.runJob(copyId, { compressAgain: true });

    expect(await app.deleteOriginals(secondJob.id, jobId)).toMatchObject([
      { blocker: 'original-is-needed-copy' },
      { result: 'deleted' },
    ]);
    expect(library.deletionPrompts).toEqual([[originalId]]);
  });

  test('a second tap shows no second prompt', async () => {
    const { app, library, jobId } = await launchAppWithCopy();

    await Promise.all([app.deleteOriginals(jobId, jobId), app.deleteOriginals(jobId)]);

    expect(library.deletionPrompts).toHaveLength(1);
    expect(app.ledger.getEntry(jobId)?.deletion?.result).toBe('deleted');
  });
});

describe("the original's attributes", () => {
  test('are carried to the copy again when they have changed', async () => {
    const { app, library, jobId, originalId, copyId } = await launchAppWithCopy();
    const changes = { capturedAtMs: MAY_2019_MS, location: LISBON, isFavorite: true };
    library.updateAsset(originalId, changes);
    library.createAlbum('Portugal').assetIds.add(originalId);

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ result: 'deleted' }]);

    expect(library.listAlbumAssets('Portugal')).toMatchObject([{ id: copyId, ...changes }]);
  });

  test('do not overwrite a date that the user corrected on the copy', async () => {
    const { app, library, jobId, copyId } = await launchAppWithCopy();
    library.updateAsset(copyId, { capturedAtMs: MAY_2019_MS });

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ result: 'deleted' }]);

    expect(library.getAsset(copyId).capturedAtMs).toBe(MAY_2019_MS);
  });

  test('block the deletion when a location cannot be carried', async () => {
    const { app, system, library, jobId, originalId } = await launchAppWithCopy();
    library.updateAsset(originalId, { location: LISBON });
    system.intercept('library.updateAttributes', () => undefined);

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ blocker: 'metadata-not-carried' }]);
  });

  test('become a loss when a favourite mark cannot be carried', async () => {
    const { app, library, jobId, originalId } = await launchAppWithCopy();
    library.updateAsset(originalId, { isFavorite: true });
    app.failEveryCall('library.updateAttributes', 'unexpected');

    expect(await app.deleteOriginals(jobId)).toMatchObject([{ blocker: 'new-loss' }]);
    expect(app.ledger.getEntry(jobId)?.losses).toEqual(['favorite']);
  });
});

describe('the result', () => {
  test('is declined when the user declines, and the pair stays in the review', async () => {
    const { app, library, jobId } = await launchAppWithCopy();
    library.deletionAnswer = 'declined';

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'declined' }]);
    expect((await app.loadReview()).items).toMatchObject([{ blocker: null }]);
  });

  test('is failed when the system confirms but deletes nothing', async () => {
    const { app, system, jobId } = await launchAppWithCopy();
    system.intercept('library.requestDeletion', () => 'confirmed');

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'failed' }]);
  });

  test('is deleted when the system deletes and then throws', async () => {
    const { app, jobId } = await launchAppWithCopy();
    app.failNextCall('library.requestDeletion', 'delete-failed', 'after');

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'deleted' }]);
  });

  test('is deleted under limited access, where the original merely becomes invisible', async () => {
    const { app, jobId } = await launchAppWithCopy(CLIP, { access: 'limited' });

    expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'deleted' }]);
    expect((await app.loadReview()).items).toEqual([]);
    expect(app.ledger.getRestoreAlerts()).toEqual([]);
  });

  test.each([
    ['before', 'failed'],
    ['after', 'deleted'],
  ] as const)('is settled at launch after a crash %s the prompt', async (timing, result) => {
    const { app, jobId } = await launchAppWithCopy();
    const killed = app.killAtCall('library.requestDeletion', timing);
    void app.deleteOriginals(jobId);
    await killed;

    await app.relaunch();

    expect(app.ledger.getEntry(jobId)?.deletion?.result).toBe(result);
  });

  test('stays open after a crash for as long as the library cannot tell', async () => {
    const { app, library, jobId } = await launchAppWithCopy(CLIP, { access: 'limited' });
    const killed = app.killAtCall('library.requestDeletion', 'after');
    void app.deleteOriginals(jobId);
    await killed;
    await app.relaunch();
    expect((await app.loadReview()).items).toMatchObject([{ blocker: 'presence-unknown' }]);

    library.setAccess('granted');
    await app.loadReview();

    expect(app.ledger.getEntry(jobId)?.deletion?.result).toBe('deleted');
  });
});

test('no prompt is shown while the intent cannot be stored', async () => {
  const { app, library, jobId } = await launchAppWithCopy();
  app.failEveryCall('store.set', 'not-enough-space');

  await expect(app.deleteOriginals(jobId)).rejects.toMatchObject({ code: 'not-enough-space' });
  expect(library.deletionPrompts).toEqual([]);
});

test('a request is split into prompts of 2,000, and a refusal ends it', async () => {
  const { app, library, jobId } = await launchAppWithCopy(PHOTO);
  const jobIds = await cloneLedgerPair(app.system, jobId, 2001);
  await app.relaunch();

  library.deletionAnswer = 'declined';
  await app.deleteOriginals(...jobIds);
  library.deletionAnswer = 'confirmed';
  await app.deleteOriginals(...jobIds);

  expect(library.deletionPrompts.map((assetIds) => assetIds.length)).toEqual([2000, 2000, 1]);
  expect(library.listTrash()).toHaveLength(2001);
});

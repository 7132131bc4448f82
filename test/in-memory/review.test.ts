import { describe, expect, test } from 'vitest';

import { CLIP, DAY_MS, launchApp, launchAppWithCopy, MB } from './test-app';

async function launchAppAfterDeletion() {
  const setup = await launchAppWithCopy({ bytes: 1000 * MB });
  await setup.app.deleteOriginals(setup.jobId);
  return { ...setup, savedBytes: 1000 * MB - setup.library.getAsset(setup.copyId).bytes };
}

async function launchAppDuringReadBack() {
  const { app, system, library } = await launchApp();
  const job = await app.runJob(library.addAsset(CLIP), { autoSave: false });
  const digestCalls: unknown[] = [];
  let resumeDigest = () => {};
  const barrier = new Promise<void>((resolve) => (resumeDigest = resolve));
  system.intercept('files.computeDigest', (call, proceed) => {
    digestCalls.push(call);
    return barrier.then(proceed);
  });
  void app.queues.saveJob(job.id);
  await expect.poll(() => digestCalls).toHaveLength(1);
  return { app, digestCalls, resumeDigest };
}

describe('the review', () => {
  test('lists a new copy first, without another refresh', async () => {
    const { app, library } = await launchAppWithCopy();
    const [olderItem] = (await app.loadReview()).items;
    app.nowMs += 1000;

    const job = await app.runJob(library.addAsset(CLIP));

    const { items } = app.ledger.getReview();
    expect(items[0]).toMatchObject({ entry: { jobId: job.id }, blocker: null });
    expect(items[1]).toBe(olderItem);
  });

  test('does not undo what the user has done to a copy', async () => {
    const { app, library, copyId } = await launchAppWithCopy({ ...CLIP, isFavorite: true });
    library.updateAsset(copyId, { isFavorite: false });

    expect((await app.loadReview()).items).toMatchObject([{ blocker: null }]);
    expect(library.getAsset(copyId).isFavorite).toBe(false);
  });

  test('carries the albums that limited access had hidden', async () => {
    const asset = { ...CLIP, albumTitles: ['Chile'] };
    const { app, library, copyId } = await launchAppWithCopy(asset, { access: 'limited' });
    library.setAccess('granted');

    expect((await app.loadReview()).items).toMatchObject([{ entry: { losses: [] } }]);
    expect(library.findAlbum('Chile')?.assetIds).toContain(copyId);
  });

  test('counts an original with two copies once', async () => {
    const { app, library, jobId, originalId } = await launchAppWithCopy();
    const secondJob = await app.runJob(originalId, { compressAgain: true });
    expect((await app.loadReview()).totals.originalBytes).toBe(10 * MB);

    await app.deleteOriginals(jobId, secondJob.id);

    expect(library.deletionPrompts).toEqual([[originalId]]);
    expect(app.ledger.getReview().totals).toMatchObject({
      waitingBytes: 10 * MB,
      savedBytes: 10 * MB - 2 * secondJob.outputBytes!,
    });
  });

  test.each([1, 40])('lists a restored original again, seen after %i days', async (dayCount) => {
    const { app, library, originalId } = await launchAppAfterDeletion();
    library.restoreAsset(originalId);
    app.nowMs += dayCount * DAY_MS;

    expect(await app.loadReview()).toMatchObject({
      items: [{ entry: { deletion: null, wasRestored: true }, blocker: null }],
      totals: { waitingBytes: 0, freedBytes: 0, savedBytes: 0 },
    });
  });

  test('leaves out a missing copy once its original has a new one', async () => {
    const { app, library, originalId, copyId } = await launchAppWithCopy();
    library.trashAsset(copyId);

    const job = await app.runJob(originalId, { compressAgain: true });

    expect((await app.loadReview()).items).toMatchObject([{ entry: { jobId: job.id } }]);
  });

  test('loads while a read-back is in progress', async () => {
    const { app } = await launchAppDuringReadBack();

    void app.ledger.refreshReview();

    await expect.poll(() => app.ledger.getReview().isLoaded).toBe(true);
  });

  test('does not start a second read-back of the same copy', async () => {
    const { app, digestCalls, resumeDigest } = await launchAppDuringReadBack();

    const refresh = app.ledger.refreshReview();
    await new Promise(setImmediate);
    resumeDigest();
    await refresh;

    expect(digestCalls).toHaveLength(1);
  });

  test('leaves out a dismissed pair, whose original still counts as compressed', async () => {
    const { app, jobId, originalId } = await launchAppWithCopy();
    await app.ledger.dismissEntries([jobId]);
    await app.relaunch();

    expect((await app.loadReview()).items).toEqual([]);
    expect(app.ledger.isCompressed(originalId)).toBe(true);
  });
});

describe('a restore alert', () => {
  test('appears for 30 days when the copy goes missing', async () => {
    const { app, library, jobId, copyId } = await launchAppAfterDeletion();
    library.trashAsset(copyId);

    app.nowMs += 29 * DAY_MS;
    expect(await app.loadRestoreAlerts()).toMatchObject([{ jobId }]);
    app.nowMs += DAY_MS;
    expect(await app.loadRestoreAlerts()).toEqual([]);
  });

  test('appears at once when the copy goes missing while the prompt is open', async () => {
    const { app, system, library, jobId, copyId } = await launchAppWithCopy();
    await app.loadReview();
    system.intercept('library.requestDeletion', (_call, proceed) => {
      library.trashAsset(copyId);
      return proceed();
    });

    await app.deleteOriginals(jobId);

    expect(app.ledger.getRestoreAlerts()).toMatchObject([{ jobId }]);
  });

  test('is not suppressed by a copy from before the original was edited', async () => {
    const { app, library, originalId } = await launchAppWithCopy();
    library.editAsset(originalId);
    const job = await app.runJob(originalId, { compressAgain: true });
    await app.deleteOriginals(job.id);

    library.trashAsset(job.savedAssetId!);

    expect(await app.loadRestoreAlerts()).toMatchObject([{ jobId: job.id }]);
  });

  test('returns after a dismissal when the copy goes missing a second time', async () => {
    const { app, library, jobId, copyId } = await launchAppAfterDeletion();
    library.trashAsset(copyId);
    await app.ledger.dismissEntries([jobId]);
    expect(await app.loadRestoreAlerts()).toEqual([]);
    library.restoreAsset(copyId);
    await app.loadReview();

    library.trashAsset(copyId);

    expect(await app.loadRestoreAlerts()).toMatchObject([{ jobId }]);
  });

  test('follows a chain of copies to its end', async () => {
    const { app, library, copyId } = await launchAppAfterDeletion();
    const lastJob = await app.runJob(copyId, { compressAgain: true });
    await app.deleteOriginals(lastJob.id);
    expect(await app.loadRestoreAlerts()).toEqual([]);

    library.trashAsset(lastJob.savedAssetId!);

    expect(await app.loadRestoreAlerts()).toHaveLength(2);
  });
});

describe('the total saved', () => {
  test('does not grow when the only copy goes missing', async () => {
    const { app, library, copyId, savedBytes } = await launchAppAfterDeletion();

    library.trashAsset(copyId);

    expect((await app.loadReview()).totals.savedBytes).toBe(savedBytes);
  });

  test('leaves out a copy that was replaced, also after 30 days', async () => {
    const { app, library, originalId, copyId } = await launchAppWithCopy();
    library.trashAsset(copyId);
    const job = await app.runJob(originalId, { compressAgain: true });
    await app.deleteOriginals(job.id);

    app.nowMs += 30 * DAY_MS;
    await app.relaunch();

    expect((await app.loadReview()).totals.savedBytes).toBe(10 * MB - job.outputBytes!);
  });

  test('counts a chain of copies once', async () => {
    const { app, copyId } = await launchAppAfterDeletion();
    const lastJob = await app.runJob(copyId, { compressAgain: true });

    await app.deleteOriginals(lastJob.id);

    expect((await app.loadReview()).totals.savedBytes).toBe(1000 * MB - lastJob.outputBytes!);
  });
});

describe('space', () => {
  test('counts as freed on return from emptying the recently-deleted area', async () => {
    const { app, system, library, savedBytes } = await launchAppAfterDeletion();
    await app.loadReview();

    system.device.setForeground(false);
    library.emptyTrash();
    system.device.setForeground(true);
    await app.queues.waitUntilIdle();

    expect(app.ledger.getReview().totals).toMatchObject({
      waitingBytes: 0,
      freedBytes: savedBytes,
    });
  });

  test('counts as freed although later copies have used it', async () => {
    const { app, library, savedBytes } = await launchAppAfterDeletion();
    await app.runQueue(library.addAssets(3, { bytes: 1000 * MB }));
    library.emptyTrash();

    expect((await app.loadReview()).totals.freedBytes).toBe(savedBytes);
  });

  test('does not count as freed because an output was discarded', async () => {
    const { app, library, jobId } = await launchAppWithCopy();
    const largeJob = await app.runJob(library.addAsset({ bytes: 1000 * MB }), { autoSave: false });
    await app.deleteOriginals(jobId);

    await app.queues.discardJob(largeJob.id);

    expect((await app.loadReview()).totals.freedBytes).toBe(0);
  });

  test('does not count as freed because a download was removed', async () => {
    const { app, system, library, jobId } = await launchAppWithCopy();
    system.encoder.hold();
    await app.startQueue([library.addAsset({ bytes: 1000 * MB, isCloudOnly: true })]);
    await system.encoder.waitForRun();
    await app.deleteOriginals(jobId);

    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect((await app.loadReview()).totals.freedBytes).toBe(0);
  });

  test('counts as freed after 30 days', async () => {
    const { app, savedBytes } = await launchAppAfterDeletion();
    app.nowMs += 30 * DAY_MS;

    expect((await app.loadReview()).totals.freedBytes).toBe(savedBytes);
  });
});

import { describe, expect, test, vi } from 'vitest';

import { CLIP, launchApp, launchAppWithCopy, MB, PHOTO } from './test-app';

describe('creating a queue', () => {
  test('makes a draft that encodes nothing', async () => {
    const { app, system, library } = await launchApp();
    const { queueId } = await app.createQueue(library.addAssets(2, CLIP));
    await app.queues.waitUntilIdle();

    expect(app.queues.getQueue(queueId!)?.state).toBe('draft');
    expect(system.encoder.runs).toEqual([]);
  });

  test('counts the assets that it leaves out, by reason', async () => {
    const { app, library, originalId, copyId } = await launchAppWithCopy();
    const [queuedId, newId] = library.addAssets(2, CLIP);
    await app.createQueue([queuedId]);

    const result = await app.createQueue([originalId, copyId, queuedId, 'absent', newId, newId]);

    expect(result).toMatchObject({
      alreadyCompressedCount: 2,
      alreadyQueuedCount: 1,
      missingCount: 1,
    });
    expect(app.queues.getQueueJobs(result.queueId!)).toMatchObject([{ sourceAssetId: newId }]);
  });

  test('gives a source to only one of two simultaneous requests', async () => {
    const { app, library } = await launchApp();
    const assetIds = library.addAssets(3, CLIP);

    await Promise.all([app.createQueue(assetIds), app.createQueue(assetIds)]);

    expect(app.queues.getQueues()).toHaveLength(1);
  });

  test('leaves out a source whose copy the user removed', async () => {
    const { app, library, originalId, copyId } = await launchAppWithCopy();
    library.trashAsset(copyId);

    expect((await app.createQueue([originalId])).queueId).toBeNull();
  });

  test('makes a second copy when the user asks again', async () => {
    const { app, library, originalId } = await launchAppWithCopy();

    await app.runJob(originalId, { compressAgain: true });

    expect(library.listSavedCopies()).toHaveLength(2);
  });

  test('knows a copy and its original after a reinstall', async () => {
    const { app, system, originalId, copyId } = await launchAppWithCopy();
    system.store.entries.clear();
    await app.relaunch();
    await app.engine.libraryIndex.load();

    expect((await app.createQueue([originalId, copyId])).alreadyCompressedCount).toBe(2);
  });

  test('refuses more than 10,000 assets', async () => {
    const { app } = await launchApp();
    const assetIds = Array.from({ length: 10_001 }, (_, index) => `asset-${index}`);

    await expect(app.createQueue(assetIds)).rejects.toMatchObject({ code: 'too-many-jobs' });
  });
});

describe('running', () => {
  test('encodes one job at a time across queues', async () => {
    const { app, system, library } = await launchApp();
    system.encoder.hold();
    const firstQueueId = await app.startQueue([library.addAsset(CLIP)]);
    const secondQueueId = await app.startQueue([library.addAsset(CLIP)]);
    await new Promise(setImmediate);
    expect(system.encoder.runs).toHaveLength(1);

    await app.queues.pauseQueue(firstQueueId);
    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect(app.getJobStates(firstQueueId)).toEqual(['paused']);
    expect(app.getJobStates(secondQueueId)).toEqual(['saved']);
  });

  test('goes on after a job that is skipped or whose source is gone', async () => {
    const { app, library } = await launchApp();
    const assetIds = [{ ...PHOTO, isRaw: true }, CLIP, CLIP].map((asset) =>
      library.addAsset(asset),
    );
    const queueId = await app.startQueue(assetIds);
    library.trashAsset(assetIds[1]);
    await app.queues.waitUntilIdle();

    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { state: 'skipped', skipReason: 'raw' },
      { state: 'failed', error: 'asset-missing' },
      { state: 'saved' },
    ]);
  });

  test('names what differed when verification fails', async () => {
    const { app, system, library } = await launchApp();
    system.intercept('encoder.start', (call, proceed) => {
      call.args[0] = { ...call.args[0], plan: { ...call.args[0].plan, audio: { mode: 'none' } } };
      return proceed();
    });

    expect(await app.runJob(library.addAsset(CLIP))).toMatchObject({
      state: 'failed',
      error: 'verification-failed',
      mismatchedProperties: ['sound'],
    });
  });

  test('finishes while copies wait for the user', async () => {
    const { app, library } = await launchApp();
    const queueId = await app.runQueue(library.addAssets(2, CLIP), { autoSave: false });

    expect(app.queues.getQueue(queueId)?.state).toBe('finished');
    const summary = app.queues.getQueueSummary(queueId)!;
    expect(summary).toMatchObject({ jobCount: 2, remainingCount: 0, saveAllCount: 2, progress: 1 });
    expect(summary.savedBytes / MB).toBeCloseTo(12, 0);
  });

  test('reports download progress while fetching', async () => {
    const { app, system, library } = await launchApp();
    system.downloads.hold();
    const queueId = await app.startQueue([library.addAsset({ ...CLIP, isCloudOnly: true })]);
    const [{ id }] = app.queues.getQueueJobs(queueId);

    await vi.waitFor(() => expect(app.queues.getJobProgress(id)).toBe(0.25));
    expect(app.getJobStates(queueId)).toEqual(['fetching']);
  });

  test('neither stores progress nor replaces the job list for it', async () => {
    const { app, system, library } = await launchApp();
    system.encoder.hold();
    const queueId = await app.startQueue([library.addAsset(CLIP)]);
    await system.encoder.waitForRun();
    await new Promise(setImmediate);
    const jobs = app.queues.getQueueJobs(queueId);
    const writeCount = system.store.writtenKeys.length;

    await vi.waitFor(() =>
      expect(app.queues.getQueueSummary(queueId)?.progress).toBeGreaterThan(0),
    );

    expect(app.queues.getQueueJobs(queueId)).toBe(jobs);
    expect(system.store.writtenKeys).toHaveLength(writeCount);
  });
});

describe('cancelling and discarding', () => {
  test('cancelling the running job removes its files and starts the next', async () => {
    const { app, system, library } = await launchApp();
    system.encoder.hold();
    const queueId = await app.startQueue(library.addAssets(2, { ...CLIP, isCloudOnly: true }));
    await system.encoder.waitForRun();

    await app.queues.cancelJob(app.queues.getQueueJobs(queueId)[0].id);
    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect(app.getJobStates(queueId)).toEqual(['cancelled', 'saved']);
    expect(system.disk.listWorkPaths()).toEqual([]);
  });

  test('cancelling a queue ends its download and releases its sources', async () => {
    const { app, system, library } = await launchApp();
    const assetIds = library.addAssets(2, { ...CLIP, isCloudOnly: true });
    system.downloads.hold();
    const queueId = await app.startQueue(assetIds);
    await system.downloads.waitForRun();

    await app.queues.cancelQueue(queueId);
    await app.queues.waitUntilIdle();

    expect(app.queues.getQueue(queueId)?.state).toBe('finished');
    expect(assetIds.some(app.queues.hasLiveJob)).toBe(false);
    expect(system.disk.listWorkPaths()).toEqual([]);
  });

  test('a discarded job has no output and cannot be saved', async () => {
    const { app, system, library } = await launchApp();
    const job = await app.runJob(library.addAsset(CLIP), { autoSave: false });

    await Promise.all([app.queues.discardJob(job.id), app.queues.saveJob(job.id)]);

    expect(system.disk.listWorkPaths()).toEqual([]);
    expect(library.listSavedCopies()).toEqual([]);
  });

  test.each([true, false])(
    'Retry cancels a job whose source has a newer job (autoSave %s)',
    async (autoSave) => {
      const { app, library } = await launchApp();
      const assetId = library.addAsset(CLIP);
      app.failNextCall('encoder.start', 'encode-failed');
      const failedJob = await app.runJob(assetId);
      await app.runJob(assetId, { autoSave });

      await app.queues.retryJob(failedJob.id);

      expect(app.queues.getJob(failedJob.id)?.state).toBe('cancelled');
      expect(app.queues.hasLiveJob(assetId)).toBe(!autoSave);
    },
  );

  test('clearing finished queues keeps the ledger and the queues with an unsaved copy', async () => {
    const { app, system, library, jobId } = await launchAppWithCopy();
    const keptQueueId = await app.runQueue([library.addAsset(CLIP)], { autoSave: false });
    await app.relaunch();

    await app.queues.clearFinishedQueues();

    expect(app.queues.getQueues()).toMatchObject([{ id: keptQueueId }]);
    expect(await system.services.store.listKeys('job/')).toHaveLength(1);
    expect((await app.loadReview()).items).toMatchObject([{ entry: { jobId }, blocker: null }]);
  });
});

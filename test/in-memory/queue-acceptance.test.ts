import { FREE_SPACE_RESERVE_BYTES } from '@pare/contracts';
import { expect, test } from 'vitest';

import { CLIP, launchApp, launchAppWithCopy, MB, PHOTO } from './test-app';

test('acceptance check 1: a cloud-only video fails offline, and Retry works once online', async () => {
  const { app, system, library } = await launchApp({ isOnline: false });
  const job = await app.runJob(library.addAsset({ bytes: 200 * MB, isCloudOnly: true }));
  expect(job).toMatchObject({ state: 'failed', error: 'needs-internet' });

  system.device.setOnline(true);
  await app.queues.retryFailedJobs(job.queueId);
  await app.queues.waitUntilIdle();

  expect(app.queues.getJob(job.id)).toMatchObject({ state: 'saved', error: null });
  expect(system.disk.listWorkPaths()).toEqual([]);
});

test('acceptance check 8: a queue of 5 with 2 saved resumes after a force-quit and encodes 3', async () => {
  const { app, system, library } = await launchApp();
  const thirdRunStarted = new Promise<void>((resolve) => {
    const stopIntercepting = system.intercept('encoder.start', (_call, proceed) => {
      if (library.listSavedCopies().length === 2) {
        stopIntercepting();
        system.encoder.hold();
        resolve();
      }
      return proceed();
    });
  });
  const queueId = await app.startQueue(library.addAssets(5, CLIP));
  await thirdRunStarted;

  await app.relaunch();
  expect(app.queues.getQueues()).toMatchObject([{ state: 'paused', pauseReason: 'user' }]);
  const runCountAtLaunch = system.encoder.runs.length;
  system.encoder.release();
  await app.resumeQueue(queueId);

  expect(system.encoder.runs.length - runCountAtLaunch).toBe(3);
  expect(library.listAlbumAssets('Pare').map((copy) => copy.contentId)).toEqual([1, 2, 3, 4, 5]);
});

test('acceptance check 9: encoding pauses in the background and completes after the return', async () => {
  const { app, system, library } = await launchApp();
  system.encoder.hold();
  const queueId = await app.startQueue([library.addAsset(CLIP)]);
  await system.encoder.waitForRun();

  system.device.setForeground(false);
  await app.queues.waitUntilIdle();
  expect(app.queues.getQueue(queueId)).toMatchObject({
    state: 'paused',
    pauseReason: 'background',
  });
  expect(app.getJobStates(queueId)).toEqual(['paused']);
  expect(system.disk.listWorkPaths()).toEqual([]);

  app.nowMs += 10_000;
  system.encoder.release();
  system.device.setForeground(true);
  await app.queues.waitUntilIdle();
  expect(app.getJobStates(queueId)).toEqual(['saved']);
});

test('acceptance check 10: a deleted original is in the recently-deleted area and its copy remains', async () => {
  const { app, library, jobId, originalId, copyId } = await launchAppWithCopy();

  expect(await app.deleteOriginals(jobId)).toEqual([{ jobId, result: 'deleted' }]);

  expect(library.listTrash().map((asset) => asset.id)).toEqual([originalId]);
  expect(library.listAssets().map((asset) => asset.id)).toEqual([copyId]);
});

test('field case: the library stores the copy and then throws, and Retry leaves one copy', async () => {
  const { app, library } = await launchApp();
  app.failNextCall('library.saveAsset', 'save-failed', 'after');
  const job = await app.runJob(library.addAsset(CLIP));

  await app.queues.retryFailedJobs(job.queueId);

  expect(library.listSavedCopies()).toHaveLength(1);
  expect(app.ledger.getEntry(job.id)?.readBack).toBe('verified');
});

test('field case: ten saves at once with no album yet make one album of ten', async () => {
  const { app, system, library } = await launchApp();
  // Like a phone's library, it creates a second album if two calls overlap.
  system.intercept('library.ensureAlbum', async (_call, proceed) => {
    if (library.findAlbum('Pare')) return proceed();
    await new Promise(setImmediate);
    return library.createAlbum('Pare').id;
  });
  const queueId = await app.runQueue(library.addAssets(10, PHOTO), { autoSave: false });

  await Promise.all(app.queues.getQueueJobs(queueId).map((job) => app.queues.saveJob(job.id)));

  expect(library.albums.size).toBe(1);
  expect(library.listAlbumAssets('Pare')).toHaveLength(10);
});

test('field case: an original that was cropped after its copy was saved cannot be deleted', async () => {
  const { app, library, jobId, originalId } = await launchAppWithCopy(PHOTO);
  await app.loadReview();
  library.editAsset(originalId, { width: 3024, height: 3024 });

  expect(await app.deleteOriginals(jobId)).toEqual([
    { jobId, result: 'blocked', blocker: 'original-changed' },
  ]);
  expect(library.deletionPrompts).toEqual([]);
});

test('field case: fifty 200 MB cloud clips with 1 GB free and a force-quit keep the reserve', async () => {
  const { app, system, library } = await launchApp({ freeBytes: 1000 * MB });
  const killed = app.killAtCall('encoder.start', 'after');
  const queueId = await app.startQueue(
    library.addAssets(50, { bytes: 200 * MB, isCloudOnly: true }),
  );
  await killed;
  expect(system.disk.listWorkPaths()).toHaveLength(2);

  await app.relaunch();
  await app.resumeQueue(queueId);

  expect(system.disk.minimumFreeBytes).toBeGreaterThanOrEqual(FREE_SPACE_RESERVE_BYTES);
  expect(system.disk.listWorkPaths()).toEqual([]);
  expect(app.queues.getQueue(queueId)?.pauseReason).toBe('space');
  expect(app.queues.getQueueSummary(queueId)?.countByState).toMatchObject({ saved: 6, failed: 1 });
});

test('field case: 1 GB deleted with free space unchanged is waiting, not freed', async () => {
  const { app, jobId } = await launchAppWithCopy({ bytes: 1000 * MB });
  await app.deleteOriginals(jobId);

  expect((await app.loadReview()).totals).toMatchObject({ waitingBytes: 1000 * MB, freedBytes: 0 });
});

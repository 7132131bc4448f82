import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { CLIP, launchApp, MB } from './test-app';

const LARGE_VIDEO = { bytes: 500 * MB };

async function launchAppWhileEncoding() {
  const setup = await launchApp();
  const { app, system, library } = setup;
  const notifications = [];
  app.queues.subscribeToNotifications((notification) => notifications.push(notification));
  system.encoder.hold();
  const queueId = await app.startQueue(library.addAssets(2, CLIP));
  await system.encoder.waitForRun();
  return { ...setup, queueId, notifications };
}

describe('the background', () => {
  test("does not lift the user's own pause", async () => {
    const { app, system, queueId } = await launchAppWhileEncoding();
    await app.queues.pauseQueue(queueId);

    system.device.setForeground(false);
    system.device.setForeground(true);

    expect(app.queues.getQueue(queueId)?.pauseReason).toBe('user');
  });

  test('notifies once of a pause with work left', async () => {
    const { app, system, notifications } = await launchAppWhileEncoding();

    system.device.setForeground(false);
    await app.queues.waitUntilIdle();

    expect(notifications).toMatchObject([{ type: 'paused', summary: { remainingCount: 2 } }]);
  });

  test('notifies when the last save ends there', async () => {
    const { app, system, library, notifications } = await launchAppWhileEncoding();
    system.intercept('library.saveAsset', (_call, proceed) => {
      if (library.listSavedCopies().length === 1) system.device.setForeground(false);
      return proceed();
    });

    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect(notifications).toMatchObject([{ type: 'finished' }]);
  });

  test('the screen stays awake only while a queue runs', async () => {
    const { app, system } = await launchAppWhileEncoding();
    expect(system.device.isKeepAwake).toBe(true);

    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect(system.device.isKeepAwake).toBe(false);
  });
});

describe('an interrupted encoder', () => {
  test('restarts the job', async () => {
    const { app, library } = await launchApp();
    app.failNextCall('encoder.start', 'interrupted');

    expect((await app.runJob(library.addAsset(CLIP))).state).toBe('saved');
  });

  test('pauses the queue when it keeps happening', async () => {
    const { app, library } = await launchApp();
    app.failEveryCall('encoder.start', 'interrupted');

    const queueId = await app.runQueue(library.addAssets(2, CLIP));

    expect(app.queues.getQueue(queueId)?.state).toBe('paused');
    expect(app.getJobStates(queueId)).toEqual(['paused', 'queued']);
  });
});

describe('access', () => {
  test('pauses the queue while it is revoked', async () => {
    const { app, system, library, queueId } = await launchAppWhileEncoding();
    library.setAccess('denied');
    await app.queues.waitUntilIdle();
    expect(app.queues.getQueue(queueId)?.pauseReason).toBe('access');

    system.encoder.release();
    library.setAccess('granted');
    await app.queues.waitUntilIdle();

    expect(app.getJobStates(queueId)).toEqual(['saved', 'saved']);
  });

  test('pauses the queue when it is revoked without an event', async () => {
    const { app, system, library, queueId } = await launchAppWhileEncoding();

    library.access = 'denied';
    system.encoder.release();
    await app.queues.waitUntilIdle();

    expect(app.engine.access.getAccess()).toBe('denied');
    expect(app.getJobStates(queueId)).toEqual(['paused', 'queued']);
  });

  test('follows a change that arrives during the query at launch', async () => {
    const { app, system, library } = await launchApp({ access: 'denied' });
    system.interceptOnce('library.getAccess', async (_call, proceed) => {
      const staleAnswer = await proceed();
      library.setAccess('granted');
      return staleAnswer;
    });

    await app.relaunch();

    expect(app.engine.access.getAccess()).toBe('granted');
  });

  test('fails only the job whose source is outside a limited selection', async () => {
    const { app, library } = await launchApp();
    const assetIds = library.addAssets(2, CLIP);
    const queueId = await app.startQueue(assetIds);
    library.setAccess('limited', [assetIds[0]]);
    await app.queues.waitUntilIdle();

    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { state: 'saved' },
      { state: 'failed', error: 'access-denied' },
    ]);
  });
});

describe('free space', () => {
  test('fails one job, runs those that fit and pauses for the rest', async () => {
    const { app, library } = await launchApp({ freeBytes: 300 * MB });
    const assetIds = [...library.addAssets(3, LARGE_VIDEO), library.addAsset(CLIP)];

    const queueId = await app.runQueue(assetIds);

    expect(app.getJobStates(queueId)).toEqual(['failed', 'queued', 'queued', 'saved']);
    expect(app.queues.getQueueJobs(queueId)[0].error).toBe('not-enough-space');
    expect(app.queues.getQueue(queueId)?.pauseReason).toBe('space');
  });

  test('a discard that makes room lifts the pause', async () => {
    const { app, library } = await launchApp({ freeBytes: 700 * MB });
    const queueId = await app.runQueue(library.addAssets(3, LARGE_VIDEO), { autoSave: false });
    expect(app.getJobStates(queueId)).toEqual(['encoded', 'failed', 'queued']);

    await app.queues.discardJob(app.queues.getQueueJobs(queueId)[0].id);
    await app.queues.waitUntilIdle();

    expect(app.getJobStates(queueId)).toEqual(['discarded', 'failed', 'encoded']);
  });

  test('space that appears without an event lifts the pause, also after a relaunch', async () => {
    const { app, system, library } = await launchApp({ freeBytes: 300 * MB });
    const queueId = await app.runQueue(library.addAssets(2, LARGE_VIDEO));
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    await app.relaunch();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(app.getJobStates(queueId)).toEqual(['failed', 'queued']);

    system.disk.setFreeBytes(5000 * MB);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(app.getJobStates(queueId)).toEqual(['failed', 'saved']);
  });

  test('a system that cannot tell its free space does not stop a job', async () => {
    const { app, system, library } = await launchApp();
    system.intercept('device.getFreeBytes', () => null);

    expect((await app.runJob(library.addAsset(CLIP))).state).toBe('saved');
  });

  test.each([null, 5000 * MB])('a full disk reported as %s fails one job only', async (answer) => {
    const { app, system, library } = await launchApp({ freeBytes: 1 * MB });
    system.intercept('device.getFreeBytes', () => answer);

    const queueId = await app.runQueue(library.addAssets(3, CLIP));

    expect(app.getJobStates(queueId)).toEqual(['failed', 'queued', 'queued']);
  });
});

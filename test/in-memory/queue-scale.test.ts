import { expect, test } from 'vitest';

import { launchApp, launchAppWithCopy, PHOTO } from './test-app';

const MEASURED_JOB_COUNT = 20;

async function measureWrites(jobCount: number) {
  const { app, system, library } = await launchApp();
  const assetIds = library.addAssets(jobCount, { ...PHOTO, width: 32, height: 24 });
  const { queueId } = await app.createQueue(assetIds);
  const { store } = system;
  Object.assign(store, { writtenKeys: [], writtenCharCount: 0 });
  system.intercept('encoder.start', (_call, proceed) => {
    if (system.encoder.runs.length === MEASURED_JOB_COUNT) void app.queues.pauseQueue(queueId!);
    return proceed();
  });

  await app.queues.startQueue(queueId!, { autoSave: true });
  await app.queues.waitUntilIdle();

  expect(library.listSavedCopies()).toHaveLength(MEASURED_JOB_COUNT);
  return { writeCount: store.writtenKeys.length, charCount: store.writtenCharCount };
}

test('a job writes as much in a queue of 10,000 as in a queue of 100', async () => {
  const small = await measureWrites(100);
  const large = await measureWrites(10_000);

  expect(large.writeCount / small.writeCount).toBeLessThan(1.1);
  expect(large.charCount / small.charCount).toBeLessThan(1.1);
});

test('launch lists no keys and reads neither the ledger nor finished queues', async () => {
  const { app, system } = await launchAppWithCopy();
  const storeCalls: string[] = [];
  system.intercept('*', ({ name, args }, proceed) => {
    if (name.startsWith('store.')) storeCalls.push(`${name} ${args[0]}`);
    return proceed();
  });

  await app.relaunch();

  expect(storeCalls).toEqual([
    'store.getMany settings/app',
    'store.getMany presets/user',
    'store.getMany deletion-intents/open',
    'store.getMany queue-index/open',
  ]);
});

test("a finished queue's summary loads without its jobs", async () => {
  const { app, jobId } = await launchAppWithCopy();
  const [{ id: queueId }] = app.queues.getQueues();
  const summary = app.queues.getQueueSummary(queueId);
  await app.relaunch();

  app.queues.getQueues();
  await app.queues.waitUntilIdle();

  expect(app.queues.getQueueSummary(queueId)).toEqual(summary);
  expect(app.queues.getJob(jobId)).toBeUndefined();
});

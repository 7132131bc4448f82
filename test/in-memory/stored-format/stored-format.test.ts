import { describe, expect, test } from 'vitest';

import { createMemoryFile } from '../../stand-ins/media/memory-file';
import { launchApp } from '../test-app';

// Each snapshot is what a released version left on a phone. Never edit one: add a migration.
const SNAPSHOTS = import.meta.glob('./snapshot-*.json', { eager: true, import: 'default' });

async function openSnapshot({ nowMs, assets, workFiles, records }) {
  const { app, system, library } = await launchApp();
  for (const { isTrashed, isSavedByApp, ...asset } of assets) {
    library.addAsset(asset, { isTrashed, isSavedByApp });
  }
  for (const { workPath, size } of workFiles) {
    system.disk.writeWorkFile(workPath, createMemoryFile(Buffer.alloc(0), size));
  }
  for (const [key, record] of Object.entries(records)) await system.services.store.set(key, record);
  app.nowMs = nowMs;
  await app.relaunch();

  app.queues.getQueues();
  await app.queues.waitUntilIdle();
  for (const { id } of app.queues.getQueues()) await app.queues.loadQueue(id);
  await app.engine.spacePlanner.load();
  await app.loadReview();
  return app;
}

describe.each(Object.entries(SNAPSHOTS))('%s', (_path, snapshot) => {
  test('has no record that is quarantined', async () => {
    const app = await openSnapshot(snapshot);

    expect(app.engine.log.getEntries().map(({ event }) => event)).toContain('job-failed');
    expect(await app.system.services.store.listKeys('unreadable/')).toEqual([]);
  });

  test('keeps the settings and the space goal', async () => {
    const { settings, spacePlanner } = (await openSnapshot(snapshot)).engine;

    expect(settings.getDefaultPreset().name).toBe('Holiday');
    expect(spacePlanner.getGoal()?.targetBytes).toBe(5_000_000);
  });

  test('keeps every job, and settles the interrupted save', async () => {
    const { queues } = await openSnapshot(snapshot);
    const jobs = queues.getQueues().flatMap(({ id }) => queues.getQueueJobs(id));

    expect(Object.fromEntries(jobs.map((job) => [job.sourceAssetId, job.state]))).toEqual({
      deleted: 'saved',
      deleting: 'saved',
      saved: 'saved',
      saving: 'saved',
      encoded: 'encoded',
      skipped: 'skipped',
      failed: 'failed',
      queued: 'queued',
    });
  });

  test('keeps the ledger, and settles the interrupted deletion', async () => {
    const { ledger } = await openSnapshot(snapshot);

    expect(ledger.getReview()).toMatchObject({ totals: { waitingBytes: 14_000_000 } });
    expect(ledger.getReview().items).toMatchObject([
      { entry: { original: { assetId: 'saved' }, losses: ['motion'] }, blocker: null },
      { entry: { original: { assetId: 'saving' } } },
    ]);
  });
});

import { describe, expect, test } from 'vitest';

import { createMemoryFile, truncateMemoryFile } from '../stand-ins/media/memory-file';
import { CLIP, launchApp, launchAppWithCopy, MB, PHOTO } from './test-app';

const SANTIAGO = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };
const MAY_2019_MS = Date.UTC(2019, 4, 4, 8);

async function launchAppWithOutput(options?) {
  const setup = await launchApp(options);
  const job = await setup.app.runJob(setup.library.addAsset(CLIP), { autoSave: false });
  return { ...setup, job };
}

function replaceSavedFile(system, transformFile) {
  system.interceptOnce('library.saveAsset', async (_call, proceed) => {
    const copyId = await proceed();
    const file = transformFile(system.library.getAsset(copyId).getFile());
    system.library.updateAsset(copyId, { bytes: file.size, getFile: () => file });
    return copyId;
  });
}

describe('a saved copy', () => {
  test("has its original's stem, date, location, favourite mark and albums", async () => {
    const attributes = { capturedAtMs: MAY_2019_MS, location: SANTIAGO, isFavorite: true };
    const { app, library, jobId, copyId } = await launchAppWithCopy({
      ...CLIP,
      ...attributes,
      fileName: 'Beach day.MP4',
      albumTitles: ['Chile'],
    });

    expect(library.getAsset(copyId)).toMatchObject(attributes);
    expect(library.getAsset(copyId).fileName).toMatch(/^Beach day_pare-[a-z]{10}\.mov$/);
    expect(library.findAlbum('Chile')?.assetIds).toContain(copyId);
    expect(app.ledger.getEntry(jobId)).toMatchObject({ readBack: 'verified', losses: [] });
  });

  test("takes the file's date and location where the library has none", async () => {
    const { library, copyId } = await launchAppWithCopy({
      ...PHOTO,
      capturedAtMs: null,
      fileMetadata: { capturedAt: '2019-05-04T10:00:00+02:00', location: SANTIAGO },
    });

    expect(library.getAsset(copyId).capturedAtMs).toBe(MAY_2019_MS);
    expect(library.getAsset(copyId).location?.latitude).toBeCloseTo(SANTIAGO.latitude);
  });

  test('goes into a new album once the user has removed the old one', async () => {
    const { app, system, library } = await launchAppWithCopy();
    system.interceptOnce('library.saveAsset', (_call, proceed) => {
      library.removeAlbum('Pare');
      return proceed();
    });

    const job = await app.runJob(library.addAsset(CLIP));

    expect(library.listAlbumAssets('Pare')).toMatchObject([{ id: job.savedAssetId }]);
    expect(app.engine.settings.getSettings().albumId).toBe(library.findAlbum('Pare')?.id);
  });

  test('goes into no album under limited access, and its entry says so', async () => {
    const { app, library, jobId } = await launchAppWithCopy(CLIP, { access: 'limited' });

    expect(library.albums.size).toBe(0);
    expect(app.ledger.getEntry(jobId)).toMatchObject({ isInAppAlbum: false, losses: ['albums'] });
  });
});

describe('saving', () => {
  test('auto-save and Save all leave a copy that saves under 10%, and list it first', async () => {
    const { app, system, library } = await launchApp();
    system.intercept('encoder.start', (_call, proceed) => {
      system.encoder.outputFraction = system.encoder.runs.length === 0 ? 0.9 : 0.91;
      return proceed();
    });
    const assetIds = library.addAssets(2, PHOTO);
    const queueId = await app.runQueue(assetIds);

    await app.queues.saveAll(queueId);

    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { sourceAssetId: assetIds[1], state: 'encoded' },
      { sourceAssetId: assetIds[0], state: 'saved' },
    ]);
  });

  test("an unsaved copy that is larger than its source does not lower the queue's saving", async () => {
    const { app, system, library } = await launchApp();
    system.intercept('encoder.start', (_call, proceed) => {
      system.encoder.outputFraction = system.encoder.runs.length === 0 ? 0.5 : 1.5;
      return proceed();
    });

    const queueId = await app.runQueue(library.addAssets(2, { ...PHOTO, bytes: 4 * MB }));

    expect(app.queues.getQueueSummary(queueId)?.savedBytes).toBe(2 * MB);
  });

  test('Save all goes on after a failure, and then reports it', async () => {
    const { app, library } = await launchApp();
    const queueId = await app.runQueue(library.addAssets(2, CLIP), { autoSave: false });
    app.failNextCall('library.saveAsset', 'save-failed');

    await expect(app.queues.saveAll(queueId)).rejects.toMatchObject({ code: 'save-failed' });

    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { state: 'encoded', error: 'save-failed' },
      { state: 'saved' },
    ]);
  });

  test('a second tap and a late Discard change nothing', async () => {
    const { app, library, job } = await launchAppWithOutput();
    const { saveJob, discardJob } = app.queues;

    await Promise.all([saveJob(job.id), saveJob(job.id), discardJob(job.id)]);

    expect(app.queues.getJob(job.id)?.state).toBe('saved');
    expect(library.listSavedCopies()).toHaveLength(1);
  });

  test('Retry after a failed save uses the same output', async () => {
    const { app, system, library } = await launchApp();
    app.failNextCall('library.saveAsset', 'save-failed');
    const job = await app.runJob(library.addAsset(CLIP));

    await app.queues.retryJob(job.id);

    expect(library.listSavedCopies()).toHaveLength(1);
    expect(system.encoder.runs).toHaveLength(1);
  });

  test('Retry adopts a copy that the library listed only later', async () => {
    const { app, system, library, job } = await launchAppWithOutput();
    app.failNextCall('library.saveAsset', 'save-failed', 'after');
    system.interceptOnce('library.findAssetsByToken', () => []);
    await expect(app.queues.saveJob(job.id)).rejects.toMatchObject({ code: 'save-failed' });

    await app.queues.retryJob(job.id);

    expect(app.queues.getJob(job.id)?.state).toBe('saved');
    expect(library.listSavedCopies()).toHaveLength(1);
  });

  test('is refused when the source changed after it was read', async () => {
    const { app, system, library, job } = await launchAppWithOutput();
    library.editAsset(job.sourceAssetId);

    await expect(app.queues.saveJob(job.id)).rejects.toMatchObject({ code: 'source-changed' });

    expect(app.queues.getJob(job.id)?.state).toBe('failed');
    expect(library.listSavedCopies()).toEqual([]);
    expect(system.disk.listWorkPaths()).toEqual([]);
  });

  test('still works when the source is gone', async () => {
    const { app, library, job } = await launchAppWithOutput();
    const { capturedAtMs } = library.getAsset(job.sourceAssetId);
    library.trashAsset(job.sourceAssetId);

    await app.queues.saveJob(job.id);

    expect(library.listSavedCopies()).toMatchObject([{ capturedAtMs }]);
  });

  test('requeues a job whose output was truncated', async () => {
    const { app, system, job } = await launchAppWithOutput();
    const file = system.disk.getWorkFile(job.tempOutputPath!);
    system.disk.writeWorkFile(job.tempOutputPath!, truncateMemoryFile(file, 1000));

    await expect(app.queues.saveJob(job.id)).rejects.toMatchObject({ code: 'file-missing' });

    expect(app.queues.getJob(job.id)?.state).toBe('queued');
  });

  test('does not call the library while the intent cannot be stored', async () => {
    const { app, library, job } = await launchAppWithOutput();
    app.failEveryCall('store.set', 'not-enough-space');

    await expect(app.queues.saveJob(job.id)).rejects.toMatchObject({ code: 'not-enough-space' });

    expect(library.listSavedCopies()).toEqual([]);
    expect(app.queues.getJob(job.id)?.state).toBe('encoded');
  });
});

describe('the read-back', () => {
  test('passes a copy whose bytes the library changed harmlessly', async () => {
    const { app, system, library } = await launchApp();
    const freeBox = Buffer.from('\0\0\0\x08free', 'latin1');
    replaceSavedFile(system, ({ head, size, tail }) =>
      createMemoryFile(head, size + freeBox.length, Buffer.concat([tail, freeBox])),
    );

    const job = await app.runJob(library.addAsset(CLIP));

    expect(app.ledger.getEntry(job.id)?.readBack).toBe('verified');
  });

  test('fails a truncated copy, which compressing again replaces', async () => {
    const { app, system, library } = await launchApp();
    replaceSavedFile(system, (file) => truncateMemoryFile(file, file.size / 2));
    const badJob = await app.runJob(library.addAsset(CLIP));
    expect(app.ledger.getEntry(badJob.id)?.readBack).toBe('failed');
    expect(await app.deleteOriginals(badJob.id)).toMatchObject([{ blocker: 'copy-unverified' }]);

    const goodJob = await app.runJob(badJob.sourceAssetId, { compressAgain: true });

    expect(await app.deleteOriginals(goodJob.id)).toMatchObject([{ result: 'deleted' }]);
  });

  test('is tried again by the review when the copy could not be read', async () => {
    const { app, job } = await launchAppWithOutput();
    app.failNextCall('library.open', 'unexpected');
    await app.queues.saveJob(job.id);
    expect(app.ledger.getEntry(job.id)?.readBack).toBe('pending');

    expect((await app.loadReview()).items).toMatchObject([{ blocker: null }]);
  });
});

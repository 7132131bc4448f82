import { describe, expect, test } from 'vitest';

import { CLIP, launchApp, launchAppWithCopy } from './test-app';

async function launchAppKilledAtSave(timing: 'before' | 'after', options?) {
  const setup = await launchApp(options);
  const killed = setup.app.killAtCall('library.saveAsset', timing);
  const assetIds = setup.library.addAssets(2, CLIP);
  const queueId = await setup.app.startQueue(assetIds);
  await killed;
  return { ...setup, assetIds, queueId, jobId: setup.app.queues.getQueue(queueId)!.jobIds[0] };
}

async function crashDuringEncoding(app, queueId: string) {
  const killed = app.killAtCall('encoder.start', 'after');
  void app.queues.startQueue(queueId, { autoSave: true });
  void app.queues.resumeQueue(queueId);
  await killed;
  await app.relaunch();
}

describe('a save that a crash interrupted', () => {
  test.each([
    ['before', false],
    ['after', false],
    ['after', true],
  ] as const)('ends in one copy (killed %s, movesSavedFile %s)', async (timing, movesSavedFile) => {
    const { app, system, library, queueId, jobId } = await launchAppKilledAtSave(timing, {
      movesSavedFile,
    });

    await app.relaunch();
    await app.resumeQueue(queueId);

    expect(library.listSavedCopies()).toHaveLength(2);
    expect(system.encoder.runs).toHaveLength(2);
    expect(app.ledger.getEntry(jobId)?.readBack).toBe('verified');
  });

  test('stays unresolved, with its output, until access returns', async () => {
    const { app, system, library, jobId } = await launchAppKilledAtSave('after');
    library.setAccess('denied');
    await app.relaunch();
    expect(app.queues.getJob(jobId)).toMatchObject({ state: 'saving', error: 'access-denied' });
    expect(system.disk.listWorkPaths()).toHaveLength(1);

    library.setAccess('granted');
    await app.queues.waitUntilIdle();

    expect(app.queues.getJob(jobId)?.state).toBe('saved');
    expect(library.listSavedCopies()).toHaveLength(1);
  });

  test('blocks no other job when limited access may hide its copy', async () => {
    const { app, system, library, queueId } = await launchAppKilledAtSave('after');
    library.setAccess('limited');
    system.intercept('library.findAssetsByToken', () => []);

    await app.relaunch();
    await app.resumeQueue(queueId);

    expect(app.getJobStates(queueId)).toEqual(['saving', 'saved']);
    expect(app.queues.getQueue(queueId)?.state).toBe('finished');
  });

  test('is not verified if the copy was edited meanwhile', async () => {
    const { app, library, jobId } = await launchAppKilledAtSave('after');
    library.editAsset(library.listSavedCopies()[0].id);

    await app.relaunch();
    await app.queues.waitUntilIdle();

    expect(app.ledger.getEntry(jobId)?.readBack).toBe('failed');
  });
});

describe('a job that crashes the app', () => {
  async function launchAppWithDraft() {
    const setup = await launchApp();
    const { queueId } = await setup.app.createQueue(setup.library.addAssets(2, CLIP));
    return { ...setup, queueId: queueId! };
  }

  test('fails the third time in a row, and the queue goes on', async () => {
    const { app, queueId } = await launchAppWithDraft();
    for (let crash = 0; crash < 3; crash += 1) await crashDuringEncoding(app, queueId);

    await app.resumeQueue(queueId);

    expect(app.queues.getQueueJobs(queueId)).toMatchObject([
      { state: 'failed', error: 'repeated-crash' },
      { state: 'saved' },
    ]);
  });

  test('starts a new count after Retry', async () => {
    const { app, queueId } = await launchAppWithDraft();
    for (let crash = 0; crash < 3; crash += 1) await crashDuringEncoding(app, queueId);

    await app.queues.retryFailedJobs(queueId);
    await crashDuringEncoding(app, queueId);

    expect(app.getJobStates(queueId)).toEqual(['paused', 'queued']);
  });

  test('starts a new count after Retry of a save', async () => {
    const { app, library } = await launchApp();
    const job = await app.runJob(library.addAsset(CLIP), { autoSave: false });
    const errors = [];

    for (let crash = 0; crash < 4; crash += 1) {
      const killed = app.killAtCall('library.saveAsset', 'before');
      void app.queues.saveJob(job.id);
      await killed;
      await app.relaunch();
      errors.push(app.queues.getJob(job.id)?.error);
    }

    expect(errors).toEqual([null, null, 'repeated-crash', null]);
  });

  test('does not count a kill in the background', async () => {
    const { app, system, queueId } = await launchAppWithDraft();
    for (let crash = 0; crash < 2; crash += 1) await crashDuringEncoding(app, queueId);
    system.encoder.hold();
    await app.queues.resumeQueue(queueId);
    await system.encoder.waitForRun();
    system.device.setForeground(false);
    await app.queues.waitUntilIdle();
    app.kill();

    system.device.setForeground(true);
    system.encoder.release();
    await app.relaunch();
    await app.queues.waitUntilIdle();

    expect(app.getJobStates(queueId)).toEqual(['saved', 'saved']);
  });
});

describe('launch', () => {
  test('removes orphan files and keeps outputs', async () => {
    const { app, system, library } = await launchApp();
    const job = await app.runJob(library.addAsset(CLIP), { autoSave: false });
    await system.services.files.write('orphan.mov', new Uint8Array(8));

    await app.relaunch();

    expect(system.disk.listWorkPaths()).toEqual([job.tempOutputPath]);
  });

  test('requeues a job whose output is missing', async () => {
    const { app, system, library } = await launchApp();
    const job = await app.runJob(library.addAsset(CLIP), { autoSave: false });
    system.disk.removeWorkFile(job.tempOutputPath!);

    await app.relaunch();

    expect(app.getJobStates(job.queueId)).toEqual(['queued']);
    expect(app.queues.getQueue(job.queueId)?.state).toBe('paused');
  });

  test('finds the changes whose first write failed', async () => {
    const { app, library } = await launchApp();
    const queueId = await app.runQueue(library.addAssets(3, CLIP), { autoSave: false });
    const [firstJob, secondJob] = app.queues.getQueueJobs(queueId);
    const stopFailing = app.failEveryCall('store.set', 'not-enough-space');
    await app.queues.discardJob(firstJob.id);
    stopFailing();
    await app.queues.saveJob(secondJob.id);

    await app.relaunch();

    expect(app.getJobStates(queueId)).toEqual(['discarded', 'saved', 'encoded']);
  });
});

describe('an unreadable record', () => {
  test.each(['job/', 'saving-job/', 'queue/', 'queue-index/', 'settings/'])(
    'under %s during a save is quarantined and leads to no second copy',
    async (prefix) => {
      const { app, system, library, assetIds, queueId } = await launchAppKilledAtSave('after');
      const [key] = await system.services.store.listKeys(prefix);
      system.store.entries.set(key, '{"version":1,"val');

      await app.relaunch();
      await app.resumeQueue(queueId);
      const result = await app.createQueue([assetIds[0]]);

      expect(result).toMatchObject({ queueId: null, alreadyCompressedCount: 1 });
      expect(library.listSavedCopies().filter((copy) => copy.contentId === 1)).toHaveLength(1);
      expect(await system.services.store.get(`unreadable/${key}/0`)).toBe('{"version":1,"val');
      expect(app.engine.log.getEntries().map(({ event }) => event)).toContain('record-unreadable');
    },
  );

  test('in the ledger keeps its original from being deleted, and the others open', async () => {
    const { app, system, library, jobId } = await launchAppWithCopy();
    const otherJob = await app.runJob(library.addAsset(CLIP));
    system.store.entries.set(`ledger/${jobId}`, '{"version":1,"value":{}}');

    await app.relaunch();

    expect(await app.deleteOriginals(jobId, otherJob.id)).toMatchObject([
      { blocker: 'copy-unverified' },
      { result: 'deleted' },
    ]);
  });
});

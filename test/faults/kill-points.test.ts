import { expect, test, vi } from 'vitest';

import type { TestApp } from '../in-memory/test-app';
import { drainMicrotasks } from './fault-injector';
import { Oracle } from './oracle';
import { createFiveItemApp, FaultReport, finishQueues, useFrozenClocks } from './scenario';

useFrozenClocks();

/** After a kill the user simply does all of it again, including selecting the same five items. */
async function compressAndDelete(app: TestApp, oracle: Oracle, assetIds: string[]) {
  await app.relaunch();
  await app.createQueue(assetIds);
  await finishQueues(app);
  const jobIds = (await app.loadReview()).items.map(({ entry }) => entry.jobId);
  oracle.recordConfirmation(jobIds);
  await app.deleteOriginals(...jobIds);
}

/** Boundaries 2n and 2n + 1 are just before and just after call n. */
async function runWithKill(movesSavedFile: boolean, killBoundary: number | null) {
  const { app, assetIds } = createFiveItemApp(movesSavedFile);
  const callNames: string[] = [];
  let isKilled = false;
  const killAtBoundary = (boundary: number) => {
    if (boundary !== killBoundary) return;
    isKilled = true;
    app.kill();
  };
  app.system.intercept('*', async ({ name }, proceed) => {
    const callIndex = callNames.push(name) - 1;
    killAtBoundary(callIndex * 2);
    const result = await proceed();
    killAtBoundary(callIndex * 2 + 1);
    return result;
  });
  const oracle = new Oracle(app);

  await Promise.race([compressAndDelete(app, oracle, assetIds), drainMicrotasks()]);
  await drainMicrotasks();
  const callCount = callNames.length;
  if (isKilled) await compressAndDelete(app, oracle, assetIds);

  oracle.checkCopyCounts();
  oracle.checkWorkFiles();
  oracle.checkQueuesFinished();
  const { library } = app.system;
  const deletedBytes = library
    .listTrash()
    .reduce((total, asset) => total + asset.bytes + asset.pairedVideoBytes, 0);
  const isComplete =
    library.listTrash().length === 5 &&
    library.listAlbumAssets('Pare').length >= 5 &&
    (await app.loadReview()).totals.waitingBytes === deletedBytes;
  if (!isComplete)
    oracle.recordViolation('queue-stuck', 'five saves and deletions were not all recorded');
  app.kill();
  vi.clearAllTimers();
  return { violations: oracle.violations, callNames: callNames.slice(0, callCount), isKilled };
}

test('a kill before or after any call of a five-item run breaks no invariant', async () => {
  const report = new FaultReport();

  for (const movesSavedFile of [false, true]) {
    const { violations, callNames } = await runWithKill(movesSavedFile, null);
    expect(violations).toEqual([]);
    report.addCount('calls', callNames.length);

    for (let boundary = 0; boundary < callNames.length * 2; boundary += 1) {
      const run = await runWithKill(movesSavedFile, boundary);
      const callName = callNames[Math.floor(boundary / 2)];
      report.addCount('kills', Number(run.isKilled));
      report.addRun(`boundary ${boundary} (${callName}, moves ${movesSavedFile})`, run.violations);
    }
  }

  report.printCounts('Kill points, with a library that copies saved files and one that moves them');
  expect(report.failures.slice(0, 10)).toEqual([]);
  expect(report.getCount('kills')).toBe(report.getCount('calls') * 2);
});

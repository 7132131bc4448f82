import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Engine, getErrorMessage, type Job, PareError } from '@pare/contracts';
import { BUILT_IN_PRESETS, createEngine, inspectUri } from '@pare/core';

import { resolveUserPath } from '../../dev/batch/batch-sources';
import { compressAssets } from '../../dev/batch/compress-assets';
import { openSandbox, type Sandbox } from '../../dev/services';
import { checkCopy } from './check-copy';
import { checkInspection } from './check-inspection';
import { checkOutcome } from './check-outcome';
import { type ManifestEntry, readManifest } from './manifest';
import { measureEstimates } from './measure-estimates';

const PRESET = { ...BUILT_IN_PRESETS.balanced, allowSdrCopy: true };

/** Rejects with the first failed check. */
async function checkEntry(
  sandbox: Sandbox,
  engine: Engine,
  directory: string,
  entry: ManifestEntry,
): Promise<Job> {
  const sourcePath = path.join(directory, entry.file);
  const pairedVideoPath = entry.pairedVideo ? path.join(directory, entry.pairedVideo) : undefined;
  const assetId = await sandbox.importFile(sourcePath, { pairedVideoPath });
  const uri = sandbox.getAssetUri(assetId);

  // Inspection may refuse a damaged file. The job then fails too, which checkOutcome judges.
  const info = await inspectUri(sandbox.services.files, uri).catch((error) => {
    assert.ok(error instanceof PareError, error);
    return null;
  });
  if (info) {
    checkInspection(entry, info);
  }

  const [job] = await compressAssets(engine, [assetId], PRESET);
  const original = await readFile(sandbox.resolvePath(uri));
  assert.ok(original.equals(await readFile(sourcePath)), 'The original has changed');
  await checkOutcome(entry, sourcePath, info, job, PRESET);
  if (job.savedAssetId === null) {
    return job;
  }

  assert.equal(engine.ledger.getEntry(job.id)?.readBack, 'verified', 'The copy is not verified');
  const copyPath = sandbox.resolvePath(sandbox.getAssetUri(job.savedAssetId));
  await checkCopy(entry, { sourcePath, copyPath }, job, PRESET);
  return job;
}

function describeJob({ state, skipReason, error, report, outputBytes, sourceBytes }: Job): string {
  const details = report
    ? [`${Math.round((outputBytes! / sourceBytes) * 100)}%`, ...report.losses]
    : [skipReason ?? error];
  return [state, ...details].join(', ');
}

async function checkDirectory(directory: string, nameFilter: string): Promise<boolean> {
  const entries = (await readManifest(directory)).filter(({ file }) => file.includes(nameFilter));
  const sandboxDirectory = await mkdtemp(path.join(tmpdir(), 'pare-corpus-'));
  let failedCount = 0;
  try {
    const sandbox = await openSandbox(sandboxDirectory, { hasThumbnails: false });
    await sandbox.system.updateSettings({ access: 'granted' });
    const engine = await createEngine(sandbox.services);
    const jobs: Job[] = [];
    for (const entry of entries) {
      try {
        const job = await checkEntry(sandbox, engine, directory, entry);
        jobs.push(job);
        console.log(`ok    ${entry.file}: ${describeJob(job)}`);
      } catch (error) {
        failedCount += 1;
        console.log(`FAIL  ${entry.file}: ${getErrorMessage(error)}`);
      }
    }
    (await measureEstimates(engine, jobs, PRESET)).forEach((line) => console.log(line));
    await engine.dispose();
  } finally {
    await rm(sandboxDirectory, { recursive: true, force: true });
  }
  console.log(`${entries.length - failedCount} passed, ${failedCount} failed`);
  return failedCount === 0 && entries.length > 0;
}

const [directory, nameFilter = ''] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: npm run test:media -- DIR [NAME_FILTER]');
  process.exitCode = 2;
} else if (!(await checkDirectory(resolveUserPath(directory), nameFilter))) {
  process.exitCode = 1;
}

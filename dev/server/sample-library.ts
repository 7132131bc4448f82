import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { ensureSampleFiles } from '../samples';
import { openSandbox, type Sandbox } from '../services';
import { REPOSITORY_DIRECTORY } from './vite-config';

const SAMPLE_CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/samples');
const STAGING_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/staging-sandbox');

export async function importSamples(sandbox: Sandbox): Promise<void> {
  const samples = await ensureSampleFiles(SAMPLE_CACHE_DIRECTORY);
  await pLimit(availableParallelism()).map(samples, ({ filePath, options }) =>
    sandbox.importFile(filePath, options),
  );
}

/** Creates a sandbox that holds the sample library, unless `sandboxDirectory` exists already. */
export async function ensureSampleSandbox(sandboxDirectory: string): Promise<void> {
  if (existsSync(sandboxDirectory)) {
    return;
  }
  console.log('Generating the sample library…');
  // Renamed at the end, so that an interrupted first start leaves no half-filled library.
  await rm(STAGING_DIRECTORY, { recursive: true, force: true });
  await importSamples(await openSandbox(STAGING_DIRECTORY));
  await rename(STAGING_DIRECTORY, sandboxDirectory);
}

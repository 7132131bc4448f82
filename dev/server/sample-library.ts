import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { ensureSampleFiles } from '../samples';
import { openSandbox } from '../services';
import { REPOSITORY_DIRECTORY } from './vite-config';

const SAMPLE_CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/samples');

/** Creates a sandbox that holds the sample library, unless `sandboxDirectory` exists already. */
export async function ensureSampleSandbox(sandboxDirectory: string): Promise<void> {
  if (existsSync(sandboxDirectory)) {
    return;
  }
  console.log('Generating the sample library…');
  // Renamed at the end, so that an interrupted first start leaves no half-filled library.
  const stagingDirectory = path.join(
    SAMPLE_CACHE_DIRECTORY,
    '..',
    `staging-${path.basename(sandboxDirectory)}`,
  );
  await rm(stagingDirectory, { recursive: true, force: true });
  const samples = await ensureSampleFiles(SAMPLE_CACHE_DIRECTORY);
  const sandbox = await openSandbox(stagingDirectory);
  await pLimit(availableParallelism()).map(samples, ({ filePath, options }) =>
    sandbox.importFile(filePath, options),
  );
  await rename(stagingDirectory, sandboxDirectory);
}

import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** Creates `directory` unless it exists. It appears in one rename, so never half-written. */
export async function ensureCachedDirectory(
  directory: string,
  writeContents: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  if (existsSync(directory)) return;
  await mkdir(path.dirname(directory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${directory}-partial-`);
  try {
    await writeContents(stagingDirectory);
    await rename(stagingDirectory, directory);
  } catch (error) {
    await rm(stagingDirectory, { recursive: true, maxRetries: 3 });
    // Another process may have created the directory in the meantime.
    if (!existsSync(directory)) throw error;
  }
}

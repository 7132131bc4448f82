import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { openSandbox, type Sandbox, type SandboxOptions } from '../../dev/services';

/** Call it inside a test. The directory is removed when the test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pare-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createTemporaryPath(fileName: string): string {
  return path.join(createTemporaryDirectory(), fileName);
}

/** An empty sandbox with full library access, which lasts until the test ends. */
export async function openTestSandbox(options: SandboxOptions = {}): Promise<Sandbox> {
  const sandbox = await openSandbox(createTemporaryDirectory(), {
    hasThumbnails: false,
    ...options,
  });
  onTestFinished(() => sandbox.terminateRuns());
  await sandbox.system.updateSettings({ access: 'granted' });
  return sandbox;
}

/** Imports a file and resolves with the `uri` that the services read it by. */
export async function importUri(sandbox: Sandbox, filePath: string): Promise<string> {
  return sandbox.getAssetUri(await sandbox.importFile(filePath));
}

import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { execaSync } from 'execa';
import { REPOSITORY_ROOT } from '../app-project/paths';

/** Absolute paths of the files that match the Git pathspecs and are not ignored. Never empty. */
export function listSourceFiles(...pathspecs: string[]): string[] {
  const { stdout } = execaSync({ cwd: REPOSITORY_ROOT, lines: true })`git ls-files
    --cached --others --exclude-standard -- ${pathspecs}`;
  const files = stdout.map((file) => path.join(REPOSITORY_ROOT, file)).filter(existsSync);
  assert(files.length > 0, `No file matches ${pathspecs.join(' ')}`);
  return files;
}

/** Absolute paths, also of files that Git ignores. Empty if `directory` does not exist. */
export function listFilesIn(directory: string, namePattern: RegExp): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => namePattern.test(file))
    .map((file) => path.join(directory, file));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

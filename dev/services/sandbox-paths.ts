import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { assertWorkPath, PareError } from '@pare/contracts';

const URI_PREFIX = '/sandbox/';

const DIRECTORY_NAMES = [
  // Media files, one directory per asset.
  'library',
  'thumbnails',
  // Asset and album records, and the system's settings.
  'system',
  // The app's `KeyValueStore`.
  'store',
  // The app's work directory.
  'work',
  // Clips and stills from the decoder.
  'derived',
  // Intermediate files of the media tools.
  'scratch',
] as const;

export interface SandboxPaths {
  getPath(directoryName: (typeof DIRECTORY_NAMES)[number], ...segments: string[]): string;
  getWorkFilePath(workPath: string): string;
  toUri(filePath: string): string;
  resolvePath(uri: string): string;
  /** Runs `task` with a new directory, and removes the directory afterwards. */
  withScratchDirectory<Result>(task: (directory: string) => Promise<Result>): Promise<Result>;
}

export async function emptyDirectory(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
}

export async function prepareSandboxPaths(directory: string): Promise<SandboxPaths> {
  const root = path.resolve(directory);
  const getPath: SandboxPaths['getPath'] = (...segments) => path.join(root, ...segments);
  await Promise.all(DIRECTORY_NAMES.map((name) => mkdir(getPath(name), { recursive: true })));
  await Promise.all([emptyDirectory(getPath('derived')), emptyDirectory(getPath('scratch'))]);

  return {
    getPath,
    getWorkFilePath(workPath) {
      assertWorkPath(workPath);
      return getPath('work', workPath);
    },
    toUri(filePath) {
      const segments = path.relative(root, filePath).split(path.sep);
      return URI_PREFIX + segments.map(encodeURIComponent).join('/');
    },
    resolvePath(uri) {
      const filePath = path.join(root, decodeURIComponent(uri.slice(URI_PREFIX.length)));
      if (!uri.startsWith(URI_PREFIX) || !filePath.startsWith(root + path.sep)) {
        throw new PareError('file-missing', 'uri is outside the sandbox');
      }
      return filePath;
    },
    async withScratchDirectory(task) {
      const scratchDirectory = await mkdtemp(getPath('scratch', 'run-'));
      try {
        return await task(scratchDirectory);
      } finally {
        await rm(scratchDirectory, { recursive: true, force: true });
      }
    },
  };
}

import { createHash } from 'node:crypto';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import { assertWorkPath, type Files, PareError } from '@pare/contracts';
import type { Disk } from './disk';
import type { LibraryState } from './library-state';
import {
  createMemoryFile,
  type MemoryFile,
  patchMemoryFile,
  readMemoryFile,
} from './media/memory-file';

export type FileResolver = (uri: string) => MemoryFile;

const WORK_URI_PREFIX = 'memory://work/';
const ASSET_URI_PREFIX = 'memory://assets/';

export function getWorkUri(workPath: string): string {
  assertWorkPath(workPath);
  return WORK_URI_PREFIX + workPath;
}

export function getAssetUri(assetId: string): string {
  return ASSET_URI_PREFIX + assetId;
}

export function createFileResolver(disk: Disk, library: LibraryState): FileResolver {
  return (uri) => {
    if (uri.startsWith(WORK_URI_PREFIX)) return disk.getWorkFile(uri.slice(WORK_URI_PREFIX.length));
    const asset = library.findVisibleAsset(uri.slice(ASSET_URI_PREFIX.length));
    if (asset && !asset.isCloudOnly) return asset.getFile();
    const code = library.access === 'denied' ? 'access-denied' : 'file-missing';
    throw new PareError(code, 'No readable file exists at uri');
  };
}

/** Uses synchronous zlib, so that every call settles within microtasks. */
export function createMemoryFiles(disk: Disk, resolveFile: FileResolver): Files {
  return {
    getSize: async (uri) => resolveFile(uri).size,
    read: async (uri, offset, length) => readMemoryFile(resolveFile(uri), offset, length),
    async computeDigest(uri) {
      const { head, tail, size } = resolveFile(uri);
      // Hashing the length of the virtual payload is as distinctive as hashing its zeros.
      const zeroCount = size - head.length - tail.length;
      const payload = zeroCount > 0 ? String(zeroCount) : '';
      return createHash('sha256').update(head).update(payload).update(tail).digest('hex');
    },

    resolveUri: async (workPath) => getWorkUri(workPath),
    async write(workPath, bytes) {
      disk.writeWorkFile(workPath, createMemoryFile(Buffer.from(bytes)));
    },
    async writeAt(workPath, offset, bytes) {
      disk.writeWorkFile(workPath, patchMemoryFile(disk.getWorkFile(workPath), offset, bytes));
    },
    remove: async (workPath) => disk.removeWorkFile(workPath),
    listWorkPaths: async () => disk.listWorkPaths(),

    async deflate(bytes, options) {
      const isFiltered = options.strategy === 'filtered';
      const strategy = isFiltered ? constants.Z_FILTERED : constants.Z_DEFAULT_STRATEGY;
      return new Uint8Array(deflateSync(bytes, { level: options.level, strategy }));
    },
    async inflate(bytes, maxOutputBytes) {
      try {
        return new Uint8Array(inflateSync(bytes, { maxOutputLength: maxOutputBytes }));
      } catch (error) {
        const message = `The stream is invalid or exceeds maxOutputBytes ${maxOutputBytes}`;
        throw new PareError('corrupt-file', message, { cause: error });
      }
    },
  };
}

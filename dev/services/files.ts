import { createHash } from 'node:crypto';
import { open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { getErrorMessage, PareError, type Files } from '@pare/contracts';
import { withFileSource, writeFileRange } from './file-source';
import type { SandboxPaths } from './sandbox-paths';
import type { SystemModel } from './system/system-model';

const deflate = promisify(zlib.deflate);
const inflate = promisify(zlib.inflate);

const ZLIB_STRATEGIES = {
  default: zlib.constants.Z_DEFAULT_STRATEGY,
  filtered: zlib.constants.Z_FILTERED,
};
const CHUNK_BYTES = 1 << 20;

/** Reuses one buffer. A stream allocates one a chunk, and tens of them wait for each collection. */
async function computeFileDigest(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  const file = await open(filePath);
  try {
    for (;;) {
      const { bytesRead } = await file.read({ buffer });
      if (bytesRead === 0) {
        return hash.digest('hex');
      }
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await file.close();
  }
}

export function createFiles(paths: SandboxPaths, system: SystemModel): Files {
  return {
    getSize: async (uri) => (await stat(paths.resolvePath(uri))).size,
    read: (uri, offset, length) =>
      withFileSource(paths.resolvePath(uri), (source) => source.read(offset, length)),
    computeDigest: async (uri) => computeFileDigest(paths.resolvePath(uri)),

    resolveUri: async (workPath) => paths.toUri(paths.getWorkFilePath(workPath)),
    async write(workPath, bytes) {
      const filePath = paths.getWorkFilePath(workPath);
      system.assertFreeBytes(bytes.length);
      await writeFile(filePath, bytes);
      system.notifyChange();
    },
    writeAt: (workPath, offset, bytes) =>
      writeFileRange(paths.getWorkFilePath(workPath), offset, bytes),
    async remove(workPath) {
      await rm(paths.getWorkFilePath(workPath), { force: true });
      system.notifyChange();
    },
    listWorkPaths: () => readdir(paths.getPath('work')),

    // Plain `Uint8Array` results, as on a phone: `Buffer.slice` shares memory instead of copying.
    async deflate(bytes, { level, strategy }) {
      const options = { level, strategy: ZLIB_STRATEGIES[strategy], chunkSize: CHUNK_BYTES };
      return new Uint8Array(await deflate(bytes, options));
    },
    async inflate(bytes, maxOutputBytes) {
      try {
        const options = { maxOutputLength: maxOutputBytes, chunkSize: CHUNK_BYTES };
        return new Uint8Array(await inflate(bytes, options));
      } catch (error) {
        throw new PareError('corrupt-file', `inflate failed: ${getErrorMessage(error)}`);
      }
    },
  };
}

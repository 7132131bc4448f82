import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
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

export function createFiles(paths: SandboxPaths, system: SystemModel): Files {
  return {
    getSize: async (uri) => (await stat(paths.resolvePath(uri))).size,
    read: (uri, offset, length) =>
      withFileSource(paths.resolvePath(uri), (source) => source.read(offset, length)),
    async computeDigest(uri) {
      const hash = createHash('sha256');
      const stream = createReadStream(paths.resolvePath(uri), { highWaterMark: CHUNK_BYTES });
      for await (const chunk of stream) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },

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

import type { Files } from '@pare/contracts';
import { removeIfPresent, toArrayBuffer, toFileUri } from './file-utils';
import type { NativeLibraries } from './native-libraries';
import type { WorkDirectory } from './work-directory';

export function createFiles(
  { media, fileSystem }: NativeLibraries,
  { getPath, resolvePath }: WorkDirectory,
): Files {
  return {
    getSize: (uri) => media.bytes.getFileSize(uri),
    async read(uri, offset, length) {
      return new Uint8Array(await media.bytes.readRange(uri, offset, length));
    },
    computeDigest: (uri) => media.bytes.computeDigest(uri),

    resolveUri: async (workPath) => toFileUri(await resolvePath(workPath)),
    async write(workPath, bytes) {
      await media.bytes.writeFile(await resolvePath(workPath), toArrayBuffer(bytes));
    },
    async writeAt(workPath, offset, bytes) {
      await media.bytes.writeRange(await resolvePath(workPath), offset, toArrayBuffer(bytes));
    },
    remove: async (workPath) => removeIfPresent(fileSystem, await resolvePath(workPath)),
    listWorkPaths: async () => fileSystem.readdir(await getPath()),

    async deflate(bytes, { level, strategy }) {
      const isFiltered = strategy === 'filtered';
      return new Uint8Array(
        await media.bytes.deflateBytes(toArrayBuffer(bytes), level, isFiltered),
      );
    },
    async inflate(bytes, maxOutputBytes) {
      return new Uint8Array(await media.bytes.inflateBytes(toArrayBuffer(bytes), maxOutputBytes));
    },
  };
}

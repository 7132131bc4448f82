import type { FileSystem } from '../../../apps/mobile/src/services/native-libraries';
import type { MemoryFile } from '../../stand-ins/media/memory-file';
import {
  CACHES_DIRECTORY,
  CONTENT_URI_PREFIX,
  LIBRARY_DIRECTORY,
  type PhoneState,
  toWorkPath,
} from './phone-state';

/** Rejects every change outside the work and caches directories. */
export function createFakeFileSystem(state: PhoneState): FileSystem {
  const { cachedFiles } = state;
  const { disk } = state.system;

  const listCachedPaths = (path: string): string[] =>
    [...cachedFiles.keys()].filter((cachedPath) => `${cachedPath}/`.startsWith(`${path}/`));

  function hasPath(path: string): boolean {
    return path.startsWith(CACHES_DIRECTORY)
      ? listCachedPaths(path).length > 0
      : disk.workFiles.has(toWorkPath(path));
  }

  function getCachedFile(path: string): MemoryFile {
    const file = cachedFiles.get(path);
    if (!file) throw new Error(`${path} is not in the caches directory`);
    return file;
  }

  return {
    CachesDirectoryPath: CACHES_DIRECTORY,
    DocumentDirectoryPath: '/app/documents',
    async copyFile(uri, destinationPath) {
      cachedFiles.set(new URL(`file://${destinationPath}`).pathname, state.resolveFile(uri));
    },
    exists: async (path) => hasPath(path),
    getFSInfo: async () => ({ totalSpace: disk.freeBytes, freeSpace: disk.freeBytes }),
    async mkdir() {},
    async moveFile(path, destinationPath) {
      if (destinationPath.startsWith(CACHES_DIRECTORY)) {
        cachedFiles.set(destinationPath, getCachedFile(path));
      } else {
        disk.writeWorkFile(toWorkPath(destinationPath), getCachedFile(path));
      }
      cachedFiles.delete(path);
    },
    readdir: async () => disk.listWorkPaths(),
    stat: async (uri) => ({
      name: undefined,
      path: uri,
      size: state.resolveFile(uri).size,
      mode: 0,
      ctime: 0,
      mtime: 0,
      originalFilepath: uri.replace(CONTENT_URI_PREFIX, `${LIBRARY_DIRECTORY}/`),
      isFile: () => true,
      isDirectory: () => false,
    }),
    async unlink(path) {
      if (!hasPath(path)) throw new Error('File does not exist');
      if (path.startsWith(CACHES_DIRECTORY)) {
        listCachedPaths(path).forEach((cachedPath) => cachedFiles.delete(cachedPath));
      } else {
        disk.removeWorkFile(toWorkPath(path));
      }
    },
  };
}

import { assertWorkPath } from '@pare/contracts';
import type { NativeMedia } from '@pare/native-media';
import { memoizeResult } from './memoize-result';

/** Both methods resolve with absolute paths, which may change between launches. */
export interface WorkDirectory {
  getPath(): Promise<string>;
  resolvePath(workPath: string): Promise<string>;
}

export function createWorkDirectory(media: NativeMedia): WorkDirectory {
  const getPath = memoizeResult(() => media.environment.prepareWorkDirectory());
  return {
    getPath,
    async resolvePath(workPath) {
      assertWorkPath(workPath);
      return `${await getPath()}/${workPath}`;
    },
  };
}

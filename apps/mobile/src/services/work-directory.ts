import { assertWorkPath } from '@pare/contracts';
import { memoizeLoad } from '@pare/core';
import type { NativeMedia } from '@pare/native-media';

/** Both methods resolve with absolute paths, which may change between launches. */
export interface WorkDirectory {
  getPath(): Promise<string>;
  resolvePath(workPath: string): Promise<string>;
}

export function createWorkDirectory(media: NativeMedia): WorkDirectory {
  const getPath = memoizeLoad(() => media.environment.prepareWorkDirectory());
  return {
    getPath,
    async resolvePath(workPath) {
      assertWorkPath(workPath);
      return `${await getPath()}/${workPath}`;
    },
  };
}

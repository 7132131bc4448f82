import { readFile } from 'node:fs/promises';
import type { ImageInfo } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import type { SandboxPaths } from '../sandbox-paths';
import type { MediaTools } from '../tools/media-tools';
import { createHeicDecoder } from './heic-decoder';
import { assignGamut, findWideGamut } from './photo-color';

export interface PhotoReader {
  /** A sharp pipeline that starts with the upright picture. */
  openPhoto(filePath: string, info: ImageInfo): Promise<Sharp>;
}

export function createPhotoReader(paths: SandboxPaths, tools: MediaTools): PhotoReader {
  const decodeHeic = createHeicDecoder(paths, tools);
  return {
    async openPhoto(filePath, info) {
      const isHeic = info.format === 'heic';
      // Bytes rather than a path, because libvips reads brackets in a file name as options.
      const bytes = await readFile(filePath);
      const image = sharp(isHeic ? await decodeHeic(bytes, info) : bytes, {
        // libheif has applied a HEIC's rotation already.
        autoOrient: !isHeic && info.orientation !== 1,
        // Phones write JPEGs that decode correctly with warnings.
        failOn: 'error',
      });
      // sharp ignores a gamut that the file states by code points rather than by an ICC profile.
      const gamut = findWideGamut(bytes, info);
      return gamut && !(await image.metadata()).hasProfile ? assignGamut(image, gamut) : image;
    },
  };
}

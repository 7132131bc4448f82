import { readFile } from 'node:fs/promises';
import type { MediaInfo } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import type { PhotoReader } from './photo-reader';
import { openStill } from './still';

const MAX_SIZE = { width: 480, height: 480 };
const BACKGROUND_COLOR = '#c9d1db';

/** Writes a JPEG, which is blank for a file that cannot be decoded, as in a phone's gallery. */
export type ThumbnailWriter = (
  filePath: string,
  info: MediaInfo,
  thumbnailPath: string,
) => Promise<void>;

function createBlankImage(): Sharp {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: BACKGROUND_COLOR } });
}

export function createThumbnailWriter(photos: PhotoReader): ThumbnailWriter {
  async function openImage(filePath: string, info: MediaInfo): Promise<Sharp> {
    switch (info.type) {
      case 'video':
      case 'image':
        return openStill(
          photos,
          { filePath, info },
          { timeSec: 0, region: null, maxSize: MAX_SIZE },
        );
      case 'raw':
        // A RAW format that is based on TIFF begins with a preview.
        return sharp(await readFile(filePath), { autoOrient: true }).resize({
          ...MAX_SIZE,
          fit: 'inside',
        });
      case 'unrecognized':
        return createBlankImage();
    }
  }

  return async (filePath, info, thumbnailPath) => {
    try {
      const image = await openImage(filePath, info);
      await image.flatten({ background: BACKGROUND_COLOR }).jpeg().toFile(thumbnailPath);
    } catch {
      await createBlankImage().jpeg().toFile(thumbnailPath);
    }
  };
}

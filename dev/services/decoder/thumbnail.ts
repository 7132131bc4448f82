import sharp from 'sharp';
import type { PhotoReader } from './photo-reader';
import { openStill, type MediaFile } from './still';

const THUMBNAIL_REQUEST = { timeSec: 0, region: null, maxSize: { width: 480, height: 480 } };
const BACKGROUND_COLOR = '#c9d1db';

/** Writes a JPEG, which is blank for a file that cannot be decoded, as in a phone's gallery. */
export type ThumbnailWriter = (
  filePath: string,
  info: MediaFile['info'] | null,
  thumbnailPath: string,
) => Promise<void>;

async function writeBlankThumbnail(thumbnailPath: string): Promise<void> {
  const create = { width: 8, height: 8, channels: 3, background: BACKGROUND_COLOR } as const;
  await sharp({ create }).jpeg().toFile(thumbnailPath);
}

export function createThumbnailWriter(photos: PhotoReader): ThumbnailWriter {
  return async (filePath, info, thumbnailPath) => {
    if (!info) {
      return writeBlankThumbnail(thumbnailPath);
    }
    try {
      const image = await openStill(photos, { filePath, info }, THUMBNAIL_REQUEST);
      await image.flatten({ background: BACKGROUND_COLOR }).jpeg().toFile(thumbnailPath);
    } catch {
      await writeBlankThumbnail(thumbnailPath);
    }
  };
}

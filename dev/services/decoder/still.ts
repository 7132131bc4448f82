import {
  type ImageInfo,
  type PixelRect,
  shrinkToFit,
  type StillRequest,
  type VideoInfo,
} from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import type { PhotoReader } from './photo-reader';
import { buildStillFilters } from './video-color';
import { decodeFrames } from './video-frames';

export interface MediaFile {
  filePath: string;
  info: VideoInfo | ImageInfo;
}

function cropImage(image: Sharp, { x, y, width, height }: PixelRect): Sharp {
  return image.extract({ left: x, top: y, width, height });
}

/** A sharp pipeline for the requested part of a photo or a video frame, ready to be written. */
export async function openStill(
  photos: PhotoReader,
  { filePath, info }: MediaFile,
  { timeSec, region, maxSize }: Omit<StillRequest, 'uri'>,
  signal?: AbortSignal,
): Promise<Sharp> {
  const outputSize = shrinkToFit(region ?? info.displaySize, maxSize);
  let image: Sharp;
  if (info.type === 'image') {
    image = await photos.openPhoto(filePath, info);
  } else {
    const size = region ? info.displaySize : outputSize;
    const [frame] = await decodeFrames(
      { filePath, info },
      {
        timesSec: [timeSec ?? 0],
        filters: buildStillFilters(info, size),
        size,
        pixelFormat: 'rgb24',
        convertPixels: (pixels) => sharp(pixels, { raw: { ...size, channels: 3 } }),
        signal,
      },
    );
    image = frame.picture;
  }
  return (region ? cropImage(image, region) : image).resize({ ...outputSize, fit: 'fill' });
}

import { PareError, type SampledFrame, type SampleRequest } from '@pare/contracts';
import type { Sharp } from 'sharp';
import type { VideoFile } from '../tools/ffmpeg-options';
import { buildScaleFilters } from './video-color';
import { decodeFrames } from './video-frames';

/** ITU-R BT.601, which JPEG uses. */
const LUMA_WEIGHTS = { red: 0.299, green: 0.587, blue: 0.114 };

function cropPlanes(pixels: Uint8Array, { scaledSize, regions }: SampleRequest): Uint8Array[] {
  if (!regions) {
    return [pixels];
  }
  const bytesPerPixel = pixels.length / (scaledSize.width * scaledSize.height);
  return regions.map(({ x, y, width, height }) => {
    if (x < 0 || y < 0 || x + width > scaledSize.width || y + height > scaledSize.height) {
      throw new PareError(
        'unexpected',
        `Region ${width}x${height} at ${x},${y} exceeds scaledSize`,
      );
    }
    const rowBytes = width * bytesPerPixel;
    const plane = new Uint8Array(rowBytes * height);
    for (let row = 0; row < height; row++) {
      const offset = ((y + row) * scaledSize.width + x) * bytesPerPixel;
      plane.set(pixels.subarray(offset, offset + rowBytes), row * rowBytes);
    }
    return plane;
  });
}

function premultiplyAlpha(rgba: Uint8Array): void {
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const opacity = rgba[offset + 3] / 255;
    for (let channel = 0; opacity < 1 && channel < 3; channel++) {
      rgba[offset + channel] = Math.round(rgba[offset + channel] * opacity);
    }
  }
}

function convertToLuma(rgba: Uint8Array): Uint8Array {
  const { red, green, blue } = LUMA_WEIGHTS;
  const luma = new Uint8Array(rgba.length / 4);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 4;
    luma[index] = Math.round(
      red * rgba[offset] + green * rgba[offset + 1] + blue * rgba[offset + 2],
    );
  }
  return luma;
}

export async function samplePhoto(image: Sharp, request: SampleRequest): Promise<SampledFrame[]> {
  image.resize({ ...request.scaledSize, fit: 'fill', fastShrinkOnLoad: false });
  const rgba = new Uint8Array(await image.toColourspace('srgb').ensureAlpha().raw().toBuffer());
  premultiplyAlpha(rgba);
  const pixels = request.pixelFormat === 'luma' ? convertToLuma(rgba) : rgba;
  return [{ timeSec: 0, planes: cropPlanes(pixels, request) }];
}

export async function sampleVideo(
  video: VideoFile,
  request: SampleRequest,
  signal: AbortSignal,
): Promise<SampledFrame[]> {
  const frames = await decodeFrames(video, {
    timesSec: request.timesSec ?? [0],
    filters: buildScaleFilters(video.info, request.scaledSize),
    size: request.scaledSize,
    pixelFormat: request.pixelFormat === 'luma' ? 'gray' : 'rgba',
    convertPixels: (pixels) => cropPlanes(pixels, request),
    signal,
  });
  return frames.map(({ timeSec, picture }) => ({ timeSec, planes: picture }));
}

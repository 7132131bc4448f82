import type { ByteSource, ImageFormat, ImageInfo } from '@pare/contracts';
import { hasLivePhotoIdentifier } from '../../metadata/apple-maker-note';
import { createEmptyExif, getExifMetadata, getExifOrientation } from '../../metadata/exif-reader';
import { applyOrientation } from '../../metadata/orientation';
import { getXmpCaptureTime, getXmpLocation, isPhotoSphere } from '../../metadata/xmp';
import { assertValidSize } from '../geometry';
import { parseBmp } from './bmp';
import { parseGif } from './gif';
import { parseHeif } from './heif';
import { parseJpeg } from './jpeg';
import type { ParsedImage } from './parsed-image';
import { parsePng } from './png';
import { parseTiff } from './tiff';
import { parseWebp } from './webp';

const PARSERS: Record<ImageFormat, (source: ByteSource) => Promise<ParsedImage>> = {
  jpeg: parseJpeg,
  heic: parseHeif,
  avif: parseHeif,
  png: parsePng,
  webp: parseWebp,
  gif: parseGif,
  tiff: parseTiff,
  bmp: parseBmp,
};

export function parseImage(source: ByteSource, format: ImageFormat): Promise<ParsedImage> {
  return PARSERS[format](source);
}

export async function inspectImage(source: ByteSource, format: ImageFormat): Promise<ImageInfo> {
  const {
    storedSize,
    exif = createEmptyExif(),
    xmp = '',
    orientation = getExifOrientation(exif),
    ...properties
  } = await parseImage(source, format);
  assertValidSize(storedSize);
  const exifMetadata = getExifMetadata(exif);
  return {
    type: 'image',
    bytes: source.size,
    format,
    displaySize: applyOrientation(storedSize, orientation),
    orientation,
    bitDepth: 8,
    colorProfile: 'srgb',
    hdrTransfer: null,
    hasGainMap: false,
    hasAlphaChannel: false,
    hasDepth: false,
    hasExtraImages: false,
    hasSoundClip: false,
    hasEditHistory: false,
    isAnimated: false,
    isSpatial: false,
    isSpherical: isPhotoSphere(xmp),
    embeddedVideoBytes: 0,
    ...properties,
    hasLivePhotoIdentifier: await hasLivePhotoIdentifier(exif),
    metadata: {
      ...exifMetadata,
      capturedAt: exifMetadata.capturedAt ?? getXmpCaptureTime(xmp),
      location: exifMetadata.location ?? getXmpLocation(xmp),
    },
  };
}

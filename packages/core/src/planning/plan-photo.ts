import type {
  ByteSource,
  CaptureMetadata,
  EncoderCapabilities,
  ImageInfo,
  LosslessPngPlan,
  PhotoFormat,
  PhotoPlan,
  Preset,
} from '@pare/contracts';
import { buildExifBlock, isSameCaptureTime, isSameLocation } from '@pare/formats';

import { canKeepGainMap } from './photo-rules';
import { planPhotoSize } from './plan-size';

interface PhotoSource {
  file: ByteSource;
  info: ImageInfo;
  metadata: CaptureMetadata;
  hasTransparency: boolean;
}

function canKeepColorProfile(
  { colorProfile }: ImageInfo,
  format: PhotoFormat,
  capabilities: EncoderCapabilities,
): boolean {
  if (colorProfile === 'gray' || colorProfile === 'cmyk') {
    return false;
  }
  return colorProfile === 'srgb' || capabilities.colorProfileFormats.includes(format);
}

export async function planPhoto(
  { file, info, metadata, hasTransparency }: PhotoSource,
  preset: Preset,
  capabilities: EncoderCapabilities,
): Promise<PhotoPlan> {
  const format = preset.photoFormat;
  const displaySize = planPhotoSize(info.displaySize, preset.maxLongEdge);
  const keepColorProfile = canKeepColorProfile(info, format, capabilities);
  const isSrgb = !keepColorProfile || info.colorProfile === 'srgb';
  return {
    type: 'photo',
    source: info,
    format,
    displaySize,
    quality: preset.photoQuality,
    keepGainMap: info.hasGainMap && canKeepGainMap(format, capabilities),
    keepAlpha: hasTransparency,
    keepColorProfile,
    metadata,
    exif: await buildExifBlock(file, info, { metadata, displaySize, isSrgb }),
  };
}

export async function planLosslessPng({
  file,
  info,
  metadata,
}: PhotoSource): Promise<LosslessPngPlan> {
  const isFileCurrent =
    isSameCaptureTime(metadata.capturedAt, info.metadata.capturedAt) &&
    isSameLocation(metadata.location, info.metadata.location);
  const exif = isFileCurrent
    ? null
    : await buildExifBlock(file, info, {
        metadata,
        displaySize: info.displaySize,
        isSrgb: info.colorProfile === 'srgb',
        orientation: info.orientation,
      });
  return { type: 'png', source: info, metadata, exif };
}

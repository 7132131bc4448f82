import {
  BYTES_PER_MB,
  type EncoderCapabilities,
  type ImageInfo,
  type MediaKind,
  type PhotoFormat,
  type Preset,
} from '@pare/contracts';

export function isLosslessPng(kind: MediaKind, preset: Preset): boolean {
  return kind === 'png' && preset.pngLossless;
}

export function canKeepGainMap(format: PhotoFormat, capabilities: EncoderCapabilities): boolean {
  return format === 'heic' && capabilities.heicKeepsGainMap;
}

export function canKeepAlpha(format: PhotoFormat, capabilities: EncoderCapabilities): boolean {
  return format === 'heic' && capabilities.heicKeepsAlpha;
}

export function getStillBytes(info: ImageInfo): number {
  return info.bytes - info.embeddedVideoBytes;
}

/** A percentage is of the still alone: a share of a whole Live Photo can exceed its still. */
export function getPhotoTargetBytes(stillBytes: number, preset: Preset): number | null {
  if (!preset.targetCoversPhotos) {
    return null;
  }
  if (preset.targetMode === 'percent') {
    return Math.round((stillBytes * preset.targetValue) / 100);
  }
  return preset.targetMode === 'mb' ? Math.round(preset.targetValue * BYTES_PER_MB) : null;
}

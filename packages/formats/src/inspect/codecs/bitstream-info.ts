import type { PixelSize, VideoColor } from '@pare/contracts';

/** How the ITU-T T.35 message with SMPTE ST 2094-40 metadata begins, in every codec. */
export const HDR10_PLUS_SIGNATURE = '\xb5\0\x3c\0\x01\x04';

/** What a codec's own headers state. A property that they leave open is absent. */
export interface BitstreamInfo {
  /** After the codec's cropping. */
  size?: PixelSize;
  bitDepth?: number;
  pixelAspectRatio?: number;
  color?: VideoColor;
  hasAlphaLayer?: boolean;
  hasHdr10Plus?: boolean;
}

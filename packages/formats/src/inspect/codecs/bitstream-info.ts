import type { PixelSize, VideoColor } from '@pare/contracts';

/** What a codec's own headers state. A property that they leave open is absent. */
export interface BitstreamInfo {
  /** After the codec's cropping. */
  size?: PixelSize;
  bitDepth?: number;
  pixelAspectRatio?: number;
  color?: VideoColor;
  hasAlphaLayer?: boolean;
}

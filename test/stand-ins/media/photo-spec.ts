import type { HdrTransfer, PixelSize } from '@pare/contracts';

export interface PhotoSpec {
  contentId: number;
  bytes: number;
  displaySize: PixelSize;
  /** From the TIFF header on. */
  exif: Uint8Array;
  hasGainMap: boolean;
  /** JPEG ignores this field and those after it. */
  isTransparent: boolean;
  hdrTransfer?: HdrTransfer | null;
  hasDepth?: boolean;
}

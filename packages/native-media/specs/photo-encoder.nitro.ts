import type { HybridObject } from 'react-native-nitro-modules';
import type { CancellationToken } from './cancellation-token.nitro';

export type OutputFormat = 'heic' | 'jpeg';

export interface PhotoSupport {
  encodesHeic: boolean;
  /** Such as `image/jpeg`, `image/heic` and `image/bmp`. */
  decoderMimeTypes: string[];
}

export interface PhotoRequest {
  sourceUri: string;
  /** An absolute path. */
  outputPath: string;
  format: OutputFormat;
  /** Upright. When iOS scales a photo with its gain map, the short edge may be off by a pixel. */
  width: number;
  height: number;
  /** 0 to 1 on the platform encoder's own scale. */
  quality: number;
  /** HEIC on iOS only. */
  keepGainMap: boolean;
  /** HEIC on iOS only. */
  keepAlpha: boolean;
  /** `false` converts to sRGB. Android can keep a profile only in JPEG. */
  keepColorProfile: boolean;
}

/** An `exif` argument is a whole buffer that starts with the TIFF header and says orientation 1. */
export interface PhotoEncoder extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  getSupport(): Promise<PhotoSupport>;
  /**
   * Writes upright pixels, except with `keepGainMap`, which keeps the source's orientation tag.
   * Rejects with `cancelled`, `interrupted`, `file-missing`, `not-enough-space`, `decode-failed`,
   * `encode-failed` or, past the memory or Android's texture size, `photo-too-large`, and then
   * leaves no file.
   */
  encodePhoto(request: PhotoRequest, exif: ArrayBuffer, token: CancellationToken): Promise<void>;
  /**
   * Replaces the Exif and XMP segments of the JPEG at an absolute path with `exif`, atomically and
   * without decoding it. Its pixels must be upright.
   */
  replaceJpegExif(path: string, exif: ArrayBuffer): Promise<void>;
}

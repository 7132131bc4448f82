import { createCorruptError } from '../binary/format-errors';

export const JPEG_MARKER = { app0: 0xe0, app1: 0xe1, app2: 0xe2, startOfScan: 0xda } as const;
export const JPEG_SIGNATURE = '\xff\xd8\xff';
export const EXIF_SIGNATURE = 'Exif\0';
export const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
export const EXTENDED_XMP_SIGNATURE = 'http://ns.adobe.com/xmp/extension/\0';
export const MARKER_BYTES = 2;
export const SEGMENT_HEADER_BYTES = 4;

export interface JpegSegment {
  marker: number;
  start: number;
  bodyStart: number;
  end: number;
}

function hasLengthField(marker: number): boolean {
  const isStandalone = marker >= 0xd0 && marker <= 0xd9;
  return marker >= 0xc0 && marker !== 0xff && !isStandalone;
}

/**
 * Finds the first segment header from `offset` on, skipping fill and stray bytes as decoders do.
 * The segment's body may extend past `bytes`.
 */
export function findNextSegment(bytes: Uint8Array, offset: number): JpegSegment | null {
  let start = bytes.indexOf(0xff, offset);
  while (start >= 0 && start + SEGMENT_HEADER_BYTES <= bytes.length) {
    const marker = bytes[start + 1];
    if (hasLengthField(marker)) {
      const length = bytes[start + 2] * 256 + bytes[start + 3];
      if (length < 2) throw createCorruptError(`A JPEG segment has length ${length}`);
      const bodyStart = start + SEGMENT_HEADER_BYTES;
      return { marker, start, bodyStart, end: start + MARKER_BYTES + length };
    }
    start = bytes.indexOf(0xff, start + 1);
  }
  return null;
}

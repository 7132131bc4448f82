import {
  buildBox,
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from './bytes';
import { buildTiff } from './tiff';

export const EMBEDDED_VIDEO = joinBytes(
  buildBox('ftyp', 'mp42'),
  buildBox('mdat', createPadding(500, 7)),
);

export function buildSegment(marker: number, ...parts: BytePart[]) {
  const body = joinBytes(parts);
  return joinBytes(encodeInt8(0xff, marker), encodeInt16(body.length + 2), body);
}

export function buildExifSegment(block: BytePart) {
  return buildSegment(0xe1, 'Exif\0\0', block);
}

export function buildXmpSegment(xmp: string) {
  return buildSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', xmp);
}

/** A structurally valid JPEG whose image data is filler. */
export function buildJpeg(
  segments: BytePart = [],
  { width = 40, height = 30, dataBytes = 200 } = {},
) {
  const frame = buildSegment(
    0xc0,
    encodeInt8(8),
    encodeInt16(height, width),
    encodeInt8(3),
    createPadding(9),
  );
  const scan = [buildSegment(0xda, createPadding(10)), createPadding(dataBytes, 0x55)];
  return joinBytes('\xff\xd8', segments, frame, scan, '\xff\xd9');
}

export function buildMultiPictureJpeg(second: Uint8Array, { offsetError = 0, type = 0 } = {}) {
  const indexOffset = 10;
  function buildPrimary(length: number) {
    const secondOffset = length - indexOffset + offsetError;
    const entries = encodeInt32(type, length, 0, 0, type, second.length, secondOffset, 0);
    return buildJpeg(buildSegment(0xe2, 'MPF\0', buildTiff({ 0xb002: entries })));
  }
  return joinBytes(buildPrimary(buildPrimary(0).length), second);
}

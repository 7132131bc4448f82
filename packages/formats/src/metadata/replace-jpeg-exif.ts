import { PareError } from '@pare/contracts';
import { concatBytes, encodeLatin1, hasSignature } from '../binary/bytes';
import { createCorruptError, createTruncatedError } from '../binary/format-errors';
import {
  EXIF_SIGNATURE,
  EXTENDED_XMP_SIGNATURE,
  findNextSegment,
  JPEG_MARKER,
  JPEG_SIGNATURE,
  type JpegSegment,
  MARKER_BYTES,
  XMP_SIGNATURE,
} from '../containers/jpeg-segments';
import { MAX_EXIF_BLOCK_BYTES } from './exif-serializer';

const REPLACED_SIGNATURES = [EXIF_SIGNATURE, XMP_SIGNATURE, EXTENDED_XMP_SIGNATURE];

function createExifSegment(exif: Uint8Array): Uint8Array {
  if (exif.length > MAX_EXIF_BLOCK_BYTES) {
    throw new PareError('unexpected', `exif exceeds ${MAX_EXIF_BLOCK_BYTES} bytes`);
  }
  const identifier = encodeLatin1(`${EXIF_SIGNATURE}\0`);
  const length = 2 + identifier.length + exif.length;
  const header = Uint8Array.of(0xff, JPEG_MARKER.app1, length >> 8, length & 0xff);
  return concatBytes([header, identifier, exif]);
}

function isReplaced(jpegBytes: Uint8Array, { marker, bodyStart }: JpegSegment): boolean {
  return (
    marker === JPEG_MARKER.app1 &&
    REPLACED_SIGNATURES.some((signature) => hasSignature(jpegBytes, signature, bodyStart))
  );
}

/**
 * Returns an encoder's JPEG with `exif` as its only Exif block. XMP is removed too, because an
 * encoder that copies it announces a video or a gain map that the copy does not have.
 */
export function replaceJpegExif(jpegBytes: Uint8Array, exif: Uint8Array): Uint8Array {
  if (!hasSignature(jpegBytes, JPEG_SIGNATURE)) throw createCorruptError('jpegBytes is not a JPEG');
  const jfifSegments: Uint8Array[] = [];
  const otherSegments: Uint8Array[] = [];
  let segment = findNextSegment(jpegBytes, MARKER_BYTES);
  while (segment && segment.marker !== JPEG_MARKER.startOfScan) {
    const bytes = jpegBytes.subarray(segment.start, segment.end);
    if (segment.marker === JPEG_MARKER.app0) jfifSegments.push(bytes);
    else if (!isReplaced(jpegBytes, segment)) otherSegments.push(bytes);
    segment = findNextSegment(jpegBytes, segment.end);
  }
  if (!segment) throw createTruncatedError('jpegBytes ends before its image data');
  return concatBytes([
    jpegBytes.subarray(0, MARKER_BYTES),
    ...jfifSegments,
    createExifSegment(exif),
    ...otherSegments,
    jpegBytes.subarray(segment.start),
  ]);
}

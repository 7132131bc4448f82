import type { ByteSource, PixelSize } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { readExactly } from '../../binary/byte-source';
import { concatBytes, hasSignature } from '../../binary/bytes';
import { createCorruptError, createTruncatedError } from '../../binary/format-errors';
import {
  EXTENDED_XMP_SIGNATURE,
  findNextSegment,
  JPEG_MARKER,
  type JpegSegment,
  MARKER_BYTES,
  SEGMENT_HEADER_BYTES,
  XMP_SIGNATURE,
} from '../../containers/jpeg-segments';
import { decodeXmp } from '../../metadata/xmp';

const MAX_SEGMENT_COUNT = 4096;
const MAX_STRAY_BYTES = 64 * 1024;
/** Extended XMP and ICC profiles span many segments, of which the first say all that is needed. */
const MAX_SEGMENTS_PER_SIGNATURE = 2;
const MAX_SIGNATURE_BYTES = 40;
/** A GUID, the packet's length and the part's offset. */
const EXTENDED_XMP_PREFIX_BYTES = 40;
/** Huffman tables, a reserved code and arithmetic conditioning. */
const NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];

interface JpegFrame {
  bitDepth: number;
  size: PixelSize;
  componentCount: number;
}

interface ApplicationSegment extends JpegSegment {
  bodyPrefix: Uint8Array;
}

export interface JpegHeader extends JpegFrame {
  /** Every segment up to the scan header, which is the last. */
  segments: JpegSegment[];
  applicationSegments: ApplicationSegment[];
  /** Where the entropy-coded data begins. */
  scanOffset: number;
}

interface SegmentPayload {
  offset: number;
  bytes: Uint8Array;
}

function isFrameMarker(marker: number): boolean {
  return marker >= 0xc0 && marker <= 0xcf && !NON_FRAME_MARKERS.includes(marker);
}

function parseFrame(body: Uint8Array): JpegFrame {
  const reader = new ByteReader(body);
  const bitDepth = reader.readUint8();
  const height = reader.readUint16();
  const width = reader.readUint16();
  return { bitDepth, size: { width, height }, componentCount: reader.readUint8() };
}

async function readSegmentHeader(source: ByteSource, offset: number): Promise<JpegSegment> {
  const segment =
    findNextSegment(await source.read(offset, SEGMENT_HEADER_BYTES), 0) ??
    findNextSegment(await source.read(offset, MAX_STRAY_BYTES), 0);
  if (segment) {
    const { marker, start, bodyStart, end } = segment;
    return { marker, start: offset + start, bodyStart: offset + bodyStart, end: offset + end };
  }
  throw offset + SEGMENT_HEADER_BYTES > source.size
    ? createTruncatedError('The file ends before its JPEG image data')
    : createCorruptError(`No JPEG marker follows offset ${offset}`);
}

/** Walks the segments of the JPEG image that begins at `imageOffset`, up to its first scan. */
export async function readJpegHeader(source: ByteSource, imageOffset: number): Promise<JpegHeader> {
  const segments: JpegSegment[] = [];
  const applicationSegments: ApplicationSegment[] = [];
  let frame: JpegFrame | null = null;
  let offset = imageOffset + MARKER_BYTES;
  for (let index = 0; index < MAX_SEGMENT_COUNT; index++) {
    const segment = await readSegmentHeader(source, offset);
    const { marker, bodyStart, end } = segment;
    segments.push(segment);
    if (marker === JPEG_MARKER.startOfScan) {
      if (!frame) throw createCorruptError('The JPEG frame header is missing');
      return { ...frame, segments, applicationSegments, scanOffset: end };
    }
    if (isFrameMarker(marker)) {
      frame = parseFrame(await readExactly(source, bodyStart, end - bodyStart));
    } else if (marker === JPEG_MARKER.app1 || marker === JPEG_MARKER.app2) {
      const prefix = await source.read(bodyStart, Math.min(end - bodyStart, MAX_SIGNATURE_BYTES));
      // A view would keep the whole read buffer in memory.
      applicationSegments.push({ ...segment, bodyPrefix: new Uint8Array(prefix) });
    }
    offset = end;
  }
  throw createCorruptError(`The JPEG header has more than ${MAX_SEGMENT_COUNT} segments`);
}

export function filterSegments(header: JpegHeader, signature: string): JpegSegment[] {
  return header.applicationSegments.filter(({ bodyPrefix }) => hasSignature(bodyPrefix, signature));
}

/** Reads what follows `signature` in the first segments that begin with it. */
export async function readSegmentPayloads(
  source: ByteSource,
  header: JpegHeader,
  signature: string,
): Promise<SegmentPayload[]> {
  const segments = filterSegments(header, signature);
  const payloads: SegmentPayload[] = [];
  for (const { bodyStart, end } of segments.slice(0, MAX_SEGMENTS_PER_SIGNATURE)) {
    const offset = bodyStart + signature.length;
    payloads.push({ offset, bytes: await source.read(offset, end - offset) });
  }
  return payloads;
}

/** Returns the standard packet, followed by the start of the extended one. */
export async function readJpegXmp(source: ByteSource, header: JpegHeader): Promise<string> {
  const standard = await readSegmentPayloads(source, header, XMP_SIGNATURE);
  const extended = await readSegmentPayloads(source, header, EXTENDED_XMP_SIGNATURE);
  return decodeXmp(
    concatBytes([
      ...standard.map(({ bytes }) => bytes),
      ...extended.map(({ bytes }) => bytes.subarray(EXTENDED_XMP_PREFIX_BYTES)),
    ]),
  );
}

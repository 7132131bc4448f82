import type { ByteSource } from '@pare/contracts';
import { findSignature } from '../../binary/byte-source';
import { concatBytes, hasSignature } from '../../binary/bytes';
import { createTruncatedError } from '../../binary/format-errors';
import {
  EXIF_SIGNATURE,
  EXTENDED_XMP_SIGNATURE,
  MARKER_BYTES,
} from '../../containers/jpeg-segments';
import { parseExifBlock } from '../../metadata/exif-reader';
import { readSamsungTrailer } from '../samsung-trailer';
import { type ColorModel, getImageColor } from './image-color';
import { findAppendedImages } from './jpeg-appended-images';
import {
  filterSegments,
  type JpegHeader,
  readJpegHeader,
  readJpegXmp,
  readSegmentPayloads,
} from './jpeg-header';
import { findDeclaredVideo, findUndeclaredVideo, isVideoAnnounced } from './motion-photo';
import { exceedsPixelLimit, type ParsedImage } from './parsed-image';
import { getSamsungContentFlags } from './samsung-content';

const END_OF_IMAGE = '\xff\xd9';
const ICC_SIGNATURE = 'ICC_PROFILE\0';
const ICC_SEQUENCE_BYTES = 2;
const COLOR_MODELS: Record<number, ColorModel | undefined> = { 1: 'gray', 4: 'cmyk' };
/** The namespaces of GDepth and Dynamic Depth, Xiaomi's element, and a container item. */
const DEPTH_XMP_PATTERN = /depthmap|:Semantic(=["']|>)Depth/i;
const SOUND_XMP_PATTERN = /:Mime(=["']|>)audio\//;
const SOUND_FILE_SIGNATURES = ['WAVEfmt ', '#!AMR'];

async function endsWithEndMarker(source: ByteSource): Promise<boolean> {
  return hasSignature(await source.read(source.size - MARKER_BYTES, MARKER_BYTES), END_OF_IMAGE);
}

/** JPEG states no length for its image data, so this reads through it. */
async function findImageEnd(source: ByteSource, scanOffset: number): Promise<number | null> {
  const markerOffset = await findSignature(source, END_OF_IMAGE, scanOffset);
  return markerOffset === null ? null : markerOffset + MARKER_BYTES;
}

/** An attachment's base64 data can lie anywhere in megabytes of extended XMP, which is not read. */
function hasXmpAttachment(header: JpegHeader, xmp: string, prefix: string): boolean {
  const isExtended = filterSegments(header, EXTENDED_XMP_SIGNATURE).length > 0;
  return xmp.includes(isExtended ? `${prefix}:` : `${prefix}:Data`);
}

/** XMP outlives what it announces, so an appended item counts only if data follows the image. */
async function hasTrailer(source: ByteSource, header: JpegHeader): Promise<boolean> {
  const imageEnd = await findImageEnd(source, header.scanOffset);
  return imageEnd !== null && imageEnd < source.size;
}

async function hasUndeclaredSound(source: ByteSource, trailerOffset: number): Promise<boolean> {
  for (const signature of SOUND_FILE_SIGNATURES) {
    if ((await findSignature(source, signature, trailerOffset)) !== null) return true;
  }
  return false;
}

async function readAppendedContent(
  source: ByteSource,
  header: JpegHeader,
  xmp: string,
): Promise<Partial<ParsedImage>> {
  const samsungBlocks = await readSamsungTrailer(source);
  let video = await findDeclaredVideo(source, xmp, samsungBlocks);
  const imagesEnd = Math.min(
    video?.offset ?? source.size,
    ...samsungBlocks.map(({ offset }) => offset),
  );
  const images = await findAppendedImages(source, header, xmp, imagesEnd);
  const roles = images.map(({ role }) => role);
  // Cardboard Camera and VR180 keep the right eye's panorama in the XMP.
  const isSpatial =
    roles.includes('stereo-view') ||
    (hasXmpAttachment(header, xmp, 'GImage') && xmp.includes('GPano:'));

  // A trailer that is located from the end of the file proves that the file has its end.
  const isComplete = imagesEnd < source.size || (await endsWithEndMarker(source));
  let hasTrailerSound = false;
  if (!video && !isSpatial && (!isComplete || isVideoAnnounced(xmp))) {
    const lastScanOffset = Math.max(...[header, ...images].map(({ scanOffset }) => scanOffset));
    const trailerOffset = await findImageEnd(source, lastScanOffset);
    if (trailerOffset !== null) {
      video = await findUndeclaredVideo(source, trailerOffset);
      hasTrailerSound = !video && (await hasUndeclaredSound(source, trailerOffset));
    } else if (!isComplete) {
      throw createTruncatedError('The file ends inside its JPEG image data');
    }
  }
  return {
    isSpatial,
    hasGainMap: roles.includes('gain-map'),
    hasExtraImages: roles.includes('extra-view'),
    hasDepth:
      roles.includes('depth') ||
      hasXmpAttachment(header, xmp, 'GDepth') ||
      (DEPTH_XMP_PATTERN.test(xmp) && (await hasTrailer(source, header))),
    hasSoundClip:
      hasTrailerSound ||
      hasXmpAttachment(header, xmp, 'GAudio') ||
      (SOUND_XMP_PATTERN.test(xmp) && (await hasTrailer(source, header))),
    embeddedVideoBytes: video?.length ?? 0,
    ...getSamsungContentFlags(samsungBlocks),
  };
}

export async function parseJpeg(source: ByteSource): Promise<ParsedImage> {
  const header = await readJpegHeader(source, 0);
  const exifParts = await readSegmentPayloads(source, header, EXIF_SIGNATURE);
  const iccParts = await readSegmentPayloads(source, header, ICC_SIGNATURE);
  const xmp = await readJpegXmp(source, header);
  return {
    storedSize: header.size,
    bitDepth: header.bitDepth,
    ...getImageColor({
      model: COLOR_MODELS[header.componentCount] ?? 'rgb',
      iccProfile: concatBytes(iccParts.map(({ bytes }) => bytes.subarray(ICC_SEQUENCE_BYTES))),
    }),
    // A padding byte follows the signature. An oversized block continues in a second segment.
    exif: await parseExifBlock(concatBytes(exifParts.map(({ bytes }) => bytes.subarray(1)))),
    xmp,
    ...(exceedsPixelLimit(header.size) ? {} : await readAppendedContent(source, header, xmp)),
  };
}

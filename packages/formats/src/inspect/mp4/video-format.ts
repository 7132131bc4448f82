import type { ByteSource, PixelSize, VideoColor, VideoInfo } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { decodeLatin1, hasSignature } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import { type Box, filterBoxes, findBoxBody, FULL_BOX_PREFIX_BYTES } from '../../containers/boxes';
import type { BitstreamInfo } from '../codecs/bitstream-info';
import { parseConfigBoxes, SAMPLE_HEADER_BYTES } from '../codecs/parse-bitstream';
import {
  findContainerColor,
  getHdrTransfer,
  isSpecifiedCodePoint,
  mergeColors,
  HDR_TRANSFER_CODES,
} from '../color';
import {
  applyCleanAperture,
  getUprightAperture,
  getVideoDisplaySize,
  toAspectRatio,
} from '../geometry';
import type { MeasuredTrack } from './measure-tracks';
import { parseVideoSampleEntry, type VideoSampleEntry } from './video-sample-entry';

export const DOLBY_VISION_BOX_TYPES = ['dvcC', 'dvvC', 'dvwC'];
/** What a decoder without Dolby Vision makes of the base layer. The other values are HDR10. */
const BASE_LAYER = { incompatible: 0, sdr: 2, hlg: 4 };
const BT_2020 = 9;
const IPT_MATRIX = 15;
const BITS_PER_PIXEL_WITH_ALPHA = 32;
const SPHERICAL_UUID = '\xff\xcc\x82\x63\xf8\x55\x4a\x93\x88\x14\x58\x7a\x02\x52\x1f\xdd';
const MAX_SPHERICAL_XML_BYTES = 16 * 1024;
const STEREO_XML_PATTERN = /StereoMode>\s*(top-bottom|left-right)/;

export type VideoFormat = Pick<
  VideoInfo,
  | 'codec'
  | 'displaySize'
  | 'cleanAperture'
  | 'bitDepth'
  | 'color'
  | 'hdrTransfer'
  | 'hasDolbyVision'
  | 'hasHdr10Plus'
  | 'hasLogTransfer'
  | 'hasAlphaChannel'
  | 'isSpatial'
  | 'isSpherical'
>;

function findDolbyVisionBaseLayer(boxes: Box[]): number | null {
  const config = boxes.find(({ type }) => DOLBY_VISION_BOX_TYPES.includes(type));
  return config ? config.body[4] >> 4 : null;
}

function applyDolbyVisionColor(color: VideoColor, baseLayer: number | null): VideoColor {
  // Such a base layer decodes without an error, but in wrong colours, whatever its tags say.
  if (baseLayer === BASE_LAYER.incompatible) {
    return { ...color, primaries: BT_2020, transfer: HDR_TRANSFER_CODES.pq, matrix: IPT_MATRIX };
  }
  if (baseLayer === null || baseLayer === BASE_LAYER.sdr || isSpecifiedCodePoint(color.transfer))
    return color;
  const transfer = baseLayer === BASE_LAYER.hlg ? HDR_TRANSFER_CODES.hlg : HDR_TRANSFER_CODES.pq;
  return { ...color, primaries: BT_2020, transfer, matrix: BT_2020 };
}

function parsePixelAspectBox(body: Uint8Array): number | null {
  const reader = new ByteReader(body);
  return toAspectRatio(reader.readUint32(), reader.readUint32());
}

/** Older files state non-square pixels only as a track that is wider than its pictures. */
function getTrackAspectRatio(presentationSize: PixelSize, entrySize: PixelSize): number | null {
  return presentationSize.height === entrySize.height
    ? toAspectRatio(presentationSize.width, entrySize.width)
    : null;
}

function getDisplaySize(
  track: MeasuredTrack,
  entry: VideoSampleEntry,
  bitstream: BitstreamInfo,
): PixelSize {
  const cleanAperture = findBoxBody(entry.boxes, 'clap');
  const pixelAspectRatio =
    parseOptional(findBoxBody(entry.boxes, 'pasp'), parsePixelAspectBox) ??
    bitstream.pixelAspectRatio ??
    (cleanAperture ? null : getTrackAspectRatio(track.presentationSize, entry.size));
  const croppedSize = applyCleanAperture(bitstream.size ?? entry.size, cleanAperture);
  return getVideoDisplaySize(croppedSize, pixelAspectRatio ?? 1, track.rotation);
}

/** Version 1 of Google's spherical video metadata. Version 2 has the `sv3d` and `st3d` boxes. */
function findSphericalXml(track: MeasuredTrack): string | null {
  const box = filterBoxes(track.boxes, 'uuid').find(({ body }) =>
    hasSignature(body, SPHERICAL_UUID),
  );
  return box ? decodeLatin1(box.body.subarray(0, MAX_SPHERICAL_XML_BYTES)) : null;
}

export async function readVideoFormat(
  source: ByteSource,
  track: MeasuredTrack,
): Promise<VideoFormat> {
  const entry = parseVideoSampleEntry(track.sampleEntry);
  const { boxes, codec } = entry;
  const hasBox = (type: string): boolean => findBoxBody(boxes, type) !== undefined;
  const firstSample = await source.read(track.dataRange.start, SAMPLE_HEADER_BYTES);
  const bitstream = parseConfigBoxes(boxes, firstSample);
  const baseLayer = findDolbyVisionBaseLayer(boxes);
  const taggedColor = mergeColors(findContainerColor(boxes), bitstream.color ?? null);
  const color = applyDolbyVisionColor(taggedColor, baseLayer);
  const hasAlphaLayer = hasBox('almo') || bitstream.hasAlphaLayer === true;
  const canHaveAlphaPlane = codec === 'prores' || codec === 'other';
  const stereoMode = findBoxBody(boxes, 'st3d')?.[FULL_BOX_PREFIX_BYTES] ?? 0;
  const sphericalXml = findSphericalXml(track);
  const hasPackedViews = stereoMode !== 0 || STEREO_XML_PATTERN.test(sphericalXml ?? '');
  const storedSize = bitstream.size ?? entry.size;
  return {
    codec,
    displaySize: getDisplaySize(track, entry, bitstream),
    cleanAperture: getUprightAperture(storedSize, findBoxBody(boxes, 'clap'), track.rotation),
    bitDepth: bitstream.bitDepth ?? (codec === 'prores' ? 10 : 8),
    color,
    hdrTransfer: getHdrTransfer(color.transfer),
    hasDolbyVision: baseLayer !== null,
    hasHdr10Plus: bitstream.hasHdr10Plus === true,
    hasLogTransfer: hasBox('logs'),
    hasAlphaChannel:
      hasAlphaLayer || (canHaveAlphaPlane && entry.bitsPerPixel === BITS_PER_PIXEL_WITH_ALPHA),
    // The second layer of layered HEVC is either the other eye's view or an alpha channel.
    isSpatial: hasBox('vexu') || (hasBox('lhvC') && !hasAlphaLayer) || hasPackedViews,
    isSpherical: hasBox('sv3d') || sphericalXml !== null,
  };
}

import type { SourceVideoCodec, VideoColor, VideoInfo } from '@pare/contracts';
import { parseCodecPrivate } from '../codecs/parse-bitstream';
import { getHdrTransfer, mergeColors, UNSPECIFIED } from '../color';
import { getVideoDisplaySize, roundToRotation, toAspectRatio } from '../geometry';
import { DOLBY_VISION_BOX_TYPES, type VideoFormat } from '../mp4/video-format';
import {
  type EbmlElement,
  findBody,
  findFloat,
  findInteger,
  findString,
  parseEach,
  parseElements,
} from './ebml';
import { ELEMENT_ID } from './element-ids';

const CODECS = new Map<string, SourceVideoCodec>([
  ['V_VP8', 'vp8'],
  ['V_VP9', 'vp9'],
  ['V_AV1', 'av1'],
  ['V_MPEG4/ISO/AVC', 'h264'],
  ['V_MPEGH/ISO/HEVC', 'hevc'],
  ['V_MPEG4/ISO/ASP', 'mpeg4'],
]);
const FULL_RANGE = 2;
/** VP9 has no metadata of its own, so HDR10+ travels in ITU-T T.35 block additions. */
const T35_ADDITION_TYPE = 4;

type Geometry = Pick<VideoInfo, 'displaySize' | 'rotation'>;

function parseGeometry(video: EbmlElement[]): Geometry {
  const getPixels = (id: number): number => findInteger(video, id) ?? 0;
  const croppedColumns = getPixels(ELEMENT_ID.cropLeft) + getPixels(ELEMENT_ID.cropRight);
  const croppedRows = getPixels(ELEMENT_ID.cropTop) + getPixels(ELEMENT_ID.cropBottom);
  const width = getPixels(ELEMENT_ID.pixelWidth) - croppedColumns;
  const height = getPixels(ELEMENT_ID.pixelHeight) - croppedRows;
  const pixelAspectRatio = toAspectRatio(
    getPixels(ELEMENT_ID.displayWidth) * height,
    getPixels(ELEMENT_ID.displayHeight) * width,
  );
  const projection = parseElements(findBody(video, ELEMENT_ID.projection));
  const anticlockwiseDegrees = findFloat(projection, ELEMENT_ID.projectionRoll) ?? 0;
  const rotation = roundToRotation(-anticlockwiseDegrees);
  return {
    displaySize: getVideoDisplaySize({ width, height }, pixelAspectRatio ?? 1, rotation),
    rotation,
  };
}

function parseColor(color: EbmlElement[]): VideoColor {
  return {
    primaries: findInteger(color, ELEMENT_ID.primaries) ?? UNSPECIFIED,
    transfer: findInteger(color, ELEMENT_ID.transferCharacteristics) ?? UNSPECIFIED,
    matrix: findInteger(color, ELEMENT_ID.matrixCoefficients) ?? UNSPECIFIED,
    isFullRange: findInteger(color, ELEMENT_ID.range) === FULL_RANGE,
  };
}

export function parseWebmVideoFormat(
  entry: EbmlElement[],
  firstFrame: Uint8Array,
): VideoFormat & Geometry {
  const video = parseElements(findBody(entry, ELEMENT_ID.video));
  const codec = CODECS.get(findString(entry, ELEMENT_ID.codecId)) ?? 'other';
  const bitstream = parseCodecPrivate(codec, findBody(entry, ELEMENT_ID.codecPrivate), firstFrame);
  const containerColor = parseColor(parseElements(findBody(video, ELEMENT_ID.color)));
  const color = mergeColors(containerColor, bitstream.color ?? null);
  const additions = parseEach(entry, ELEMENT_ID.blockAdditionMapping);
  const projection = parseElements(findBody(video, ELEMENT_ID.projection));
  return {
    codec,
    ...parseGeometry(video),
    cleanAperture: null,
    bitDepth: bitstream.bitDepth ?? 8,
    color,
    hdrTransfer: getHdrTransfer(color.transfer),
    hasDolbyVision: additions.some((mapping) =>
      DOLBY_VISION_BOX_TYPES.includes(findString(mapping, ELEMENT_ID.blockAdditionType)),
    ),
    hasHdr10Plus:
      bitstream.hasHdr10Plus === true ||
      additions.some(
        (mapping) => findInteger(mapping, ELEMENT_ID.blockAdditionType) === T35_ADDITION_TYPE,
      ),
    hasLogTransfer: false,
    hasAlphaChannel: Boolean(findInteger(video, ELEMENT_ID.alphaMode)),
    isSpatial: Boolean(findInteger(video, ELEMENT_ID.stereoMode)),
    isSpherical: Boolean(findInteger(projection, ELEMENT_ID.projectionType)),
  };
}

import type { PixelSize, VideoColor } from '@pare/contracts';
import type { BitReader } from '../../binary/bit-reader';
import { UNSPECIFIED_COLOR } from '../color';
import { toAspectRatio } from '../geometry';
import type { BitstreamInfo } from './bitstream-info';

export const CHROMA_FORMAT = { yuv420: 1, yuv422: 2, yuv444: 3 } as const;

const EXTENDED_ASPECT_RATIO = 255;
/** Indexed by `aspect_ratio_idc` minus 1. */
// prettier-ignore
const PIXEL_ASPECT_RATIOS = [
  1, 12 / 11, 10 / 11, 16 / 11, 40 / 33, 24 / 11, 20 / 11, 32 / 11,
  80 / 33, 18 / 11, 15 / 11, 64 / 33, 160 / 99, 4 / 3, 3 / 2, 2,
];

/** Reads the cropping window of H.264 and HEVC, whose offsets count chroma samples. */
export function readCroppedSize(
  reader: BitReader,
  codedSize: PixelSize,
  chromaFormat: number,
  fieldCount = 1,
): PixelSize {
  if (!reader.readFlag()) return codedSize;
  const isHalfHeight = chromaFormat === CHROMA_FORMAT.yuv420;
  const isHalfWidth = isHalfHeight || chromaFormat === CHROMA_FORMAT.yuv422;
  const columnCount = reader.readExpGolomb() + reader.readExpGolomb();
  const rowCount = reader.readExpGolomb() + reader.readExpGolomb();
  return {
    width: codedSize.width - columnCount * (isHalfWidth ? 2 : 1),
    height: codedSize.height - rowCount * (isHalfHeight ? 2 : 1) * fieldCount,
  };
}

function readPixelAspectRatio(reader: BitReader): number | undefined {
  const code = reader.readBits(8);
  if (code !== EXTENDED_ASPECT_RATIO) return PIXEL_ASPECT_RATIOS[code - 1];
  return toAspectRatio(reader.readBits(16), reader.readBits(16)) ?? undefined;
}

/** Reads a presence flag and three code points, as H.264, HEVC and AV1 all store them. */
export function readColorDescription(reader: BitReader): VideoColor {
  if (!reader.readFlag()) return UNSPECIFIED_COLOR;
  return {
    ...UNSPECIFIED_COLOR,
    primaries: reader.readBits(8),
    transfer: reader.readBits(8),
    matrix: reader.readBits(8),
  };
}

/** Reads the start of the video usability information (VUI), which H.264 and HEVC share. */
export function readVui(reader: BitReader): BitstreamInfo {
  if (!reader.readFlag()) return {};
  const pixelAspectRatio = reader.readFlag() ? readPixelAspectRatio(reader) : undefined;
  if (reader.readFlag()) reader.skip(1); // overscan_appropriate_flag
  const hasSignalType = reader.readFlag();
  if (!hasSignalType) return { pixelAspectRatio };
  const isFullRange = reader.skip(3).readFlag();
  return { pixelAspectRatio, color: { ...readColorDescription(reader), isFullRange } };
}

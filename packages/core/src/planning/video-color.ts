import type { VideoColor, VideoInfo } from '@pare/contracts';
import { HDR_TRANSFER_CODES, isSpecifiedCodePoint } from '@pare/formats';

// ITU-T H.273 code points.
const BT709 = 1;
const BT601_PAL = 5;
const BT601 = 6;
const BT2020 = 9;

const ENCODABLE_MATRICES = [BT709, BT601_PAL, BT601, BT2020];
const MAX_STANDARD_DEFINITION_SHORT_EDGE = 576;

export function hasStandardColor(color: VideoColor): boolean {
  return ENCODABLE_MATRICES.includes(color.matrix);
}

function resolveCodePoint(codePoint: number, fallback: number): number {
  return isSpecifiedCodePoint(codePoint) ? codePoint : fallback;
}

/**
 * Keeps the source's tags and range. Players guess a missing tag from the picture size, so the copy
 * states the guess for its source: a smaller copy would otherwise be guessed differently.
 */
export function planVideoColor({ color, hdrTransfer, displaySize }: VideoInfo): VideoColor {
  const isStandardDefinition =
    Math.min(displaySize.width, displaySize.height) <= MAX_STANDARD_DEFINITION_SHORT_EDGE;
  const sdrMatrix = isStandardDefinition ? BT601 : BT709;
  const assumedMatrix = hdrTransfer ? BT2020 : sdrMatrix;
  return {
    primaries: resolveCodePoint(color.primaries, hdrTransfer ? BT2020 : BT709),
    transfer: hdrTransfer
      ? HDR_TRANSFER_CODES[hdrTransfer]
      : resolveCodePoint(color.transfer, BT709),
    matrix: hasStandardColor(color) ? color.matrix : assumedMatrix,
    isFullRange: color.isFullRange,
  };
}

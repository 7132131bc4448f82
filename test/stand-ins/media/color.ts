import type { HdrTransfer, VideoColor } from '@pare/contracts';
import { buildBox, encodeInt16 } from '../../file-builders/bytes';

const HDR_TRANSFER_CODES = { pq: 16, hlg: 18 };

export function getVideoColor(hdrTransfer: HdrTransfer | null): VideoColor {
  return hdrTransfer
    ? { primaries: 9, transfer: HDR_TRANSFER_CODES[hdrTransfer], matrix: 9, isFullRange: false }
    : { primaries: 1, transfer: 1, matrix: 1, isFullRange: false };
}

export function buildColorBox({ primaries, transfer, matrix, isFullRange }: VideoColor): Buffer {
  const rangeFlag = isFullRange ? 0x80 : 0;
  return buildBox('colr', 'nclx', encodeInt16(primaries, transfer, matrix), [rangeFlag]);
}

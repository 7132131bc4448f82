import type { HdrTransfer, VideoColor } from '@pare/contracts';
import { ByteReader } from '../binary/byte-reader';
import { hasSignature } from '../binary/bytes';
import { parseOptional } from '../binary/format-errors';
import { type Box, filterBoxes } from '../containers/boxes';

// ITU-T H.273 code points.
export const UNSPECIFIED = 2;
export const HDR_TRANSFER_CODES = { pq: 16, hlg: 18 } as const;
const RESERVED = 0;

export const UNSPECIFIED_COLOR: VideoColor = {
  primaries: UNSPECIFIED,
  transfer: UNSPECIFIED,
  matrix: UNSPECIFIED,
  isFullRange: false,
};

export function isSpecifiedCodePoint(codePoint: number): boolean {
  return codePoint !== UNSPECIFIED && codePoint !== RESERVED;
}

export function getHdrTransfer(transfer: number | undefined): HdrTransfer | null {
  if (transfer === HDR_TRANSFER_CODES.pq) return 'pq';
  return transfer === HDR_TRANSFER_CODES.hlg ? 'hlg' : null;
}

export function findColorBox(boxes: Box[], colorTypes: string[]): Uint8Array | undefined {
  return filterBoxes(boxes, 'colr')
    .find(({ body }) => colorTypes.some((colorType) => hasSignature(body, colorType)))
    ?.body.subarray(4);
}

export function findContainerColor(boxes: Box[]): VideoColor | null {
  return parseOptional(findColorBox(boxes, ['nclx', 'nclc']), (payload) => {
    const reader = new ByteReader(payload);
    return {
      primaries: reader.readUint16(),
      transfer: reader.readUint16(),
      matrix: reader.readUint16(),
      // QuickTime's `nclc` has no range flag, and some Android phones omit it from `nclx`.
      isFullRange: reader.remainingBytes > 0 && reader.readUint8() >= 0x80,
    };
  });
}

/** The container wins where it is specific, except that muxers label HDR bitstreams as SDR. */
export function mergeColors(
  container: VideoColor | null,
  bitstream: VideoColor | null,
): VideoColor {
  const isHdrOnlyInBitstream =
    getHdrTransfer(bitstream?.transfer) !== null && getHdrTransfer(container?.transfer) === null;
  const candidates = isHdrOnlyInBitstream ? [bitstream, container] : [container, bitstream];
  const colors = candidates.filter((color) => color !== null);
  const selectCodePoint = (key: 'primaries' | 'transfer' | 'matrix'): number =>
    colors.map((color) => color[key]).find(isSpecifiedCodePoint) ?? UNSPECIFIED;
  return {
    primaries: selectCodePoint('primaries'),
    transfer: selectCodePoint('transfer'),
    matrix: selectCodePoint('matrix'),
    isFullRange: (bitstream ?? container)?.isFullRange ?? false,
  };
}

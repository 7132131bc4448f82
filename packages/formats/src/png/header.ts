import { LIMITS, PareError, type PixelSize } from '@pare/contracts';

import { createDataView } from '../binary/bytes';
import { createCorruptError } from '../binary/format-errors';
import type { Chunk } from './chunks';

export const COLOR_TYPE = { gray: 0, rgb: 2, indexed: 3, grayAlpha: 4, rgba: 6 } as const;

export interface Header extends PixelSize {
  bitDepth: number;
  colorType: number;
  isInterlaced: boolean;
}

const HEADER_BYTES = 13;

const PIXEL_LAYOUTS: Record<number, { channelCount: number; bitDepths: number[] }> = {
  [COLOR_TYPE.gray]: { channelCount: 1, bitDepths: [1, 2, 4, 8, 16] },
  [COLOR_TYPE.rgb]: { channelCount: 3, bitDepths: [8, 16] },
  [COLOR_TYPE.indexed]: { channelCount: 1, bitDepths: [1, 2, 4, 8] },
  [COLOR_TYPE.grayAlpha]: { channelCount: 2, bitDepths: [8, 16] },
  [COLOR_TYPE.rgba]: { channelCount: 4, bitDepths: [8, 16] },
};

export function parseHeader({ type, data }: Chunk): Header {
  if (type !== 'IHDR' || data.length !== HEADER_BYTES) {
    throw createCorruptError(`The first PNG chunk is not a ${HEADER_BYTES}-byte IHDR`);
  }
  const view = createDataView(data);
  const width = view.getUint32(0);
  const height = view.getUint32(4);
  const [bitDepth, colorType, compressionMethod, filterMethod, interlaceMethod] = data.subarray(8);

  if (!PIXEL_LAYOUTS[colorType]?.bitDepths.includes(bitDepth)) {
    throw createCorruptError(`PNG color type ${colorType} has no depth ${bitDepth}`);
  }
  if (compressionMethod !== 0 || filterMethod !== 0 || interlaceMethod > 1) {
    throw createCorruptError('IHDR has an unknown compression, filter or interlace method');
  }
  if (width === 0 || height === 0) {
    throw createCorruptError(`IHDR has an empty size, ${width}x${height}`);
  }
  if (width * height > LIMITS.maxLosslessPngPixels) {
    throw new PareError(
      'png-too-large',
      `${width}x${height} exceeds ${LIMITS.maxLosslessPngPixels} pixels`,
    );
  }
  return { width, height, bitDepth, colorType, isInterlaced: interlaceMethod === 1 };
}

export function serializeHeader(header: Header): Chunk {
  const data = new Uint8Array(HEADER_BYTES);
  const view = createDataView(data);
  view.setUint32(0, header.width);
  view.setUint32(4, header.height);
  data.set([header.bitDepth, header.colorType, 0, 0, header.isInterlaced ? 1 : 0], 8);
  return { type: 'IHDR', data };
}

export function getChannelCount(header: Header): number {
  return PIXEL_LAYOUTS[header.colorType].channelCount;
}

export function hasAlphaChannel({ colorType }: Header): boolean {
  return colorType === COLOR_TYPE.rgba || colorType === COLOR_TYPE.grayAlpha;
}

export function isTruecolor({ colorType }: Header): boolean {
  return colorType === COLOR_TYPE.rgb || colorType === COLOR_TYPE.rgba;
}

/** Rounded up to 1, as filters count it. */
export function getBytesPerPixel(header: Header): number {
  return Math.ceil((getChannelCount(header) * header.bitDepth) / 8);
}

/** The length of one scanline: its filter-type byte and its pixels. */
export function getStride(header: Header): number {
  return 1 + Math.ceil((header.width * getChannelCount(header) * header.bitDepth) / 8);
}

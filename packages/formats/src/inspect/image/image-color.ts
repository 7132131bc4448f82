import type { ColorProfile, VideoColor } from '@pare/contracts';
import { parseOptional } from '../../binary/format-errors';
import { getHdrTransfer, isSpecifiedCodePoint } from '../color';
import { type ImageColor, parseIccProfile } from './icc-profile';

const PRIMARIES = { bt709: 1, displayP3: 12 };
/** BT.709, BT.601 and sRGB, which photo decoders all render with the sRGB curve. */
const SRGB_TRANSFERS = [1, 6, 13];

export type ColorModel = 'rgb' | 'gray' | 'cmyk';
type CodePoints = Pick<VideoColor, 'primaries' | 'transfer'>;

interface ColorTags {
  model: ColorModel;
  iccProfile?: Uint8Array | null;
  codePoints?: CodePoints | null;
}

function classifyCodePoints({ primaries, transfer }: CodePoints): ColorProfile {
  if (isSpecifiedCodePoint(transfer) && !SRGB_TRANSFERS.includes(transfer)) return 'other';
  if (!isSpecifiedCodePoint(primaries) || primaries === PRIMARIES.bt709) return 'srgb';
  return primaries === PRIMARIES.displayP3 ? 'display-p3' : 'other';
}

export function getImageColor({ model, iccProfile, codePoints }: ColorTags): ImageColor {
  const icc = parseOptional(iccProfile, parseIccProfile);
  const hdrTransfer = getHdrTransfer(codePoints?.transfer) ?? icc?.hdrTransfer ?? null;
  if (model !== 'rgb') return { colorProfile: model, hdrTransfer };
  const colorProfile = icc?.colorProfile ?? (codePoints ? classifyCodePoints(codePoints) : 'srgb');
  return { colorProfile, hdrTransfer };
}

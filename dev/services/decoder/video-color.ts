import type { HdrTransfer, PixelSize, VideoColor, VideoInfo } from '@pare/contracts';
import { planVideoColor } from '../../../packages/core/src/planning/video-color';
import { buildEncoderInputFilters, getMatrixName } from '../tools/ffmpeg-options';

const BT709: VideoColor = { primaries: 1, transfer: 1, matrix: 1, isFullRange: false };

/** Past about 40 to 1, FFmpeg 5 scales in two internal steps and converts the range in both. */
const MAX_REDUCTION = 16;

const REFERENCE_WHITE_NITS = 203;
const PEAK_NITS = 1000;

/** The EOTFs of ITU-R BT.2100, from the signal in register 0 to nits. */
const NITS_EXPRESSIONS: Record<HdrTransfer, string> = {
  pq: 'st(1,pow(ld(0),1/78.84375));10000*pow(max(ld(1)-0.8359375,0)/(18.8515625-18.6875*ld(1)),1/0.1593018)',
  hlg: `${PEAK_NITS}*pow(if(lte(ld(0),0.5),ld(0)*ld(0)/3,(exp((ld(0)-0.5599107)/0.1788328)+0.2846689)/12),1.2)`,
};

/** ITU-R BT.2407, for linear light. */
const BT2020_TO_BT709_FILTER =
  'colorchannelmixer=rr=1.6605:rg=-0.5876:rb=-0.0728' +
  ':gr=-0.1246:gg=1.1329:gb=-0.0083:br=-0.0182:bg=-0.1006:bb=1.1187';

/** `expression` maps the sample in register 0 to a new one, both from 0 to 1. */
function buildCurveFilter(expression: string): string {
  const curve = `'st(0,val/maxval);maxval*clip((${expression}),0,1)'`;
  return `lutrgb=r=${curve}:g=${curve}:b=${curve}`;
}

/** Extended Reinhard tone mapping from lookup tables, since many FFmpeg builds lack `zscale`. */
function buildToneMapFilters(transfer: HdrTransfer): string[] {
  const peakSquared = (PEAK_NITS / REFERENCE_WHITE_NITS) ** 2;
  const luminance = `(${NITS_EXPRESSIONS[transfer]})/${REFERENCE_WHITE_NITS}`;
  return [
    'format=gbrp16le',
    buildCurveFilter(`st(2,${luminance});ld(2)*(1+ld(2)/${peakSquared})/(1+ld(2))`),
    BT2020_TO_BT709_FILTER,
    buildCurveFilter('pow(ld(0),1/2.2)'),
  ];
}

/** An untagged source must be read with the matrix that its copy is tagged with. */
function getInputMatrixName(info: VideoInfo): string {
  return getMatrixName(planVideoColor(info));
}

/** The filters that bring `sourceSize` within `MAX_REDUCTION` of `size`. */
function buildReductionFilters(sourceSize: PixelSize, size: PixelSize): string[] {
  const width = Math.min(sourceSize.width, size.width * MAX_REDUCTION);
  const height = Math.min(sourceSize.height, size.height * MAX_REDUCTION);
  if (width === sourceSize.width && height === sourceSize.height) {
    return [];
  }
  return [...buildReductionFilters(sourceSize, { width, height }), `scale=${width}:${height}`];
}

/** Scales to `size`, and converts to the full-range pixel format that the next filter takes. */
export function buildScaleFilters(info: VideoInfo, size: PixelSize): string[] {
  return [
    ...buildReductionFilters(info.displaySize, size),
    `scale=${size.width}:${size.height}:flags=bicubic+accurate_rnd+full_chroma_int` +
      `:in_color_matrix=${getInputMatrixName(info)}:out_range=pc`,
  ];
}

/** RGB for an SDR display. */
export function buildStillFilters(info: VideoInfo, size: PixelSize): string[] {
  const toneMapFilters = info.hdrTransfer ? buildToneMapFilters(info.hdrTransfer) : [];
  return [...buildScaleFilters(info, size), ...toneMapFilters];
}

/** 8-bit SDR with explicit tags, so that a browser draws an original and its copy alike. */
export function buildClipFilters(info: VideoInfo, size: PixelSize): string[] {
  const color = info.hdrTransfer ? BT709 : planVideoColor(info);
  return [
    ...(info.hdrTransfer ? buildStillFilters(info, size) : []),
    ...buildEncoderInputFilters(size, color, 8),
  ];
}

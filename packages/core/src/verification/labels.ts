import type {
  AudioTrackInfo,
  ColorProfile,
  ImageInfo,
  PixelSize,
  SourceVideoCodec,
  VideoInfo,
} from '@pare/contracts';

const VIDEO_CODEC_LABELS: Partial<Record<SourceVideoCodec, string>> = {
  h264: 'H.264',
  h263: 'H.263',
  mpeg4: 'MPEG-4',
  prores: 'ProRes',
};

const PROFILE_LABELS: Record<ColorProfile, string> = {
  srgb: 'sRGB',
  'display-p3': 'Display P3',
  other: 'ICC',
  gray: 'Gray',
  cmyk: 'CMYK',
};

/** By H.273 primaries. The standard-definition primaries are close enough to count as BT.709. */
const WIDE_GAMUT_LABELS: Record<number, string> = { 9: 'BT.2020', 11: 'DCI-P3', 12: 'Display P3' };

export function formatSize({ width, height }: PixelSize): string {
  return `${width}×${height}`;
}

export function formatFrameRate(framesPerSec: number): string {
  return `${Math.round(framesPerSec)} fps`;
}

export function formatCodec(info: VideoInfo | ImageInfo): string {
  return info.type === 'image'
    ? info.format.toUpperCase()
    : (VIDEO_CODEC_LABELS[info.codec] ?? info.codec.toUpperCase());
}

export function formatAudio({
  codec,
  bitsPerSec,
}: Pick<AudioTrackInfo, 'codec' | 'bitsPerSec'>): string {
  const codecLabel = codec.toUpperCase();
  return bitsPerSec > 0 ? `${codecLabel} ${Math.round(bitsPerSec / 1000)} kbps` : codecLabel;
}

export function formatGamut(primaries: number): string {
  return WIDE_GAMUT_LABELS[primaries] ?? 'BT.709';
}

export function formatColor(info: VideoInfo | ImageInfo): string {
  const space =
    info.type === 'video' ? formatGamut(info.color.primaries) : PROFILE_LABELS[info.colorProfile];
  return info.bitDepth > 8 ? `${space} ${info.bitDepth}-bit` : space;
}

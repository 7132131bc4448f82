import type { VideoCodec } from '@pare/contracts';

import { MIN_VIDEO_BITS_PER_SEC } from './video-rates';

/** HEVC, for typical camera footage at 1080p and 30 fps. */
const SCORE_90_REFERENCE_BITS_PER_SEC = 3_500_000;
const SCORE_POINTS_PER_DOUBLING = 7;
const H264_BITRATE_FACTOR = 1.5;

/** How many times the bitrate of HEVC at 1080p and 30 fps an output needs for the same look. */
export function getBitrateFactor(
  pixelCount: number,
  framesPerSec: number,
  codec: VideoCodec,
): number {
  const codecFactor = codec === 'h264' ? H264_BITRATE_FACTOR : 1;
  return (pixelCount / (1920 * 1080)) ** 0.75 * (framesPerSec / 30) ** 0.5 * codecFactor;
}

export function estimateAutoBitrate(score: number, bitrateFactor: number): number {
  const referenceBitsPerSec =
    SCORE_90_REFERENCE_BITS_PER_SEC * 2 ** ((score - 90) / SCORE_POINTS_PER_DOUBLING);
  return Math.max(referenceBitsPerSec * bitrateFactor, MIN_VIDEO_BITS_PER_SEC);
}

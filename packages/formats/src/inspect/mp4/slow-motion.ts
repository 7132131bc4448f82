import { hasSamsungBlock, SAMSUNG_BLOCK_TYPE, type SamsungBlock } from '../samsung-trailer';
import type { MeasuredTrack } from './measure-tracks';
import type { MovieTags } from './movie-tags';

const CAPTURE_RATE_KEY = 'com.android.capture.fps';
const FULL_RATE_PLAYBACK_KEY = 'com.apple.quicktime.full-frame-rate-playback-intent';
/** In low light, a camera set to 30 or 60 delivers half of its frames or fewer at normal speed. */
const MIN_HIGH_SPEED_FRAMES_PER_SEC = 85;
const MIN_SLOWDOWN_FACTOR = 1.5;

export function detectSlowMotion(
  track: MeasuredTrack,
  tags: MovieTags,
  samsungBlocks: SamsungBlock[],
): boolean {
  const framesPerSec = track.presented.samplesPerSec;
  const minCaptureRate = Math.max(
    MIN_HIGH_SPEED_FRAMES_PER_SEC,
    framesPerSec * MIN_SLOWDOWN_FACTOR,
  );
  const isSlowedByCamera = Number(tags.get(CAPTURE_RATE_KEY)) >= minCaptureRate;
  const isSlowedByPlayer =
    tags.get(FULL_RATE_PLAYBACK_KEY) === '0' && framesPerSec >= MIN_HIGH_SPEED_FRAMES_PER_SEC;
  const isSlowedByEdit = track.edits.some(({ rate }) => rate * MIN_SLOWDOWN_FACTOR <= 1);
  if (isSlowedByCamera || isSlowedByPlayer || isSlowedByEdit) return true;
  const { slowMotion, superSlowMotion } = SAMSUNG_BLOCK_TYPE;
  return hasSamsungBlock(samsungBlocks, slowMotion, superSlowMotion);
}

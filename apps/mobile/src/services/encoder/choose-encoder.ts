import type { EncoderPlan } from '@pare/contracts';
import type { PhonePlatform } from '../native-libraries';

/** It holds up to three full-size bitmaps, and does not check the available memory. */
const MAX_COMPRESSOR_PIXEL_COUNT = 16_000_000;

/**
 * Chooses react-native-compressor only for a plan that it carries out exactly.
 *
 * That is no video plan: it takes no key-frame interval, iOS writes MP4 at 30 fps, and Android drops
 * the date's offset and cannot hold a low bitrate. It is no photo plan on iOS either, where it
 * encodes twice.
 */
export function chooseEncoder(
  platform: PhonePlatform,
  plan: EncoderPlan,
): 'compressor' | 'native-media' {
  if (platform.os !== 'android' || plan.type !== 'photo') return 'native-media';
  const { source } = plan;
  const { width, height } = plan.displaySize;
  // It redraws into an 8-bit sRGB bitmap, reads only Exif's orientation, and aliases when it scales.
  const isExact =
    plan.format === 'jpeg' &&
    source.format === 'jpeg' &&
    source.colorProfile === 'srgb' &&
    !source.hasGainMap &&
    width === source.displaySize.width &&
    height === source.displaySize.height &&
    width * height <= MAX_COMPRESSOR_PIXEL_COUNT;
  return isExact ? 'compressor' : 'native-media';
}

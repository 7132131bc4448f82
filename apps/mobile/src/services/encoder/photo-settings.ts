import { type PhotoFormat, type PhotoPlan, type QualityScale, scaleQuality } from '@pare/contracts';
import type { PhotoRequest } from '@pare/native-media';
import type { PhonePlatform } from '../native-libraries';

/** Android's JPEG scale is libjpeg's. The other three are estimates, not yet measured on a phone. */
const QUALITY_SCALES: Record<PhonePlatform['os'], Record<PhotoFormat, QualityScale>> = {
  ios: {
    jpeg: { min: 0, reference: 0.5, max: 0.9 },
    heic: { min: 0.1, reference: 0.55, max: 0.85 },
  },
  android: {
    jpeg: { min: 0.1, reference: 0.75, max: 0.97 },
    heic: { min: 0.15, reference: 0.55, max: 0.85 },
  },
};

export function createPhotoSettings(
  { os }: PhonePlatform,
  plan: PhotoPlan,
): Omit<PhotoRequest, 'sourceUri' | 'outputPath'> {
  const { format, displaySize, keepGainMap, keepAlpha, keepColorProfile } = plan;
  const quality = scaleQuality(plan.quality, QUALITY_SCALES[os][format]);
  return { format, ...displaySize, quality, keepGainMap, keepAlpha, keepColorProfile };
}

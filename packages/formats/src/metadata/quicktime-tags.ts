import type { CaptureMetadata } from '@pare/contracts';
import { formatIso6709 } from './location';
import { formatQuickTimeDate } from './timestamp';

/** A video's `mdta` entries, for the fields of `metadata` that have a value. */
export function createQuickTimeTags(metadata: CaptureMetadata): { key: string; text: string }[] {
  const { capturedAt, location, cameraMake, cameraModel } = metadata;
  return Object.entries({
    creationdate: capturedAt && formatQuickTimeDate(capturedAt),
    'location.ISO6709': location && formatIso6709(location),
    make: cameraMake,
    model: cameraModel,
  }).flatMap(([name, text]) => (text ? { key: `com.apple.quicktime.${name}`, text } : []));
}

export const MEDIA_KINDS = ['video', 'photo', 'live', 'png'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type TriState = 'yes' | 'no' | 'unknown';

export type HdrTransfer = 'pq' | 'hlg';

/** Clockwise degrees that turn the stored picture upright. */
export type Rotation = 0 | 90 | 180 | 270;

export interface PixelSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio, and never enlarges. */
export function shrinkToFit({ width, height }: PixelSize, maxSize: PixelSize): PixelSize {
  const scale = Math.min(1, maxSize.width / width, maxSize.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Whole pixels, with the origin at the top left of the upright picture. */
export interface PixelRect extends PixelSize {
  x: number;
  y: number;
}

/** Signed decimal degrees. 0,0 is never a location. */
export interface GeoLocation {
  latitude: number;
  longitude: number;
  altitudeMeters: number | null;
}

/**
 * ISO 8601 to the second, with as much zone information as the file has:
 * `2019-05-04T10:00:00+02:00` (local time and offset), `2019-05-04T08:00:00Z` (an instant whose
 * offset is unknown) or `2019-05-04T10:00:00` (local time in an unknown zone).
 */
export type CaptureTimestamp = string;

export interface CaptureMetadata {
  capturedAt: CaptureTimestamp | null;
  location: GeoLocation | null;
  cameraMake: string | null;
  cameraModel: string | null;
}

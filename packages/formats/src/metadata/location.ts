import type { GeoLocation } from '@pare/contracts';

/** Both platforms' video writers keep four decimals, and some truncate instead of rounding. */
const TOLERANCE_DEGREES = 0.00015;
const MAX_ALTITUDE_METERS = 1_000_000;
const ISO_6709_PATTERN = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)?/;

/** Returns `null` for coordinates out of range and for 0,0, which cameras write without a fix. */
export function createLocation(
  latitude: number,
  longitude: number,
  altitudeMeters: number | null,
): GeoLocation | null {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  if (!isInRange || (latitude === 0 && longitude === 0)) return null;
  const hasAltitude = altitudeMeters !== null && Math.abs(altitudeMeters) < MAX_ALTITUDE_METERS;
  return { latitude, longitude, altitudeMeters: hasAltitude ? altitudeMeters : null };
}

/** Ignores altitude, which Android's library and video writer do not keep. */
export function isSameLocation(a: GeoLocation | null, b: GeoLocation | null): boolean {
  if (a === null || b === null) return a === b;
  return (
    Math.abs(a.latitude - b.latitude) <= TOLERANCE_DEGREES &&
    Math.abs(a.longitude - b.longitude) <= TOLERANCE_DEGREES
  );
}

/** Cameras write an unused minutes or seconds field as 0/0, which reads as NaN. */
export function toDecimalDegrees([degrees, minutes, seconds]: number[]): number {
  return degrees + (minutes || 0) / 60 + (seconds || 0) / 3600;
}

/** The number of integer digits tells degrees from degrees, minutes and seconds. */
function parseIso6709Angle(text: string, degreeDigitCount: number): number {
  const pattern = new RegExp(`^[+-](\\d{${degreeDigitCount}})(\\d\\d)?(\\d\\d(?:\\.\\d+)?)$`);
  const match = pattern.exec(text);
  if (!match) return Number(text);
  const degrees = toDecimalDegrees(match.slice(1).filter(Boolean).map(Number));
  return text.startsWith('-') ? -degrees : degrees;
}

export function parseIso6709(text: string | null): GeoLocation | null {
  const match = ISO_6709_PATTERN.exec(text ?? '');
  if (!match) return null;
  const altitude = match[3] ? Number(match[3]) : null;
  return createLocation(parseIso6709Angle(match[1], 2), parseIso6709Angle(match[2], 3), altitude);
}

function formatSigned(value: number, integerDigitCount: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return (value < 0 ? '-' : '+') + digits.padStart(integerDigitCount + 1 + decimalCount, '0');
}

/** The notation that phones write into videos, such as `-33.8600-070.6500+520.000/`. */
export function formatIso6709({ latitude, longitude, altitudeMeters }: GeoLocation): string {
  const altitude = altitudeMeters === null ? '' : formatSigned(altitudeMeters, 3, 3);
  return `${formatSigned(latitude, 2, 4)}${formatSigned(longitude, 3, 4)}${altitude}/`;
}

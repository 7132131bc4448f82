import type { CaptureTimestamp, GeoLocation } from '@pare/contracts';
import { decodeLatin1 } from '../binary/bytes';
import { createLocation, toDecimalDegrees } from './location';
import { parseTimestamp } from './timestamp';

/** Every property that Pare reads is ASCII, so the slower UTF-8 decoding is not needed. */
export function decodeXmp(packet: Uint8Array | null | undefined): string {
  return packet ? decodeLatin1(packet) : '';
}

/** Reads a simple property in attribute or element form, under any namespace prefix. */
export function getXmpProperty(xmp: string, localName: string): string | null {
  const pattern = new RegExp(`:${localName}(?:\\s*=\\s*["']|(?:\\s[^<>]{0,200})?>)([^"'<]{0,200})`);
  return pattern.exec(xmp)?.[1].trim() || null;
}

/** Leaves out `xmp:CreateDate`, which editors set to the time that they created the file. */
export function getXmpCaptureTime(xmp: string): CaptureTimestamp | null {
  return (
    parseTimestamp(getXmpProperty(xmp, 'DateTimeOriginal')) ??
    parseTimestamp(getXmpProperty(xmp, 'DateCreated'))
  );
}

/** Parses `33,51.6S`, `33,51,36S` or signed decimal degrees. */
function parseCoordinate(text: string): number {
  const degrees = toDecimalDegrees(
    text
      .replace(/[NSEW]$/, '')
      .split(',')
      .map(Number),
  );
  return /[SW]$/.test(text) ? -degrees : degrees;
}

export function getXmpLocation(xmp: string): GeoLocation | null {
  const latitude = getXmpProperty(xmp, 'GPSLatitude');
  const longitude = getXmpProperty(xmp, 'GPSLongitude');
  if (latitude === null || longitude === null) return null;
  return createLocation(parseCoordinate(latitude), parseCoordinate(longitude), null);
}

/** By Google's GPano properties, of which cameras write different subsets. */
export function isPhotoSphere(xmp: string): boolean {
  const hasProjection = ['ProjectionType', 'FullPanoWidthPixels'].some(
    (localName) => getXmpProperty(xmp, localName) !== null,
  );
  return hasProjection && getXmpProperty(xmp, 'UsePanoramaViewer')?.toLowerCase() !== 'false';
}

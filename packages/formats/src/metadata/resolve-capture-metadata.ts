import type {
  AssetAttributes,
  CaptureMetadata,
  CaptureTimestamp,
  GeoLocation,
} from '@pare/contracts';
import { createLocation, isSameLocation } from './location';
import {
  formatInstant,
  getOffsetMinutes,
  inferOffsetMinutes,
  isPlausibleDate,
  isSameCaptureTime,
} from './timestamp';

function resolveCaptureTime(
  fileTime: CaptureTimestamp | null,
  libraryTimeMs: number | null,
): CaptureTimestamp | null {
  if (libraryTimeMs === null || !isPlausibleDate(libraryTimeMs)) return fileTime;
  if (fileTime === null) return formatInstant(libraryTimeMs, null);
  // The library guessed a zone for this local time. The copy must not state that guess as a fact.
  if (inferOffsetMinutes(fileTime, libraryTimeMs) !== null) return fileTime;
  const libraryTime = formatInstant(libraryTimeMs, getOffsetMinutes(fileTime));
  return isSameCaptureTime(fileTime, libraryTime) ? fileTime : libraryTime;
}

function resolveLocation(
  fileLocation: GeoLocation | null,
  libraryLocation: AssetAttributes['location'],
): GeoLocation | null {
  // A library reports no location for notations that it cannot read, so the file's is kept.
  if (libraryLocation === null || libraryLocation === 'unknown') return fileLocation;
  const { latitude, longitude, altitudeMeters } = libraryLocation;
  const fileAltitude =
    fileLocation && isSameLocation(fileLocation, libraryLocation)
      ? fileLocation.altitudeMeters
      : null;
  return createLocation(latitude, longitude, altitudeMeters ?? fileAltitude) ?? fileLocation;
}

/** The metadata for a copy. The library's date and location win, since users edit them there. */
export function resolveCaptureMetadata(
  fileMetadata: CaptureMetadata,
  attributes: AssetAttributes,
): CaptureMetadata {
  return {
    ...fileMetadata,
    capturedAt: resolveCaptureTime(fileMetadata.capturedAt, attributes.capturedAtMs),
    location: resolveLocation(fileMetadata.location, attributes.location),
  };
}

import type { AssetAttributes, GeoLocation, Loss, WritableAttributes } from '@pare/contracts';
import { createLocation, isSameLocation } from '@pare/formats';

import type { CarriedAttributes } from './ledger-record';

/**
 * Android derives a copy's date from its file, which stores whole seconds. The original's may be a
 * further second off, where its movie header disagrees with the date tag that the copy keeps.
 */
const DATE_TOLERANCE_MS = 2000;

export interface AttributeComparison {
  /** What to write to the copy, or `null` if it has everything that is known of the original. */
  update: WritableAttributes | null;
  /** The original's values, or `null` while the copy lacks its date or location. */
  carried: CarriedAttributes | null;
  losses: Loss[];
}

function getKnownLocation(location: AssetAttributes['location']): GeoLocation | null {
  if (location === null || location === 'unknown') return null;
  return createLocation(location.latitude, location.longitude, location.altitudeMeters);
}

/** The library's date and location win over those of the file, which are the `fallback`. */
export function toWritableAttributes(
  attributes: AssetAttributes,
  fallback?: Pick<WritableAttributes, 'capturedAtMs' | 'location'>,
): WritableAttributes {
  const { capturedAtMs, location, isFavorite, albumIds } = attributes;
  return {
    capturedAtMs: capturedAtMs ?? fallback?.capturedAtMs ?? null,
    location: getKnownLocation(location) ?? fallback?.location ?? null,
    isFavorite,
    albumIds: albumIds === 'unknown' ? [] : albumIds,
  };
}

function isSameDate(firstMs: number | null, secondMs: number | null): boolean {
  if (firstMs === null || secondMs === null) return firstMs === secondMs;
  return Math.abs(firstMs - secondMs) < DATE_TOLERANCE_MS;
}

/** The original's value wins, unless only the copy's has changed: then the user corrected it. */
function mergeValue<Value>(
  original: Value | null,
  copy: Value | null,
  carried: Value | null,
  isSame: (first: Value | null, second: Value | null) => boolean,
): Value | null {
  return copy !== null && isSame(original, carried) ? copy : original;
}

export function compareAttributes(
  originalAttributes: AssetAttributes,
  copyAttributes: AssetAttributes,
  carried: CarriedAttributes,
): AttributeComparison {
  const original = toWritableAttributes(originalAttributes);
  const copy = toWritableAttributes(copyAttributes);
  const isLocationHidden =
    originalAttributes.location === 'unknown' ||
    (copyAttributes.location === 'unknown' && original.location !== null);
  const current: CarriedAttributes = {
    capturedAtMs: original.capturedAtMs ?? carried.capturedAtMs,
    location: isLocationHidden ? carried.location : original.location,
    isFavorite: original.isFavorite,
  };
  const expected: WritableAttributes = {
    capturedAtMs: mergeValue(
      current.capturedAtMs,
      copy.capturedAtMs,
      carried.capturedAtMs,
      isSameDate,
    ),
    location: mergeValue<GeoLocation>(
      current.location,
      copy.location,
      carried.location,
      isSameLocation,
    ),
    isFavorite: original.isFavorite || (copy.isFavorite && !carried.isFavorite),
    albumIds: original.albumIds.filter((albumId) => !copy.albumIds.includes(albumId)),
  };

  const hasDateAndLocation =
    isSameDate(expected.capturedAtMs, copy.capturedAtMs) &&
    (isLocationHidden || isSameLocation(expected.location, copy.location));
  const hasAlbums = expected.albumIds.length === 0;
  const isComplete = hasDateAndLocation && hasAlbums && expected.isFavorite === copy.isFavorite;

  const losses: Loss[] = [];
  if (isLocationHidden) losses.push('location-unknown');
  if (!hasAlbums || originalAttributes.albumIds === 'unknown') losses.push('albums');
  if (original.isFavorite && !copy.isFavorite) losses.push('favorite');

  return {
    update: isComplete ? null : expected,
    carried: hasDateAndLocation ? current : null,
    losses,
  };
}

import type { GeoLocation } from '@pare/contracts';
import { createLocation } from '@pare/formats';
import type { Coordinates } from '@pare/native-media';

/** Nitro takes `undefined` for an absent value, and throws for `null`. */
export function toCoordinates(location: GeoLocation | null): Coordinates | undefined {
  if (!location) return undefined;
  return { ...location, altitudeMeters: location.altitudeMeters ?? undefined };
}

export function toGeoLocation(coordinates: Coordinates | undefined): GeoLocation | null {
  if (!coordinates) return null;
  const { latitude, longitude, altitudeMeters = null } = coordinates;
  return createLocation(latitude, longitude, altitudeMeters);
}

import type { AssetAttributes, GeoLocation } from '@pare/contracts';
import { describe, expect, it } from 'vitest';
import { resolveCaptureMetadata } from '..';

const FILE_METADATA = { capturedAt: null, location: null, cameraMake: 'Acme', cameraModel: null };
const ATTRIBUTES = { capturedAtMs: null, location: null, isFavorite: false, albumIds: [] };
const SANTIAGO = { latitude: -33.86, longitude: -70.65, altitudeMeters: 520 };
const HELSINKI = { latitude: 60.17, longitude: 24.94, altitudeMeters: null };

function resolveTime(capturedAt: string | null, libraryTime: string | null) {
  const capturedAtMs = libraryTime === null ? null : Date.parse(libraryTime);
  return resolveCaptureMetadata({ ...FILE_METADATA, capturedAt }, { ...ATTRIBUTES, capturedAtMs })
    .capturedAt;
}

function resolveLocation(fileLocation: GeoLocation | null, location: AssetAttributes['location']) {
  return resolveCaptureMetadata(
    { ...FILE_METADATA, location: fileLocation },
    { ...ATTRIBUTES, location },
  ).location;
}

describe('the date of a copy', () => {
  it("is the library's, in the file's offset", () => {
    expect(resolveTime('2019-05-04T10:00:00-03:30', '2020-01-01T02:00:00Z')).toBe(
      '2019-12-31T22:30:00-03:30',
    );
  });

  it("is the file's where the library only rounded it", () => {
    expect(resolveTime('2019-05-04T10:00:00+02:00', '2019-05-04T08:00:01Z')).toBe(
      '2019-05-04T10:00:00+02:00',
    );
  });

  it.each(['2019-05-04T10:00:00Z', '2019-05-04T04:15:00.700Z', '2019-05-04T20:00:00Z'])(
    'stays a zone-less local time that agrees with %s',
    (libraryTime) => {
      expect(resolveTime('2019-05-04T10:00:00', libraryTime)).toBe('2019-05-04T10:00:00');
    },
  );

  it.each(['2019-05-04T10:07:00Z', '2019-05-05T10:00:00Z'])(
    'is %s if no zone explains the local time',
    (libraryTime) => {
      expect(resolveTime('2019-05-04T10:00:00', libraryTime)).toBe(libraryTime);
    },
  );

  it("is the library's instant if the file has no date", () => {
    expect(resolveTime(null, '2019-05-04T08:00:00.900Z')).toBe('2019-05-04T08:00:00Z');
  });

  it.each([null, '1970-01-01T00:00:00Z', '1904-01-01T00:00:00Z'])(
    "is the file's if the library says %s",
    (libraryTime) => {
      expect(resolveTime('2019-05-04T08:00:00Z', libraryTime)).toBe('2019-05-04T08:00:00Z');
    },
  );

  it('stays absent if neither has one', () => {
    expect(resolveTime(null, null)).toBeNull();
  });
});

describe('the location of a copy', () => {
  it("is the library's", () => {
    expect(resolveLocation(SANTIAGO, HELSINKI)).toEqual(HELSINKI);
  });

  it("keeps the file's altitude where the library has the same coordinates without one", () => {
    expect(resolveLocation(SANTIAGO, { ...SANTIAGO, altitudeMeters: null })).toEqual(SANTIAGO);
  });

  it.each([null, 'unknown', { latitude: 0, longitude: 0, altitudeMeters: 0 }] as const)(
    "is the file's if the library says %j",
    (libraryLocation) => {
      expect(resolveLocation(SANTIAGO, libraryLocation)).toEqual(SANTIAGO);
    },
  );
});

import { describe, expect, it } from 'vitest';
import { formatIso6709, isSameLocation } from '..';

const SANTIAGO = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };

describe('formatIso6709', () => {
  it.each([
    ['-33.8600-070.6500/', SANTIAGO],
    ['+01.5000-000.1261-012.500/', { latitude: 1.5, longitude: -0.12612, altitudeMeters: -12.5 }],
  ])('writes %s', (expected, location) => {
    expect(formatIso6709(location)).toBe(expected);
  });
});

describe('isSameLocation', () => {
  it.each([
    ['truncation to four decimals', true, { ...SANTIAGO, latitude: -33.860099 }],
    ['another altitude', true, { ...SANTIAGO, altitudeMeters: 520 }],
    ['a lost sign', false, { ...SANTIAGO, longitude: 70.65 }],
    ['a shift of 100 m', false, { ...SANTIAGO, latitude: -33.861 }],
    ['no location', false, null],
  ])('judges %s as %s', (_, expected, other) => {
    expect(isSameLocation(SANTIAGO, other)).toBe(expected);
  });
});

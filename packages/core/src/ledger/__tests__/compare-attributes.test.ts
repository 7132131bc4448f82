import { expect, test } from 'vitest';

import { compareAttributes } from '../compare-attributes';

const LISBON = { latitude: 38.72, longitude: -9.14, altitudeMeters: null };
const CARRIED = { capturedAtMs: 1_556_956_800_750, location: LISBON, isFavorite: true };
const ATTRIBUTES = { ...CARRIED, albumIds: ['holiday'] };

function compareAfterChanges(originalChanges, copyChanges) {
  return compareAttributes(
    { ...ATTRIBUTES, ...originalChanges },
    { ...ATTRIBUTES, ...copyChanges },
    CARRIED,
  );
}

test('a copy whose date lacks the milliseconds and that is in more albums is complete', () => {
  const copyChanges = { capturedAtMs: 1_556_956_800_000, albumIds: ['pare', 'holiday'] };
  expect(compareAfterChanges({}, copyChanges)).toEqual({
    update: null,
    carried: CARRIED,
    losses: [],
  });
});

test.each([
  [1000, true],
  [2000, false],
])('a new copy that is dated %i ms before its original has its date: %s', (offsetMs, expected) => {
  const copy = { ...ATTRIBUTES, capturedAtMs: ATTRIBUTES.capturedAtMs - offsetMs };
  const { carried } = compareAttributes(ATTRIBUTES, copy, { ...CARRIED, capturedAtMs: null });
  expect(carried !== null).toBe(expected);
});

test('a location that the copy has lost is written again', () => {
  expect(compareAfterChanges({}, { location: null })).toMatchObject({
    update: { location: LISBON },
    carried: null,
  });
});

test('a location and a favourite mark that were removed from the original leave the copy too', () => {
  const removals = { location: null, isFavorite: false };
  expect(compareAfterChanges(removals, {}).update).toMatchObject(removals);
});

test('0,0 is no location', () => {
  const location = { latitude: 0, longitude: 0, altitudeMeters: null };
  expect(compareAfterChanges({ location }, { location: null }).update).toBeNull();
});

test('a hidden location and hidden albums are losses, not blockers', () => {
  const hidden = { location: 'unknown', albumIds: 'unknown' };
  expect(compareAfterChanges(hidden, hidden)).toEqual({
    update: null,
    carried: CARRIED,
    losses: ['location-unknown', 'albums'],
  });
});

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { formatExifDate, formatQuickTimeDate, isSameCaptureTime, toEpochMs } from '../timestamp';

beforeAll(() => {
  vi.stubEnv('TZ', 'America/New_York');
});

afterAll(() => {
  vi.unstubAllEnvs();
});

describe('timestamps on a device in New York', () => {
  it.each([
    ['2019-05-04T10:00:00+05:45', '2019-05-04T04:15:00Z'],
    ['2019-05-04T10:00:00Z', '2019-05-04T10:00:00Z'],
    ['2019-05-04T10:00:00', '2019-05-04T14:00:00Z'],
    ['2019-01-04T10:00:00', '2019-01-04T15:00:00Z'],
  ])('converts %s to the instant %s', (timestamp, expected) => {
    expect(toEpochMs(timestamp)).toBe(Date.parse(expected));
  });

  it.each([
    ['2019-05-04T10:00:00+02:00', '2019-05-04T08:00:00Z', true],
    ['2019-05-04T10:00:00+02:00', '2019-05-04T10:00:00', true],
    ['2019-05-04T10:00:00', '2019-05-04T14:00:00Z', true],
    ['2019-05-04T10:00:00+02:00', '2019-05-04T10:00:00+03:00', false],
    ['2019-05-04T10:00:00', '2019-05-04T11:00:00', false],
    ['2019-05-04T10:00:00', null, false],
    [null, null, true],
  ])('compares %s with %s as %s', (left, right, expected) => {
    expect(isSameCaptureTime(left, right)).toBe(expected);
  });

  it.each([
    ['2019-05-04T10:00:00-03:30', '2019-05-04T10:00:00-0330'],
    ['2019-05-04T14:00:00Z', '2019-05-04T10:00:00-0400'],
    ['2019-05-04T10:00:00', '2019-05-04T10:00:00-0400'],
  ])('formats %s for QuickTime as %s', (timestamp, expected) => {
    expect(formatQuickTimeDate(timestamp)).toBe(expected);
  });

  it('formats a bare instant for Exif as local time with its offset', () => {
    expect(formatExifDate('2019-05-04T02:00:00Z')).toEqual({
      date: '2019:05:03 22:00:00',
      offset: '-04:00',
    });
  });
});

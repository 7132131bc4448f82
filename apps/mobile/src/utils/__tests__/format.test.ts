import { formatBytes, formatDuration, formatFileName } from '../format';

describe('formatBytes', () => {
  it.each([
    [512, '512 B'],
    [616_400, '616 KB'],
    [999_600, '1 MB'],
    [6_140_000, '6.1 MB'],
    [412_300_000, '412 MB'],
    [61_300_000_000, '61.3 GB'],
  ])('formats %d as %s', (bytes, expectedText) => {
    expect(formatBytes(bytes)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [59.6, '1:00'],
    [64, '1:04'],
    [3723, '1:02:03'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('formatFileName', () => {
  it.each([
    ['IMG_4102.MOV', 'IMG_4102'],
    ['trip.day 2.jpg', 'trip.day 2'],
    ['.jpg', '.jpg'],
  ])('formats %s as %s', (fileName, expectedText) => {
    expect(formatFileName(fileName)).toBe(expectedText);
  });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { planCrops, spreadSampleTimes } from '../sampling';

it('keeps at least one crop, and every crop, inside a picture of any size', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  const property = fc.property(edge, edge, (width, height) => {
    const { scaledSize, regions } = planCrops({ width, height }, 192);
    const outsideRegions = regions.filter(
      ({ x, y, ...crop }) =>
        x < 0 || y < 0 || x + crop.width > scaledSize.width || y + crop.height > scaledSize.height,
    );
    expect(regions).not.toHaveLength(0);
    expect(outsideRegions).toEqual([]);
  });
  fc.assert(property, { seed: 1, examples: [[1, 1]] });
});

it('takes one time from each equal part of the duration', () => {
  expect(spreadSampleTimes(10, 5).map((timeSec) => Math.floor(timeSec / 2))).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

it('covers every phase of a two-second key-frame interval', () => {
  const phases = spreadSampleTimes(60, 30).map((timeSec) => Math.floor((timeSec % 2) * 5));
  expect(new Set(phases).size).toBe(10);
});

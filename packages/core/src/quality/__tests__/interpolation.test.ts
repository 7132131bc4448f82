import { expect, it } from 'vitest';

import { solveForX } from '../interpolation';

const toPoints = (...pairs: number[][]) => pairs.map(([x, y]) => ({ x, y }));

it('follows the typical slope from one point', () => {
  expect(solveForX(toPoints([1, 10]), 6, -2)).toBe(3);
});

it('interpolates between the points on either side of the target', () => {
  expect(solveForX(toPoints([0, 7.5], [1, 7], [5, 3]), 6, -2)).toBe(2);
});

it('still moves towards the target when noise inverts the slope', () => {
  expect(solveForX(toPoints([1, 10], [1.1, 10.1]), 6, -2)).toBeGreaterThan(1.1);
});

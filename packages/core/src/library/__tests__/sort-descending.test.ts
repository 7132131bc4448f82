import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sortDescending } from '../sort-descending';

it('orders like a stable comparison sort', () => {
  const size = fc.oneof(fc.nat(3), fc.integer({ min: 0, max: 34_000_000_000 }));
  fc.assert(
    fc.property(fc.array(size, { maxLength: 300, size: 'max' }), (sizes) => {
      const files = sizes.map((bytes, index) => ({ bytes, index }));
      const expected = [...files].sort((first, second) => second.bytes - first.bytes);
      expect(sortDescending(files, (file) => file.bytes)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('orders sizes of several terabytes', () => {
  expect(sortDescending([1, 2e12, 0, 3e12], (bytes) => bytes)).toEqual([3e12, 2e12, 1, 0]);
});

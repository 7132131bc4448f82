import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sortDescending } from '../sort-descending';

it('orders like a stable comparison sort', () => {
  const size = fc.oneof(fc.nat(3), fc.integer({ min: 0, max: 34_000_000_000 }));
  fc.assert(
    fc.property(fc.array(size, { maxLength: 300, size: 'max' }), (sizes) => {
      const files = sizes.map((bytes, index) => ({ bytes, index }));
      const expected = [...files].sort((first, second) => second.bytes - first.bytes);
      expect(sortDescending(files, sizes)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('orders sizes of several terabytes', () => {
  expect(sortDescending(['1 B', '2 TB', '3 TB'], [1, 2e12, 3e12])).toEqual(['3 TB', '2 TB', '1 B']);
});

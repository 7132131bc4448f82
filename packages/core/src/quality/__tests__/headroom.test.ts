import { expect, it } from 'vitest';

import { measureHeadroom } from '../headroom';

it('is negative for a frame that misses the target', () => {
  expect(measureHeadroom([{ losslessScore: 98, lostPoints: 16 }], 90)).toBeCloseTo(Math.log(0.5));
});

it('sees how far above the target a frame is whose score is clipped at 100', () => {
  expect(measureHeadroom([{ losslessScore: 110, lostPoints: 5 }], 90)).toBeCloseTo(Math.log(4));
});

it('lets no frame count for more than 100', () => {
  const frames = [
    { losslessScore: 110, lostPoints: 0 },
    { losslessScore: 100, lostPoints: 20 },
  ];
  expect(measureHeadroom(frames, 90)).toBeCloseTo(0);
});

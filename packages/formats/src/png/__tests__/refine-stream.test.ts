import { createHash } from 'node:crypto';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTimeSlicer } from '../../time-slicer';
import { buildCodeLengths } from '../deflate/huffman';
import { refineStream } from '../deflate/refine-stream';

const createNoise = (outputLength: number, seed = 0) =>
  createHash('shake128', { outputLength }).update(`${seed}`).digest();

/** RGB pixels in random order, like anti-aliased text. */
function createPixels(pixelCount: number, colorCount: number, seed = 0) {
  const palette = createNoise(colorCount * 3, seed);
  const offsets = Array.from(createNoise(pixelCount, seed), (value) => (value % colorCount) * 3);
  return Buffer.concat(offsets.map((offset) => palette.subarray(offset, offset + 3)));
}

it('inflates to the same bytes and is never longer', async () => {
  const arbitrarySection = fc
    .tuple(fc.nat(12_000), fc.integer({ min: 1, max: 256 }), fc.nat(), fc.nat(3))
    .map(([pixelCount, colorCount, seed, repeatCount]) =>
      Buffer.concat(Array(repeatCount).fill(createPixels(pixelCount, colorCount, seed))),
    );
  const property = fc.asyncProperty(
    fc.array(arbitrarySection, { maxLength: 6 }),
    async (sections) => {
      const data = Buffer.concat(sections);
      const stream = deflateSync(data);
      const refined = await refineStream(stream, data, createTimeSlicer());
      expect(inflateSync(refined).equals(data)).toBe(true);
      expect(refined.length).toBeLessThanOrEqual(stream.length);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

it('shortens a stream that lacks three-byte matches', async () => {
  const data = Buffer.concat([1, 2, 3, 4].map((seed) => createPixels(3000, 100, seed)));
  // Whether zlib finds such matches itself depends on the build that Node is linked against.
  const stream = deflateSync(data, { strategy: constants.Z_HUFFMAN_ONLY });
  expect((await refineStream(stream, data, createTimeSlicer())).length).toBeLessThan(stream.length);
});

it('returns the stream of incompressible data as it is', async () => {
  const data = createNoise(100_000);
  const stream = deflateSync(data);
  expect(await refineStream(stream, data, createTimeSlicer())).toBe(stream);
});

it('builds a complete code within the length limit from skewed counts', () => {
  const codeLengths = buildCodeLengths(
    Uint32Array.from({ length: 25 }, (_, index) => 2 ** index),
    15,
  );
  expect(Math.max(...codeLengths)).toBeLessThanOrEqual(15);
  expect([...codeLengths].reduce((sum, length) => sum + 2 ** -length, 0)).toBe(1);
});

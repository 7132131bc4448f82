import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { hasSamePngSamples } from '../compare-samples';
import { arbitraryPng, drawPng, zlib } from './png-fixtures';

it('accepts the same pixels as another encoder stores them', async () => {
  const property = fc.asyncProperty(arbitraryPng, async (source) => {
    const { depth } = await sharp(source).metadata();
    const image = sharp(source).toColourspace(depth === 'ushort' ? 'rgb16' : 'srgb');
    const copy = await image.ensureAlpha().png({ adaptiveFiltering: true }).toBuffer();
    expect(await hasSamePngSamples(source, copy, { zlib })).toBe(true);
  });
  await fc.assert(property, { seed: 3, numRuns: 200 });
});

it.each([
  ['the last sample', drawPng(() => [1, 2, 3]), drawPng((x, y) => [1, 2, x + y === 126 ? 4 : 3])],
  [
    'the color of transparent pixels',
    drawPng(() => [1, 2, 3, 0], { colorType: 6 }),
    drawPng(() => [0, 0, 0, 0], { colorType: 6 }),
  ],
  [
    'the last alpha sample',
    drawPng((x, y) => [1, 2, 3, x + y === 126 ? 254 : 255], { colorType: 6 }),
    drawPng(() => [1, 2, 3]),
  ],
  [
    'a transparent color key',
    drawPng(() => [1, 2, 3], { chunks: [['tRNS', [0, 1, 0, 2, 0, 3]]] }),
    drawPng(() => [1, 2, 3]),
  ],
  [
    'the palette',
    drawPng(() => [0], { colorType: 3, chunks: [['PLTE', [1, 2, 3]]] }),
    drawPng(() => [0], { colorType: 3, chunks: [['PLTE', [1, 2, 4]]] }),
  ],
  [
    'the low byte of 16 bits',
    drawPng(() => [7, 8], { colorType: 0, bitDepth: 16 }),
    drawPng(() => [7], { colorType: 0 }),
  ],
  ['height', drawPng(() => [1, 2, 3]), drawPng(() => [1, 2, 3], { height: 65 })],
])('rejects files that differ in %s', async (_, first, second) => {
  expect(await hasSamePngSamples(first, second, { zlib })).toBe(false);
});

import type { PixelRect } from '@pare/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createViewport, type Viewport } from '..';

const STORED_SIZE = { width: 6, height: 4 };
const STORED_PIXELS = Uint8Array.from({ length: 24 }, (_, index) => index * 10);

/** Nearest-neighbour drawing by the formula that the spec gives native code. */
function drawViewport({ width, height, a, b, c, d, tx, ty }: Viewport) {
  const determinant = a * d - b * c;
  return Array.from({ length: width * height }, (_, index) => {
    const x = (index % width) + 0.5 - tx;
    const y = Math.floor(index / width) + 0.5 - ty;
    const column = Math.floor(((d * x - c * y) / determinant) * STORED_SIZE.width);
    const row = Math.floor(((a * y - b * x) / determinant) * STORED_SIZE.height);
    return STORED_PIXELS[row * STORED_SIZE.width + column];
  });
}

async function extractWithSharp(orientation: number, { x, y, width, height }: PixelRect) {
  const file = await sharp(STORED_PIXELS, { raw: { ...STORED_SIZE, channels: 1 } })
    .withMetadata({ orientation })
    .png()
    .toBuffer();
  const upright = await sharp(file, { ignoreIcc: true }).autoOrient().toBuffer();
  const region = sharp(upright).extract({ left: x, top: y, width, height }).extractChannel(0);
  return [...(await region.raw().toBuffer())];
}

describe('createViewport', () => {
  const region = { x: 1, y: 0, width: 2, height: 3 };

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'shows the same upright region as sharp for orientation %i',
    async (orientation) => {
      const pictureSize = orientation < 5 ? STORED_SIZE : { width: 4, height: 6 };
      const viewport = createViewport({ orientation, pictureSize, region, outputSize: region });
      expect(drawViewport(viewport)).toEqual(await extractWithSharp(orientation, region));
    },
  );

  it('scales a region of a stretched picture to outputSize', () => {
    const viewport = createViewport({
      orientation: 1,
      pictureSize: { width: 60, height: 400 },
      region: { x: 40, y: 300, width: 20, height: 100 },
      outputSize: { width: 4, height: 1 },
    });
    expect(drawViewport(viewport)).toEqual([220, 220, 230, 230]);
  });

  it('refuses an orientation outside 1 to 8', () => {
    expect(() =>
      createViewport({ orientation: 0, pictureSize: STORED_SIZE, region, outputSize: region }),
    ).toThrow('orientation must be 1 to 8, got 0');
  });
});

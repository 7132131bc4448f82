import { createHash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import { planCrops } from '../sampling';
import { type Crops, getScore, measureStill, measureVideoFrame } from '../score-frame';

const EDGE = 256;
const RAW = { raw: { width: EDGE, height: EDGE, channels: 1 } } as const;

const scoreStill = (source: Crops, output: Crops) => getScore(measureStill(source, output));
const scoreVideoFrame = (sources: Crops[], output: Crops) =>
  getScore(measureVideoFrame(sources, output));

function drawTexture(seed = 'scene') {
  const noise = createHash('shake128', { outputLength: EDGE * EDGE })
    .update(seed)
    .digest();
  return sharp(noise, RAW).blur(2);
}

async function sampleCrops(image: Sharp, shift = 0) {
  const { scaledSize, regions } = planCrops({ width: EDGE, height: EDGE }, 64);
  const encoded = await image.toBuffer();
  const luma = await sharp(encoded).resize(scaledSize).extractChannel(0).raw().toBuffer();
  return regions.map(({ x, y, width, height }) =>
    new Uint8Array(width * height).map(
      (_, index) =>
        luma[(y + Math.floor(index / width)) * scaledSize.width + x + shift + (index % width)],
    ),
  );
}

const source = await sampleCrops(drawTexture().png());

describe('scoreStill', () => {
  it('scores an identical copy above the highest Auto target', () => {
    expect(scoreStill(source, source)).toBeGreaterThan(97);
  });

  it('falls with JPEG quality', async () => {
    const copies = await Promise.all(
      [90, 30, 8].map((quality) => sampleCrops(drawTexture().jpeg({ quality }))),
    );
    const [high, medium, low] = copies.map((copy) => scoreStill(source, copy));
    expect(high).toBeGreaterThan(93);
    expect(medium).toBeLessThan(high - 5);
    expect(low).toBeLessThan(medium - 15);
  });

  it('scores another picture 0', async () => {
    expect(scoreStill(source, await sampleCrops(drawTexture('other').png()))).toBe(0);
  });

  it('scores a blank copy 0', () => {
    expect(
      scoreStill(
        source,
        source.map((crop) => new Uint8Array(crop.length)),
      ),
    ).toBe(0);
  });

  it('finds nothing lost in a picture without detail', () => {
    const black = [new Uint8Array(256)];
    expect(scoreStill(black, black)).toBeGreaterThan(97);
  });
});

describe('scoreVideoFrame', async () => {
  const copy = await sampleCrops(drawTexture().jpeg({ quality: 30 }));
  const panned = await sampleCrops(drawTexture().png(), 2);
  const pannedFurther = await sampleCrops(drawTexture().png(), 4);

  it('scores the same artifacts higher in motion', () => {
    expect(scoreVideoFrame([source, panned], copy)).toBeGreaterThan(scoreStill(source, copy) + 3);
  });

  it('does not take a cut for motion', async () => {
    const nextScene = await sampleCrops(drawTexture('other').png());
    expect(scoreVideoFrame([nextScene, source, source], copy)).toBe(scoreStill(source, copy));
  });

  it('finds the source frame of a copy whose timestamp is one frame late', () => {
    expect(scoreVideoFrame([source, panned, pannedFurther], copy)).toBe(
      scoreVideoFrame([source, panned], copy),
    );
  });
});

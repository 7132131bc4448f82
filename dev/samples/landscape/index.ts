import type { PixelSize } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import { Canvas } from './canvas';
import { LIGHTINGS } from './lighting';
import { createNoiseTextures, createRandomGenerator, type NoiseTextures } from './noise';
import type { Scene } from './scene';
import { paintSky } from './sky';
import { SUBJECTS } from './subjects';

export type Landscape = [
  subject: keyof typeof SUBJECTS,
  lighting: keyof typeof LIGHTINGS,
  seed: number,
];

/** Painting takes most of the time, so a larger picture is painted small and then enlarged. */
const PAINTED_PIXEL_BUDGET = 310_000;
const MIN_PAINT_SCALE = 0.4;
/** Peak to peak, in 8-bit levels. */
const SENSOR_GRAIN = 9;
/** In samples. A prime number of pixels, so that no two rows share their grain. */
const GRAIN_PERIOD = 3 * 100_003;

let noiseTextures: NoiseTextures | undefined;

/** The same arguments always give the same picture. */
export async function drawLandscape(
  landscape: Landscape,
  size: PixelSize,
  { hasGrain = true } = {},
): Promise<Sharp> {
  const budgetScale = Math.sqrt(PAINTED_PIXEL_BUDGET / (size.width * size.height));
  const scale = Math.min(1, Math.max(MIN_PAINT_SCALE, budgetScale));
  const canvas = new Canvas({
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  });
  paintLandscape(canvas, landscape);
  const pixels = new Uint8ClampedArray(await canvas.toImage().resize(size).raw().toBuffer());
  if (hasGrain) addGrain(pixels);
  return sharp(pixels, { raw: { ...size, channels: 3 } });
}

function addGrain(pixels: Uint8ClampedArray): void {
  const random = createRandomGenerator(pixels.length);
  const grain = new Int8Array(GRAIN_PERIOD);
  for (let offset = 0; offset < GRAIN_PERIOD; offset += 3) {
    grain.fill(Math.round((random() - 0.5) * SENSOR_GRAIN), offset, offset + 3);
  }
  for (let start = 0; start < pixels.length; start += GRAIN_PERIOD) {
    const block = pixels.subarray(start, start + GRAIN_PERIOD);
    for (let offset = 0; offset < block.length; offset++) block[offset] += grain[offset];
  }
}

function paintLandscape(canvas: Canvas, landscape: Landscape): void {
  const [subjectName, lightingName, seed] = landscape;
  const subject = SUBJECTS[subjectName];
  const random = createRandomGenerator(seed);
  noiseTextures ??= createNoiseTextures();
  const scene: Scene = {
    ...noiseTextures,
    canvas,
    lighting: LIGHTINGS[lightingName],
    random,
    horizonY: Math.round(canvas.height * subject.horizonFraction),
    focalLength: canvas.height * (canvas.width > canvas.height ? 1.3 : 1),
    sunAzimuth: (0.08 + random() * 0.2) * (seed % 2 === 0 ? 1 : -1),
  };
  paintSky(scene);
  subject.paint(scene);
}

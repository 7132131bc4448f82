/** Returns numbers from 0 up to 1. */
export type RandomGenerator = () => number;

/** Tileable, with values from 0 to 1. Sampling them is far cheaper than summing octaves per pixel. */
export interface NoiseTextures {
  fractal: Float32Array;
  /** Sharp crests between smooth valleys. */
  ridged: Float32Array;
}

const TEXTURE_SIZE = 1024;
const INDEX_MASK = TEXTURE_SIZE - 1;

/** Xorshift32. */
export function createRandomGenerator(seed: number): RandomGenerator {
  const state = Int32Array.of(Math.imul(seed + 1, 0x9e3779b1));
  return () => {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return state[0] / 2 ** 32 + 0.5;
  };
}

export function createNoiseTextures(): NoiseTextures {
  const random = createRandomGenerator(7);
  const fractal = new Float32Array(TEXTURE_SIZE ** 2);
  const ridged = new Float32Array(TEXTURE_SIZE ** 2);
  const ridgeWeights = new Float32Array(TEXTURE_SIZE ** 2).fill(1);
  for (const cellCount of [4, 9, 17, 35, 71, 143, 290]) {
    const octave = createGradientNoise(cellCount, random);
    const amplitude = cellCount ** -0.95;
    for (let index = 0; index < octave.length; index++) {
      fractal[index] += octave[index] * amplitude;
      const crest = (1 - Math.abs(octave[index]) * 1.5) ** 2 * ridgeWeights[index];
      ridged[index] += crest * amplitude;
      ridgeWeights[index] = Math.min(1, 0.25 + crest * 1.2);
    }
  }
  return { fractal: normalizeValues(fractal), ridged: normalizeValues(ridged) };
}

/** Bilinear. The texture repeats at every whole `u` and `v`. */
export function sampleNoise(texture: Float32Array, u: number, v: number): number {
  const column = Math.floor(u * TEXTURE_SIZE);
  const row = Math.floor(v * TEXTURE_SIZE);
  const left = (column & INDEX_MASK) * TEXTURE_SIZE;
  const right = ((column + 1) & INDEX_MASK) * TEXTURE_SIZE;
  const top = row & INDEX_MASK;
  const bottom = (row + 1) & INDEX_MASK;
  const fractionU = u * TEXTURE_SIZE - column;
  return interpolate(
    interpolate(texture[left + top], texture[right + top], fractionU),
    interpolate(texture[left + bottom], texture[right + bottom], fractionU),
    v * TEXTURE_SIZE - row,
  );
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Perlin noise over a lattice of `cellCount` by `cellCount` cells. */
function createGradientNoise(cellCount: number, random: RandomGenerator): Float32Array {
  const angles = Float32Array.from({ length: cellCount ** 2 }, () => random() * 2 * Math.PI);
  const gradientsU = angles.map(Math.cos);
  const gradientsV = angles.map(Math.sin);
  const getWeight = (distance: number): number => 1 - distance * distance * (3 - 2 * distance);
  const values = new Float32Array(TEXTURE_SIZE ** 2);
  for (let index = 0; index < values.length; index++) {
    const u = (Math.floor(index / TEXTURE_SIZE) * cellCount) / TEXTURE_SIZE;
    const v = ((index & INDEX_MASK) * cellCount) / TEXTURE_SIZE;
    for (let corner = 0; corner < 4; corner++) {
      const column = Math.floor(u) + (corner & 1);
      const row = Math.floor(v) + (corner >> 1);
      const node = (column % cellCount) * cellCount + (row % cellCount);
      const slope = gradientsU[node] * (u - column) + gradientsV[node] * (v - row);
      values[index] += slope * getWeight(Math.abs(u - column)) * getWeight(Math.abs(v - row));
    }
  }
  return values;
}

function normalizeValues(values: Float32Array): Float32Array {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return values.map((value) => (value - minimum) / (maximum - minimum));
}

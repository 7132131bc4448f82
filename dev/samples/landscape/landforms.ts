import { parseColor, smoothstep } from './canvas';
import { sampleNoise } from './noise';
import type { Scene } from './scene';
import type { Terrain } from './terrain';

interface MountainOptions extends Omit<Terrain, 'getAltitude' | 'paintSurface'> {
  snowAltitude: number;
  /** The altitude of the highest possible peak at a point. */
  getRelief(worldX: number, worldZ: number): number;
}

const ROCK_COLORS = ['#6a625e', '#b09c86'].map(parseColor);
const VEGETATION_COLORS = ['#1f4529', '#7c9a3c'].map(parseColor);
const SAND_COLORS = ['#e8995a', '#f7c488'].map(parseColor);
const SNOW_COLOR = { red: 1.25, green: 1.25, blue: 1.25 };

export function createMountains(scene: Scene, options: MountainOptions): Terrain {
  const { canvas, fractal, ridged, random } = scene;
  const { snowAltitude, getRelief } = options;
  const [offsetU, offsetV] = [random(), random()];
  return {
    ...options,
    getAltitude(worldX, worldZ) {
      const ridge = sampleNoise(ridged, offsetU + worldX * 0.06, offsetV + worldZ * 0.06);
      const detail = sampleNoise(fractal, worldX * 0.7, worldZ * 0.7);
      return getRelief(worldX, worldZ) * (ridge + detail * 0.05) - 0.03;
    },
    paintSurface(x, y, { worldX, worldZ, altitude, flatness }) {
      const variation = sampleNoise(fractal, worldX * 0.9, worldZ * 0.9 + altitude);
      const relativeAltitude = altitude / snowAltitude + (variation - 0.5) * 0.5;
      const vegetation = smoothstep(0.75, 0.5, relativeAltitude) * smoothstep(0.4, 0.6, flatness);
      const speckle = random();
      const meadow = smoothstep(0.5, 0.8, variation + speckle * 0.3);
      canvas.blendPixel(x, y, ROCK_COLORS[0], 1);
      canvas.blendPixel(x, y, ROCK_COLORS[1], variation * (0.5 + speckle));
      canvas.blendPixel(x, y, VEGETATION_COLORS[0], vegetation);
      canvas.blendPixel(x, y, VEGETATION_COLORS[1], vegetation * meadow);
      const snow = smoothstep(0.8, 1, relativeAltitude) * smoothstep(0.45, 0.6, flatness);
      canvas.blendPixel(x, y, SNOW_COLOR, snow);
    },
  };
}

export function createDunes({ canvas, fractal, random }: Scene): Terrain {
  const phase = random() * 100;
  return {
    cameraAltitude: 0.62,
    nearZ: 0.5,
    hazeDensity: 0.045,
    mistAltitude: 0.001,
    getAltitude(worldX, worldZ) {
      const meander =
        sampleWave(worldZ * 0.33 + phase) * 0.3 + sampleWave(worldZ * 0.13 - worldX * 0.2) * 0.6;
      const crest = sampleTriangleWave(worldX * 0.6 + worldZ * 0.3 + meander + phase);
      const relief = 0.14 + 0.24 * sampleWave(worldZ * 0.27 - worldX * 0.17 + phase);
      return 0.01 + crest * crest * (1.6 - crest * 0.6) * relief;
    },
    paintSurface(x, y, { worldX, worldZ }) {
      const variation = sampleNoise(fractal, worldX * 0.4, worldZ * 0.4);
      const ripple = sampleWave(worldX * 45 + worldZ * 30 + variation * 14);
      canvas.blendPixel(x, y, SAND_COLORS[0], 1);
      canvas.blendPixel(
        x,
        y,
        SAND_COLORS[1],
        variation + (ripple - 0.5) * smoothstep(4, 0, worldZ),
      );
    },
  };
}

/** From 0 to 1, with a period of 1. */
function sampleTriangleWave(position: number): number {
  return Math.abs(position - Math.floor(position) - 0.5) * 2;
}

function sampleWave(position: number): number {
  return smoothstep(0, 1, sampleTriangleWave(position));
}

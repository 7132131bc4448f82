import type { Canvas } from './canvas';
import type { Lighting } from './lighting';
import type { NoiseTextures, RandomGenerator } from './noise';

/** What every layer of a picture shares. The camera is level and looks along the z axis. */
export interface Scene extends NoiseTextures {
  canvas: Canvas;
  lighting: Lighting;
  random: RandomGenerator;
  horizonY: number;
  /** In pixels. */
  focalLength: number;
  /** The tangent of the sun's angle to the right of the camera's axis. */
  sunAzimuth: number;
}

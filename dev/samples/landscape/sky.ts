import { parseColor, smoothstep } from './canvas';
import { sampleNoise } from './noise';
import type { Scene } from './scene';

/** `u` and `v` are the tangents of the ray's angles to the right and above the horizon. */
type SkyShader = (x: number, y: number, u: number, v: number) => void;

const SUN_DISC_COLOR = parseColor('#fff8dc');
const STAR_COLOR = parseColor('#f0f4ff');
const PIXELS_PER_STAR = 450;

export function paintSky(scene: Scene): void {
  const { canvas, lighting, horizonY, focalLength } = scene;
  const [horizonColor, middleColor, zenithColor] = lighting.skyColors;
  const shaderFactories = {
    day: createDayShader,
    stars: createGalaxyShader,
    aurora: createAuroraShader,
  };
  const shadePixel = shaderFactories[lighting.nightSky ?? 'day'](scene);
  for (let x = 0; x < canvas.width; x++) {
    for (let y = 0; y < canvas.height; y++) {
      canvas.blendPixel(x, y, horizonColor, 1);
      if (y >= horizonY) continue;
      const v = (horizonY - y) / focalLength;
      canvas.blendPixel(x, y, middleColor, smoothstep(0, 0.22, v));
      canvas.blendPixel(x, y, zenithColor, smoothstep(0.08, 0.55, v));
      shadePixel(x, y, (x - canvas.width / 2) / focalLength, v);
    }
  }
  if (lighting.nightSky) paintStars(scene);
}

function createDayShader({ canvas, lighting, fractal, random, sunAzimuth }: Scene): SkyShader {
  const [litColor, shadedColor] = lighting.cloudColors;
  const [offsetU, offsetV] = [random(), random()];
  const cloudThreshold = 0.48 + random() * 0.1;
  return (x, y, u, v) => {
    const sunDistance = Math.sqrt((u - sunAzimuth) ** 2 + (v - lighting.sunElevation) ** 2);
    const glow = 0.85 / (1 + sunDistance * 9 + sunDistance * sunDistance * 60);
    canvas.blendPixel(x, y, SUN_DISC_COLOR, Math.max(glow, smoothstep(0.026, 0.012, sunDistance)));

    // The clouds lie on a horizontal plane, so they shrink towards the horizon.
    const distance = 0.13 / (v + 0.1);
    const cloudU = offsetU + u * distance;
    const cloudV = offsetV + distance;
    const density = sampleNoise(fractal, cloudU, cloudV) - cloudThreshold;
    if (density < -0.06) return;
    const detail = (sampleNoise(fractal, cloudU * 7, cloudV * 7) - 0.5) * 0.14;
    const opacity = smoothstep(0, 0.16, density + detail) * smoothstep(0.01, 0.14, v);
    const densityTowardsSun = sampleNoise(fractal, cloudU, cloudV + 0.008) - cloudThreshold;
    const shade = smoothstep(-0.05, 0.4, densityTowardsSun * 3 - density * 2 + detail);
    canvas.blendPixel(x, y, litColor, opacity * 0.92);
    canvas.blendPixel(x, y, shadedColor, opacity * shade);
  };
}

function createGalaxyShader({ canvas, lighting, fractal, sunAzimuth }: Scene): SkyShader {
  const [coreColor, haloColor] = lighting.cloudColors;
  return (x, y, u, v) => {
    const dust = sampleNoise(fractal, u * 1.6, v * 1.6);
    const bandDistance = Math.abs(u - sunAzimuth * (1 - v * 5) + (dust - 0.5) * 0.12);
    canvas.blendPixel(x, y, haloColor, smoothstep(0.3, 0, bandDistance) * 0.45);
    canvas.blendPixel(x, y, coreColor, smoothstep(0.14, 0, bandDistance) * dust * dust);
  };
}

function createAuroraShader({ canvas, lighting, fractal, random }: Scene): SkyShader {
  const [lowerColor, upperColor] = lighting.cloudColors;
  const phase = random() * 2 * Math.PI;
  return (x, y, u, v) => {
    const rays = sampleNoise(fractal, u * (0.8 + v * 0.5), phase + v * 0.02);
    const altitude = v - 0.21 - Math.sin(u * 6 + phase) * 0.045 - u * 0.1 - rays * 0.03;
    const curtain = smoothstep(-0.03, 0.015, altitude) * smoothstep(rays * 0.4, -0.05, altitude);
    canvas.blendPixel(
      x,
      y,
      upperColor,
      smoothstep(0.16, 0, Math.abs(altitude - 0.13)) * rays * 0.7,
    );
    canvas.blendPixel(x, y, lowerColor, curtain * 0.9);
  };
}

function paintStars({ canvas, horizonY, random }: Scene): void {
  for (let index = 0; index < (canvas.width * horizonY) / PIXELS_PER_STAR; index++) {
    const left = Math.floor(random() * (canvas.width - 3));
    const top = Math.floor(random() * horizonY);
    const brightness = (0.12 + 0.88 * random() ** 5) * smoothstep(horizonY, horizonY / 2, top);
    const size = brightness > 0.85 ? 3 : 2;
    for (let pixel = 0; pixel < size * size; pixel++) {
      canvas.blendPixel(
        left + (pixel % size),
        top + Math.floor(pixel / size),
        STAR_COLOR,
        brightness,
      );
    }
  }
}

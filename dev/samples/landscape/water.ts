import { parseColor, smoothstep } from './canvas';
import { sampleNoise } from './noise';
import type { Scene } from './scene';

const DEEP_COLOR = parseColor('#0a5578');
const SHALLOW_COLOR = parseColor('#35d0c4');
const SAND_COLOR = parseColor('#ecd2a4');
const FOAM_COLOR = { red: 1.2, green: 1.2, blue: 1.2 };

/** Fills the canvas below the horizon with water that mirrors what is above it. */
export function paintWater(scene: Scene, surface: 'calm' | 'surf'): void {
  const { canvas, lighting, fractal, horizonY, focalLength, sunAzimuth } = scene;
  const hasSurf = surface === 'surf';
  const waveHeight = focalLength * (hasSurf ? 0.5 : 0.07);
  const sunIntensity = 0.3 + Math.max(0, lighting.sunElevation) * 0.4;
  const offset = scene.random();

  for (let x = 0; x < canvas.width; x++) {
    const u = (x - canvas.width / 2) / focalLength;
    for (let y = horizonY; y < canvas.height; y++) {
      const nearness = (y - horizonY) / (canvas.height - horizonY);
      const distance = 1 / ((y - horizonY) / focalLength + 0.02);
      const wave = sampleNoise(fractal, u * distance * 0.16, distance * 0.6) - 0.5;
      let reflectance = hasSurf ? 0.62 - nearness * 0.35 + wave * 0.5 : 0.9 - nearness * 0.35;

      canvas.blendPixel(x, y, DEEP_COLOR, 1);
      if (hasSurf) {
        const swash = sampleNoise(fractal, offset + u * distance * 0.07, distance * 0.08);
        const shoreDistance = 0.95 - nearness + u * Math.sign(sunAzimuth) * 0.45 - swash * 0.45;
        const sand = smoothstep(0.005, -0.005, shoreDistance);
        const bubbles = sampleNoise(fractal, u * distance * 0.9, distance * 1.1);
        const foam =
          smoothstep(0.12, 0, shoreDistance * 0.4 + Math.abs(bubbles - 0.5) * shoreDistance * 9) *
          (1 - sand);
        canvas.blendPixel(x, y, SHALLOW_COLOR, smoothstep(0.8, 0.1, shoreDistance));
        canvas.blendPixel(x, y, SAND_COLOR, smoothstep(0.2, -0.02, shoreDistance));
        canvas.blendPixel(x, y, FOAM_COLOR, foam);
        reflectance *= (1 - foam) * smoothstep(-0.25, 0, shoreDistance);
      }
      canvas.lightPixel(x, y, lighting.ambientColor, lighting.sunColor, sunIntensity);

      const reflectedHeight = Math.abs(y - horizonY + wave * waveHeight * (0.15 + nearness));
      const mirrorY = Math.max(0, horizonY - 1 - Math.round(reflectedHeight));
      canvas.blendPixel(x, y, canvas.getPixel(x, mirrorY), reflectance);
    }
  }
}

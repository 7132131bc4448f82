import { parseColor, smoothstep } from './canvas';
import type { Scene } from './scene';

const FACADE_COLORS = ['#5c7596', '#8b8f9c', '#3f5878', '#a8998a'].map(parseColor);
const LAMP_COLORS = ['#ffd58a', '#ffe9c2', '#bfe2ff'].map(parseColor);
const STREET_GLOW_COLOR = parseColor('#ffa458');
/** From the farthest row to the nearest. Heights are in focal lengths. */
const BUILDING_ROWS = [
  { maxHeight: 0.2, haze: 0.6 },
  { maxHeight: 0.34, haze: 0.3 },
  { maxHeight: 0.22, haze: 0.12 },
  { maxHeight: 0.07, haze: 0 },
];

export function paintSkyline(scene: Scene): void {
  const { canvas, random, focalLength } = scene;
  for (const { maxHeight, haze } of BUILDING_ROWS) {
    for (let left = 0; left < canvas.width;) {
      const width = Math.round(focalLength * (0.022 + random() * 0.035));
      const centrality = smoothstep(0.7, 0, Math.abs(left / canvas.width - 0.5));
      const height = Math.round(
        focalLength * (0.015 + maxHeight * centrality * (0.25 + 0.75 * random() ** 2)),
      );
      paintBuilding(scene, { left, width, height, haze });
      left += Math.round(width * (0.9 + random() * 0.6));
    }
  }
}

function paintBuilding(
  { canvas, lighting, random, horizonY, focalLength }: Scene,
  { left, width, height, haze }: { left: number; width: number; height: number; haze: number },
): void {
  const facadeColor = FACADE_COLORS[Math.floor(random() * FACADE_COLORS.length)];
  const lampColor = LAMP_COLORS[Math.floor(random() * LAMP_COLORS.length)];
  const floorHeight = Math.ceil(focalLength * 0.0045);
  const windowWidth = Math.ceil(focalLength * (0.0025 + random() * 0.003));
  const lampOpacities = Array.from({ length: 997 }, () => smoothstep(0.55, 1, random()));
  const crownHeight = random() < 0.5 ? height * 0.08 : 0;

  for (let column = 0; column < width && left + column < canvas.width; column++) {
    const x = left + column;
    const centerDistance = Math.abs(column / width - 0.5);
    const crownCount = Number(centerDistance < 0.3) + Number(centerDistance < 0.025) * 1.5;
    const roofY = Math.max(0, Math.round(horizonY - height - crownHeight * crownCount));
    for (let y = roofY; y < horizonY; y++) {
      const row = horizonY - y;
      canvas.blendPixel(x, y, facadeColor, 1);
      canvas.lightPixel(
        x,
        y,
        lighting.ambientColor,
        lighting.sunColor,
        column < width * 0.3 ? 0.6 : 0.05,
      );
      if (row < height && column % windowWidth > 0 && row % floorHeight > 2) {
        const windowIndex = Math.floor(row / floorHeight) * 31 + Math.floor(column / windowWidth);
        canvas.blendPixel(x, y, lighting.skyColors[1], (row / height) * 0.25);
        canvas.blendPixel(x, y, lampColor, lampOpacities[windowIndex % lampOpacities.length]);
      }
      canvas.blendPixel(x, y, lighting.skyColors[1], haze);
      canvas.blendPixel(x, y, STREET_GLOW_COLOR, smoothstep(0.05, -0.08, row / focalLength));
    }
  }
}

import { parseColor, smoothstep } from './canvas';
import { sampleNoise } from './noise';
import type { Scene } from './scene';

interface TreeRow {
  /** In pixels. */
  treeHeight: number;
  haze: number;
  /** The fraction of the trees that are larches in autumn colour. */
  larchFraction: number;
  getBaseY(x: number): number;
}

const SPRUCE_COLOR = parseColor('#2c5a38');
const LARCH_COLOR = parseColor('#e09a2c');
const HALF_WIDTH_RATIO = 0.24;

export function paintTreeRow(scene: Scene, row: TreeRow): void {
  const { canvas, random } = scene;
  for (let x = 0; x < canvas.width; x += row.treeHeight * (0.04 + random() * 0.22)) {
    paintConifer(scene, row, x, row.treeHeight * (0.55 + random() * 0.6));
  }
}

function paintConifer(scene: Scene, row: TreeRow, trunkX: number, height: number): void {
  const { canvas, lighting, fractal, random, sunAzimuth } = scene;
  const color = random() < row.larchFraction ? LARCH_COLOR : SPRUCE_COLOR;
  const offset = random();
  const topY = row.getBaseY(trunkX) - height;
  const halfWidth = height * HALF_WIDTH_RATIO;
  const endX = Math.min(canvas.width, trunkX + halfWidth * 1.3);
  const endY = Math.min(canvas.height, topY + height);

  for (let x = Math.max(0, Math.ceil(trunkX - halfWidth * 1.3)); x < endX; x++) {
    const across = (x - trunkX) / halfWidth;
    const radius = Math.abs(across);
    for (let y = Math.max(0, Math.ceil(topY + radius * height * 0.6)); y < endY; y++) {
      const down = (y - topY) / height;
      // Stretched along drooping lines, the noise reads as branches.
      const branch = sampleNoise(
        fractal,
        offset + across * 0.25,
        offset + (down - radius * 0.1) * 4,
      );
      const needles = sampleNoise(fractal, across * 2.5, offset + down * 5);
      const reach = down * (branch * 1.5 + needles * 0.7 - 0.3);
      const opacity = smoothstep(-0.7, 0.7, (reach - radius) * halfWidth);
      if (opacity === 0) continue;
      const background = canvas.getPixel(x, y);
      const sunwardness = (across * Math.sign(sunAzimuth)) / (down + 0.05);
      const intensity = Math.max(
        -0.1,
        sunwardness * 0.3 + branch + needles * 0.7 - 0.45 - down * 0.35,
      );
      canvas.blendPixel(x, y, color, 1);
      canvas.lightPixel(x, y, lighting.ambientColor, lighting.sunColor, intensity);
      canvas.blendPixel(x, y, lighting.skyColors[1], row.haze * (0.7 + down * 0.6));
      canvas.blendPixel(x, y, background, 1 - opacity);
    }
  }
}

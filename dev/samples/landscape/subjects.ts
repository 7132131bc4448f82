import { smoothstep } from './canvas';
import { createDunes, createMountains } from './landforms';
import type { Scene } from './scene';
import { paintSkyline } from './skyline';
import { paintTerrain } from './terrain';
import { paintTreeRow } from './trees';
import { paintWater } from './water';

/** `horizonFraction` is measured from the top. `paint` draws in front of the sky. */
export const SUBJECTS = {
  peaks: { horizonFraction: 0.46, paint: paintPeaks },
  hills: { horizonFraction: 0.38, paint: paintHills },
  forest: { horizonFraction: 0.42, paint: paintForest },
  lake: { horizonFraction: 0.6, paint: paintLake },
  coast: { horizonFraction: 0.48, paint: paintCoast },
  dunes: { horizonFraction: 0.42, paint: paintDunes },
  city: { horizonFraction: 0.66, paint: paintCity },
};

function paintPeaks(scene: Scene): void {
  const mountains = createMountains(scene, {
    cameraAltitude: 0.95,
    nearZ: 0.8,
    hazeDensity: 0.05,
    mistAltitude: 0.35,
    snowAltitude: 0.8,
    getRelief: (_worldX, worldZ) => 0.5 + 1.3 * smoothstep(1.5, 6, worldZ),
  });
  paintTerrain(scene, mountains);
}

function paintHills(scene: Scene): void {
  const hills = createMountains(scene, {
    cameraAltitude: 0.95,
    nearZ: 0.5,
    hazeDensity: 0.11,
    mistAltitude: 0.6,
    snowAltitude: 3,
    getRelief: (_worldX, worldZ) => 0.6 + worldZ * 0.055,
  });
  paintTerrain(scene, hills);
}

function paintForest(scene: Scene): void {
  const { canvas, focalLength, random } = scene;
  paintPeaks(scene);
  const rowCount = 7;
  const larchFraction = random() - 0.3;
  for (let index = 1; index <= rowCount; index++) {
    const nearness = index / rowCount;
    const phase = random() * 2 * Math.PI;
    const baseY = canvas.height * (0.7 + 0.48 * nearness ** 1.6);
    paintTreeRow(scene, {
      treeHeight: canvas.height * (0.07 + 0.33 * nearness ** 2),
      haze: 0.45 * (1 - nearness),
      larchFraction,
      getBaseY: (x) => baseY + Math.sin((x / focalLength) * 5 + phase) * canvas.height * 0.03,
    });
  }
}

function paintLake(scene: Scene): void {
  const mountains = createMountains(scene, {
    cameraAltitude: 0,
    nearZ: 2,
    hazeDensity: 0.04,
    mistAltitude: 0.12,
    snowAltitude: 0.95,
    getRelief: (worldX, worldZ) => 1.9 * smoothstep(3, 7, worldZ + worldX * worldX * 0.4),
  });
  paintTerrain(scene, mountains);
  for (const haze of [0.2, 0.05]) {
    const treeHeight = scene.focalLength * 0.045;
    const getBaseY = (x: number): number =>
      scene.horizonY + treeHeight * smoothstep(0.5, -0.2, Math.abs(x / scene.canvas.width - 0.5));
    paintTreeRow(scene, { treeHeight, haze, larchFraction: 0.15, getBaseY });
  }
  paintWater(scene, 'calm');
}

function paintCoast(scene: Scene): void {
  const landSide = -Math.sign(scene.sunAzimuth);
  const headlands = createMountains(scene, {
    cameraAltitude: 0,
    nearZ: 2.5,
    hazeDensity: 0.06,
    mistAltitude: 0.04,
    snowAltitude: 2,
    getRelief: (worldX, worldZ) =>
      smoothstep(-0.3, 1.4, worldX * landSide) * smoothstep(2.5, 4, worldZ) * 0.9,
  });
  paintTerrain(scene, headlands);
  paintWater(scene, 'surf');
}

function paintDunes(scene: Scene): void {
  paintTerrain(scene, createDunes(scene));
}

function paintCity(scene: Scene): void {
  paintSkyline(scene);
  paintWater(scene, 'calm');
}

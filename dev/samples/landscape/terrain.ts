import { smoothstep } from './canvas';
import type { Scene } from './scene';

export interface SurfacePoint {
  worldX: number;
  worldZ: number;
  altitude: number;
  /** The vertical component of the unit normal: 1 on level ground. */
  flatness: number;
}

export interface Terrain {
  cameraAltitude: number;
  nearZ: number;
  /** Per unit of distance. */
  hazeDensity: number;
  /** Mist fills the valleys below this altitude. */
  mistAltitude: number;
  getAltitude(worldX: number, worldZ: number): number;
  /** Paints the unlit colour of the ground. */
  paintSurface(x: number, y: number, point: SurfacePoint): void;
}

const FAR_Z = 40;
const STEP_RATIO = 1.008;
const SHADOW_RAY_DISTANCES = [0.12, 0.45];

/** Marches each pixel column from near to far, painting whatever rises above all nearer ground. */
export function paintTerrain(scene: Scene, terrain: Terrain): void {
  const { canvas, horizonY, focalLength } = scene;
  const shadePixel = createGroundShader(scene, terrain);
  for (let x = 0; x < canvas.width; x++) {
    const u = (x - canvas.width / 2) / focalLength;
    // From sea level, everything below the horizon is water.
    let y = (terrain.cameraAltitude > 0 ? canvas.height : horizonY) - 1;
    let previousGroundY = canvas.height * 10;
    for (let worldZ = terrain.nearZ; worldZ < FAR_Z; worldZ *= STEP_RATIO) {
      const altitude = terrain.getAltitude(u * worldZ, worldZ);
      const groundY = horizonY - ((altitude - terrain.cameraAltitude) * focalLength) / worldZ;
      for (; y >= groundY && y >= 0; y--) {
        const stepFraction = (y - groundY) / (previousGroundY - groundY);
        const hitZ = worldZ * (1 - stepFraction * (1 - 1 / STEP_RATIO));
        shadePixel(x, y, u * hitZ, hitZ);
      }
      previousGroundY = groundY;
    }
  }
}

function createGroundShader(
  { canvas, lighting, focalLength, sunAzimuth }: Scene,
  { getAltitude, paintSurface, hazeDensity, mistAltitude }: Terrain,
): (x: number, y: number, worldX: number, worldZ: number) => void {
  const [horizonColor, middleColor] = lighting.skyColors;
  // Light from the side shows relief better than light from the sun's true position.
  const lightSlope = Math.max(0.25, lighting.sunElevation);
  const lightSide = Math.sign(sunAzimuth);
  const lightLength = Math.hypot(1, lightSlope);

  return (x, y, worldX, worldZ) => {
    const delta = (worldZ / focalLength) * 1.5;
    const altitude = getAltitude(worldX, worldZ);
    const slopeX = (getAltitude(worldX + delta, worldZ) - altitude) / delta;
    const slopeZ = (getAltitude(worldX, worldZ + delta) - altitude) / delta;
    const flatness = 1 / Math.sqrt(1 + slopeX * slopeX + slopeZ * slopeZ);
    paintSurface(x, y, { worldX, worldZ, altitude, flatness });

    let intensity = Math.max(0, ((lightSlope - slopeX * lightSide) * flatness) / lightLength);
    for (let index = 0; index < SHADOW_RAY_DISTANCES.length && intensity > 0; index++) {
      const distance = SHADOW_RAY_DISTANCES[index];
      const occluderSlope =
        (getAltitude(worldX + distance * lightSide, worldZ) - altitude) / distance;
      intensity *= smoothstep(0.1, -0.1, occluderSlope - lightSlope);
    }
    const skyOcclusion = (1 - flatness) * 0.2;
    canvas.lightPixel(
      x,
      y,
      lighting.ambientColor,
      lighting.sunColor,
      intensity - skyOcclusion + 0.06,
    );

    const haze = 1 - Math.exp(-worldZ * hazeDensity);
    const mist = smoothstep(mistAltitude, 0, altitude) * Math.min(1, haze * 3);
    canvas.blendPixel(x, y, middleColor, haze * 0.8);
    canvas.blendPixel(x, y, horizonColor, 1 - (1 - haze * haze) * (1 - mist));
  };
}

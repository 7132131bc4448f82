export interface Point {
  x: number;
  y: number;
}

/** How far a slope between two noisy trials may differ from the typical one. */
const SLOPE_RATIO_RANGE = { min: 0.2, max: 2 };

export function clamp(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** The `x` at which a nearly straight curve through `points` reaches `targetY`. */
export function solveForX(points: Point[], targetY: number, typicalSlope: number): number {
  const [nearest, ...others] = [...points].sort(
    (first, second) => Math.abs(first.y - targetY) - Math.abs(second.y - targetY),
  );
  if (others.length === 0) {
    return nearest.x + (targetY - nearest.y) / typicalSlope;
  }
  const isAcrossTarget = ({ y }: Point): boolean => (y - targetY) * (nearest.y - targetY) < 0;
  const other = others.find(isAcrossTarget) ?? others[0];
  const slopeRatio = (other.y - nearest.y) / (other.x - nearest.x) / typicalSlope;
  return nearest.x + (targetY - nearest.y) / (typicalSlope * clamp(slopeRatio, SLOPE_RATIO_RANGE));
}

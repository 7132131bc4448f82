export interface Point {
  x: number;
  y: number;
}

/** Above 100, because a score is clipped there while the curve still rises. */
const SCORE_ASYMPTOTE = 102;

/** How far a slope between two noisy trials may differ from the typical one. */
const SLOPE_RATIO_RANGE = { min: 0.2, max: 2 };

export function clamp(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Unlike the score, this is nearly linear in the logarithm of the bitrate and in photo quality. */
export function toLogDistortion(score: number): number {
  return Math.log(SCORE_ASYMPTOTE - score);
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

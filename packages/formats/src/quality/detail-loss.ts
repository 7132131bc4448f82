import type { LevelPair } from './haar';

/** The eye's contrast sensitivity at the first two levels, by the orientation of the detail. */
const SENSITIVITIES = [
  { straight: 0.128, diagonal: 0.057 },
  { straight: 0.347, diagonal: 0.195 },
];

/** The share of a block's artifacts by which its remaining detail becomes less visible. */
const MASKING_SHARE = 1 / 3;

/** Added per level to both sides of the ratio, so that a picture with no detail loses none. */
const DETAIL_FLOOR = 0.95;

interface Band {
  source: Int16Array;
  output: Int16Array;
  sensitivity: number;
}

/**
 * Returns the part of each output coefficient that the source has too. The rest is an artifact, and
 * is added to `masking`.
 */
function separateArtifacts(
  { source, output, sensitivity }: Band,
  masking: Float32Array,
): Int16Array {
  const blockCount = source.length;
  const kept = new Int16Array(blockCount);
  for (let block = 0; block < blockCount; block++) {
    if (output[block] === 0) continue;
    const sign = output[block] < 0 ? -1 : 1;
    const magnitude = sign * output[block];
    const sourceMagnitude = sign * source[block];
    if (magnitude <= sourceMagnitude) {
      kept[block] = magnitude;
    } else {
      kept[block] = sourceMagnitude > 0 ? sourceMagnitude : 0;
      masking[block] += (magnitude - kept[block]) * sensitivity;
    }
  }
  return kept;
}

/** Cubic norms, in which strong edges count the most. */
function poolBand(
  { source, sensitivity }: Band,
  kept: Int16Array,
  masking: Float32Array,
): { total: number; visible: number } {
  const blockCount = source.length;
  const maskingFactor = MASKING_SHARE / sensitivity;
  let totalCubeSum = 0;
  let visibleCubeSum = 0;
  for (let block = 0; block < blockCount; block++) {
    const coefficient = source[block];
    if (coefficient === 0) continue;
    totalCubeSum += Math.abs(coefficient * coefficient * coefficient);
    const visible = kept[block] - masking[block] * maskingFactor;
    if (visible > 0) visibleCubeSum += visible * visible * visible;
  }
  return { total: Math.cbrt(totalCubeSum), visible: Math.cbrt(visibleCubeSum) };
}

/** The share of the source's visible detail that the output lacks: the detail loss metric, DLM. */
export function measureDetailLoss(levels: LevelPair[]): number {
  let totalDetail = 0;
  let lostDetail = 0;
  SENSITIVITIES.forEach(({ straight, diagonal }, levelIndex) => {
    const { source, output } = levels[levelIndex];
    const bands: Band[] = [
      { source: source.horizontal, output: output.horizontal, sensitivity: straight },
      { source: source.vertical, output: output.vertical, sensitivity: straight },
      { source: source.diagonal, output: output.diagonal, sensitivity: diagonal },
    ];
    const masking = new Float32Array(source.diagonal.length);
    const keptByBand = bands.map((band) => separateArtifacts(band, masking));
    bands.forEach((band, bandIndex) => {
      const { total, visible } = poolBand(band, keptByBand[bandIndex], masking);
      const weight = band.sensitivity * source.sum.lumaPerUnit;
      totalDetail += total * weight;
      lostDetail += (total - visible) * weight;
    });
    totalDetail += DETAIL_FLOOR * Math.cbrt(masking.length);
  });
  return lostDetail / totalDetail;
}

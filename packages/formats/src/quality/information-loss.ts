import type { HaarLevel, LevelPair } from './haar';

/** The variance, in squared luma, below which the eye cannot tell a signal from its own noise. */
const VISUAL_NOISE_VARIANCE = 2;

/** The covariance of a block's four samples is the dot product of its Haar details. */
function getCovariance(first: HaarLevel, second: HaarLevel, block: number): number {
  return (
    first.horizontal[block] * second.horizontal[block] +
    first.vertical[block] * second.vertical[block] +
    first.diagonal[block] * second.diagonal[block]
  );
}

/**
 * The share of the source's information that the output lacks: one minus visual information
 * fidelity, VIF.
 */
export function measureInformationLoss({ source, output }: LevelPair): number {
  const noiseVariance = VISUAL_NOISE_VARIANCE / source.sum.lumaPerUnit ** 2;
  const blockCount = source.diagonal.length;
  let sourceBits = 0;
  let outputBits = 0;
  for (let block = 0; block < blockCount; block++) {
    const sourceVariance = getCovariance(source, source, block);
    if (sourceVariance < noiseVariance) {
      // A flat block counts as one bit, fully kept.
      sourceBits += 1;
      outputBits += 1;
      continue;
    }
    const covariance = Math.max(0, getCovariance(source, output, block));
    const keptVariance = (covariance * covariance) / sourceVariance;
    const artifactVariance = getCovariance(output, output, block) - keptVariance;
    sourceBits += Math.log2(1 + sourceVariance / noiseVariance);
    outputBits += Math.log2(1 + keptVariance / (artifactVariance + noiseVariance));
  }
  return 1 - outputBits / sourceBits;
}

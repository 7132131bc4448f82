export interface Plane {
  /** Row by row. The width and the height are even. */
  samples: Uint8Array | Int16Array;
  width: number;
  /** Converts a sample to the mean luma of the pixels that it sums. */
  lumaPerUnit: number;
}

/**
 * One value per 2x2 block of the input, all in the units of `sum`. They stay integers because
 * interpreters are much slower on fractions.
 */
export interface HaarLevel {
  sum: Plane;
  horizontal: Int16Array;
  vertical: Int16Array;
  diagonal: Int16Array;
}

export interface LevelPair {
  source: HaarLevel;
  output: HaarLevel;
}

function decomposePlane({ samples, width, lumaPerUnit }: Plane): HaarLevel {
  const blockCount = samples.length / 4;
  const sum = new Int16Array(blockCount);
  const horizontal = new Int16Array(blockCount);
  const vertical = new Int16Array(blockCount);
  const diagonal = new Int16Array(blockCount);
  for (let block = 0, top = 0; block < blockCount; top += width) {
    for (const rowEnd = top + width; top < rowEnd; top += 2, block++) {
      const topLeft = samples[top];
      const topRight = samples[top + 1];
      const bottomLeft = samples[top + width];
      const bottomRight = samples[top + width + 1];
      sum[block] = topLeft + topRight + bottomLeft + bottomRight;
      horizontal[block] = topLeft + topRight - bottomLeft - bottomRight;
      vertical[block] = topLeft - topRight + bottomLeft - bottomRight;
      diagonal[block] = topLeft - topRight - bottomLeft + bottomRight;
    }
  }
  return {
    sum: { samples: sum, width: width / 2, lumaPerUnit: lumaPerUnit / 4 },
    horizontal,
    vertical,
    diagonal,
  };
}

/** Decomposes two planes of the same size `levelCount` times, finest level first. */
export function decomposePair(source: Plane, output: Plane, levelCount: number): LevelPair[] {
  if (levelCount === 0) return [];
  const level = { source: decomposePlane(source), output: decomposePlane(output) };
  return [level, ...decomposePair(level.source.sum, level.output.sum, levelCount - 1)];
}

// Measures over square RGBA samples of one size. Errors are in levels, from 0 to 255.

const BLOCKS_PER_EDGE = 8;

function getEdge(sample: Uint8Array): number {
  return Math.sqrt(sample.length / 4);
}

interface SampleError {
  /** Per colour channel. Alpha adds to it, so that opaque pictures are not judged more mildly. */
  mean: number;
  /** Of the worst channel in the worst of 64 blocks. It shows a fault in a part of the picture. */
  worstBlock: number;
}

export function measureError(first: Uint8Array, second: Uint8Array): SampleError {
  const edge = getEdge(first);
  const blockEdge = Math.ceil(edge / BLOCKS_PER_EDGE);
  const channelSums = new Uint32Array(BLOCKS_PER_EDGE * BLOCKS_PER_EDGE * 4);
  for (let y = 0, offset = 0; y < edge; y += 1) {
    const blockRowStart = ((y / blockEdge) | 0) * BLOCKS_PER_EDGE;
    for (let x = 0; x < edge; x += 1, offset += 4) {
      const sumIndex = (blockRowStart + ((x / blockEdge) | 0)) * 4;
      channelSums[sumIndex] += Math.abs(first[offset] - second[offset]);
      channelSums[sumIndex + 1] += Math.abs(first[offset + 1] - second[offset + 1]);
      channelSums[sumIndex + 2] += Math.abs(first[offset + 2] - second[offset + 2]);
      channelSums[sumIndex + 3] += Math.abs(first[offset + 3] - second[offset + 3]);
    }
  }
  return {
    mean: channelSums.reduce((total, sum) => total + sum, 0) / (edge * edge * 3),
    worstBlock: Math.max(...channelSums) / (blockEdge * blockEdge),
  };
}

interface SampleTone {
  /** The standard deviation of luma. */
  contrast: number;
  /** The mean distance of red and blue from luma. */
  saturation: number;
}

export function measureTone(sample: Uint8Array): SampleTone {
  const pixelCount = sample.length / 4;
  let lumaSum = 0;
  let lumaSquareSum = 0;
  let chromaSum = 0;
  for (let offset = 0; offset < sample.length; offset += 4) {
    const luma = 0.25 * sample[offset] + 0.65 * sample[offset + 1] + 0.1 * sample[offset + 2];
    lumaSum += luma;
    lumaSquareSum += luma * luma;
    chromaSum += Math.abs(sample[offset] - luma) + Math.abs(sample[offset + 2] - luma);
  }
  const variance = lumaSquareSum / pixelCount - (lumaSum / pixelCount) ** 2;
  return { contrast: Math.sqrt(Math.max(0, variance)), saturation: chromaSum / (pixelCount * 2) };
}

/** The seven other ways in which the picture can be turned or mirrored. */
export function createReorientedSamples(sample: Uint8Array): Uint8Array[] {
  const edge = getEdge(sample);
  // The copy aligns the bytes for a view of whole pixels.
  const pixels = new Uint32Array(new Uint8Array(sample).buffer);
  return [1, 2, 3, 4, 5, 6, 7].map((transform) => {
    const [flipsX, flipsY, transposes] = [transform & 1, transform & 2, transform & 4];
    const result = new Uint32Array(pixels.length);
    for (let y = 0; y < edge; y += 1) {
      const row = flipsY ? edge - 1 - y : y;
      for (let x = 0; x < edge; x += 1) {
        const column = flipsX ? edge - 1 - x : x;
        result[y * edge + x] = pixels[transposes ? column * edge + row : row * edge + column];
      }
    }
    return new Uint8Array(result.buffer);
  });
}

export function swapRedAndBlue(sample: Uint8Array): Uint8Array {
  const result = new Uint8Array(sample);
  for (let offset = 0; offset < sample.length; offset += 4) {
    result[offset] = sample[offset + 2];
    result[offset + 2] = sample[offset];
  }
  return result;
}

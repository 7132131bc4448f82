/** Huffman's two-queue method, for at least two weights in ascending order. */
function computeLeafDepths(leafWeights: number[]): number[] {
  const leafCount = leafWeights.length;
  const weights = [...leafWeights];
  const parents = new Uint16Array(2 * leafCount - 1);
  let nextLeaf = 0;
  let nextBranch = leafCount;
  const takeLightestNode = (): number => {
    const hasBranch = nextBranch < weights.length;
    const isLeaf = nextLeaf < leafCount && (!hasBranch || weights[nextLeaf] <= weights[nextBranch]);
    return isLeaf ? nextLeaf++ : nextBranch++;
  };
  while (weights.length < parents.length) {
    const left = takeLightestNode();
    const right = takeLightestNode();
    parents[left] = parents[right] = weights.length;
    weights.push(weights[left] + weights[right]);
  }

  const depths = weights.map(() => 0);
  for (let node = depths.length - 2; node >= 0; node--) {
    depths[node] = depths[parents[node]] + 1;
  }
  return depths.slice(0, leafCount);
}

/** The code length of each symbol, or 0 for an unused one. */
export function buildCodeLengths(counts: Uint32Array, maxCodeLength: number): Uint8Array {
  const symbols = [...counts.keys()].filter((symbol) => counts[symbol] > 0);
  // Decoders may refuse an incomplete code, and a complete one has at least two symbols.
  for (let symbol = 0; symbols.length < 2; symbol++) {
    if (counts[symbol] === 0) symbols.push(symbol);
  }
  symbols.sort((first, second) => counts[first] - counts[second] || first - second);

  let depths = computeLeafDepths(symbols.map((symbol) => counts[symbol]));
  for (let minWeight = 2; Math.max(...depths) > maxCodeLength; minWeight *= 2) {
    depths = computeLeafDepths(symbols.map((symbol) => Math.max(counts[symbol], minWeight)));
  }
  const codeLengths = new Uint8Array(counts.length);
  symbols.forEach((symbol, index) => (codeLengths[symbol] = depths[index]));
  return codeLengths;
}

/** The canonical code of each symbol, with its first bit as the least significant one. */
export function buildCodes(codeLengths: Uint8Array): Uint16Array {
  const countByLength = new Uint16Array(16);
  codeLengths.forEach((codeLength) => countByLength[codeLength]++);
  const nextCodeByLength = new Uint16Array(16);
  for (let codeLength = 2; codeLength < 16; codeLength++) {
    nextCodeByLength[codeLength] =
      (nextCodeByLength[codeLength - 1] + countByLength[codeLength - 1]) << 1;
  }
  return Uint16Array.from(codeLengths, (codeLength) => {
    const code = nextCodeByLength[codeLength]++;
    let reversedCode = 0;
    for (let bit = 0; bit < codeLength; bit++) {
      reversedCode = (reversedCode << 1) | ((code >> bit) & 1);
    }
    return reversedCode;
  });
}

import type { BitWriter } from './bit-stream';
import { buildCodeLengths, buildCodes } from './huffman';
import type { CountedBlock } from './split-block';
import {
  BASE_VALUES,
  BLOCK_TYPE,
  CODE_LENGTH_ORDER,
  END_OF_BLOCK,
  EXTRA_BIT_COUNTS,
  FIRST_DISTANCE_SYMBOL,
  REPEAT_RANGES,
  REPEAT_SYMBOL,
  SYMBOL_BY_DISTANCE,
  SYMBOL_BY_LENGTH,
} from './symbols';

const MAX_CODE_LENGTH = 15;
const MAX_HEADER_CODE_LENGTH = 7;
const LITERAL_CODE_COUNT = 286;

interface Run {
  symbol: number;
  count: number;
}

/** The header symbol that covers the most code lengths from `index` on. */
function findRun(sequence: number[], index: number): Run {
  const codeLength = sequence[index];
  let count = 1;
  while (sequence[index + count] === codeLength) count++;

  let symbol: number = REPEAT_SYMBOL.previous;
  if (codeLength === 0) {
    const hasManyZeros = count >= REPEAT_RANGES[REPEAT_SYMBOL.manyZeros].minCount;
    symbol = hasManyZeros ? REPEAT_SYMBOL.manyZeros : REPEAT_SYMBOL.fewZeros;
  }
  const { minCount, extraBitCount } = REPEAT_RANGES[symbol];
  const canRepeat = count >= minCount && (codeLength === 0 || codeLength === sequence[index - 1]);
  return canRepeat
    ? { symbol, count: Math.min(count, minCount + (1 << extraBitCount) - 1) }
    : { symbol: codeLength, count: 1 };
}

function writeCodeLengths(
  { writeBits }: BitWriter,
  literalLengths: Uint8Array,
  distanceLengths: Uint8Array,
): void {
  const sequence = [...literalLengths.subarray(0, LITERAL_CODE_COUNT), ...distanceLengths];
  const runs: Run[] = [];
  const counts = new Uint32Array(CODE_LENGTH_ORDER.length);
  for (let index = 0; index < sequence.length;) {
    const run = findRun(sequence, index);
    runs.push(run);
    counts[run.symbol]++;
    index += run.count;
  }

  const codeLengths = buildCodeLengths(counts, MAX_HEADER_CODE_LENGTH);
  const codes = buildCodes(codeLengths);
  writeBits(LITERAL_CODE_COUNT - 257, 5);
  writeBits(distanceLengths.length - 1, 5);
  writeBits(CODE_LENGTH_ORDER.length - 4, 4);
  CODE_LENGTH_ORDER.forEach((symbol) => writeBits(codeLengths[symbol], 3));
  for (const { symbol, count } of runs) {
    writeBits(codes[symbol], codeLengths[symbol]);
    const range = REPEAT_RANGES[symbol];
    if (range) writeBits(count - range.minCount, range.extraBitCount);
  }
}

/** Writes a block with dynamic Huffman codes. */
export function writeBlock(
  writer: BitWriter,
  { tokens, counts }: CountedBlock,
  isFinal: boolean,
): void {
  const { writeBits } = writer;
  const literalLengths = buildCodeLengths(
    counts.subarray(0, FIRST_DISTANCE_SYMBOL),
    MAX_CODE_LENGTH,
  );
  const distanceLengths = buildCodeLengths(counts.subarray(FIRST_DISTANCE_SYMBOL), MAX_CODE_LENGTH);
  writeBits(isFinal ? 1 : 0, 1);
  writeBits(BLOCK_TYPE.dynamic, 2);
  writeCodeLengths(writer, literalLengths, distanceLengths);

  const codeLengths = [...literalLengths, ...distanceLengths];
  const codes = [...buildCodes(literalLengths), ...buildCodes(distanceLengths)];
  const writeValue = (symbol: number, value: number): void => {
    writeBits(codes[symbol], codeLengths[symbol]);
    writeBits(value - BASE_VALUES[symbol], EXTRA_BIT_COUNTS[symbol]);
  };
  for (const token of tokens) {
    if (token < END_OF_BLOCK) {
      writeBits(codes[token], codeLengths[token]);
    } else {
      writeValue(SYMBOL_BY_LENGTH[token >> 16], token >> 16);
      writeValue(SYMBOL_BY_DISTANCE[token & 0xffff], token & 0xffff);
    }
  }
  writeBits(codes[END_OF_BLOCK], codeLengths[END_OF_BLOCK]);
}

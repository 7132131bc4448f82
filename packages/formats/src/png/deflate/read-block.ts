import type { BitReader } from './bit-stream';
import { buildCodes } from './huffman';
import {
  BASE_VALUES,
  BLOCK_TYPE,
  CODE_LENGTH_ORDER,
  END_OF_BLOCK,
  EXTRA_BIT_COUNTS,
  FIRST_DISTANCE_SYMBOL,
  REPEAT_RANGES,
  REPEAT_SYMBOL,
  SYMBOL_COUNT,
  type Token,
} from './symbols';

export interface ParsedBlock {
  tokens: Token[];
  codeLengths: Uint8Array;
  isFinal: boolean;
}

const FIXED_CODE_LENGTHS = new Uint8Array(SYMBOL_COUNT)
  .fill(8)
  .fill(9, 144, END_OF_BLOCK)
  .fill(7, END_OF_BLOCK, 280)
  .fill(5, FIRST_DISTANCE_SYMBOL);

function createSymbolReader(
  { peekBits, skipBits }: BitReader,
  codeLengths: Uint8Array,
): () => number {
  const maxCodeLength = Math.max(...codeLengths);
  const tableSize = 1 << maxCodeLength;
  const symbolByBits = new Uint16Array(tableSize);
  buildCodes(codeLengths).forEach((code, symbol) => {
    if (codeLengths[symbol] === 0) return;
    const step = 1 << codeLengths[symbol];
    for (let bits = code; bits < tableSize; bits += step) symbolByBits[bits] = symbol;
  });
  return () => {
    const symbol = symbolByBits[peekBits(maxCodeLength)];
    skipBits(codeLengths[symbol]);
    return symbol;
  };
}

function readCodeLengths(reader: BitReader): Uint8Array {
  const literalCodeCount = reader.readBits(5) + 257;
  const distanceCodeCount = reader.readBits(5) + 1;
  const headerCodeLengths = new Uint8Array(CODE_LENGTH_ORDER.length);
  for (const symbol of CODE_LENGTH_ORDER.slice(0, reader.readBits(4) + 4)) {
    headerCodeLengths[symbol] = reader.readBits(3);
  }

  const readSymbol = createSymbolReader(reader, headerCodeLengths);
  const sequence = new Uint8Array(literalCodeCount + distanceCodeCount);
  for (let index = 0; index < sequence.length;) {
    const symbol = readSymbol();
    if (symbol < REPEAT_SYMBOL.previous) {
      sequence[index++] = symbol;
      continue;
    }
    const { minCount, extraBitCount } = REPEAT_RANGES[symbol];
    const endIndex = index + minCount + reader.readBits(extraBitCount);
    sequence.fill(symbol === REPEAT_SYMBOL.previous ? sequence[index - 1] : 0, index, endIndex);
    index = endIndex;
  }

  const codeLengths = new Uint8Array(SYMBOL_COUNT);
  codeLengths.set(sequence.subarray(0, literalCodeCount));
  codeLengths.set(sequence.subarray(literalCodeCount), FIRST_DISTANCE_SYMBOL);
  return codeLengths;
}

/** Returns `null` for a stored block. Validates nothing, so never give it a user's bytes. */
export function readBlock(reader: BitReader): ParsedBlock | null {
  const { readBits } = reader;
  const isFinal = readBits(1) === 1;
  const blockType = readBits(2);
  if (blockType === BLOCK_TYPE.stored) return null;

  const codeLengths = blockType === BLOCK_TYPE.fixed ? FIXED_CODE_LENGTHS : readCodeLengths(reader);
  const readSymbol = createSymbolReader(reader, codeLengths.subarray(0, FIRST_DISTANCE_SYMBOL));
  const readDistanceIndex = createSymbolReader(reader, codeLengths.subarray(FIRST_DISTANCE_SYMBOL));
  const tokens: Token[] = [];
  for (let symbol = readSymbol(); symbol !== END_OF_BLOCK; symbol = readSymbol()) {
    if (symbol < END_OF_BLOCK) {
      tokens.push(symbol);
      continue;
    }
    const length = BASE_VALUES[symbol] + readBits(EXTRA_BIT_COUNTS[symbol]);
    const distanceSymbol = FIRST_DISTANCE_SYMBOL + readDistanceIndex();
    const distance = BASE_VALUES[distanceSymbol] + readBits(EXTRA_BIT_COUNTS[distanceSymbol]);
    tokens.push((length << 16) | distance);
  }
  return { tokens, codeLengths, isFinal };
}

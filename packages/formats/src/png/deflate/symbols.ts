// The alphabets of RFC 1951. Distance symbols are numbered after the literal and length symbols, so
// that one array holds a block's counts or code lengths.

/** A literal byte, or a match stored as `(length << 16) | distance`. */
export type Token = number;

export const END_OF_BLOCK = 256;
export const FIRST_DISTANCE_SYMBOL = 288;
export const SYMBOL_COUNT = FIRST_DISTANCE_SYMBOL + 30;
export const MAX_DISTANCE = 32_768;
export const BLOCK_TYPE = { stored: 0, fixed: 1, dynamic: 2 } as const;

export const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];
export const REPEAT_SYMBOL = { previous: 16, fewZeros: 17, manyZeros: 18 } as const;
export const REPEAT_RANGES: Record<number, { minCount: number; extraBitCount: number }> = {
  [REPEAT_SYMBOL.previous]: { minCount: 3, extraBitCount: 2 },
  [REPEAT_SYMBOL.fewZeros]: { minCount: 3, extraBitCount: 3 },
  [REPEAT_SYMBOL.manyZeros]: { minCount: 11, extraBitCount: 7 },
};

const MAX_MATCH_LENGTH = 258;

/** By symbol: the smallest length or distance that it stands for, and the bits that follow it. */
export const BASE_VALUES = new Uint16Array(SYMBOL_COUNT);
export const EXTRA_BIT_COUNTS = new Uint8Array(SYMBOL_COUNT);
export const SYMBOL_BY_LENGTH = new Uint16Array(MAX_MATCH_LENGTH + 1);
export const SYMBOL_BY_DISTANCE = new Uint16Array(MAX_DISTANCE + 1);

/** Returns the base value of the next symbol. */
function defineSymbol(
  symbolByValue: Uint16Array,
  symbol: number,
  baseValue: number,
  extraBitCount: number,
): number {
  const nextBaseValue = baseValue + (1 << extraBitCount);
  BASE_VALUES[symbol] = baseValue;
  EXTRA_BIT_COUNTS[symbol] = extraBitCount;
  symbolByValue.fill(symbol, baseValue, nextBaseValue);
  return nextBaseValue;
}

for (let index = 0, length = 3; index < 28; index++) {
  const extraBitCount = Math.max(0, (index >> 2) - 1);
  length = defineSymbol(SYMBOL_BY_LENGTH, END_OF_BLOCK + 1 + index, length, extraBitCount);
}
defineSymbol(SYMBOL_BY_LENGTH, END_OF_BLOCK + 29, MAX_MATCH_LENGTH, 0);

for (let index = 0, distance = 1; index < 30; index++) {
  const extraBitCount = Math.max(0, (index >> 1) - 1);
  distance = defineSymbol(
    SYMBOL_BY_DISTANCE,
    FIRST_DISTANCE_SYMBOL + index,
    distance,
    extraBitCount,
  );
}

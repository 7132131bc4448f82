import type { ParsedBlock } from './read-block';
import {
  END_OF_BLOCK,
  EXTRA_BIT_COUNTS,
  MAX_DISTANCE,
  SYMBOL_BY_DISTANCE,
  type Token,
} from './symbols';

const MATCH_LENGTH = 3;
const HASH_SIZE = 1 << 16;
/** The typical size of a match's length code and distance code together. */
const MATCH_CODE_BITS = 9;
/** Indexing all of a long match would cost an interpreted step per byte of the image. */
const MAX_INDEXED_BYTES_PER_MATCH = 8;

/**
 * Returns a function that replaces three literals with a match wherever that takes fewer bits. Call
 * it on each block of the stream that inflates to `data`, in order.
 */
export function createShortMatchFinder(data: Uint8Array): (block: ParsedBlock) => Token[] {
  const lastPositionByHash = new Int32Array(HASH_SIZE).fill(-MAX_DISTANCE - 1);
  let position = 0;

  const computeHash = (index: number): number =>
    (data[index] * 1021 + data[index + 1] * 8191 + data[index + 2]) & (HASH_SIZE - 1);

  function advancePosition(byteCount: number): void {
    const endIndex = position + Math.min(byteCount, MAX_INDEXED_BYTES_PER_MATCH);
    for (let index = position; index < endIndex; index++) {
      lastPositionByHash[computeHash(index)] = index;
    }
    position += byteCount;
  }

  function findMatch({ tokens, codeLengths }: ParsedBlock, tokenIndex: number): Token | null {
    const candidate = lastPositionByHash[computeHash(position)];
    const distance = position - candidate;
    if (distance > MAX_DISTANCE) return null;

    let literalBits = 0;
    for (let offset = 0; offset < MATCH_LENGTH; offset++) {
      const byte = data[candidate + offset];
      // No match token equals a byte, so this also requires three literals.
      if (tokens[tokenIndex + offset] !== byte) return null;
      literalBits += codeLengths[byte];
    }
    const matchBits = MATCH_CODE_BITS + EXTRA_BIT_COUNTS[SYMBOL_BY_DISTANCE[distance]];
    return matchBits < literalBits ? (MATCH_LENGTH << 16) | distance : null;
  }

  return (block) => {
    const tokens: Token[] = [];
    for (let tokenIndex = 0; tokenIndex < block.tokens.length;) {
      const isLiteral = block.tokens[tokenIndex] < END_OF_BLOCK;
      const match = isLiteral ? findMatch(block, tokenIndex) : null;
      const token = match ?? block.tokens[tokenIndex];
      tokens.push(token);
      advancePosition(token < END_OF_BLOCK ? 1 : token >> 16);
      tokenIndex += match === null ? 1 : MATCH_LENGTH;
    }
    return tokens;
  };
}

import {
  END_OF_BLOCK,
  SYMBOL_BY_DISTANCE,
  SYMBOL_BY_LENGTH,
  SYMBOL_COUNT,
  type Token,
} from './symbols';

export interface CountedBlock {
  tokens: Token[];
  /** How often each symbol occurs. */
  counts: Uint32Array;
}

const TOKENS_PER_SEGMENT = 1024;
const HEADER_BITS = 200;
const HEADER_BITS_PER_USED_SYMBOL = 2;

function countSymbols(tokens: Token[]): CountedBlock {
  const counts = new Uint32Array(SYMBOL_COUNT);
  counts[END_OF_BLOCK] = 1;
  for (const token of tokens) {
    if (token < END_OF_BLOCK) {
      counts[token]++;
    } else {
      counts[SYMBOL_BY_LENGTH[token >> 16]]++;
      counts[SYMBOL_BY_DISTANCE[token & 0xffff]]++;
    }
  }
  return { tokens, counts };
}

/** The symbols' entropy, plus the typical size of a header that describes their codes. */
function estimateBits(counts: Uint32Array): number {
  let total = 0;
  let bits = HEADER_BITS;
  for (const count of counts) {
    total += count;
    if (count > 0) bits += HEADER_BITS_PER_USED_SYMBOL - count * Math.log2(count);
  }
  return bits + total * Math.log2(total);
}

/** Starts a new block wherever the symbol statistics change enough to pay for its header. */
export function splitBlock(tokens: Token[]): CountedBlock[] {
  const blocks = [countSymbols(tokens.slice(0, TOKENS_PER_SEGMENT))];
  for (let start = TOKENS_PER_SEGMENT; start < tokens.length; start += TOKENS_PER_SEGMENT) {
    const segment = countSymbols(tokens.slice(start, start + TOKENS_PER_SEGMENT));
    const block = blocks[blocks.length - 1];
    const mergedCounts = block.counts.map((count, symbol) => count + segment.counts[symbol]);
    if (estimateBits(mergedCounts) > estimateBits(block.counts) + estimateBits(segment.counts)) {
      blocks.push(segment);
    } else {
      block.tokens.push(...segment.tokens);
      block.counts = mergedCounts;
    }
  }
  return blocks;
}

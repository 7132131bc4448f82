import { BYTES_PER_MB } from '@pare/contracts';

const MULTIPLES_PER_DECADE = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9];
const DEFAULT_AMOUNT_BYTES = 5000 * BYTES_PER_MB;

/** Round amounts from about a hundredth of `maxBytes` up, and then `maxBytes` itself. */
export function listAmountOptions(maxBytes: number): number[] {
  const amounts: number[] = [];
  const firstDecade = Math.max(BYTES_PER_MB, 10 ** (Math.floor(Math.log10(maxBytes)) - 2));
  for (let decade = firstDecade; decade < maxBytes; decade *= 10) {
    amounts.push(...MULTIPLES_PER_DECADE.map((multiple) => multiple * decade));
  }
  return [...amounts.filter((amount) => amount < maxBytes), maxBytes];
}

/** The options change with the library, so the user's choice is kept in bytes. */
export function findAmountIndex(amounts: readonly number[], chosenBytes: number | null): number {
  const index = amounts.findIndex((amount) => amount >= (chosenBytes ?? DEFAULT_AMOUNT_BYTES));
  return index === -1 ? amounts.length - 1 : index;
}

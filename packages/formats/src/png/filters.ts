import { createCorruptError } from '../binary/format-errors';

export const FILTER_TYPE = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 } as const;

export interface FilterInput {
  filterType: number;
  row: Uint8Array;
  /** Unfiltered. */
  previousRow: Uint8Array;
  bytesPerPixel: number;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

/**
 * Adds `sign` times the filter's prediction from `row` to each byte of `target`. One loop per
 * filter type, because an interpreter pays for every branch and call inside a loop over bytes.
 */
function addPrediction(input: FilterInput, target: Uint8Array, sign: 1 | -1): void {
  const { filterType, row, previousRow, bytesPerPixel } = input;
  const { length } = row;
  switch (filterType) {
    case FILTER_TYPE.none:
      return;
    case FILTER_TYPE.sub:
      for (let index = bytesPerPixel; index < length; index++) {
        target[index] += sign * row[index - bytesPerPixel];
      }
      return;
    case FILTER_TYPE.up:
      for (let index = 0; index < length; index++) {
        target[index] += sign * previousRow[index];
      }
      return;
    case FILTER_TYPE.average:
      for (let index = 0; index < length; index++) {
        const left = index < bytesPerPixel ? 0 : row[index - bytesPerPixel];
        target[index] += sign * ((left + previousRow[index]) >> 1);
      }
      return;
    case FILTER_TYPE.paeth:
      for (let firstIndex = 0; firstIndex < bytesPerPixel; firstIndex++) {
        let left = 0;
        let aboveLeft = 0;
        for (let index = firstIndex; index < length; index += bytesPerPixel) {
          const above = previousRow[index];
          // Flat areas, which make up most of a screenshot, need no call.
          target[index] +=
            sign * (above === aboveLeft ? left : predictPaeth(left, above, aboveLeft));
          left = row[index];
          aboveLeft = above;
        }
      }
      return;
    default:
      throw createCorruptError(`PNG filter type ${filterType} is unknown`);
  }
}

export function unfilterRowInPlace(input: FilterInput): void {
  addPrediction(input, input.row, 1);
}

export function filterRow(input: FilterInput, target: Uint8Array): void {
  target.set(input.row);
  addPrediction(input, target, -1);
}

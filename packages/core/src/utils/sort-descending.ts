/**
 * A stable sort of `values` by their non-negative `keys`, largest first. A comparator costs an
 * interpreted call for each comparison, so the keys are sorted natively, as doubles whose lowest
 * mantissa bits hold their index. At 200,000 values, sizes up to 34 GB still compare to the byte.
 */
export function sortDescending<Value>(values: readonly Value[], keys: readonly number[]): Value[] {
  const lastIndex = values.length - 1;
  const indexMask = (1 << (32 - Math.clz32(lastIndex))) - 1;
  const packedKeys = new Float64Array(keys);
  // Phones are little-endian, so the low half of key `index` is word `2 * index`.
  const words = new Int32Array(packedKeys.buffer);
  for (let index = 0; index <= lastIndex; index++) {
    words[2 * index] = (words[2 * index] & ~indexMask) | (lastIndex - index);
  }
  packedKeys.sort().reverse();

  const sortedValues = values.slice();
  for (let rank = 0; rank <= lastIndex; rank++) {
    sortedValues[rank] = values[lastIndex - (words[2 * rank] & indexMask)];
  }
  return sortedValues;
}

/**
 * A stable sort by a non-negative key, largest first. A comparator costs an interpreted call for
 * each comparison, so each key is packed with its index into one double and sorted natively.
 * Keys are exact up to 2^53 / `values.length` (45 GB at the asset limit), and scaled down beyond.
 */
export function sortDescending<Value>(
  values: readonly Value[],
  getKey: (value: Value) => number,
): Value[] {
  const count = values.length;
  const packedKeys = new Float64Array(count);
  let maxKey = 0;
  for (let index = 0; index < count; index++) {
    const key = getKey(values[index]);
    packedKeys[index] = key;
    if (key > maxKey) maxKey = key;
  }

  const keyScale = Math.max(1, maxKey / (Math.floor(Number.MAX_SAFE_INTEGER / count) - 1));
  const lastIndex = count - 1;
  for (let index = 0; index < count; index++) {
    packedKeys[index] = Math.floor(packedKeys[index] / keyScale) * count + (lastIndex - index);
  }
  packedKeys.sort();

  const sortedValues = new Array<Value>(count);
  for (let index = 0; index < count; index++) {
    sortedValues[index] = values[lastIndex - (packedKeys[lastIndex - index] % count)];
  }
  return sortedValues;
}

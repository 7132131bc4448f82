/** For two objects of one type, which have the same keys. */
export function isShallowEqual<Value extends object>(first: Value, second: Value): boolean {
  return (Object.keys(first) as (keyof Value)[]).every((key) => first[key] === second[key]);
}

/** Returns a function that calls `computeValue` once per object, for as long as that object lives. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key) as Value;
  };
}

/** Caches `compute` by the identity of its immutable argument, for as long as that is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, { value: Value }>();
  return (key) => {
    const entry = cache.get(key);
    if (entry) return entry.value;
    const value = compute(key);
    cache.set(key, { value });
    return value;
  };
}

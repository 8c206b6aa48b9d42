/** Stores `value` as the newest entry, and deletes the oldest when `map` exceeds `maxSize`. */
export function setNewestEntry<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  value: Value,
  maxSize: number,
): void {
  map.delete(key);
  map.set(key, value);
  if (map.size <= maxSize) return;
  const oldestEntry = map.keys().next();
  if (!oldestEntry.done) map.delete(oldestEntry.value);
}

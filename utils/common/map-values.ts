export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

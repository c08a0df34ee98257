/** Map.groupBy, which Node 20 and Hermes lack. Groups keep the order of first appearance. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** For keys whose absence is a programming error. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`map has no entry for key ${String(key)}`);
  return value;
}

export function sumIntegers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function listUnique<Value>(values: readonly (Value | null)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null);
}

export function mapValues<Key extends string, Value, Result>(
  record: Readonly<Record<Key, Value>>,
  transform: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

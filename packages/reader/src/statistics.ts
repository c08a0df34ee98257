export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The lower median, or 0 for no values. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** The share of `items` that satisfy `predicate`, or 0 for no items. */
export function computeShare<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

/** The item with the highest score. Ties go to the earlier item. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score <= bestScore) continue;
    bestItem = item;
    bestScore = score;
  }
  return bestItem;
}

export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

export function takeWhile<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): Item[] {
  const endIndex = items.findIndex((item, index) => !predicate(item, index));
  return items.slice(0, endIndex < 0 ? undefined : endIndex);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the highest score, or `null` if `items` is empty. */
export function findMaximum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | null {
  let bestItem: Item | null = null;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
}

/** Returns the upper median, or `NaN` if `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}

import { yieldToEventLoop } from './yieldToEventLoop';

// Without a JIT, encrypting, decrypting or validating one record takes about 1 ms.
const BATCH_SIZE = 50;

/** Like `Array.prototype.map`, but lets rendering and input run between batches of `items`. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) await yieldToEventLoop();
    results.push(mapItem(item, index));
  }
  return results;
}

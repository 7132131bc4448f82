import { createTimeSlicer } from '@pare/formats';

/** Handles `items` one batch after another, letting the event loop run between slow batches. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  batchSize: number,
  handleBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  const slicer = createTimeSlicer();
  for (let start = 0; start < items.length; start += batchSize) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    await handleBatch(items.slice(start, start + batchSize));
  }
}

/** Like `forEachBatch`, and concatenates the results. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Promise<Result[]> | Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachBatch(items, batchSize, async (batch) => results.push(...(await mapBatch(batch))));
  return results;
}

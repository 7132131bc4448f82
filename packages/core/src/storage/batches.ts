import { createTimeSlicer } from '@pare/formats';

/** Maps `items` one batch after another, letting the event loop run between slow batches. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const slicer = createTimeSlicer();
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    if (slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
    results.push(...(await mapBatch(items.slice(start, start + batchSize))));
  }
  return results;
}

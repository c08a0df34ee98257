import { setImmediate } from "node:timers/promises";
import { sumDecimals, type Decimal, type DecimalSource } from "@iom/core/money/decimal";

const TIME_SLICE_MS = 5;

/** Lets the event loop serve other requests, between two long steps. */
export function yieldToEventLoop(): Promise<void> {
  return setImmediate();
}

/** Yields `items`, and lets the event loop serve other requests whenever the caller's loop has used a slice. */
export async function* iterateInTimeSlices<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item> {
  let sliceEnd = performance.now() + TIME_SLICE_MS;
  for await (const item of items) {
    yield item;
    if (performance.now() < sliceEnd) continue;
    await yieldToEventLoop();
    sliceEnd = performance.now() + TIME_SLICE_MS;
  }
}

const BATCH_SIZE = 100;

function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** The results of `mapBatch` on consecutive parts of `items`, computed in time slices. */
export async function mapBatchesInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateInTimeSlices(splitIntoBatches(items))) {
    results.push(mapBatch(batch));
  }
  return results;
}

/** `items.map`, for thousands of items. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateInTimeSlices(splitIntoBatches(items))) {
    for (const item of batch) results.push(mapItem(item, results.length));
  }
  return results;
}

/** `sumDecimals`, for thousands of values. */
export async function sumInTimeSlices(values: readonly DecimalSource[]): Promise<Decimal> {
  return sumDecimals(await mapBatchesInTimeSlices(values, sumDecimals));
}

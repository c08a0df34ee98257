import { setImmediate } from "node:timers/promises";

const TIME_SLICE_MS = 5;

/** Yields `items`, and lets the event loop serve other requests whenever the caller's loop has used a slice. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceEnd = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    yield item;
    if (performance.now() < sliceEnd) continue;
    await setImmediate();
    sliceEnd = performance.now() + TIME_SLICE_MS;
  }
}

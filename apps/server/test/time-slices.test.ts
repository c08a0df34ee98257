import { afterEach, expect, test, vi } from "vitest";
import { z } from "zod";
import { parseBulkInput } from "../src/http/parse-bulk-input";
import { mapInTimeSlices, sumInTimeSlices } from "../src/time-slices";

const ITEMS = Array.from({ length: 1050 }, (_, index) => index);
const BulkInput = z.object({ rows: z.array(z.object({ name: z.string().trim() })).max(300) });

function buildRows(rowCount: number): { name: unknown }[] {
  return Array.from({ length: rowCount }, () => ({ name: " Bowl " }));
}

afterEach(() => vi.restoreAllMocks());

test("mapping in slices keeps each item's order and index", async () => {
  const results = await mapInTimeSlices(ITEMS, (item, index) => [item, index]);
  expect(results).toEqual(ITEMS.map((item) => [item, item]));
});

test("another task runs once a loop has used its slice", async () => {
  let mappedCount = 0;
  vi.spyOn(performance, "now").mockImplementation(() => mappedCount);
  const countAtOtherTask = new Promise((resolve) => setImmediate(() => resolve(mappedCount)));

  await mapInTimeSlices(ITEMS, () => mappedCount++);
  expect(await countAtOtherTask).toBeLessThan(ITEMS.length);
});

test("a bulk input parses as its schema does", async () => {
  const fields = { rows: buildRows(250), undeclared: true };
  expect(await parseBulkInput(BulkInput, fields)).toEqual(BulkInput.parse(fields));
});

test.for([
  { name: 7, code: "invalid" },
  { name: "a\0", code: "invalid_character" },
])("a bulk input's $code error names its row", async ({ name, code }) => {
  const rows = buildRows(250).with(240, { name });
  await expect(parseBulkInput(BulkInput, { rows })).rejects.toMatchObject({
    fields: { "rows.240.name": { code } },
  });
});

test("a bulk input with too many rows is refused", async () => {
  await expect(parseBulkInput(BulkInput, { rows: buildRows(301) })).rejects.toMatchObject({
    fields: { rows: { code: "too_many_lines" } },
  });
});

test("a sum in slices is exact across batches", async () => {
  const total = await sumInTimeSlices(ITEMS.map(() => "0.07"));
  expect(total.toFixed(2)).toBe("73.50");
});

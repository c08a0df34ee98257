// Orders the stops of each JSON file {durations: [[…]]}, whose index 0 is the depot.
import { readFileSync } from "node:fs";
import { Durations } from "@iom/core/rules/durations";
import { orderStops } from "@iom/core/rules/order-stops";
import { z } from "zod";

const MAX_POINT_COUNT = 200;
/** `Durations` holds 32-bit integers. */
const MAX_SECONDS = 2 ** 31 - 1;

const RouteFile = z.object({
  durations: z
    .array(z.array(z.number().min(0).max(MAX_SECONDS)))
    .min(1)
    .max(MAX_POINT_COUNT)
    .refine((rows) => rows.every((row) => row.length === rows.length), "must be a square matrix"),
});

function orderFile(file: string): object {
  const { durations } = RouteFile.parse(JSON.parse(readFileSync(file, "utf8").trim()));
  const start = performance.now();
  const order = orderStops(durations);
  const elapsedMs = Math.round(performance.now() - start);
  return { order, duration: new Durations(durations).measureTour([0, ...order]), elapsedMs };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error("usage: npm run -s route -- FILE…");
  process.exitCode = 2;
}

for (const file of files) {
  try {
    console.log(JSON.stringify({ file, ...orderFile(file) }));
  } catch (cause) {
    const error = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    console.log(JSON.stringify({ file, error }));
    process.exitCode = 1;
  }
}

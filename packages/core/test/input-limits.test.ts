import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import { expect, test } from "vitest";
import { z } from "zod";

const EXCESSIVE_LENGTH = 200_000;

/** Well-formed values of each kind that no limit should let through. */
const EXCESSIVE_TEXTS = [
  "a".repeat(EXCESSIVE_LENGTH),
  "A".repeat(EXCESSIVE_LENGTH),
  "1".repeat(EXCESSIVE_LENGTH),
  `0.${"0".repeat(EXCESSIVE_LENGTH)}`,
  `${"a".repeat(EXCESSIVE_LENGTH)}@example.com`,
];
const EXCESSIVE_DATES = [
  "0001-01-01",
  "9999-12-31",
  "0001-01-01T00:00:00Z",
  "9999-12-31T00:00:00Z",
];
const EXCESSIVE_NUMBERS = [2 ** 31, -(2 ** 31) - 1];
const EXCESSIVE_RECORDS = ["1", 1, true].map((value) =>
  Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [index, value])),
);

/** The inputs that their handler bounds, because a refusal of the request would be wrong. */
const HANDLER_BOUNDED_PATHS = [
  // A position in the log, which an index finds: no row is skipped.
  "listActivity.offset",
  "listHistory.offset",
  // Clamped, so that a phone with a wrong clock loses no count and no signature.
  "saveCountLine.countedAt",
  "startRound.startedAt",
  "endStop.endedAt",
  // Checked cell by cell, so that the report names the row.
  "checkSpreadsheet.rows[].values",
  "importSpreadsheet.rows[].values",
];

const FINITE_TYPES = ["boolean", "enum", "literal", "null"];

function acceptsAny(schema, values: unknown[]) {
  return values.some((value) => schema.safeParse(value).success);
}

function isUnboundedText(schema) {
  const isDate = !schema.safeParse("2026-13-45").success;
  return acceptsAny(schema, isDate ? [...EXCESSIVE_TEXTS, ...EXCESSIVE_DATES] : EXCESSIVE_TEXTS);
}

function hasMaxItems(schema) {
  return "maxItems" in z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
}

function listUnboundedPaths(schema, path: string): string[] {
  const { def } = schema;
  if (FINITE_TYPES.includes(def.type)) return [];
  if (def.innerType) return listUnboundedPaths(def.innerType, path);
  switch (def.type) {
    case "object":
      // The body limit bounds `bytes`.
      return Object.entries(def.shape)
        .filter(([key]) => key !== "bytes")
        .flatMap(([key, field]) => listUnboundedPaths(field, `${path}.${key}`));
    case "array":
      return hasMaxItems(schema) ? listUnboundedPaths(def.element, `${path}[]`) : [path];
    case "tuple":
      return def.items.flatMap((item) => listUnboundedPaths(item, `${path}[]`));
    case "record":
      return acceptsAny(schema, EXCESSIVE_RECORDS)
        ? [path]
        : listUnboundedPaths(def.valueType, path);
    case "union":
      return def.options.flatMap((option) => listUnboundedPaths(option, path));
    case "pipe":
      return listUnboundedPaths(def.in, path);
    case "string":
      return isUnboundedText(schema) ? [path] : [];
    case "number":
      return acceptsAny(schema, EXCESSIVE_NUMBERS) ? [path] : [];
    default:
      return [path];
  }
}

test("every input of every endpoint has a limit", () => {
  const paths = ENDPOINT_NAMES.flatMap((name) => listUnboundedPaths(endpoints[name].input, name));
  expect(paths.toSorted()).toEqual(HANDLER_BOUNDED_PATHS.toSorted());
}, 60_000);

test.for([
  ["text", z.string()],
  ["number", z.int().min(0)],
  ["date", z.iso.date()],
  ["array", z.array(z.boolean())],
  ["record", z.record(z.string().max(5), z.boolean())],
  ["value", z.unknown()],
])("an unbounded %s is found inside a list of objects", ([, field]) => {
  const input = z.object({ rows: z.array(z.object({ field: z.nullable(field) })).max(5) });
  expect(listUnboundedPaths(input, "input")).toEqual(["input.rows[].field"]);
});

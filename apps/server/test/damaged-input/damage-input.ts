import { randomUUID } from "node:crypto";
import { LIMITS } from "@iom/core/limits";
import { z } from "zod";
import {
  damageBytes,
  EDGE_CASE_DATES,
  EDGE_CASE_DECIMALS,
  EDGE_CASE_TEXTS,
  type Pick,
} from "../../../../packages/core/test/support/damage";
import { listIds, mapLeaves } from "../support/map-values";

const EDGE_CASE_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  1e-320,
  LIMITS.quantity,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308,
];
const WRONG_TYPES = [undefined, null, true, false, [], [[]], [null], {}, { hidden: true }];
const EDGE_CASE_VALUES = [
  ...EDGE_CASE_TEXTS,
  ...EDGE_CASE_DECIMALS,
  ...EDGE_CASE_DATES,
  ...EDGE_CASE_NUMBERS,
  ...WRONG_TYPES,
];

function isContainer(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

function listPaths(value): string[][] {
  if (!isContainer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(container, [key, ...rest]: string[], value) {
  const child = rest.length > 0 ? replaceAtPath(container[key], rest, value) : value;
  if (Array.isArray(container)) return container.with(Number(key), child);
  return { ...container, [key]: child };
}

/** The options of each enumeration in `schema`, and the bounds of each number. */
function listDeclaredValues(schema: z.ZodType) {
  const values = new Set();
  mapLeaves(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), (value, key) => {
    if (["enum", "minimum", "maximum"].includes(key)) values.add(value);
  });
  return [...values];
}

function listVariants(value, pick: Pick) {
  if (value instanceof Uint8Array) return [damageBytes(value, pick)];
  if (Array.isArray(value)) return [[...value, ...value], Array(30).fill(value[0])];
  return isContainer(value) ? [{ ...value, companyId: randomUUID() }] : [];
}

/**
 * Changes a few fields of `sample`. Most results still fit `schema`, since only those reach the
 * handler: extreme values, unknown or swapped ids, and repeated rows.
 */
export function damageInput(schema: z.ZodType, sample, pick: Pick) {
  const mustFitSchema = pick([true, true, true, false]);
  const values = [
    ...EDGE_CASE_VALUES,
    ...listDeclaredValues(schema),
    ...listIds(sample),
    randomUUID(),
  ];
  // Parsing adds the optional fields that the sample leaves out.
  let input = schema.parse(sample);

  for (let editCount = pick([1, 2, 3, 6]); editCount > 0; editCount--) {
    const path = pick([...listPaths(input), ["companyId"]]);
    const current = path.reduce((value, key) => value[key], input);
    const candidates = [...values, ...listVariants(current, pick)]
      .map((value) => replaceAtPath(input, path, value))
      .filter((candidate) => !mustFitSchema || schema.safeParse(candidate).success);
    if (candidates.length > 0) input = pick(candidates);
  }
  return input;
}

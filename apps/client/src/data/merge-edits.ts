import { endpoints, type WriteName } from "@iom/core/contract/api";
import type { Endpoint } from "@iom/core/contract/endpoint";
import { z } from "zod";
import { isObject, type Fields } from "./fields";

export type Side = "mine" | "theirs";

/** A field, or a line, on which the two sides differ. */
export interface Difference extends Record<Side, unknown> {
  /** Unique in the record, such as "lines.<line id>.unitPrice". */
  path: string;
  fieldName: string;
  /** The line that holds the field. */
  line?: Fields;
  /** The only side that changed it. Null when both did, which leaves the choice to the user. */
  changedBy: Side | null;
}

export interface Versions<Value> extends Record<Side, Value> {
  /** What both sides started from. */
  base: unknown;
}

type Location = Pick<Difference, "path" | "fieldName" | "line">;

/** Stands for a base that the device no longer had. It equals no value. */
const UNKNOWN = Symbol("unknown");

/** The fields of `record` that the endpoint edits, in the shape that it takes them in. */
export function toEditedFields(endpointName: WriteName, record: Fields): Fields {
  const { input }: Endpoint = endpoints[endpointName];
  const fields = Object.entries(input.shape)
    .filter(([key]) => key in record && key !== "version")
    .map(([key, schema]) => [key, z.safeParse(schema, record[key]).data ?? record[key]]);
  return Object.fromEntries(fields);
}

function isEqual(a: unknown, b: unknown): boolean {
  return a !== UNKNOWN && JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

function getBaseField(base: unknown, key: string): unknown {
  return isObject(base) ? base[key] : UNKNOWN;
}

/** Null unless each line can be told from the others. */
function indexLines(lines: unknown): Map<unknown, Fields> | null {
  if (!Array.isArray(lines) || !lines.every(isObject)) return null;
  const index = new Map(lines.map((line) => [line.id ?? line.productId ?? line.description, line]));
  return index.size === lines.length ? index : null;
}

/**
 * A three-way merge, field by field and line by line. What one side alone changed keeps that side's
 * value. The rest follows `choices`, by path. A null `base` means that it is unknown.
 */
export function mergeEdits(
  versions: Versions<Fields>,
  choices: Readonly<Record<string, Side>> = {},
): { fields: Fields; differences: Difference[] } {
  const differences: Difference[] = [];

  function mergeFields({ base, mine, theirs }: Versions<Fields>, parent: Location): Fields {
    const fields = Object.keys(mine).map((key) => {
      if (!(key in theirs)) return [key, mine[key]];
      const values = { base: getBaseField(base, key), mine: mine[key], theirs: theirs[key] };
      const path = parent.path ? `${parent.path}.${key}` : key;
      return [key, mergeValue(values, { ...parent, path, fieldName: key })];
    });
    return Object.fromEntries(fields);
  }

  function mergeLines(
    { base, mine, theirs }: Versions<Map<unknown, Fields>>,
    parent: Location,
  ): unknown[] {
    const baseLines = indexLines(base);
    const lines = [...new Set([...mine.keys(), ...theirs.keys()])].map((key) => {
      const baseLine = baseLines ? baseLines.get(key) : UNKNOWN;
      const values = { base: baseLine, mine: mine.get(key), theirs: theirs.get(key) };
      const path = `${parent.path}.${String(key)}`;
      return mergeValue(values, { ...parent, path, line: values.mine ?? values.theirs });
    });
    return lines.filter((line) => line !== undefined);
  }

  function mergeValue(values: Versions<unknown>, location: Location): unknown {
    const { base, mine, theirs } = values;
    if (isEqual(mine, theirs)) return mine;

    const [myLines, theirLines] = [mine, theirs].map(indexLines);
    if (myLines && theirLines) {
      return mergeLines({ base, mine: myLines, theirs: theirLines }, location);
    }
    if (isObject(mine) && isObject(theirs) && !Array.isArray(mine)) {
      return mergeFields({ base, mine, theirs }, location);
    }

    let changedBy: Side | null = null;
    if (isEqual(base, theirs)) changedBy = "mine";
    if (isEqual(base, mine)) changedBy = "theirs";
    differences.push({ ...location, mine, theirs, changedBy });
    return values[choices[location.path] ?? changedBy ?? "mine"];
  }

  return { fields: mergeFields(versions, { path: "", fieldName: "" }), differences };
}

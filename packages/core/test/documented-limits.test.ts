import { readFileSync } from "node:fs";
import { LIMITS } from "@iom/core/limits";
import { expect, test } from "vitest";

const MEGABYTE = 1024 * 1024;

const PAGE = readFileSync(new URL("../../../docs/api.md", import.meta.url), "utf8");
const DOCUMENTED_FIGURES = PAGE.split("## Limits")[1].match(/\d+(,\d{3})*( MB)?/g);

function formatLimit(name: string, value: number) {
  return name.endsWith("Bytes") ? `${value / MEGABYTE} MB` : value.toLocaleString("en");
}

test("docs/api.md holds the value of every limit", () => {
  const undocumented = Object.entries(LIMITS).filter(
    ([name, value]) => !DOCUMENTED_FIGURES.includes(formatLimit(name, value)),
  );
  expect(undocumented).toEqual([]);
});

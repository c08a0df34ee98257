import { readFileSync } from "node:fs";
import { LIMITS } from "@iom/core/limits";
import { expect, test } from "vitest";

const MEGABYTE = 1024 * 1024;

const PAGE = readFileSync(new URL("../../../docs/architecture.md", import.meta.url), "utf8");
const [LIMITS_SECTION] = PAGE.split("### Limits")[1].split("\n#");
const DOCUMENTED_FIGURES = LIMITS_SECTION.match(/\d+(,\d{3})*( MB)?/g);

function formatLimit(name: string, value: number) {
  return name.endsWith("Bytes") ? `${value / MEGABYTE} MB` : value.toLocaleString("en");
}

test("docs/architecture.md holds the value of every limit", () => {
  const undocumented = Object.entries(LIMITS).filter(
    ([name, value]) => !DOCUMENTED_FIGURES.includes(formatLimit(name, value)),
  );
  expect(undocumented).toEqual([]);
});

import type { Coordinates } from "@iom/core/contract/maps";
import { toComparisonKey } from "@iom/core/text";
import seaPorts from "./sea-ports.json" with { type: "json" };

const MAX_NAME_WORD_COUNT = 4;

const PORTS_BY_KEY = new Map<string, Coordinates>(
  seaPorts.flatMap((port) =>
    [port.code, ...port.names].map((name) => [toComparisonKey(name), port]),
  ),
);

/** The first bundled port that `text` names, as in "LE HAVRE, FRANCE", "Anvers" or "FR LEH". */
export function findSeaPort(text: string | null): Coordinates | null {
  const words = text?.split(/[\s,./()-]+/) ?? [];
  for (const start of words.keys()) {
    for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
      const port = PORTS_BY_KEY.get(
        toComparisonKey(words.slice(start, start + wordCount).join("")),
      );
      if (port) return port;
    }
  }
  return null;
}

export function isSameSeaPort(first: string, second: string): boolean {
  const port = findSeaPort(first);
  return port ? port === findSeaPort(second) : toComparisonKey(first) === toComparisonKey(second);
}

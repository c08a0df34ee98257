import { groupBy } from "../../collections";
import { toDecimal } from "../../money/decimal";
import { toComparisonKey } from "../../text";
import type { LineIdentity } from "./line-identity";
import { listRewordedLines } from "./reworded-lines";

function getGroupKey(line: LineIdentity): string {
  return `${line.date} ${toDecimal(line.amount).toString()}`;
}

function getTextKey(line: LineIdentity): string {
  return toComparisonKey(`${line.counterparty ?? ""}${line.reference}`);
}

function getFullKey(line: LineIdentity): string {
  return `${line.id ?? ""} ${getTextKey(line)}`;
}

function getTextKeyUnlessIdentified(line: LineIdentity): string | null {
  return line.id ? null : getTextKey(line);
}

/** A null key leaves the line out of the pairing. */
interface Pairing {
  getStoredKey: (line: LineIdentity) => string | null;
  getIncomingKey: (line: LineIdentity) => string | null;
}

/** The most reliable first. */
const PAIRINGS: Pairing[] = [
  { getStoredKey: getFullKey, getIncomingKey: getFullKey },
  { getStoredKey: (line) => line.id, getIncomingKey: (line) => line.id },
  { getStoredKey: getTextKeyUnlessIdentified, getIncomingKey: getTextKey },
  { getStoredKey: getTextKey, getIncomingKey: getTextKeyUnlessIdentified },
];

/** `lines` less one for each of `stored` that another source gave with the same date and amount. */
function removeRewordedLines<Line extends LineIdentity>(
  lines: readonly Line[],
  stored: Iterable<LineIdentity>,
): Line[] {
  const storedGroups = groupBy(stored, getGroupKey);
  const rewordedLines = new Set(
    [...groupBy(lines, getGroupKey)].flatMap(([key, group]) =>
      listRewordedLines(group, storedGroups.get(key) ?? []),
    ),
  );
  return lines.filter((line) => !rewordedLines.has(line));
}

/**
 * The `incoming` lines that are not stored yet. A stored line accounts for one incoming line at
 * most, so two identical payments both stay.
 */
export function selectNewLines<Line extends LineIdentity>(
  incoming: readonly Line[],
  stored: readonly LineIdentity[],
): Line[] {
  const unpaired = new Set(stored);
  let newLines = [...incoming];

  for (const { getStoredKey, getIncomingKey } of PAIRINGS) {
    const groups = groupBy(unpaired, (line) =>
      JSON.stringify([getGroupKey(line), getStoredKey(line)]),
    );
    newLines = newLines.filter((line) => {
      const key = getIncomingKey(line);
      if (key === null) return true;
      const storedLine = groups.get(JSON.stringify([getGroupKey(line), key]))?.pop();
      if (storedLine) unpaired.delete(storedLine);
      return !storedLine;
    });
  }
  return removeRewordedLines(newLines, unpaired);
}

import { groupBy } from "../../collections";
import type { CalendarDate } from "../../dates";
import { toDecimal, type DecimalString } from "../../money/decimal";
import { toComparisonKey } from "../../text";
import { listRewordedLines } from "./reworded-lines";

export interface LineIdentity {
  /** The bank's own id. Some banks repeat one, so it counts only within a date and an amount. */
  id: string | null;
  date: CalendarDate;
  amount: DecimalString;
  reference: string;
  counterparty: string | null;
  /** The statement's format, or the bank connection. Ids and wording compare only within one. */
  source: string | null;
}

function getGroupKey(line: LineIdentity): string {
  return `${line.date} ${toDecimal(line.amount).toString()}`;
}

function getTextKey(line: LineIdentity): string {
  return toComparisonKey(`${line.counterparty ?? ""}${line.reference}`);
}

/** The pairings, most reliable first. A null key leaves the line out of that pairing. */
const PAIRINGS: Record<"getStoredKey" | "getIncomingKey", (line: LineIdentity) => string | null>[] =
  [
    {
      getStoredKey: (line) => `${line.id ?? ""} ${getTextKey(line)}`,
      getIncomingKey: (line) => `${line.id ?? ""} ${getTextKey(line)}`,
    },
    { getStoredKey: (line) => line.id, getIncomingKey: (line) => line.id },
    { getStoredKey: (line) => (line.id ? null : getTextKey(line)), getIncomingKey: getTextKey },
    { getStoredKey: getTextKey, getIncomingKey: (line) => (line.id ? null : getTextKey(line)) },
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

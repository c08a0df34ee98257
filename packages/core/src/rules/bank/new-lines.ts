import { groupBy } from "../../collections";
import { toComparisonKey } from "../../text";
import type { LineIdentity, LinePair, StatementPeriod } from "./line-identity";
import { pairRedatedLines } from "./redated-lines";
import { pairRewordedLines } from "./reworded-lines";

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

function pairEqualLines(
  incoming: readonly LineIdentity[],
  stored: readonly LineIdentity[],
  { getStoredKey, getIncomingKey }: Pairing,
): LinePair[] {
  const groups = groupBy(stored, (line) => JSON.stringify([line.date, getStoredKey(line)]));
  return incoming.flatMap((line) => {
    const key = getIncomingKey(line);
    const storedLine = key !== null && groups.get(JSON.stringify([line.date, key]))?.pop();
    return storedLine ? [{ incoming: line, stored: storedLine }] : [];
  });
}

function pairRewordedLinesByDate(
  incoming: readonly LineIdentity[],
  stored: readonly LineIdentity[],
): LinePair[] {
  const storedByDate = groupBy(stored, (line) => line.date);
  return [...groupBy(incoming, (line) => line.date)].flatMap(([date, lines]) =>
    pairRewordedLines(lines, storedByDate.get(date) ?? []),
  );
}

/**
 * Among lines of one amount, the `incoming` ones that are not stored yet. A stored line accounts
 * for one incoming line at most, so two identical payments both stay.
 */
export function selectNewLines<Line extends LineIdentity>(
  incoming: readonly Line[],
  stored: readonly LineIdentity[],
  period: StatementPeriod,
): Line[] {
  const newLines = new Set<LineIdentity>(incoming);
  const unpaired = new Set(stored);

  function removePairs(pairs: readonly LinePair[]): void {
    for (const pair of pairs) {
      newLines.delete(pair.incoming);
      unpaired.delete(pair.stored);
    }
  }

  for (const pairing of PAIRINGS) {
    removePairs(pairEqualLines([...newLines], [...unpaired], pairing));
  }
  removePairs(pairRewordedLinesByDate([...newLines], [...unpaired]));
  removePairs(pairRedatedLines([...newLines], [...unpaired], period));
  return incoming.filter((line) => newLines.has(line));
}

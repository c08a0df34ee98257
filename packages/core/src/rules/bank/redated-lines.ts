import { groupBy } from "../../collections";
import { addDays } from "../../dates";
import type { LineIdentity, LinePair, StatementPeriod } from "./line-identity";
import { describeSamePayment, getWording, MAX_CANDIDATE_COUNT, type Wording } from "./line-wording";

/** Days between a booking date and a value date, nearest first. Four span a long weekend. */
const DAY_OFFSETS = [1, -1, 2, -2, 3, -3, 4, -4];

interface Candidate {
  line: LineIdentity;
  wording: Wording;
}

/**
 * Among unpaired lines of one amount, pairs those that two sources date differently. The stored
 * line must be strictly inside `period`: a statement that covers its whole day and lacks it there
 * has it on another day, whereas a line outside may be a second, identical payment.
 */
export function pairRedatedLines(
  incoming: readonly LineIdentity[],
  stored: readonly LineIdentity[],
  period: StatementPeriod,
): LinePair[] {
  const coveredLines = stored.filter(
    ({ date, source }) => source !== null && date > period.from && date < period.to,
  );
  if (coveredLines.length === 0) return [];
  const allCandidates = incoming
    .filter(({ source }) => source !== null)
    .map((line) => ({ line, wording: getWording(line) }));
  const candidatesByDate = groupBy(allCandidates, ({ line }) => line.date);
  const pairs: LinePair[] = [];

  for (const storedLine of coveredLines) {
    const storedWording = getWording(storedLine);
    const isSameLine = ({ line, wording }: Candidate): boolean =>
      line.source !== storedLine.source && describeSamePayment(wording, storedWording);

    for (const offset of DAY_OFFSETS) {
      const candidates: Candidate[] = candidatesByDate.get(addDays(storedLine.date, offset)) ?? [];
      const match = candidates.slice(0, MAX_CANDIDATE_COUNT).find(isSameLine);
      if (!match) continue;
      candidates.splice(candidates.indexOf(match), 1);
      pairs.push({ incoming: match.line, stored: storedLine });
      break;
    }
  }
  return pairs;
}

import type { LineIdentity, LinePair } from "./line-identity";
import {
  countSharedWords,
  getWording,
  MAX_CANDIDATE_COUNT,
  nameOtherParties,
} from "./line-wording";

/**
 * Among lines of one date and amount, pairs the `incoming` ones that repeat a `stored` one from
 * another source. Their count decides how many, and their wording which.
 */
export function pairRewordedLines(
  incoming: readonly LineIdentity[],
  stored: readonly LineIdentity[],
): LinePair[] {
  if (stored.length === 0) return [];
  const candidates = incoming.map((line) => ({ line, wording: getWording(line) }));
  const pairs: LinePair[] = [];

  for (const storedLine of stored) {
    const storedWording = getWording(storedLine);
    const scores = candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ line, wording }) => {
      const isPossible =
        line.source !== storedLine.source && !nameOtherParties(wording, storedWording);
      return isPossible ? countSharedWords(wording.words, storedWording) : -Infinity;
    });
    const bestIndex = scores.indexOf(Math.max(0, ...scores));
    const [best] = bestIndex === -1 ? [] : candidates.splice(bestIndex, 1);
    if (best) pairs.push({ incoming: best.line, stored: storedLine });
  }
  return pairs;
}

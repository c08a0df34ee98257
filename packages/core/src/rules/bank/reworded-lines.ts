import { toComparisonKey } from "../../text";
import type { LineIdentity } from "./line-identity";

const MIN_WORD_LENGTH = 2;
// These two keep the work linear when thousands of lines share a date and an amount.
const MAX_WORD_COUNT = 30;
const MAX_CANDIDATE_COUNT = 50;

interface Wording {
  counterpartyWords: string[];
  words: Set<string>;
}

function listWords(text: string): string[] {
  return text
    .split(/[^\p{L}\p{M}\p{N}]+/u, MAX_WORD_COUNT)
    .map(toComparisonKey)
    .filter((word) => word.length >= MIN_WORD_LENGTH);
}

function getWording({ counterparty, reference }: LineIdentity): Wording {
  const counterpartyWords = listWords(counterparty ?? "");
  return { counterpartyWords, words: new Set([...counterpartyWords, ...listWords(reference)]) };
}

function countSharedWords(words: Iterable<string>, other: Wording): number {
  return [...words].filter((word) => other.words.has(word)).length;
}

/** Each names a counterparty that the other does not mention. */
function nameOtherParties(first: Wording, second: Wording): boolean {
  const isUnmentioned = ({ counterpartyWords }: Wording, other: Wording): boolean =>
    counterpartyWords.length > 0 && countSharedWords(counterpartyWords, other) === 0;
  return isUnmentioned(first, second) && isUnmentioned(second, first);
}

/**
 * Among lines of one date and amount, the `incoming` ones that repeat a `stored` one from another
 * source. Their count decides how many, and their wording which.
 */
export function listRewordedLines<Line extends LineIdentity>(
  incoming: readonly Line[],
  stored: readonly LineIdentity[],
): Line[] {
  if (stored.length === 0) return [];
  const candidates = incoming.map((line) => ({ line, wording: getWording(line) }));
  const rewordedLines: Line[] = [];

  for (const storedLine of stored) {
    const storedWording = getWording(storedLine);
    const scores = candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ line, wording }) => {
      const isPossible =
        line.source !== storedLine.source && !nameOtherParties(wording, storedWording);
      return isPossible ? countSharedWords(wording.words, storedWording) : -Infinity;
    });
    const bestIndex = scores.indexOf(Math.max(0, ...scores));
    if (bestIndex !== -1)
      rewordedLines.push(...candidates.splice(bestIndex, 1).map(({ line }) => line));
  }
  return rewordedLines;
}

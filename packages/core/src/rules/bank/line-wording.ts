import { toComparisonKey } from "../../text";
import type { LineIdentity } from "./line-identity";

const MIN_WORD_LENGTH = 2;
// These two keep the work linear when thousands of lines share a date and an amount.
const MAX_WORD_COUNT = 30;
export const MAX_CANDIDATE_COUNT = 50;

/** One format prints them after a name, and another does not. */
const LEGAL_FORMS = new Set(
  ["sa", "sas", "sasu", "sarl", "eurl", "co", "ltd", "gmbh"].map(toComparisonKey),
);

export interface Wording {
  counterpartyWords: string[];
  words: Set<string>;
}

function listWords(text: string): string[] {
  return text
    .split(/[^\p{L}\p{M}\p{N}]+/u, MAX_WORD_COUNT)
    .map(toComparisonKey)
    .filter((word) => word.length >= MIN_WORD_LENGTH);
}

export function getWording({ counterparty, reference }: LineIdentity): Wording {
  const counterpartyWords = listWords(counterparty ?? "");
  return { counterpartyWords, words: new Set([...counterpartyWords, ...listWords(reference)]) };
}

export function countSharedWords(words: Iterable<string>, other: Wording): number {
  return [...words].filter((word) => other.words.has(word)).length;
}

/** Each names a counterparty that the other does not mention. */
export function nameOtherParties(first: Wording, second: Wording): boolean {
  const isUnmentioned = ({ counterpartyWords }: Wording, other: Wording): boolean =>
    counterpartyWords.length > 0 && countSharedWords(counterpartyWords, other) === 0;
  return isUnmentioned(first, second) && isUnmentioned(second, first);
}

function listNumbers({ words }: Wording): string[] {
  return [...words].filter((word) => /\d/.test(word));
}

/** `other` names the counterparty of `wording`, or repeats all its words. */
function isRepeatedIn(wording: Wording, other: Wording): boolean {
  const words =
    wording.counterpartyWords.length > 0 ? wording.counterpartyWords : [...wording.words];
  const namedWords = words.filter((word) => !LEGAL_FORMS.has(word));
  return namedWords.length > 0 && countSharedWords(namedWords, other) === namedWords.length;
}

/** One repeats the other's counterparty or text, and they do not cite different numbers. */
export function describeSamePayment(first: Wording, second: Wording): boolean {
  const numbers = listNumbers(first);
  const citeOtherNumbers =
    numbers.length > 0 && listNumbers(second).length > 0 && countSharedWords(numbers, second) === 0;
  return !citeOtherNumbers && (isRepeatedIn(first, second) || isRepeatedIn(second, first));
}

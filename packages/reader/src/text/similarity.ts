import { foldText } from "./fold-text";

/** The Sørensen–Dice coefficient of the texts' letter pairs: 0 if unrelated, 1 if the same. */
export function computeSimilarity(first: string, second: string): number {
  return compareBigrams(collectBigrams(first), collectBigrams(second));
}

export function collectBigrams(text: string): Set<string> {
  const letters = foldText(text).replace(/[^\p{L}\d]/gu, "");
  return new Set(Array.from(letters, (_, index) => letters.slice(index, index + 2)));
}

export function compareBigrams(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / Math.max(1, first.size + second.size);
}

/** Whether at most one inserted, removed or replaced character separates the texts. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1)
  );
}

import { sortBy } from "../statistics";
import { keepAlphanumerics } from "../text/fold-text";
import { collectBigrams, compareBigrams } from "../text/similarity";
import type { ProformaLine } from "./draft";

export type MatchableLine = Pick<ProformaLine, "sku" | "description" | "qty">;

export interface PackingMatch {
  /** The index of the packing list's line. */
  packingIndex: number;
  /** Set when neither a code, nor the description and the quantity together, agree. */
  isDoubtful: boolean;
}

interface Signature {
  code: string;
  bigrams: Set<string>;
  qty: number | null;
}

/** A description's similarity, from 0 to 1, is added to these. */
const SAME_CODE_SCORE = 2;
const SAME_QUANTITY_SCORE = 0.5;
const MIN_SCORE = 0.85;
const MIN_CERTAIN_SCORE = 1.2;

/** For each line, the packing list's line for the same goods, or null. Each is used once. */
export function matchPackingLines(
  lines: readonly MatchableLine[],
  packingLines: readonly MatchableLine[],
): (PackingMatch | null)[] {
  const packingSignatures = packingLines.map(createSignature);
  const pairs = lines.map(createSignature).flatMap((signature, lineIndex) =>
    packingSignatures
      .map((other, packingIndex) => ({
        lineIndex,
        packingIndex,
        score: scorePair(signature, other),
      }))
      .filter(({ score }) => score >= MIN_SCORE),
  );

  const matches: (PackingMatch | null)[] = lines.map(() => null);
  const usedIndexes = new Set<number>();
  for (const { lineIndex, packingIndex, score } of sortBy(pairs, (pair) => -pair.score)) {
    if (matches[lineIndex] || usedIndexes.has(packingIndex)) continue;
    matches[lineIndex] = { packingIndex, isDoubtful: score < MIN_CERTAIN_SCORE };
    usedIndexes.add(packingIndex);
  }
  return matches;
}

function createSignature({ sku, description, qty }: MatchableLine): Signature {
  // Either document may be a photo, in which O and 0 look alike.
  const code = keepAlphanumerics(sku ?? "").replace(/O/g, "0");
  return { code, bigrams: collectBigrams(description ?? ""), qty };
}

function scorePair(first: Signature, second: Signature): number {
  const haveCodes = first.code !== "" && second.code !== "";
  if (haveCodes && first.code !== second.code) return 0;
  const quantityScore = first.qty !== null && first.qty === second.qty ? SAME_QUANTITY_SCORE : 0;
  return (
    (haveCodes ? SAME_CODE_SCORE : 0) +
    quantityScore +
    compareBigrams(first.bigrams, second.bigrams)
  );
}

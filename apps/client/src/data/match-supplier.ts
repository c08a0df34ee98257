import type { Supplier } from "@iom/core/contract/suppliers";
import { normalizeBankField } from "@iom/core/rules/bank-check";
import { toComparisonKey } from "@iom/core/text";
import { computeSimilarity } from "@iom/reader/text/similarity";

/** Allows for a few misread letters, but not for another name before the same "Trading Co., Ltd". */
const MIN_SIMILARITY = 0.85;

export interface SupplierMatch {
  supplier: Supplier;
  isDoubtful: boolean;
}

/** The key of every run of consecutive words, so that "Li" is not found in "Limited". */
function listPhraseKeys(name: string): string[] {
  const words = name
    .split(/[\s,.()/-]+/)
    .map(toComparisonKey)
    .filter(Boolean);
  return words.flatMap((_, start) =>
    words.slice(start).map((_, index) => words.slice(start, start + index + 1).join("")),
  );
}

/** The suppliers with the highest score above zero. Archived ones lose a tie. */
function selectBest(
  suppliers: readonly Supplier[],
  getScore: (supplier: Supplier) => number,
): Supplier[] {
  const scores = suppliers.map(getScore);
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  const best = suppliers.filter((_, index) => bestScore > 0 && scores[index] === bestScore);
  const active = best.filter((supplier) => !supplier.isArchived);
  return active.length > 0 ? active : best;
}

/** By name first: a proforma that prints another supplier's account must be flagged, not rerouted. */
export function matchSupplier(
  suppliers: readonly Supplier[],
  printed: { name: string | null; accountNumber: string | null },
): SupplierMatch | null {
  const printedName = printed.name ?? "";
  const printedKeys = new Set(listPhraseKeys(printedName));
  const accountNumber = normalizeBankField("accountNumber", printed.accountNumber);

  const byName = selectBest(suppliers, ({ name }) => {
    const key = toComparisonKey(name);
    return printedKeys.has(key) ? key.length : 0;
  });
  const byAccount = selectBest(byName.length > 0 ? byName : suppliers, ({ accounts }) =>
    Number(accounts.some((account) => account.accountNumber === accountNumber)),
  );
  const [supplier, secondMatch] = byAccount.length > 0 ? byAccount : byName;
  if (supplier) return { supplier, isDoubtful: secondMatch !== undefined };

  const printedKey = toComparisonKey(printedName);
  const [similar] = selectBest(suppliers, ({ name }) => {
    const similarity = computeSimilarity(name, printedName);
    const isShortened = printedKey !== "" && toComparisonKey(name).startsWith(printedKey);
    return isShortened || similarity >= MIN_SIMILARITY ? similarity : 0;
  });
  return similar ? { supplier: similar, isDoubtful: true } : null;
}

import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import type { LabelledAmount } from "./find-amounts";

/** A total, and the signed amounts that lead from the goods to it. */
export interface Explanation {
  total: LabelledAmount;
  charges: SignedAmount[];
}

export interface SignedAmount extends LabelledAmount {
  value: Decimal;
}

/** The search tries every subset of the charges, so their number is bounded. */
export const MAX_CHARGE_COUNT = 8;

/** Finds the charges above `total` that make up its difference from the goods. */
export function explainTotal(
  total: LabelledAmount,
  allCharges: LabelledAmount[],
  goodsValue: Decimal,
  tolerance: Decimal,
): Explanation | undefined {
  const earlierCharges = allCharges.filter(
    (charge) =>
      charge.rowIndex <= total.rowIndex && charge !== total && !goodsValue.eq(charge.figure.value),
  );
  const namedCharges = earlierCharges.filter((charge) => charge.kind);
  const candidates = earlierCharges.length > MAX_CHARGE_COUNT ? namedCharges : earlierCharges;
  const difference = toDecimal(total.figure.value).minus(goodsValue);
  const charges = findSubset(candidates.slice(-MAX_CHARGE_COUNT), difference, tolerance);
  return charges && { total, charges };
}

function findSubset(
  candidates: LabelledAmount[],
  target: Decimal,
  tolerance: Decimal,
): SignedAmount[] | undefined {
  const [first, ...rest] = candidates;
  if (target.abs().lte(tolerance)) return [];
  if (!first) return undefined;
  for (const charge of listSignedAmounts(first)) {
    const subset = findSubset(rest, target.minus(charge.value), tolerance);
    if (subset) return [charge, ...subset];
  }
  return findSubset(rest, target, tolerance);
}

/** The signs that an amount can have, the likelier first: a deduction is often printed unsigned. */
export function listSignedAmounts(amount: LabelledAmount): SignedAmount[] {
  const addition = { ...amount, value: toDecimal(amount.figure.value) };
  const deduction = { ...amount, value: addition.value.neg() };
  if (amount.kind === "discount") return [deduction];
  return amount.figure.isNegative ? [deduction, addition] : [addition, deduction];
}

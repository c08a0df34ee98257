import type { CalendarDate } from "../../dates";
import { sumDecimals } from "../../money/decimal";
import { isLikelyDuplicate, type TargetFacts } from "./match-targets";
import type { MatchPart } from "./transfer";

/** Replaces the parts that would repeat one of `typedPayments` with a link to that payment. */
export function linkTypedPayments<Target extends TargetFacts>(
  parts: readonly MatchPart<Target>[],
  typedPayments: readonly Target[],
  lineDate: CalendarDate,
): MatchPart<Target>[] {
  let linkedParts = [...parts];
  for (const payment of typedPayments) {
    const repeats = linkedParts.filter(
      ({ target }) =>
        payment.paidIds.includes(target.targetId) && target.isDebit === payment.isDebit,
    );
    if (repeats.length === 0 || !isLikelyDuplicate(payment, lineDate)) continue;

    const isChosen = parts.some((part) => part.target.targetId === payment.targetId);
    if (isChosen || !sumDecimals(repeats.map((part) => part.amount)).eq(payment.balance)) continue;

    const otherParts = linkedParts.filter((part) => !repeats.includes(part));
    linkedParts = [...otherParts, { target: payment, amount: payment.balance }];
  }
  return linkedParts;
}

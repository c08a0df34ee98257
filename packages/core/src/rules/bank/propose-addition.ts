import type { DecimalString } from "../../money/decimal";
import type { Payable } from "./match-targets";
import { proposeAmounts } from "./propose-amounts";
import { getUnmatchedPart, isDebit, settleTransfer, type Transfer } from "./transfer";

interface MatchDraft<Target> {
  fee: DecimalString;
  parts: { target: Target; amount: DecimalString | null }[];
}

function proposeRemainder(
  transfer: Transfer,
  { fee, parts }: MatchDraft<Payable>,
  target: Payable,
): DecimalString | null {
  if (target.isDebit !== isDebit(transfer)) return target.balance;
  const filledParts = parts.flatMap(({ amount, ...part }) => (amount ? { ...part, amount } : []));
  const remainder = settleTransfer(transfer, fee, filledParts)?.remainder;
  if (!remainder?.gt(0)) return null;

  const unmatchedAmount = (target.isDebit ? remainder.neg() : remainder).toString();
  return proposeAmounts(getUnmatchedPart(transfer, unmatchedAmount), [target]).amounts[0] ?? null;
}

/**
 * Adds a target to a match being edited. If the targets then add up to the line, each takes what it
 * is due. Otherwise the new one takes what the others leave.
 */
export function proposeAddition<Target extends Payable>(
  transfer: Transfer,
  draft: MatchDraft<Target>,
  target: Target,
): MatchDraft<Target> {
  const others = draft.parts.map((part) => part.target);
  const { fit, fee, amounts } = proposeAmounts(transfer, [target, ...others]);
  const [amount = null, ...otherAmounts] = amounts;
  const areAlike = others.every(
    (other) =>
      other.kind !== "transfer_fee" &&
      other.currency === target.currency &&
      other.isDebit === target.isDebit,
  );

  if (others.length === 0 || (areAlike && fit !== "different")) {
    const parts = draft.parts.map((part, index) => ({
      ...part,
      amount: otherAmounts[index] ?? null,
    }));
    return { fee: fee.toString(), parts: [...parts, { target, amount }] };
  }
  const addedPart = { target, amount: proposeRemainder(transfer, draft, target) };
  return { ...draft, parts: [...draft.parts, addedPart] };
}

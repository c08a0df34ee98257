import { getRequired, indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import { AppError, createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { toDecimal, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import { getTargetKey, isPaidInvoice } from "@iom/core/rules/bank/match-targets";
import { getPartCurrency } from "@iom/core/rules/bank/transfer";
import { linkTypedPayments } from "@iom/core/rules/bank/typed-payments";
import type { Context } from "../../context";
import { loadCitedTargets, loadOpenTargets, type Target } from "./load-targets";
import type { LineMatch } from "./plan-matches";
import type { LineRow } from "./select-lines";

type LineInput = InputOf<"confirmBankMatches">["lines"][number];

/** A supplier can be overpaid, and the bank's figure corrects a typed supplier payment. */
function isCapped({ allowsOverpayment }: LineInput, { kind, isDebit }: Target): boolean {
  if (kind === "invoice") return isDebit || !allowsOverpayment;
  if (kind === "import") return !isDebit;
  return kind === "bill";
}

/** What is left of each target, as the lines of one request take from it in turn. */
class Balances {
  private readonly remainders = new Map<string, Decimal>();

  getRemainder(target: Target): Decimal {
    return this.remainders.get(target.id) ?? toDecimal(target.balance);
  }

  takeAmount(target: Target, amount: DecimalString): void {
    if (target.kind === "transfer_fee") return;
    const taken = target.kind === "supplier_payment" ? target.balance : amount;
    this.remainders.set(target.id, this.getRemainder(target).minus(taken));
  }

  assertAmountFits(input: LineInput, target: Target, amount: DecimalString, path: string): void {
    if (input.allowsPaidInvoices && isPaidInvoice(target)) return;
    const remainder = this.getRemainder(target);
    if (remainder.lte(0) || (isCapped(input, target) && remainder.lt(amount))) {
      throw createFieldError(path, "exceeds_balance");
    }
    if (target.kind === "payment" && !remainder.eq(amount)) {
      throw createFieldError(path, "payment_amount_differs");
    }
  }
}

/** Checks each part against its target. Errors are at `parts.N.amount`, whatever the line. */
export async function resolveParts(
  ctx: Context,
  inputs: readonly LineInput[],
  lines: readonly LineRow[],
): Promise<LineMatch[]> {
  const linesById = indexById(lines);
  const citations = inputs.flatMap((input) => input.parts);
  const targets = await loadCitedTargets(ctx, citations);
  const typedPayments = await loadOpenTargets(ctx, lines, ["payment", "supplier_payment"]);
  const balances = new Balances();

  return inputs.map((input) => {
    const line = getRequired(linesById, input.id);
    if (line.version !== input.version) throw new AppError("version_conflict");
    if (line.status !== "unmatched") throw new AppError("invalid_transition");
    const fee = input.fee ?? "0";
    assertWholeMinorUnits(fee, line.currency, "fee");

    const keys = input.parts.map(getTargetKey);
    const chosenParts = input.parts.map(({ amount, ...citation }, index) => {
      const path = `parts.${index}.amount`;
      const target = targets.get(getTargetKey(citation));
      if (!target) throw new AppError("invalid_reference");
      if (keys.indexOf(target.id) < index) throw createFieldError(path, "already_used");
      assertWholeMinorUnits(amount, getPartCurrency(line, target), path);
      balances.assertAmountFits(input, target, amount, path);
      return { target, amount };
    });

    const unlinked = typedPayments.filter((payment) => balances.getRemainder(payment).gt(0));
    const parts = linkTypedPayments(chosenParts, unlinked, line.date);
    for (const { target, amount } of parts) balances.takeAmount(target, amount);
    return { line, fee, parts };
  });
}

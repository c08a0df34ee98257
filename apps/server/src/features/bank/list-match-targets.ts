import type { InputOf } from "@iom/core/contract/api";
import type { MatchTarget } from "@iom/core/contract/bank-lines";
import type { Page } from "@iom/core/contract/paging";
import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { isDebit } from "@iom/core/rules/bank/transfer";
import { toComparisonKey } from "@iom/core/text";
import type { Context } from "../../context";
import { slicePage } from "../../db/paging";
import { loadOpenTargets, type Target } from "./load-targets";
import { searchPaidInvoices } from "./search-paid-invoices";
import { selectLines, type LineRow } from "./select-lines";

function hasWords(target: Target, words: readonly string[]): boolean {
  const { references, party, balance, depositDue } = target;
  const texts = [...references, party ?? "", balance, depositDue ?? ""];
  return words.every((word) => texts.some((text) => toComparisonKey(text).includes(word)));
}

/** Fees come after the payables, and last what would move money the other way. */
function getRank(line: LineRow, target: Target): number {
  if (target.isDebit !== isDebit(line)) return 2;
  return target.kind === "transfer_fee" ? 1 : 0;
}

/** Only orders the results, so a target without a rate can be compared unconverted. */
function measureDistance(line: LineRow, target: Target): Decimal {
  const due = toDecimal(target.depositDue ?? target.balance);
  const rate = target.currency === line.currency ? null : target.expectedRate;
  return (rate ? due.times(rate) : due).minus(toDecimal(line.unmatchedAmount).abs()).abs();
}

export async function listMatchTargets(
  ctx: Context,
  { lineId, search, offset, limit }: InputOf<"listMatchTargets">,
): Promise<Page<MatchTarget>> {
  const line = await selectLines(ctx).where("id", "=", lineId).executeTakeFirstOrThrow();
  const words = search.split(/\s+/).map(toComparisonKey).filter(Boolean);
  const results = (await loadOpenTargets(ctx, [line]))
    .filter((target) => hasWords(target, words))
    .map((target) => ({
      target,
      rank: getRank(line, target),
      distance: measureDistance(line, target),
    }))
    .sort((a, b) => a.rank - b.rank || a.distance.cmp(b.distance));

  const targets = results.map((result) => result.target);
  const offersPaidInvoices = words.length > 0 && !isDebit(line);
  const paidInvoices = offersPaidInvoices ? await searchPaidInvoices(ctx, search) : [];
  return slicePage([...targets, ...paidInvoices], { offset, limit });
}

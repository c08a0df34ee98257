import { indexById, listUnique } from "@iom/core/collections";
import type { MatchTarget } from "@iom/core/contract/bank-lines";
import { addDays, type CalendarDate } from "@iom/core/dates";
import { toMoneyString, type Currency } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import {
  canMatchKind,
  getTargetKey,
  MATCH_KINDS,
  type MatchKind,
  type TargetFacts,
} from "@iom/core/rules/bank/match-targets";
import { computeAmountsDue } from "@iom/core/rules/import-balance";
import type { Context } from "../../context";
import { mapInTimeSlices } from "../../time-slices";
import { loadReferenceRates } from "../rates/load-reference-rates";
import { TARGET_QUERIES, type TargetRow, type TargetScope } from "./target-queries";

/** A typed payment is offered to the lines dated this close to it. */
const PAYMENT_WINDOW_DAYS = 120;

export type Target = MatchTarget & TargetFacts;

/** Null unless a deposit is due and is only a part of the balance. */
function findDepositDue({ terms }: TargetRow, currency: Currency): DecimalString | null {
  if (!terms) return null;
  const { depositDue, balance } = computeAmountsDue({
    ...terms,
    currency,
    payments: [{ amount: terms.paid }],
    credits: [{ amount: terms.credited }],
  });
  return depositDue.gt(0) && depositDue.lt(balance) ? toMoneyString(depositDue, currency) : null;
}

function toTarget(kind: MatchKind, row: TargetRow, baseCurrency: Currency): Target {
  const currency = row.currency ?? baseCurrency;
  const amount = toDecimal(row.amount);
  return {
    ...row,
    id: getTargetKey({ kind, targetId: row.targetId }),
    kind,
    currency,
    costType: row.costType ?? null,
    paidIds: row.paidIds ?? [],
    isDebit: amount.lt(0),
    balance: toMoneyString(amount.abs(), currency),
    depositDue: amount.lt(0) ? findDepositDue(row, currency) : null,
    expectedRate: row.ownRate ?? null,
  };
}

/** Leaves out the kinds that the member may not read, so that no suggestion can reveal them. */
async function loadTargets(
  ctx: Context,
  kinds: readonly MatchKind[],
  scope: TargetScope,
): Promise<Target[]> {
  const targets: Target[][] = [];
  for (const kind of kinds) {
    if (!canMatchKind(ctx.actor.permissions, kind)) continue;
    const { rows } = await TARGET_QUERIES[kind](scope).execute(ctx.db);
    targets.push(
      await mapInTimeSlices(rows, (row) => toTarget(kind, row, ctx.company.baseCurrency)),
    );
  }
  return targets.flat();
}

/** The cited targets in any state, by `getTargetKey`. One that is settled has a zero balance. */
export async function loadCitedTargets(
  ctx: Context,
  citations: readonly { kind: MatchKind; targetId: string }[],
): Promise<Map<string, Target>> {
  const kinds = listUnique(citations.map((citation) => citation.kind));
  const ids = citations.map((citation) => citation.targetId);
  return indexById(await loadTargets(ctx, kinds, { ids }));
}

/** What `lines` could settle. */
export async function loadOpenTargets(
  ctx: Context,
  lines: readonly { date: CalendarDate }[],
  kinds: readonly MatchKind[] = MATCH_KINDS,
): Promise<Target[]> {
  const dates = lines.map((line) => line.date).sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];

  const targets = await loadTargets(ctx, kinds, {
    from: addDays(firstDate, -PAYMENT_WINDOW_DAYS),
    to: addDays(lastDate, PAYMENT_WINDOW_DAYS),
  });
  const openTargets = targets.filter((target) => toDecimal(target.balance).gt(0));
  const currencies = listUnique(openTargets.map((target) => target.currency));
  const requests = currencies.map((currency) => ({ currency, date: ctx.today }));
  const findRate = await loadReferenceRates(ctx, requests);
  for (const target of openTargets) {
    target.expectedRate ??= findRate({ currency: target.currency, date: ctx.today })?.rate ?? null;
  }
  return openTargets;
}

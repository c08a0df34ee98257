import { randomUUID } from "node:crypto";
import { getRequired, groupBy, indexById, listUnique } from "@iom/core/collections";
import { CostEntry } from "@iom/core/contract/costs";
import { toDecimal } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { revalueBills } from "../costs/cost-entries";
import {
  deleteBillFees,
  insertBillFees,
  listBills,
  setBillRates,
  type Bill,
} from "../costs/paid-bills";
import { computeBankRate, insertMatches, listMatchesByRecord, type MatchRow } from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

/** What the bill held before its first match. */
const TypedValues = CostEntry.pick({ fxRate: true });

/** Gives each foreign bill the rate of its matches, or else its typed one. Returns those bills. */
async function refreshRates(ctx: Context, changedMatches: readonly MatchRow[]): Promise<Bill[]> {
  const converted = changedMatches.filter(({ currency }) => currency !== ctx.company.baseCurrency);
  const changesByBill = groupBy(converted, (match) => match.targetId);
  const billIds = [...changesByBill.keys()];
  const matchesByBill = await listMatchesByRecord(ctx, "costEntryId", billIds);

  const rates = [...changesByBill].map(([billId, [{ replacedValues }]]) => {
    const bankRate = computeBankRate(ctx, matchesByBill.get(billId) ?? []);
    return [billId, bankRate ?? TypedValues.parse(replacedValues).fxRate] as const;
  });
  const bills = await listBills(ctx, billIds);
  await setBillRates(ctx, bills, new Map(rates));
  return bills;
}

export async function matchBills(ctx: Context, planned: readonly PlannedMatch[]): Promise<void> {
  const billMatches = planned.filter(({ target }) => target.kind === "bill");
  if (billMatches.length === 0) return;
  const billIds = listUnique(billMatches.map(({ target }) => target.targetId));
  const billsById = indexById(await listBills(ctx, billIds));
  const earlierMatches = await listMatchesByRecord(ctx, "costEntryId", billIds);

  const matches = billMatches.map((match) => {
    const bill = getRequired(billsById, match.target.targetId);
    const record = {
      costEntryId: bill.id,
      feeEntryId: toDecimal(match.figures.baseFee).eq(0) ? null : randomUUID(),
      replacedValues: TypedValues.parse(earlierMatches.get(bill.id)?.[0].replacedValues ?? bill),
    };
    return { ...match, bill, record };
  });
  const fees = matches.flatMap(({ record: { feeEntryId: id }, bill, paidOn, figures }) =>
    id ? { id, bill, paidOn, amount: figures.baseFee } : [],
  );
  await insertBillFees(ctx, fees);
  const convertedBills = await refreshRates(ctx, await insertMatches(ctx, matches));
  await revalueBills(ctx, [...fees.map((fee) => fee.bill), ...convertedBills]);
}

export async function undoBills(ctx: Context, removed: readonly MatchRow[]): Promise<void> {
  const matches = removed.filter((match) => match.kind === "bill");
  if (matches.length === 0) return;
  const fees = await deleteBillFees(ctx, listUnique(matches.map((match) => match.feeEntryId)));
  await revalueBills(ctx, [...fees, ...(await refreshRates(ctx, matches))]);
}

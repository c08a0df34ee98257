import { randomUUID } from "node:crypto";
import { groupBy, listUnique } from "@iom/core/collections";
import { costEndpoints, CostEntry } from "@iom/core/contract/costs";
import { toDecimal } from "@iom/core/money/decimal";
import type { BillScope } from "@iom/core/rules/cost-sharing";
import type { z } from "zod";
import type { Context } from "../../context";
import { createCostEntry, deleteCostEntry, setBillRate } from "../costs/cost-entries";
import { computeBankRate, insertMatches, listMatches, type StoredMatch } from "./match-rows";
import type { PlannedMatch } from "./plan-matches";

/** What the bill held before its first match. */
const TypedValues = CostEntry.pick({ fxRate: true });
type TypedValues = z.output<typeof TypedValues>;

async function refreshRate(ctx: Context, billId: string, typed: TypedValues): Promise<void> {
  const matches = await listMatches(ctx, "costEntryId", [billId]);
  await setBillRate(ctx, billId, computeBankRate(ctx, matches) ?? typed.fxRate);
}

/** The fee of a bill's transfer falls on the same goods as the bill. */
async function addFeeEntry(
  ctx: Context,
  { figures, paidOn }: PlannedMatch,
  scope: BillScope,
): Promise<string | null> {
  if (toDecimal(figures.baseFee).eq(0)) return null;
  const entry = costEndpoints.createCostEntry.input.parse({
    ...scope,
    id: randomUUID(),
    type: "bank_fee",
    billedOn: paidOn,
    amount: figures.baseFee,
    currency: ctx.company.baseCurrency,
  });
  return (await createCostEntry(ctx, entry)).id;
}

async function payBill(ctx: Context, match: PlannedMatch): Promise<void> {
  const { targetId: costEntryId, currency } = match.target;
  const { fxRate, ...scope } = await ctx.db
    .selectFrom("costEntries")
    .select(["containerId", "importId", "importLineId", "fxRate"])
    .where("id", "=", costEntryId)
    .executeTakeFirstOrThrow();
  const [earlier] = await listMatches(ctx, "costEntryId", [costEntryId]);
  const typed = TypedValues.parse(earlier?.replacedValues ?? { fxRate });

  const feeEntryId = await addFeeEntry(ctx, match, scope);
  await insertMatches(ctx, [match], { costEntryId, feeEntryId, replacedValues: typed });
  if (currency !== ctx.company.baseCurrency) await refreshRate(ctx, costEntryId, typed);
}

export async function matchBills(ctx: Context, matches: readonly PlannedMatch[]): Promise<void> {
  for (const match of matches) {
    if (match.target.kind === "bill") await payBill(ctx, match);
  }
}

export async function undoBills(ctx: Context, removed: readonly StoredMatch[]): Promise<void> {
  for (const feeEntryId of listUnique(removed.map((match) => match.feeEntryId))) {
    await deleteCostEntry(ctx, feeEntryId);
  }
  const converted = removed.filter((match) => match.currency !== ctx.company.baseCurrency);
  for (const [billId, [first]] of groupBy(converted, (match) => match.costEntryId)) {
    if (billId) await refreshRate(ctx, billId, TypedValues.parse(first.replacedValues));
  }
}

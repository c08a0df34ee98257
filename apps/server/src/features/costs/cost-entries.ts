import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { loadReferenceRates } from "../rates/load-reference-rates";
import type { CostScope } from "./load-cost-facts";
import { lockCosts, revalueReceipts } from "./value-receipts";

type CostEntryInput = InputOf<"createCostEntry"> | InputOf<"updateCostEntry">;

/** A missing rate is asked for, never taken as 1. */
async function assertConvertible(ctx: Context, entry: CostEntryInput): Promise<void> {
  assertWholeMinorUnits(entry.amount, entry.currency, "amount");
  if (entry.currency === ctx.company.baseCurrency || entry.fxRate !== null) return;

  const request = { currency: entry.currency, date: entry.billedOn };
  const findRate = await loadReferenceRates(ctx, [request]);
  if (!findRate(request)) throw createFieldError("fxRate", "rate_missing");
}

async function getEntryScope(ctx: Context, id: string): Promise<CostScope> {
  const { containerId, importId } = await ctx.db
    .selectFrom("costEntries")
    .select(["containerId", "importId"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { containerIds: listUnique([containerId]), importIds: listUnique([importId]) };
}

export async function createCostEntry(
  ctx: Context,
  entry: InputOf<"createCostEntry">,
): Promise<Saved> {
  await lockCosts(ctx);
  await assertConvertible(ctx, entry);
  const saved = await insertRecord(ctx, "costEntries", entry);
  await revalueReceipts(ctx, { containerIds: [entry.containerId] });
  return saved;
}

export async function updateCostEntry(
  ctx: Context,
  entry: InputOf<"updateCostEntry">,
): Promise<Saved> {
  await lockCosts(ctx);
  await assertConvertible(ctx, entry);
  const saved = await updateVersioned(ctx, "costEntries", entry);
  await revalueReceipts(ctx, await getEntryScope(ctx, entry.id));
  return saved;
}

export async function deleteCostEntry(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  const scope = await getEntryScope(ctx, id);
  await ctx.db.deleteFrom("costEntries").where("id", "=", id).execute();
  await revalueReceipts(ctx, scope);
  return { id };
}

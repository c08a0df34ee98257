import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import { createFieldError } from "@iom/core/errors";
import type { Context } from "../../context";
import type { CostScope } from "../costs/load-cost-facts";
import { lockCosts, revalueReceipts } from "../costs/value-receipts";
import type { RateRequest } from "./load-reference-rates";

/** The goods and bills in `currency` that take their reference rate on or after `date`. */
async function findAffectedScope(
  ctx: Context,
  { currency, date }: RateRequest,
): Promise<CostScope> {
  const receipts = await ctx.db
    .selectFrom("receipts")
    .innerJoin("imports", "imports.id", "importId")
    .select("importId")
    .where("currency", "=", currency)
    .where("receivedOn", ">=", date)
    .execute();
  const bills = await ctx.db
    .selectFrom("costEntries")
    .select(["importId", "containerId"])
    .where("currency", "=", currency)
    .where("billedOn", ">=", date)
    .where("fxRate", "is", null)
    .execute();
  return {
    importIds: listUnique([...receipts, ...bills].map((row) => row.importId)),
    containerIds: listUnique(bills.map((bill) => bill.containerId)),
  };
}

export async function setRate(
  ctx: Context,
  { currency, date, rate }: InputOf<"setRate">,
): Promise<void> {
  const { baseCurrency } = ctx.company;
  if (currency === baseCurrency) throw createFieldError("currency", "invalid");

  await lockCosts(ctx);
  const rates = { [baseCurrency]: rate };
  await ctx.db
    .insertInto("exchangeRates")
    .values({ base: currency, date, source: "typed", rates })
    .onConflict((conflict) =>
      conflict.columns(["companyId", "date", "source", "base"]).doUpdateSet({ rates }),
    )
    .execute();
  await revalueReceipts(ctx, await findAffectedScope(ctx, { currency, date }));
}

import type { InputOf } from "@iom/core/contract/api";
import { AppError, createFieldError } from "@iom/core/errors";
import { assertNotFuture, type Context } from "../../context";
import { lockCosts } from "../costs/cost-lock";
import { loadReferenceRates } from "./load-reference-rates";
import { listConvertedBills, revalueConversions } from "./revalue-conversions";

export async function setRate(
  ctx: Context,
  { currency, date, rate }: InputOf<"setRate">,
): Promise<void> {
  const { baseCurrency } = ctx.company;
  if (currency === baseCurrency) throw createFieldError("currency", "invalid");
  // A rate that took effect later would change costs with no write to revalue the stock.
  assertNotFuture(ctx, date, "date");

  await lockCosts(ctx);
  const rates = { [baseCurrency]: rate };
  await ctx.db
    .insertInto("exchangeRates")
    .values({ base: currency, date, source: "typed", rates })
    .onConflict((conflict) =>
      conflict.columns(["companyId", "date", "source", "base"]).doUpdateSet({ rates }),
    )
    .execute();
  await revalueConversions(ctx, { currencies: [currency], since: date });
}

export async function deleteRate(
  ctx: Context,
  { currency, date }: InputOf<"deleteRate">,
): Promise<void> {
  await lockCosts(ctx);
  await ctx.db
    .deleteFrom("exchangeRates")
    .where((eb) => eb.and({ base: currency, date, source: "typed" }))
    .returning("id")
    .executeTakeFirstOrThrow();

  const change = { currencies: [currency], since: date };
  const bills = await listConvertedBills(ctx, change);
  const findRate = await loadReferenceRates(ctx, bills);
  if (!bills.every(findRate)) throw new AppError("rate_in_use");
  await revalueConversions(ctx, change);
}

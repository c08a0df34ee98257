import type { InputOf } from "@iom/core/contract/api";
import {
  COSTS_PER_M3,
  type CashAssumptions,
  type CashCalendar,
} from "@iom/core/contract/cash-calendar";
import type { Saved } from "@iom/core/contract/fields";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { assertNotFuture, type Context } from "../../context";
import { updateRecord } from "../../db/records";

export async function loadCashAssumptions(
  ctx: Context,
): Promise<{ assumptions: CashAssumptions; typedOpening: CashCalendar["opening"] }> {
  const { typedBalance, typedBalanceOn, ...assumptions } = await ctx.db
    .selectFrom("companies")
    .select(["typedBalance", "typedBalanceOn", "weeklyOutgoings", "balanceAdvanceDays"])
    .select(COSTS_PER_M3)
    .executeTakeFirstOrThrow();
  const typedOpening =
    typedBalance === null ? null : { balance: typedBalance, typedOn: typedBalanceOn };
  return { assumptions, typedOpening };
}

export function setCashBalance(
  ctx: Context,
  { balance, balanceOn }: InputOf<"setCashBalance">,
): Promise<Saved> {
  const { id, baseCurrency } = ctx.company;
  assertWholeMinorUnits(balance, baseCurrency, "balance");
  assertNotFuture(ctx, balanceOn, "balanceOn");
  return updateRecord(ctx, "companies", { id, typedBalance: balance, typedBalanceOn: balanceOn });
}

export function setCashAssumptions(ctx: Context, assumptions: CashAssumptions): Promise<Saved> {
  const { id, baseCurrency } = ctx.company;
  for (const name of ["weeklyOutgoings", ...COSTS_PER_M3] as const) {
    assertWholeMinorUnits(assumptions[name] ?? "0", baseCurrency, name);
  }
  return updateRecord(ctx, "companies", { id, ...assumptions });
}

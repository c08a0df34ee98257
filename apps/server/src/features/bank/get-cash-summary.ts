import { CASH_FLOW_DAYS, type CashSummary } from "@iom/core/contract/bank-accounts";
import { addDays } from "@iom/core/dates";
import { sql } from "kysely";
import type { Context } from "../../context";

export async function getCashSummary(ctx: Context): Promise<CashSummary> {
  const { unmatchedLineCount } = await ctx.db
    .selectFrom("bankLines")
    .select(sql<number>`count(*)`.as("unmatchedLineCount"))
    .where("status", "=", "unmatched")
    .executeTakeFirstOrThrow();
  const { rows: totals } = await sql<CashSummary["totals"][number]>`
    select currency, sum(balance) as balance, sum(money_in) as money_in, sum(money_out) as money_out
    from bank_accounts account, lateral (
      select
        coalesce(sum(amount) filter (where amount > 0), 0) as money_in,
        coalesce(-sum(amount) filter (where amount < 0), 0) as money_out
      from bank_lines
      where bank_account_id = account.id
        and date > ${addDays(ctx.today, -CASH_FLOW_DAYS)} and date <= ${ctx.today}
    ) flow
    group by currency
    order by currency <> ${ctx.company.baseCurrency}, currency
  `.execute(ctx.db);
  return { unmatchedLineCount, totals };
}

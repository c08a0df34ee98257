import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import { roundDecimal, sumDecimals, type DecimalString } from "@iom/core/money/decimal";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";
import { sql, type Insertable, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { BankMatches } from "../../db/schema.generated";
import type { PlannedMatch } from "./plan-matches";

export interface StoredMatch extends Selectable<BankMatches> {
  date: CalendarDate;
  accountCurrency: Currency;
  proofFileKey: string | null;
}

type MatchedRecord = Pick<
  Insertable<BankMatches>,
  "supplierPaymentId" | "paymentId" | "costEntryId" | "feeEntryId" | "replacedValues"
>;

export function listMatches(
  ctx: Context,
  column: "bankLineId" | "supplierPaymentId" | "costEntryId" | "date",
  values: readonly string[],
): Promise<StoredMatch[]> {
  return ctx.db
    .selectFrom("bankMatches as match")
    .innerJoin("bankLines as line", "line.id", "bankLineId")
    .selectAll("match")
    .select(["date", "line.currency as accountCurrency", "proofFileKey"])
    .where(column, "=", anyOf(values))
    .orderBy("match.seq")
    .execute();
}

export async function insertMatches(
  ctx: Context,
  matches: readonly PlannedMatch[],
  record: MatchedRecord,
): Promise<void> {
  const rows = matches.map(({ line, target, figures }) => ({
    ...figures,
    ...record,
    bankLineId: line.id,
    kind: target.kind,
    targetId: target.targetId,
  }));
  await ctx.db.insertInto("bankMatches").values(rows).execute();
}

/** Recomputes what is matched of the lines, which also brings back those that were set aside. */
export async function refreshLines(ctx: Context, lineIds: readonly string[]): Promise<void> {
  await sql`
    update bank_lines line set
      version = version + 1,
      is_set_aside = false,
      matched_amount = (
        select coalesce(sum(line_amount), 0) from bank_matches where bank_line_id = line.id
      )
    where id = any(${lineIds})
  `.execute(ctx.db);
}

/** Whether the bank bought the match's currency with base currency, which gives a real rate. */
export function isConvertedByBank(ctx: Context, match: StoredMatch): boolean {
  const { baseCurrency } = ctx.company;
  return match.accountCurrency === baseCurrency && match.currency !== baseCurrency;
}

/** The weighted average of the real rates of `matches`, which share a currency. Null without any. */
export function computeBankRate(
  ctx: Context,
  matches: readonly StoredMatch[],
): DecimalString | null {
  const converted = matches.filter((match) => isConvertedByBank(ctx, match));
  if (converted.length === 0) return null;
  const basePaid = sumDecimals(converted.map((match) => match.baseAmount));
  const paid = sumDecimals(converted.map((match) => match.amount));
  return roundDecimal(basePaid.div(paid), RATE_SCALE).toString();
}

import { groupBy } from "@iom/core/collections";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import { roundDecimal, sumDecimals, type DecimalString } from "@iom/core/money/decimal";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { insertRows } from "../../db/records";
import type { BankMatches } from "../../db/schema.generated";
import type { PlannedMatch } from "./plan-matches";

export interface StoredMatch extends Selectable<BankMatches> {
  date: CalendarDate;
  accountCurrency: Currency;
  proofFileKey: string | null;
}

type MatchedRecord = Pick<
  StoredMatch,
  "supplierPaymentId" | "paymentId" | "costEntryId" | "feeEntryId" | "replacedValues"
>;

/** A match with the record that it creates or links. */
export interface RecordedMatch extends PlannedMatch {
  record: Partial<MatchedRecord>;
}

export type MatchRow = Omit<Selectable<BankMatches>, "companyId" | "id" | "createdAt" | "seq">;

const NO_RECORD: MatchedRecord = {
  supplierPaymentId: null,
  paymentId: null,
  costEntryId: null,
  feeEntryId: null,
  replacedValues: null,
};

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

export async function listMatchesByRecord(
  ctx: Context,
  column: "supplierPaymentId" | "costEntryId",
  ids: readonly string[],
): Promise<Map<string | null, [StoredMatch, ...StoredMatch[]]>> {
  return groupBy(await listMatches(ctx, column, ids), (match) => match[column]);
}

export async function insertMatches(
  ctx: Context,
  matches: readonly RecordedMatch[],
): Promise<MatchRow[]> {
  const rows = matches.map(({ line, target, figures, record }) => ({
    ...figures,
    ...NO_RECORD,
    ...record,
    bankLineId: line.id,
    kind: target.kind,
    targetId: target.targetId,
  }));
  await insertRows(ctx, "bankMatches", rows);
  return rows;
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

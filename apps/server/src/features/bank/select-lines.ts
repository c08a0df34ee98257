import type { DecimalString } from "@iom/core/money/decimal";
import { AppError } from "@iom/core/errors";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { BankLines, DB } from "../../db/schema.generated";

const COLUMNS = [
  "id",
  "version",
  "status",
  "date",
  "reference",
  "counterparty",
  "amount",
  "currency",
  "fees",
  "foreignAmount",
  "foreignCurrency",
  "fxRate",
  "proofFileKey",
] as const;

export interface LineRow extends Pick<Selectable<BankLines>, (typeof COLUMNS)[number]> {
  accountName: string;
  unmatchedAmount: DecimalString;
}

export function selectLines(ctx: Context): SelectQueryBuilder<DB, "bankLines", LineRow> {
  const accountName = sql<string>`(select name from bank_accounts where id = bank_account_id)`;
  return ctx.db
    .selectFrom("bankLines")
    .select(COLUMNS)
    .select(accountName.as("accountName"))
    .select(sql<string>`amount - matched_amount`.as("unmatchedAmount"));
}

/** Locks in id order. Throws `not_found` unless every line exists. */
export async function lockLines(ctx: Context, ids: readonly string[]): Promise<LineRow[]> {
  const lines = await selectLines(ctx)
    .where("id", "=", anyOf(ids))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  if (lines.length < new Set(ids).size) throw new AppError("not_found");
  return lines;
}

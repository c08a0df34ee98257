import { AppError } from "@iom/core/errors";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

type MatchColumn = "supplierPaymentId" | "paymentId" | "costEntryId" | "feeEntryId";

/** A matched record changes only with its match, so that undoing the match can restore it. */
export async function assertNotMatched(
  ctx: Context,
  column: MatchColumn,
  ...ids: string[]
): Promise<void> {
  const match = await ctx.db
    .selectFrom("bankMatches")
    .select("id")
    .where(column, "=", anyOf(ids))
    .executeTakeFirst();
  if (match) throw new AppError("bank_matched");
}

/** The line that matches the record whose id is in `idColumn`: its transfer, or else its fee. */
export function selectBankLineId(column: MatchColumn, idColumn: string): RawBuilder<string | null> {
  return sql`(
    select bank_line_id from bank_matches
    where ${sql.ref(`bankMatches.${column}`)} = ${sql.ref(idColumn)}
    order by bank_matches.kind limit 1
  )`;
}

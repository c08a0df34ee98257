import type { DecimalString } from "@iom/core/money/decimal";
import { computeAmountsDue, type AmountsDue } from "@iom/core/rules/import-balance";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

function selectAmounts(
  table: "supplierPayments" | "supplierCredits",
): RawBuilder<{ amount: DecimalString }[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('amount', amount::text)), '[]')
    from ${sql.table(table)} where import_id = imports.id
  )`;
}

/** By import id, in one query. */
export async function loadAmountsDue(
  ctx: Context,
  importIds: readonly string[],
): Promise<Map<string, AmountsDue>> {
  const orders = await ctx.db
    .selectFrom("imports")
    .select(["id", "currency", "total", "depositPct"])
    .select(selectAmounts("supplierPayments").as("payments"))
    .select(selectAmounts("supplierCredits").as("credits"))
    .where("id", "=", anyOf(importIds))
    .execute();
  return new Map(orders.map((order) => [order.id, computeAmountsDue(order)]));
}

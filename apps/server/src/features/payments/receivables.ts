import type { InputOf } from "@iom/core/contract/api";
import type { Dashboard } from "@iom/core/contract/dashboard";
import type { Page } from "@iom/core/contract/paging";
import type { Receivables, StoreBalance } from "@iom/core/contract/payments";
import { toMoneyString } from "@iom/core/money/currency";
import { AGE_BAND_START_DAYS, AGE_BANDS } from "@iom/core/rules/receivables";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { isOpenInvoice, isUnpaidInvoice } from "../sales/invoice-conditions";

export function summarizeUnpaidInvoices(
  ctx: Context,
): Promise<Pick<Dashboard, "unpaidInvoiceCount" | "overdueInvoiceCount" | "unpaidAmount">> {
  return ctx.db
    .selectFrom("salesDocs")
    .select([
      sql<number>`count(*)`.as("unpaidInvoiceCount"),
      sql<number>`count(*) filter (where due_on < ${ctx.today})`.as("overdueInvoiceCount"),
      sql<string>`coalesce(sum(balance), 0)`.as("unpaidAmount"),
    ])
    .where(isUnpaidInvoice)
    .executeTakeFirstOrThrow();
}

export async function getReceivables(ctx: Context): Promise<Receivables> {
  const currency = ctx.company.baseCurrency;
  // A refund that is due has no band.
  const { rows } = await sql<{ bandIndex: number | null; count: number; amount: string }>`
    select
      case when balance > 0
        then width_bucket(${ctx.today}::date - due_on, ${AGE_BAND_START_DAYS}::int[])
      end as band_index,
      count(*), sum(abs(balance)) as amount
    from sales_docs where ${isOpenInvoice}
    group by band_index
  `.execute(ctx.db);
  const rowsByBand = new Map(rows.map((row) => [row.bandIndex, row]));

  return {
    ageBands: AGE_BANDS.map((band, index) => {
      const { count = 0, amount = 0 } = rowsByBand.get(index) ?? {};
      return { band, count, amount: toMoneyString(amount, currency) };
    }),
    refundsDue: toMoneyString(rowsByBand.get(null)?.amount ?? 0, currency),
  };
}

export function selectStoreBalances(ctx: Context): SelectQueryBuilder<DB, "stores", StoreBalance> {
  const isOverdue = sql`balance > 0 and due_on < ${ctx.today}`;
  return ctx.db
    .selectFrom("stores")
    .leftJoin("salesDocs", (join) => join.onRef("storeId", "=", "stores.id").on(isOpenInvoice))
    .select([
      "stores.id",
      "stores.name",
      sql<string>`coalesce(sum(balance), 0)`.as("balance"),
      sql<string>`coalesce(sum(balance) filter (where ${isOverdue}), 0)`.as("overdue"),
      sql<string | null>`min(due_on) filter (where balance > 0)`.as("oldestDueOn"),
      sql<string | null>`max(reminded_on)`.as("remindedOn"),
    ])
    .groupBy(["stores.companyId", "stores.id"]);
}

export async function listStoreBalances(
  ctx: Context,
  query: InputOf<"listStoreBalances">,
): Promise<Page<StoreBalance>> {
  const balances = selectStoreBalances(ctx)
    .where(sql<boolean>`store_id is not null`)
    .where(await buildSearchCondition(ctx, query.search, "stores"))
    .orderBy("overdue", "desc")
    .orderBy("balance", "desc")
    .orderBy("stores.id");
  return fetchPage(balances, query);
}

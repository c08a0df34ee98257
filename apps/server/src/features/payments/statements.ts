import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { AccountEntry, Statement } from "@iom/core/contract/payments";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { isOpenInvoice } from "../sales/invoice-conditions";
import { selectStoreBalances } from "./receivables";

export async function getStatement(ctx: Context, storeId: string): Promise<Statement> {
  const storeBalance = await selectStoreBalances(ctx)
    .where("stores.id", "=", storeId)
    .executeTakeFirstOrThrow();
  const openInvoices = await ctx.db
    .selectFrom("salesDocs")
    .select(["id", "number", "issuedOn", "dueOn", "total", "balance"])
    .where("storeId", "=", storeId)
    .where(isOpenInvoice)
    .orderBy("dueOn")
    .orderBy("seq")
    .$narrowType<{ number: string; issuedOn: string; dueOn: string }>()
    .execute();
  return { ...storeBalance, openInvoices };
}

/** The latest first. Within a day, payments follow documents. */
export function listAccountEntries(
  ctx: Context,
  query: InputOf<"listAccountEntries">,
): Promise<Page<AccountEntry>> {
  const entries = sql<AccountEntry & { position: number }>`(
    select *, sum(amount) over history as balance, row_number() over history as position
    from (
      select id, kind::text, issued_on as date, number as reference, false as is_payment, seq,
        case kind when 'credit' then -total else total end as amount
      from sales_docs where store_id = ${query.storeId} and kind <> 'quote' and status = 'sent'
      union all
      select id, case when amount < 0 then 'refund' else 'payment' end, paid_on, reference, true,
        seq, -amount
      from payments where store_id = ${query.storeId} and reversed_at is null
    ) entry
    window history as (order by date, is_payment, seq)
  )`;
  const latestFirst = ctx.db
    .selectFrom(entries.as("entry"))
    .selectAll()
    .orderBy("position", "desc");
  return fetchPage(latestFirst, query);
}

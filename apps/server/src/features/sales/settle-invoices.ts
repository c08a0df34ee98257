import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { SalesDocs } from "../../db/schema.generated";

/** Locks in id order, so that two transactions over the same invoices cannot deadlock. */
export function lockInvoices(
  ctx: Context,
  ids: readonly string[],
): Promise<Selectable<SalesDocs>[]> {
  return ctx.db
    .selectFrom("salesDocs")
    .selectAll()
    .where("id", "=", anyOf(ids))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export async function markInvoicesReminded(ctx: Context, ids: readonly string[]): Promise<void> {
  await lockInvoices(ctx, ids);
  await ctx.db
    .updateTable("salesDocs")
    .set({ remindedOn: ctx.today })
    .where("id", "=", anyOf(ids))
    .execute();
}

/** Recomputes the invoices' balances from their credit notes and payments. Lock them first. */
export async function settleInvoices(ctx: Context, invoiceIds: readonly string[]): Promise<void> {
  await sql`
    update sales_docs invoice set
      credited_total = (
        select coalesce(sum(total), 0) from sales_docs where source_doc_id = invoice.id
      ),
      paid_total = (
        select coalesce(sum(allocation.amount), 0)
        from payment_allocations allocation join payments on payments.id = payment_id
        where sales_doc_id = invoice.id and reversed_at is null
      )
    where id = any(${invoiceIds})
  `.execute(ctx.db);
}

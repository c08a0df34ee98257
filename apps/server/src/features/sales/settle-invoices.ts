import { sql } from "kysely";
import type { Context } from "../../context";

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

import { VatGroups, type Creditable } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { subtractVatGroups } from "@iom/core/rules/credit-notes";
import { sql } from "kysely";
import type { Context } from "../../context";

async function listCreditableLines(ctx: Context, invoiceId: string): Promise<Creditable["lines"]> {
  const { rows } = await sql<Creditable["lines"][number]>`
    select line.*, line.qty - credited.qty as remaining_qty, line.net - credited.net as remaining_net,
      credited.has_price_credit
    from sales_lines line, lateral (
      select
        coalesce(sum(qty) filter (where credit_reason <> 'price_only'), 0) as qty,
        coalesce(sum(net), 0) as net,
        coalesce(bool_or(credit_reason = 'price_only'), false) as has_price_credit
      from sales_lines where credited_line_id = line.id
    ) credited
    where line.sales_doc_id = ${invoiceId}
    order by line.position
  `.execute(ctx.db);
  return rows;
}

export async function getCreditable(ctx: Context, invoiceId: string): Promise<Creditable> {
  const invoice = await ctx.db
    .selectFrom("salesDocs")
    .selectAll()
    .where("id", "=", invoiceId)
    .executeTakeFirstOrThrow();
  SALES_LIFECYCLES[invoice.kind].assertAction(invoice.status, "settle");

  const creditNotes = await ctx.db
    .selectFrom("salesDocs")
    .select("vatGroups")
    .where("sourceDocId", "=", invoiceId)
    .execute();
  return {
    ...invoice,
    lines: await listCreditableLines(ctx, invoiceId),
    remainingVatGroups: subtractVatGroups(
      VatGroups.parse(invoice.vatGroups),
      creditNotes.flatMap((creditNote) => VatGroups.parse(creditNote.vatGroups)),
      ctx.company.baseCurrency,
    ),
  };
}

import type { DocumentTotals, Period } from "@iom/core/contract/accounting";
import { sql, type RawBuilder } from "kysely";

/** The invoices and credit notes issued here in the period. `sign` is -1 for a credit note. */
export function selectPeriodDocs({ from, to }: Period): RawBuilder<unknown> {
  return sql`(
    select id, seq, kind, number, store_id, source_doc_id, issued_on, vat_treatment, vat_groups,
      net_total, vat_total, total, case kind when 'credit' then -1 else 1 end as sign
    from sales_docs
    where kind <> 'quote' and status = 'sent' and not is_carried_over
      and issued_on between ${from} and ${to}
  )`;
}

/** To join to a document: the net and VAT that it shows for each rate. */
export const VAT_GROUPS = sql`jsonb_to_recordset(vat_groups) as vat_group ("vatPct" numeric, net numeric, vat numeric)`;

export function selectDocumentTotals(period: Period): RawBuilder<DocumentTotals> {
  return sql`
    select count(*) filter (where kind = 'invoice') as "invoiceCount",
      count(*) filter (where kind = 'credit') as "creditNoteCount",
      coalesce(sum(sign * net_total), 0)::text as net,
      coalesce(sum(sign * vat_total), 0)::text as vat
    from ${selectPeriodDocs(period)} docs
  `;
}

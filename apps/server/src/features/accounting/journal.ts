import type { AccountTotal, Period } from "@iom/core/contract/accounting";
import type { Payment } from "@iom/core/contract/payments";
import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import { LEDGER_ACCOUNT_NAMES, type LedgerAccount } from "@iom/core/rules/ledger-accounts";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { selectPeriodDocs, VAT_GROUPS } from "./period-docs";

export interface JournalLine {
  journal: "sales" | Payment["method"];
  entryNumber: number;
  kind: "invoice" | "credit" | "payment" | "refund" | "reversal";
  date: CalendarDate;
  reference: string;
  account: LedgerAccount;
  /** The store's rank in order of creation. It is stable, since stores are never deleted. */
  storeNumber: number;
  storeName: string;
  vatPct: DecimalString | null;
  /** Positive for a debit. */
  amount: DecimalString;
  /** Shared by the lines that settle one invoice, and unique within their store's account. */
  letterNumber: number | null;
  letteredOn: CalendarDate | null;
}

/** A document debits its store with its total, and credits sales and VAT rate by rate. */
function selectSalesLines(period: Period): RawBuilder<unknown> {
  return sql`
    select issued_on as date, case kind when 'invoice' then 1 else 2 end as day_order, seq,
      'sales' as journal, kind::text, number as reference, store_id, line.*
    from ${selectPeriodDocs(period)} docs, lateral (
      select 1, 'customers', null::numeric, sign * total,
        case kind when 'credit' then source_doc_id else id end
      union all
      select 2, vat_treatment::text, "vatPct", -sign * net, null from ${VAT_GROUPS}
      union all
      select 3, 'vat', "vatPct", -sign * vat, null from ${VAT_GROUPS}
    ) line (position, account, vat_pct, amount, invoice_id)
  `;
}

/**
 * A payment debits its method's account, and credits its store invoice by invoice. Its reversal is
 * the opposite entry on the day of reversing, so that the amounts of an earlier period stand.
 */
function selectPaymentLines(ctx: Context, { from, to }: Period): RawBuilder<unknown> {
  const reversedOn = sql`(reversed_at at time zone ${ctx.company.timeZone})::date`;
  const reference = sql`coalesce(reference, (
    select min(number) from payment_allocations join sales_docs on sales_docs.id = sales_doc_id
    where payment_id = event.id
  ))`;
  return sql`
    select date, day_order, seq, method::text, kind, ${reference}, store_id, line.*
    from (
      select *, paid_on as date, 3 as day_order, 1 as sign,
        case when amount < 0 then 'refund' else 'payment' end as kind
      from payments where paid_on between ${from} and ${to}
      union all
      select *, ${reversedOn}, 4, -1, 'reversal'
      from payments where ${reversedOn} between ${from} and ${to}
    ) event, lateral (
      select 1, method::text, null::numeric, sign * event.amount, null::uuid
      union all
      select 2, 'customers', null, -sign * allocation.amount,
        case when reversed_at is null then sales_doc_id end
      from payment_allocations allocation where payment_id = event.id
    ) line (position, account, vat_pct, amount, invoice_id)
  `;
}

function selectLines(ctx: Context, period: Period): RawBuilder<unknown> {
  return sql`(
    select * from (${selectSalesLines(period)} union all ${selectPaymentLines(ctx, period)}) lines
    where amount <> 0
  )`;
}

/** An invoice is lettered only when it and all that settles it are in the period. */
export function selectJournal(ctx: Context, period: Period): RawBuilder<JournalLine> {
  return sql`
    with lines as (
      select *, max(date) over invoice as settled_on,
        case when sum(amount) over invoice = 0 and invoice_id is not null
          then min(seq) filter (where kind = 'invoice') over invoice
        end as settled_seq
      from ${selectLines(ctx, period)} lines
      window invoice as (partition by invoice_id)
    ), customers as (
      select id as store_id, name as store_name,
        row_number() over (order by created_at, id) as store_number
      from stores
    )
    select journal, kind, date, reference, account, store_number, store_name, vat_pct, amount,
      dense_rank() over (order by date, day_order, length(reference), reference, seq) as entry_number,
      case when settled_seq is not null
        then dense_rank() over (partition by store_id order by settled_seq)
      end as letter_number,
      case when settled_seq is not null then settled_on end as lettered_on
    from lines join customers using (store_id)
    order by entry_number, position, vat_pct desc, amount, settled_seq
  `;
}

export async function listAccountTotals(ctx: Context, period: Period): Promise<AccountTotal[]> {
  const { rows } = await sql<AccountTotal>`
    select account, sum(greatest(amount, 0)) as debit, sum(greatest(-amount, 0)) as credit
    from ${selectLines(ctx, period)} lines
    group by account
    order by array_position(${LEDGER_ACCOUNT_NAMES}::text[], account)
  `.execute(ctx.db);
  return rows;
}

import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import type pg from "pg";
import { BANK_MARGIN } from "./bank-terms";

/** Money that the company's records say has moved, or is about to. */
export interface MoneyEvent {
  /** The record and the index of its payment, so that a due amount keeps its id once it is paid. */
  id: string;
  kind: "import" | "bill" | "invoice";
  date: CalendarDate;
  amount: DecimalString;
  currency: Currency;
  /** Base currency per unit. Null when the company knows no rate. */
  rate: DecimalString | null;
  reference: string;
  counterparty: string;
}

const EVENTS_QUERY = `
  with events (id, kind, date, amount, currency, own_rate, reference, counterparty) as (
    select import_id || '/' || row_number() over (partition by import_id order by p.created_at),
      'import', paid_on, amount, i.currency, base_amount / amount, ref, s.name
    from supplier_payments p
    join imports i on (i.company_id, i.id) = (p.company_id, import_id)
    join suppliers s on (s.company_id, s.id) = (i.company_id, supplier_id)
    where p.company_id = $1

    union all
    select i.id || '/' || payment_count + 1, 'import', $2::date,
      case
        when payment_count = 0 then total * coalesce(nullif(deposit_pct, 0), 100) / 100
        when status >= 'shipped' then total - paid - credited
      end,
      i.currency, null, ref, s.name
    from imports i join suppliers s on (s.company_id, s.id) = (i.company_id, supplier_id),
      lateral (
        select count(*) as payment_count, sum(amount) as paid
        from supplier_payments where (company_id, import_id) = (i.company_id, i.id)
      ) p,
      lateral (
        select coalesce(sum(amount), 0) as credited
        from supplier_credits where (company_id, import_id) = (i.company_id, i.id)
      ) c
    where i.company_id = $1 and status <> 'cancelled'

    union all
    select b.id::text, 'bill', least(billed_on + 5, $2::date), amount, currency, fx_rate,
      'DOSSIER ' || coalesce(number, bill_of_lading_number, ''),
      case when type = 'customs' then 'Recette des douanes' else 'Transit Atlantique' end
    from cost_entries b join containers c on (c.company_id, c.id) = (b.company_id, container_id)
    where b.company_id = $1 and not is_estimate and type <> 'bank_fee'

    union all
    select d.id || '/' || row_number() over (partition by d.id order by p.seq),
      'invoice', paid_on, a.amount, $3::text, null, coalesce(reference, number), issued_to
    from payments p
    join payment_allocations a on (a.company_id, payment_id) = (p.company_id, p.id)
    join sales_docs d on (d.company_id, d.id) = (a.company_id, sales_doc_id)
    where p.company_id = $1 and reversed_at is null and method <> 'cash'

    -- Of every four unpaid invoices, one is paid under its number and one under a name alone.
    union all
    select id || '/1', 'invoice', least(due_on, $2::date), balance, $3, null,
      case when position = 1 then 'VIR ' || number else 'VIR REGLEMENT' end, issued_to
    from sales_docs, lateral (select substring(number from '[0-9]{1,2}$')::int % 4 as position) n
    where company_id = $1 and kind = 'invoice' and status = 'sent' and paid_total = 0
      and position in (1, 2)
  )
  select id, kind, date::text, amount, currency, reference, counterparty,
    case when currency = $3 then 1 else coalesce(own_rate, (
      select (quotes ->> $3)::numeric / (quotes ->> currency)::numeric * $4
      from exchange_rates, lateral (select rates || jsonb_build_object(base, '1') as quotes) q
      where company_id = $1 and quotes ?& array[currency::text, $3]
      order by date desc limit 1
    )) end as rate
  from events where amount > 0 order by events.date, id
`;

export async function listMoneyEvents(
  pool: pg.Pool,
  company: { id: string; baseCurrency: Currency },
  today: CalendarDate,
): Promise<MoneyEvent[]> {
  const values = [company.id, today, company.baseCurrency, BANK_MARGIN];
  return (await pool.query<MoneyEvent>(EVENTS_QUERY, values)).rows;
}

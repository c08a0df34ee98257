import { forbidRows, type Invariants } from "./invariant";

export const salesInvariants: Invariants = {
  "invoice, credit note and order numbers have no gap": forbidRows(`
    with numbered as (
      select kind::text, substring(number from '\\d+$')::int as counter
      from sales_docs where number is not null
      union all
      select 'order', substring(number from '\\d+$')::int from store_orders
    ), series as (
      select kind, array_agg(counter order by counter) as counters from numbered group by kind
    )
    select kind, last_number, counters from series full join document_counters using (kind)
    where coalesce(counters, '{}') <> array(select generate_series(1, last_number))`),

  "an invoice's balance follows its payments and credit notes": forbidRows(`
    select number, balance, paid.amount as paid, credited.amount as credited
    from sales_docs invoice, lateral (
      select coalesce(sum(allocation.amount), 0) as amount
      from payment_allocations allocation join payments on payments.id = payment_id
      where sales_doc_id = invoice.id and reversed_at is null
    ) paid, lateral (
      select coalesce(sum(total), 0) as amount from sales_docs where source_doc_id = invoice.id
    ) credited
    where kind = 'invoice' and (balance <> total - paid.amount - credited.amount or paid.amount > total)`),

  "a bank line's matches add up, and cite no reversed payment": forbidRows(`
    select id from bank_lines
    where matched_amount <> (
      select coalesce(sum(line_amount), 0) from bank_matches where bank_line_id = bank_lines.id
    )
    union all
    select bank_line_id from bank_matches join payments on payments.id = payment_id
    where reversed_at is not null`),

  "an order is on one open stop at most, and on one when out for delivery": forbidRows(`
    with open_stops as materialized (select * from planned_orders where outcome is null)
    select number, status, count(stop_id) as stop_count
    from store_orders left join open_stops on store_order_id = store_orders.id
    group by number, status
    having count(stop_id) > 1
      or (status = 'out_for_delivery') <> coalesce(bool_or(round_status = 'active'), false)`),
};

import type { World } from "../world";
import type { Invariants } from "./invariant";

function selectDollarRate(date: string) {
  return `(
    select round((rates ->> 'EUR')::numeric, 10) from exchange_rates
    where base = 'USD' and date <= ${date} order by date desc, source desc limit 1
  )`;
}

const FIRST_RECEIPT_DATE = `(
  select coalesce(min(received_on), 'infinity') from receipts where import_id = imports.id
)`;

/**
 * What was spent, in euros, from the rows that people entered. `sheet_lots` holds the servers'
 * cost sheets, which round each lot's goods to the cent.
 */
const COSTS = `
  with goods as materialized (
    select id, case
      when currency = 'EUR' then owed
      when paid <= 0 then owed * ${selectDollarRate(FIRST_RECEIPT_DATE)}
      when paid >= owed then base_paid * owed / paid
      else base_paid + (owed - paid) * ${selectDollarRate(FIRST_RECEIPT_DATE)}
    end as cost
    from imports, lateral (
      select total - coalesce(sum(amount), 0) as owed from supplier_credits where import_id = imports.id
    ) credited, lateral (
      select coalesce(sum(amount), 0) as paid, coalesce(sum(base_amount), 0) as base_paid
      from supplier_payments where import_id = imports.id and base_amount is not null
    ) settled
  ), bills as materialized (
    select id, round((amount - coalesce(vat_amount, 0)) * case
      when currency = 'EUR' then 1 else coalesce(fx_rate, ${selectDollarRate("billed_on")})
    end, 2) as cost
    from cost_entries
    -- The bill of an empty container waits for goods to bear it.
    where import_id is not null or container_id in (select container_id from lots)
  ), sheet_lots as materialized (
    select sheet.*, coalesce(good_qty::numeric / nullif(qty, 0), 0) as stocked_fraction
    from jsonb_to_recordset($1) sheet (
      id uuid, "importId" uuid, "productId" uuid, qty int, goods numeric, total numeric, parts jsonb
    ), lateral (select sum(good_qty) as good_qty from receipt_lines where lot_id = sheet.id) received
  )`;

const COMPARISONS = `
  ${COSTS}, shares as (
    select "entryId" as id, sum(amount) as amount
    from sheet_lots, jsonb_to_recordset(parts) part ("entryId" uuid, amount numeric) group by 1
  ), comparisons (subject, id, expected, actual, tolerance) as (
    select 'shares of a bill', id, cost, amount, 0 from bills full join shares using (id)
    union all
    select 'goods of an import', id, cost,
      (select sum(goods) from sheet_lots where "importId" = goods.id), 0.005
    from goods
    union all
    select 'receipts of a product', "productId", sum(total * stocked_fraction), (
      select coalesce(sum(value), 0) from stock_moves where kind = 'receipt' and product_id = "productId"
    ), 0.01 * sum(stocked_fraction)
    from sheet_lots group by "productId"
    union all
    select 'value spent', null,
      (select coalesce(sum(cost), 0) from goods) + (select coalesce(sum(cost), 0) from bills) + opening,
      sold + written_off + (select sum(stock_value) from products) + never_stocked, tolerance
    from (
      select sum(value) filter (where kind = 'opening') as opening,
        coalesce(-sum(value) filter (where kind in ('sale', 'credit')), 0) as sold,
        coalesce(-sum(value) filter (where kind in ('count', 'adjustment')), 0) as written_off
      from stock_moves
    ) moves, (
      -- Still to be received, or lost whole on the way.
      select coalesce(sum(total * (1 - stocked_fraction)), 0) as never_stocked,
        coalesce(0.01 * sum(1 - stocked_fraction), 0) as tolerance
      from sheet_lots
    ) lots
  )`;

async function loadSheetLots({ query, company }: World) {
  const lots = [];
  for (const { id } of await query("select id from imports")) {
    const sheet = await company.api.getImportCostSheet({ id });
    lots.push(...sheet.lines);
  }
  return lots;
}

export const costInvariants: Invariants = {
  "shares sum to costs, and value spent equals value sold, lost and held": async (world) =>
    world.query(
      `${COMPARISONS}
       select * from comparisons where (abs(expected - actual) <= tolerance + 1e-6) is not true`,
      [JSON.stringify(await loadSheetLots(world))],
    ),
};

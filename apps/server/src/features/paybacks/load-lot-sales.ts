import type { DecimalString } from "@iom/core/money/decimal";
import type { DailyCollection } from "@iom/core/rules/payback";
import { sql } from "kysely";
import type { Context } from "../../context";
import { selectLotOutflows } from "./select-lot-outflows";

export interface LotSales {
  id: string;
  receivedQty: number;
  soldQty: number;
  writtenOffQty: number;
  /** Before VAT, less credit notes, and unrounded. */
  invoiced: DecimalString;
}

interface AttributedSales {
  lots: LotSales[];
  collections: DailyCollection[];
}

/** What the invoice of `outflow` charges for its product, less that product's credit notes. */
const productNet = sql`(
  select sum(net) from sales_lines
  where sales_doc_id = outflow.ref_id and product_id = outflow.product_id
) - (
  select coalesce(sum(net), 0)
  from sales_docs credit join sales_lines on sales_doc_id = credit.id
  where credit.source_doc_id = outflow.ref_id and product_id = outflow.product_id
)`;

/** Each payment collects the same share of every line of its invoice. An overpayment adds nothing. */
const dailyCollections = sql`
  select paid_on as date, sum(invoiced * (
    least(greatest(paid_after, 0), due) - least(greatest(paid_after - amount, 0), due)
  ) / due)::text as amount
  from (select ref_id, sum(invoiced) as invoiced from sales group by ref_id) sale,
  lateral (
    select paid_on, allocation.amount, invoice.total - invoice.credited_total as due,
      sum(allocation.amount) over (order by paid_on, payments.seq) as paid_after
    from payment_allocations allocation
    join payments on payments.id = payment_id
    join sales_docs invoice on invoice.id = sales_doc_id
    where sales_doc_id = sale.ref_id and reversed_at is null
  ) payment
  where due > 0
  group by paid_on
`;

/** What became of the units of `lotIds`, and the money that they brought in, in one query. */
export async function loadLotSales(
  ctx: Context,
  lotIds: readonly string[],
): Promise<AttributedSales> {
  const { rows } = await sql<AttributedSales>`
    with outflows as materialized (${selectLotOutflows(lotIds)}),
    sales as materialized (
      select lot_id, ref_id, qty, (${productNet}) * qty / net_qty as invoiced
      from outflows outflow where kind = 'sale'
    ), lot_sales as (
      select lot_id as id,
        (select coalesce(sum(good_qty), 0) from receipt_lines where lot_id = lot.lot_id) as "receivedQty",
        coalesce(sold.qty, 0) as "soldQty",
        coalesce(written_off.qty, 0) as "writtenOffQty",
        coalesce(sold.invoiced, 0)::text as invoiced
      from unnest(${lotIds}::uuid[]) lot (lot_id)
      left join (
        select lot_id, sum(qty) as qty, sum(invoiced) as invoiced from sales group by lot_id
      ) sold using (lot_id)
      left join (
        select lot_id, sum(qty) as qty from outflows where kind <> 'sale' group by lot_id
      ) written_off using (lot_id)
    )
    select
      (select coalesce(json_agg(lot_sales), '[]') from lot_sales) as lots,
      (select coalesce(json_agg(daily order by date), '[]') from (${dailyCollections}) daily) as collections
  `.execute(ctx.db);
  return rows[0] ?? { lots: [], collections: [] };
}

import type { InputOf } from "@iom/core/contract/api";
import type { MarginGroup } from "@iom/core/contract/margins";
import type { Page } from "@iom/core/contract/paging";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";

/** Sales are summed by `key` first, so that `lookup` is joined once per key and not once per line. */
const GROUPINGS = {
  month: {
    key: sql`issued_on`,
    lookup: sql``,
    id: sql`to_char(key, 'YYYY-MM-01')`,
    name: sql`to_char(key, 'YYYY-MM')`,
  },
  product: {
    key: sql`product_id`,
    lookup: sql`join products on products.id = key`,
    id: sql`key::text`,
    name: sql`products.name`,
  },
  family: {
    key: sql`product_id`,
    lookup: sql`join products on products.id = key`,
    id: sql`coalesce(family, '')`,
    name: sql`coalesce(family, '')`,
  },
  store: {
    key: sql`store_id`,
    lookup: sql`join stores on stores.id = key`,
    id: sql`key::text`,
    name: sql`stores.name`,
  },
};

export function listMargins(
  ctx: Context,
  query: InputOf<"listMargins">,
): Promise<Page<MarginGroup>> {
  const { key, lookup, id, name } = GROUPINGS[query.groupBy];
  const scale = getMinorUnitDigits(ctx.company.baseCurrency);

  // A margin is the sum of the lines' signed nets and of the stock moves' signed values. A line whose
  // sale has no value is uncosted, and so is a credit on it.
  const groups = sql<MarginGroup>`(
    with docs as materialized (
      select id, store_id, issued_on,
        case kind when 'credit' then -1 else 1 end as sign,
        case kind when 'credit' then source_doc_id else id end as invoice_id
      from sales_docs
      where kind in ('invoice', 'credit') and issued_on between ${query.from} and ${query.to}
    ), nets as (
      select ${key} as key, sum(sign * net) as net,
        sum(sign * net) filter (where uncosted.ref_id is null) as costed_net
      from docs join sales_lines on sales_doc_id = docs.id
      left join (
        select ref_id, product_id as sold_id from stock_moves where value is null
      ) uncosted on ref_id = invoice_id and sold_id = product_id
      where product_id is not null
      group by 1
    ), costs as (
      select ${key} as key, -sum(round(value, ${scale})) as cost
      from docs join stock_moves on ref_id = docs.id
      where moved_on between ${query.from} and ${query.to}
      group by 1
    )
    select ${id} as id, ${name} as name, sum(net) as net,
      sum(costed_net) - coalesce(sum(cost), 0) as margin,
      round(100 - 100 * coalesce(sum(cost), 0) / nullif(sum(costed_net), 0), 1) as margin_pct,
      sum(net) - coalesce(sum(costed_net), 0) as uncosted_net
    from nets left join costs using (key) ${lookup}
    group by 1, 2
  )`;

  const ordered = ctx.db
    .selectFrom(groups.as("marginGroup"))
    .selectAll()
    .$if(query.groupBy !== "month", (builder) => builder.orderBy(sql`margin desc nulls last`))
    .orderBy("id");
  return fetchPage(ordered, query);
}

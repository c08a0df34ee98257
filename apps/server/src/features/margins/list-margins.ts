import type { InputOf } from "@iom/core/contract/api";
import type { MarginGroup, MarginGrouping } from "@iom/core/contract/margins";
import type { Page } from "@iom/core/contract/paging";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { listLostLots, type LostLot } from "./list-lost-lots";

type Sql = RawBuilder<unknown>;

interface Grouping {
  /** Amounts are summed by `key` first, so that `lookup` is joined once per key and not once per line. */
  key: Sql;
  /** Rows with the key and a signed `net`. */
  sales: Sql;
  /** Stock moves with the key. */
  moves: Sql;
  lookup: Sql;
  id: Sql;
  name: Sql;
}

const LINE_SALES = sql`(
  select product_id, sign * net as net from docs join sales_lines on sales_doc_id = docs.id
  where product_id is not null
)`;

/** The same amounts by document, without reading the lines of goods. */
const DOCUMENT_SALES = sql`(
  select date, store_id, sign * net_total as net from docs
  union all
  select date, store_id, -sign * net from docs join sales_lines on sales_doc_id = docs.id
  where product_id is null
)`;

const MOVES = sql`(
  select moved_on as date, ref_id, product_id, value from stock_moves where kind in ('sale', 'credit')
)`;

const BY_PRODUCT = {
  key: sql`product_id`,
  sales: LINE_SALES,
  moves: MOVES,
  lookup: sql`join products on products.id = key`,
};

const GROUPINGS: Record<MarginGrouping, Grouping> = {
  month: {
    key: sql`date`,
    sales: DOCUMENT_SALES,
    moves: MOVES,
    lookup: sql``,
    id: sql`to_char(key, 'YYYY-MM-01')`,
    name: sql`to_char(key, 'YYYY-MM')`,
  },
  product: { ...BY_PRODUCT, id: sql`key::text`, name: sql`products.name` },
  family: { ...BY_PRODUCT, id: sql`coalesce(family, '')`, name: sql`coalesce(family, '')` },
  store: {
    key: sql`store_id`,
    sales: DOCUMENT_SALES,
    moves: sql`(select move.*, store_id from ${MOVES} move join docs on docs.id = ref_id)`,
    lookup: sql`join stores on stores.id = key`,
    id: sql`key::text`,
    name: sql`stores.name`,
  },
};

/** A line whose sale has no value is uncosted, and so is a credit on it. */
const UNCOSTED_SALES = sql`(
  select date, store_id, line.product_id, sign * net as net
  from docs
  join stock_moves move on ref_id = invoice_id and value is null
  join sales_lines line on sales_doc_id = docs.id and line.product_id = move.product_id
)`;

function selectLosses(lots: readonly LostLot[]): Sql {
  return sql`(
    select "productId" as product_id, null::uuid as store_id, date, cost
    from json_to_recordset(${JSON.stringify(lots)}) lot ("productId" uuid, date date, cost numeric)
  )`;
}

export async function listMargins(
  ctx: Context,
  query: InputOf<"listMargins">,
): Promise<Page<MarginGroup>> {
  const { from, to, groupBy } = query;
  const { key, sales, moves, lookup, id, name } = GROUPINGS[groupBy];
  const scale = getMinorUnitDigits(ctx.company.baseCurrency);
  // A lost lot belongs to no store.
  const lostLots = groupBy === "store" ? [] : await listLostLots(ctx, query);

  // At the default, the sums of thousands of products spill to temporary files.
  await sql`set local work_mem = '32MB'`.execute(ctx.db);
  const groups = sql<MarginGroup>`(
    with docs as materialized (
      select id, store_id, issued_on as date, net_total,
        case kind when 'credit' then -1 else 1 end as sign,
        case kind when 'credit' then source_doc_id else id end as invoice_id
      from sales_docs
      where kind in ('invoice', 'credit') and not is_carried_over and issued_on between ${from} and ${to}
    ), amounts (key, net, uncosted_net, cost, loss) as (
      select ${key}, sum(net), null::numeric, null::numeric, null::numeric from ${sales} sale group by 1
      union all
      select ${key}, null, sum(net), null, null from ${UNCOSTED_SALES} sale group by 1
      union all
      select ${key}, null, null, -sum(round(value, ${scale})), null from ${moves} move
      where date between ${from} and ${to} group by 1
      union all
      select ${key}, null, null, cost, cost from ${selectLosses(lostLots)} lot
    ), totals as (
      select ${id} as id, ${name} as name,
        coalesce(sum(net), 0) as net,
        coalesce(sum(uncosted_net), 0) as uncosted_net,
        coalesce(sum(net), 0) - coalesce(sum(uncosted_net), 0) as costed_net,
        sum(cost) as cost,
        coalesce(sum(loss), 0) as loss
      from amounts ${lookup}
      group by 1, 2
      having sum(net) <> 0 or count(uncosted_net) > 0 or count(cost) > 0
    )
    select id, name, round(net, ${scale}) as net, round(uncosted_net, ${scale}) as uncosted_net,
      round(loss, ${scale}) as loss,
      case when cost is not null or costed_net <> 0 then costed_net - coalesce(cost, 0) end as margin,
      round(100 - 100 * coalesce(cost, 0) / nullif(costed_net, 0), 1) as margin_pct
    from totals
  )`;

  const ordered = ctx.db
    .selectFrom(groups.as("marginGroup"))
    .selectAll()
    .$if(groupBy !== "month", (builder) => builder.orderBy(sql`margin desc nulls last`))
    .orderBy("id");
  return fetchPage(ordered, query);
}

import type { InputOf } from "@iom/core/contract/api";
import type { CountLine, StockCount, StockCountSummary } from "@iom/core/contract/counts";
import type { Page } from "@iom/core/contract/paging";
import { toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, type DecimalString } from "@iom/core/money/decimal";
import { computeAverageValue } from "@iom/core/rules/stock-valuation";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { buildProductCondition, selectProducts } from "../products/select-products";
import { parseBalance, type StoredBalance } from "../stock/stock-balances";

interface LineRow extends Omit<CountLine, "value">, StoredBalance {
  moveId: string | null;
  moveValue: DecimalString | null;
}

type LineQuery = Pick<InputOf<"listCountLines">, "stockCountId" | "filter">;

const LINE_FILTERS = {
  all: sql<boolean>`(counted_qty is not null or not is_archived)`,
  uncounted: sql<boolean>`counted_qty is null and not is_archived`,
  counted: sql<boolean>`counted_qty is not null`,
  different: sql<boolean>`counted_qty <> expected_qty`,
};

const totals = sql<Pick<StockCountSummary, "families" | "lineCount" | "differenceCount">>`(
  select count(*) as line_count,
    count(*) filter (where counted_qty <> expected_qty) as difference_count,
    coalesce(array_remove(array_agg(distinct family), null), '{}') as families,
    normalize_search(string_agg(distinct family, ' ')) as search_text
  from stock_count_lines join products on products.id = product_id
  where stock_count_id = stock_counts.id
)`;

function selectCounts(ctx: Context): SelectQueryBuilder<DB, "stockCounts", StockCountSummary> {
  return ctx.db
    .selectFrom("stockCounts")
    .crossJoinLateral(totals.as("totals"))
    .select(["id", "startedOn", "postedOn", "families", "lineCount", "differenceCount"]);
}

function selectLines(ctx: Context, query: LineQuery): SelectQueryBuilder<DB, "products", LineRow> {
  return selectProducts(ctx)
    .leftJoin("stockCountLines as line", (join) =>
      join.onRef("line.productId", "=", "products.id").on("stockCountId", "=", query.stockCountId),
    )
    .leftJoin("stockMoves as move", (join) =>
      join.onRef("move.productId", "=", "products.id").on("refId", "=", query.stockCountId),
    )
    .select(["barcode", "countedQty", "expectedQty", "onHand", "stockValue", "unitCost"])
    .select(["move.id as moveId", "move.value as moveValue"])
    .select(sql<number>`coalesce(counted_qty - expected_qty, 0)`.as("difference"))
    .where(LINE_FILTERS[query.filter]);
}

/** The value of the posted move, or before posting the value that it would have. */
function computeLineValue(ctx: Context, row: LineRow): DecimalString | null {
  const { baseCurrency } = ctx.company;
  if (row.difference === 0) return toMoneyString(0, baseCurrency);
  const value =
    row.moveId === null
      ? computeAverageValue(parseBalance(row), row.difference, baseCurrency)
      : row.moveValue;
  return value === null ? null : toMoneyString(value, baseCurrency);
}

export async function listStockCounts(
  ctx: Context,
  query: InputOf<"listStockCounts">,
): Promise<Page<StockCountSummary>> {
  const counts = selectCounts(ctx)
    .where(await buildSearchCondition(ctx, query.search, "totals"))
    .orderBy("createdAt", "desc");
  return fetchPage(counts, query);
}

export async function getStockCount(ctx: Context, id: string): Promise<StockCount> {
  const count = await selectCounts(ctx).where("id", "=", id).executeTakeFirstOrThrow();
  const rows = await selectLines(ctx, { stockCountId: id, filter: "different" }).execute();
  const values = rows.flatMap((row) => computeLineValue(ctx, row) ?? []);
  return {
    ...count,
    value: toMoneyString(sumDecimals(values), ctx.company.baseCurrency),
    missingCostCount: rows.length - values.length,
  };
}

export async function listCountLines(
  ctx: Context,
  query: InputOf<"listCountLines">,
): Promise<Page<CountLine>> {
  const lines = selectLines(ctx, query)
    .where(await buildProductCondition(ctx, query))
    .orderBy("searchText")
    .orderBy("products.id");
  const page = await fetchPage(lines, query);
  const items = page.items.map((row) => ({ ...row, value: computeLineValue(ctx, row) }));
  return { ...page, items };
}

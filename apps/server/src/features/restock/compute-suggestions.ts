import type { ProductQuery } from "@iom/core/contract/products";
import type { RestockSuggestion } from "@iom/core/contract/restock";
import { addDays } from "@iom/core/dates";
import { computeRestockNeed, DAYS_PER_MONTH, PACE_WINDOW_DAYS } from "@iom/core/rules/restock";
import { sql } from "kysely";
import type { Context } from "../../context";
import { isLowOnStock } from "../products/read-products";
import { selectProducts } from "../products/select-products";
import { addStockLevels } from "../stock/stock-levels";

/** That of the latest order, or failing one the latest quote. */
const usualSupplier = sql<{ supplierId: string; supplierName: string }>`(
  select supplier_id, suppliers.name as supplier_name
  from import_lines
  join imports on imports.id = import_id
  join suppliers on suppliers.id = supplier_id
  where product_id = products.id and status <> 'cancelled' and not suppliers.is_archived
  order by status = 'quoted', imports.seq desc
  limit 1
)`;

export async function computeSuggestions(
  ctx: Context,
  query: Partial<ProductQuery> & { coverMonths: number },
): Promise<RestockSuggestion[]> {
  const sales = sql<{ soldQty: number; ageDays: number }>`(
    select coalesce(${ctx.today}::date - min(moved_on), 0) as age_days,
      coalesce(-sum(qty) filter (
        where kind in ('sale', 'credit') and moved_on > ${addDays(ctx.today, -PACE_WINDOW_DAYS)}
      ), 0) as sold_qty
    from stock_moves where product_id = products.id
  )`;
  const products = await selectProducts(ctx, query)
    .crossJoinLateral(sales.as("sales"))
    .leftJoinLateral(usualSupplier.as("supplier"), (join) => join.onTrue())
    .select(["onHand", "threshold", isLowOnStock.as("isLow")])
    .select(["soldQty", "ageDays", "supplierId", "supplierName"])
    .where("isArchived", "=", false)
    .orderBy(sql`normalize_search(family)`)
    .orderBy("searchText")
    .execute();

  const coverDays = query.coverMonths * DAYS_PER_MONTH;
  return (await addStockLevels(ctx, products))
    .map((product) => ({ ...product, ...computeRestockNeed(product, coverDays) }))
    .filter((product) => product.isLow || product.suggestedQty > 0);
}

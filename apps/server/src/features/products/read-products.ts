import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Product } from "@iom/core/contract/products";
import { AppError } from "@iom/core/errors";
import { computeSuggestedPrice } from "@iom/core/rules/pricing";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { Products } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { getStorePriceList } from "../pricing/price-lists";
import { addStockLevels } from "../stock/stock-levels";
import { buildProductCondition, selectProducts } from "./select-products";

export const isLowOnStock = sql<boolean>`coalesce(products.on_hand < products.threshold, false)`;

// Not EXISTS, which the planner would answer by hashing every stock move of the company.
const hasOpeningStock = sql<boolean>`(
  select count(*) > 0 from stock_moves where ref_id = products.id and kind = 'opening'
)`;

type ProductRow = Selectable<Products> & Pick<Product, "isLow" | "hasOpeningStock">;

const PRODUCT_FLAGS = [isLowOnStock.as("isLow"), hasOpeningStock.as("hasOpeningStock")];

async function toProducts(ctx: Context, rows: ProductRow[]): Promise<Product[]> {
  const products = await addStockLevels(ctx, rows);
  const { markupPct } = await getStorePriceList(ctx, null);
  return products.map((product) => {
    const sources = { unitCost: product.unitCost, markupPct };
    return { suggestedPrice: computeSuggestedPrice(sources, ctx.company.baseCurrency), ...product };
  });
}

/** Whole products, so that a device that has cached the list can open and edit them offline. */
export async function listProducts(
  ctx: Context,
  query: InputOf<"listProducts">,
): Promise<Page<Product>> {
  const products = selectProducts(ctx)
    .clearSelect()
    .selectAll()
    .select(PRODUCT_FLAGS)
    .where(await buildProductCondition(ctx, query))
    .where("isArchived", "=", query.filter === "archived")
    .$if(query.filter === "low", (builder) => builder.where(isLowOnStock))
    .orderBy(query.sort === "name" ? "searchText" : query.sort, query.direction)
    .orderBy("id", query.direction);
  const page = await fetchPage(products, query);
  return { ...page, items: await toProducts(ctx, page.items) };
}

export async function listFamilies(
  ctx: Context,
  query: InputOf<"listFamilies">,
): Promise<OutputOf<"listFamilies">> {
  const families = ctx.db
    .selectFrom("products")
    .select([
      sql<string>`family`.as("id"),
      sql<string>`normalize_search(family)`.as("searchText"),
      sql<number>`count(*)`.as("productCount"),
    ])
    .where("isArchived", "=", false)
    .where("family", "is not", null)
    .groupBy("family");
  const matches = ctx.db
    .selectFrom(families.as("families"))
    .selectAll()
    .where(await buildSearchCondition(ctx, query.search, "families"))
    .orderBy("searchText")
    .orderBy("id");
  return fetchPage(matches, query);
}

export async function getProduct(ctx: Context, id: string): Promise<Product> {
  const rows = await ctx.db
    .selectFrom("products")
    .selectAll()
    .select(PRODUCT_FLAGS)
    .where("id", "=", id)
    .execute();
  const [product] = await toProducts(ctx, rows);
  if (!product) throw new AppError("not_found");
  return product;
}

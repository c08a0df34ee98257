import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Product, ProductSummary } from "@iom/core/contract/products";
import { computeSuggestedPrice } from "@iom/core/rules/pricing";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage, matchesSearch } from "../../db/paging";
import { getStorePriceList } from "../pricing/price-lists";

export const isLowOnStock = sql<boolean>`coalesce(products.on_hand < products.threshold, false)`;

export function listProducts(
  ctx: Context,
  query: InputOf<"listProducts">,
): Promise<Page<ProductSummary>> {
  const products = ctx.db
    .selectFrom("products")
    .select(["id", "sku", "name", "family", "unitsPerCarton", "isArchived"])
    .select(["onHand", "threshold", "unitCost", isLowOnStock.as("isLow")])
    .where("isArchived", "=", query.filter === "archived")
    .$if(query.filter === "low", (builder) => builder.where(isLowOnStock))
    .where(matchesSearch(query.search, "searchText"))
    .orderBy(query.sort === "name" ? "searchText" : query.sort, query.direction)
    .orderBy("id", query.direction);
  return fetchPage(products, query);
}

export async function getProduct(ctx: Context, id: string): Promise<Product> {
  const product = await ctx.db
    .selectFrom("products")
    .selectAll()
    .select(isLowOnStock.as("isLow"))
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const { markupPct } = await getStorePriceList(ctx, null);
  const sources = { unitCost: product.unitCost, markupPct };
  return { ...product, suggestedPrice: computeSuggestedPrice(sources, ctx.company.baseCurrency) };
}

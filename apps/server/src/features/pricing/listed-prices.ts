import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { ListedPrice } from "@iom/core/contract/pricing";
import type { ProductIdentity } from "@iom/core/contract/products";
import type { DecimalString } from "@iom/core/money/decimal";
import { resolvePrice, type PriceSources } from "@iom/core/rules/pricing";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB } from "../../db/schema.generated";
import { buildProductCondition, selectProducts } from "../products/select-products";
import { getPriceList } from "./price-lists";

export type PricedProduct = ProductIdentity & Omit<PriceSources, "markupPct">;

/** The active products by name, each with what sets its price in the list. */
export function selectPricedProducts(
  ctx: Context,
  priceListId: string | null,
): SelectQueryBuilder<DB, "products", PricedProduct> {
  return selectProducts(ctx)
    .leftJoin("priceOverrides as fixed", (join) =>
      join.onRef("productId", "=", "products.id").on("priceListId", "=", priceListId),
    )
    .select(["unitCost", "basePrice", "fixed.price as override"])
    .where("isArchived", "=", false)
    .orderBy("searchText")
    .orderBy("products.id");
}

export async function listPrices(
  ctx: Context,
  query: InputOf<"listPrices">,
): Promise<Page<ListedPrice>> {
  const { id, markupPct } = await getPriceList(ctx, query.priceListId);
  const products = selectPricedProducts(ctx, id)
    .where(await buildProductCondition(ctx, query))
    .$if(query.filter === "overridden", (builder) =>
      builder.where(sql<boolean>`fixed.price is not null`),
    );
  const page = await fetchPage(products, query);
  const items = page.items.map((product) => ({
    ...product,
    ...resolvePrice({ ...product, markupPct }, ctx.company.baseCurrency),
  }));
  return { ...page, items };
}

export interface PriceOverride {
  priceListId: string;
  productId: string;
  price: DecimalString;
}

export async function savePriceOverrides(
  ctx: Context,
  overrides: readonly PriceOverride[],
): Promise<void> {
  await sql`
    insert into price_overrides (price_list_id, product_id, price)
    select * from json_to_recordset(${JSON.stringify(overrides)})
      override ("priceListId" uuid, "productId" uuid, price numeric)
    on conflict (company_id, price_list_id, product_id) do update set price = excluded.price
  `.execute(ctx.db);
}

export async function setPriceOverride(
  ctx: Context,
  { price, ...key }: InputOf<"setPriceOverride">,
): Promise<void> {
  if (price === null) {
    await ctx.db
      .deleteFrom("priceOverrides")
      .where((eb) => eb.and(key))
      .execute();
    return;
  }
  await savePriceOverrides(ctx, [{ ...key, price }]);
}

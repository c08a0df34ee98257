import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import { computeStorePrice } from "@iom/core/rules/pricing";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { selectPricedProducts } from "./listed-prices";
import { getStorePriceList } from "./price-lists";

export interface StorePrice extends CatalogueProduct {
  onHand: number;
}

/** The active products at the store's prices, by name. */
export async function listStorePrices(
  ctx: Context,
  storeId: string,
  { productIds, limit = null }: { productIds?: readonly string[]; limit?: number | null },
): Promise<StorePrice[]> {
  const { id: priceListId, markupPct } = await getStorePriceList(ctx, storeId);
  const products = selectPricedProducts(ctx, priceListId).select("onHand").limit(limit);
  const query = productIds ? products.where("products.id", "=", anyOf(productIds)) : products;

  return (await query.execute()).map((row) => {
    const { id, sku, name, family, thumbnailFileKey, unitsPerCarton, onHand } = row;
    const { override, unitCost, basePrice } = row;
    const sources = { override, unitCost, basePrice, markupPct };
    const price = computeStorePrice(sources, ctx.company.baseCurrency);
    return { id, sku, name, family, thumbnailFileKey, unitsPerCarton, onHand, price };
  });
}

import type { OutputOf } from "@iom/core/contract/api";
import { computeStorePrice } from "@iom/core/rules/pricing";
import type { LinkContext } from "../../context";
import { selectPricedProducts } from "../pricing/listed-prices";
import { getPriceList } from "../pricing/price-lists";

export async function getCatalogue(ctx: LinkContext): Promise<OutputOf<"getCatalogue">> {
  const { priceListId } = ctx.link;
  const priceList = priceListId === null ? null : await getPriceList(ctx, priceListId);
  const rows = await selectPricedProducts(ctx, priceListId).execute();

  const products = rows.map((row) => {
    const { id, sku, name, family, thumbnailFileKey, unitsPerCarton } = row;
    const { override, unitCost, basePrice } = row;
    const sources = priceList && { override, unitCost, basePrice, markupPct: priceList.markupPct };
    const price = sources && computeStorePrice(sources, ctx.company.baseCurrency);
    return { id, sku, name, family, thumbnailFileKey, unitsPerCarton, price };
  });
  return { hasPrices: priceList !== null, products };
}

export function getCatalogueDetails(
  ctx: LinkContext,
  id: string,
): Promise<OutputOf<"getCatalogueDetails">> {
  return ctx.db
    .selectFrom("products")
    .select(["photoFileKey", "barcode", "cartonCm3", "cartonKg"])
    .where((eb) => eb.and({ id, isArchived: false }))
    .executeTakeFirstOrThrow();
}

import type { InputOf } from "@iom/core/contract/api";
import type { Offer } from "@iom/core/contract/pricing";
import { computeStorePrice } from "@iom/core/rules/pricing";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { getStorePriceList } from "./price-lists";

export async function findOffers(
  ctx: Context,
  { storeId, productIds }: InputOf<"findOffers">,
): Promise<Offer[]> {
  const { id: priceListId, markupPct } = await getStorePriceList(ctx, storeId);
  const products = await ctx.db
    .selectFrom("products")
    .leftJoin("priceOverrides", (join) =>
      join.onRef("productId", "=", "products.id").on("priceListId", "=", priceListId),
    )
    .selectAll("products")
    .select("priceOverrides.price as override")
    .where("products.id", "=", anyOf(productIds))
    .execute();

  return products.map((product) => ({
    ...product,
    price: computeStorePrice({ ...product, markupPct }, ctx.company.baseCurrency),
  }));
}

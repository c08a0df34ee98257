import type { InputOf } from "@iom/core/contract/api";
import type { Offer } from "@iom/core/contract/pricing";
import type { VerdictProduct } from "@iom/core/contract/verdicts";
import { resolvePrice } from "@iom/core/rules/pricing";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { getStorePriceList } from "./price-lists";

export async function findOffers(
  ctx: Context,
  { storeId, productIds }: InputOf<"findOffers">,
): Promise<(Offer & VerdictProduct)[]> {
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

  return products.map((product) => {
    const { price, source } = resolvePrice({ ...product, markupPct }, ctx.company.baseCurrency);
    return { ...product, price, priceSource: source };
  });
}

import type { InputOf } from "@iom/core/contract/api";
import type { VerdictDefaults, VerdictProduct } from "@iom/core/contract/verdicts";
import type { Context } from "../../context";
import { findOffers } from "../pricing/find-offers";
import { getStorePriceList } from "../pricing/price-lists";
import { loadPastCosts } from "./load-past-costs";

export async function getVerdictDefaults(ctx: Context): Promise<VerdictDefaults> {
  const { markupPct } = await getStorePriceList(ctx, null);
  return { markupPct, pastCosts: await loadPastCosts(ctx) };
}

export async function findVerdictProducts(
  ctx: Context,
  { supplierId, productIds }: InputOf<"findVerdictProducts">,
): Promise<VerdictProduct[]> {
  const supplierItems = await ctx.db
    .selectFrom("supplierProducts")
    .select("productId")
    .where("supplierId", "=", supplierId)
    .execute();
  const suppliedIds = supplierItems.map((item) => item.productId);
  return findOffers(ctx, { storeId: null, productIds: [...suppliedIds, ...productIds] });
}

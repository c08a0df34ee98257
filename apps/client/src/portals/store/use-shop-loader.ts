import { indexById } from "@iom/core/collections";
import { FIRST_PRODUCT_COUNT } from "@iom/core/contract/portal-routes";
import type { Currency } from "@iom/core/money/currency";
import { useCallback, useMemo, useState } from "react";
import type { Query } from "../../data/use-query";
import { usePortalQuery } from "../portal-api";
import { useCartStore } from "./cart-store";
import type { Shop } from "./shop";

/** Requests the first products while the page's header is still loading, which saves a round trip. */
export function ShopPrefetch(): null {
  usePortalQuery("getStoreCatalogue", { limit: FIRST_PRODUCT_COUNT });
  return null;
}

/** Opens on the first products, and fetches the whole catalogue once something needs it. */
export function useShopLoader(currency: Currency): Query<Shop> {
  const [limit, setLimit] = useState<number | null>(FIRST_PRODUCT_COUNT);
  const loadAllProducts = useCallback(() => setLimit(null), []);
  const { data: catalogue, error } = usePortalQuery(
    "getStoreCatalogue",
    { limit },
    { keepPreviousData: true },
  );
  const cart = useCartStore(catalogue?.storeId);

  const shop = useMemo(() => {
    if (!catalogue || !cart) return undefined;
    const productsById = indexById(catalogue.products);
    return { ...catalogue, productsById, currency, cart, loadAllProducts, loadError: error };
  }, [catalogue, currency, cart, loadAllProducts, error]);

  // A product that is merely not loaded must not show in the cart as no longer available.
  const needsAllProducts =
    shop?.isComplete === false &&
    shop.cart.getValue().lines.some((line) => !shop.productsById.has(line.productId));
  if (needsAllProducts && limit !== null) loadAllProducts();
  return { data: needsAllProducts ? undefined : shop, error };
}

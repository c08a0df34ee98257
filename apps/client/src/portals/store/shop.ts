import type { StoreCatalogue, StoreProduct } from "@iom/core/contract/store-portal";
import type { AppError } from "@iom/core/errors";
import type { Currency } from "@iom/core/money/currency";
import { checkCart, type CheckedCartLine } from "@iom/core/rules/cart";
import { createContext, use } from "react";
import { useObservable } from "../../data/use-observable";
import type { CartStore } from "./cart-store";

/** What every page of the store portal shares. */
export interface Shop extends StoreCatalogue {
  productsById: ReadonlyMap<string, StoreProduct>;
  currency: Currency;
  cart: CartStore;
  loadAllProducts: () => void;
  /** Why the latest request for the catalogue failed. */
  loadError: AppError | undefined;
}

export const ShopContext = createContext<Shop | null>(null);

export function useShop(): Shop {
  const shop = use(ShopContext);
  if (!shop) throw new Error("useShop must be called inside ShopContext");
  return shop;
}

export function useCartLines(): CheckedCartLine[] {
  const { cart, productsById } = useShop();
  return checkCart(useObservable(cart).lines, productsById);
}

import type { StoreProduct } from "@iom/core/contract/store-portal";
import { LIMITS } from "@iom/core/limits";
import { getCartQty, setCartQty } from "@iom/core/rules/cart";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../ui/toast";
import { useShop } from "./shop";

/** One product's units in the cart. A change to another product renders nothing here. */
export function useCartQty(product: StoreProduct): [qty: number, setQty: (qty: number) => void] {
  const { t } = useTranslation();
  const { cart } = useShop();
  const cartQty = useSyncExternalStore(cart.subscribe, () =>
    getCartQty(cart.getValue().lines, product.id),
  );

  function setQty(qty: number): void {
    const lines = setCartQty(cart.getValue().lines, product, qty);
    const maximum = LIMITS.documentLineCount;
    if (lines.length > maximum) showToast({ text: t("storePortal.cart.full", { maximum }) });
    else void cart.saveChanges({ lines });
  }

  return [Math.min(cartQty, product.orderableQty), setQty];
}

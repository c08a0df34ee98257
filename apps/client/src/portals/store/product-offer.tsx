import type { StoreProduct } from "@iom/core/contract/store-portal";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { BellIcon, BellRingIcon, PlusIcon } from "../../ui/icons";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { ProductPrice } from "../catalogue/product-price";
import { usePortalRequest } from "../portal-api";
import { CartonStepper } from "./carton-stepper";
import { useShop } from "./shop";
import { useCartQty } from "./use-cart-qty";

function describeAvailability(
  { orderableQty: qty, unitsPerCarton }: StoreProduct,
  t: TFunction,
): string {
  if (qty === 0) return t("storePortal.soldOut");
  if (unitsPerCarton === null) return t("storePortal.unitsAvailable", { count: qty });
  if (qty < unitsPerCarton) return t("storePortal.partCarton", { qty });
  return t("storePortal.cartonsAvailable", { count: qty / unitsPerCarton });
}

function BellButton({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const { watchedIds, hasEmail } = useShop();
  const sendRequest = usePortalRequest();
  const isWatched = watchedIds.includes(productId);

  async function toggleWatch(): Promise<void> {
    await sendRequest("setRestockWatch", { productId, isWatched: !isWatched });
    if (isWatched) return;
    showToast({ text: t(hasEmail ? "storePortal.watchedByEmail" : "storePortal.watchedHere") });
  }

  return (
    <Button
      variant={isWatched ? "quiet" : "secondary"}
      label={t(isWatched ? "storePortal.watching" : "storePortal.watch")}
      icon={isWatched ? BellRingIcon : BellIcon}
      onPress={toggleWatch}
    />
  );
}

function CartControl({ product }: { product: StoreProduct }): ReactNode {
  const { t } = useTranslation();
  const [qty, setQty] = useCartQty(product);
  if (qty > 0) return <CartonStepper product={product} qty={qty} onChange={setQty} />;
  return (
    <Button
      label={t("storePortal.add")}
      icon={PlusIcon}
      onPress={() => setQty(product.unitsPerCarton ?? 1)}
    />
  );
}

/** A product's price and availability, with the way to order it or else its bell. */
export function ProductOffer({ product }: { product: StoreProduct }): ReactNode {
  const { t } = useTranslation();
  const { currency, restockedIds } = useShop();
  const isSoldOut = product.orderableQty === 0;
  return (
    <Stack
      role="group"
      aria-label={product.name}
      gap="sm"
      justify="space-between"
      style={{ flexGrow: 1 }}
    >
      <Stack>
        <ProductPrice price={product.price} currency={currency} />
        <Caption color={isSoldOut ? "warning" : "textMuted"}>
          {describeAvailability(product, t)}
        </Caption>
        {!isSoldOut && restockedIds.includes(product.id) && (
          <Caption color="success">{t("storePortal.restocked")}</Caption>
        )}
      </Stack>
      {isSoldOut ? <BellButton productId={product.id} /> : <CartControl product={product} />}
    </Stack>
  );
}

import type { StoreProduct } from "@iom/core/contract/store-portal";
import { LIMITS } from "@iom/core/limits";
import type { CheckedCartLine } from "@iom/core/rules/cart";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useObservable } from "../../data/use-observable";
import { EmptyNote } from "../../ui/empty-state";
import { Input } from "../../ui/input";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { CartonStepper } from "./carton-stepper";
import { OrderLineRow } from "./order-summary";
import { useCartLines, useShop } from "./shop";
import { useCartQty } from "./use-cart-qty";
import { usePriceText } from "./use-price-text";

const STEPPER_WIDTH = 152;

function LineStepper({ product }: { product: StoreProduct }): ReactNode {
  const [qty, setQty] = useCartQty(product);
  return (
    <View style={{ width: STEPPER_WIDTH, marginTop: SPACE.sm }}>
      <CartonStepper product={product} qty={qty} onChange={setQty} />
    </View>
  );
}

function CartLineRow({ line }: { line: CheckedCartLine }): ReactNode {
  const { product, accepted, qty } = line;
  const { t } = useTranslation();
  const getPriceText = usePriceText();

  const warnings = [];
  if (qty === 0) {
    warnings.push(t("storePortal.cart.unavailable"));
  } else if (line.isReduced) {
    warnings.push(t("storePortal.cart.reduced", { qty, requested: accepted.qty }));
  }
  if (line.isRepriced) {
    const prices = { from: getPriceText(accepted.unitPrice), to: getPriceText(line.unitPrice) };
    warnings.push(t("storePortal.cart.repriced", prices));
  }

  const { unitsPerCarton = null, thumbnailFileKey = null } = product ?? {};
  return (
    <OrderLineRow line={{ ...line, unitsPerCarton, thumbnailFileKey }} warnings={warnings}>
      {product && qty > 0 && <LineStepper product={product} />}
    </OrderLineRow>
  );
}

/** The cart's lines, and the store's message. */
export function CartLines(): ReactNode {
  const { t } = useTranslation();
  const { cart } = useShop();
  const { notes } = useObservable(cart);
  const lines = useCartLines();
  if (lines.length === 0) return <EmptyNote>{t("storePortal.cart.empty")}</EmptyNote>;

  return (
    <Stack gap="lg">
      <View role="list">
        {lines.map((line) => (
          <CartLineRow key={line.productId} line={line} />
        ))}
      </View>
      <Stack gap="xs">
        <Caption color="text" aria-hidden>
          {t("storePortal.cart.notes")}
        </Caption>
        <Input
          label={t("storePortal.cart.notes")}
          value={notes}
          multiline
          maxLength={LIMITS.textLength}
          onChangeText={(text) => void cart.saveChanges({ notes: text })}
        />
      </Stack>
    </Stack>
  );
}

import { AppError } from "@iom/core/errors";
import { acceptChanges, getCartQty } from "@iom/core/rules/cart";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isRetryableError } from "../../data/query-cache";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { describeError } from "../../ui/describe-error";
import { Stack } from "../../ui/stack";
import { showToast } from "../../ui/toast";
import { usePortalRequest } from "../portal-api";
import { EMPTY_CART } from "./cart-store";
import { OrderTotal } from "./order-summary";
import { useCartLines, useShop } from "./shop";

export interface CheckoutProps {
  onSent: (orderId: string) => void;
}

/** The cart's total and its button. Changed prices or quantities must be accepted first. */
export function Checkout({ onSent }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const { cart } = useShop();
  const lines = useCartLines();
  const sendRequest = usePortalRequest();
  const [failure, setFailure] = useState<AppError | null>(null);
  if (lines.length === 0) return null;

  async function sendOrder(): Promise<void> {
    const { orderId, notes, lines: acceptedLines } = cart.getValue();
    const id = orderId ?? randomUUID();
    setFailure(null);
    await cart.saveChanges({ orderId: id });
    try {
      await sendRequest(
        "submitOrder",
        { id, notes: notes.trim() || null, lines: [...acceptedLines] },
        id,
      );
      // A product added while the request was under way stays in the cart.
      const unsentLines = cart
        .getValue()
        .lines.filter((line) => getCartQty(acceptedLines, line.productId) === 0);
      await cart.saveChanges({ ...EMPTY_CART, lines: unsentLines });
      showToast({ text: t("storePortal.cart.sent") });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (error.code !== "idempotency_key_reused") return setFailure(error);
      // The answer to an earlier attempt was lost, and the cart has been edited since.
      await cart.saveChanges({ orderId: null });
      showToast({ text: t("storePortal.cart.sentEarlier") });
    }
    onSent(id);
  }

  function acceptCart(): Promise<void> {
    setFailure(null);
    return cart.saveChanges({ lines: acceptChanges(lines) });
  }

  if (lines.some((line) => line.isRepriced || line.isReduced)) {
    return (
      <Stack gap="sm">
        <Banner tone="warning" title={t("storePortal.cart.changed")}>
          {t("storePortal.cart.changedHint")}
        </Banner>
        <OrderTotal lines={lines} />
        <Button variant="primary" label={t("storePortal.cart.accept")} onPress={acceptCart} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      {failure && (
        <Banner
          tone="danger"
          title={isRetryableError(failure) ? t("storePortal.cart.notSent") : describeError(failure)}
        />
      )}
      <OrderTotal lines={lines} />
      <Button variant="primary" label={t("storePortal.cart.send")} onPress={sendOrder} />
    </Stack>
  );
}

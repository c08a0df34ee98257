import type { OrderSummary } from "@iom/core/contract/orders";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import { getOrderState } from "@iom/core/rules/display-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { Status } from "../../ui/status";
import { Text, type TextProps } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { ORDER_STATUS_TONES } from "./order-status-tones";

export function OrderStatus({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const state = getOrderState(order);
  return <Status tone={ORDER_STATUS_TONES[order.status]} label={t(`orders.state.${state}`)} />;
}

export function hasDelivery({ status }: OrderSummary): boolean {
  return status === "delivered" || storeOrderLifecycle.allowsAction(status, "deliver");
}

/** In the warning colour when the date of an undelivered order is missing or past. */
export function DeliveryDate({ order, ...text }: TextProps & { order: OrderSummary }): ReactNode {
  const { status, deliveryDate } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isAwaited = storeOrderLifecycle.allowsAction(status, "schedule");
  if (deliveryDate === null)
    return (
      isAwaited && (
        <Text {...text} color="warning">
          {t("orders.noDate")}
        </Text>
      )
    );
  return (
    <Text {...text} color={isAwaited && deliveryDate < today ? "warning" : text.color}>
      {formatter.formatDate(deliveryDate)}
    </Text>
  );
}

import type { Order } from "@iom/core/contract/orders";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason, useToday } from "../../data/member";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { useOpenAction } from "../../navigation/use-open-action";
import { listActions, type Action } from "../../ui/action";
import { CheckIcon, PencilIcon, ReceiptTextIcon, SplitIcon, TruckIcon } from "../../ui/icons";
import { useFailedDelivery } from "../deliveries/use-failed-delivery";
import { useOrderActions } from "./use-order-actions";

interface OrderPageActions {
  primaryAction: Action | undefined;
  actions: Action[];
  dialog: ReactNode;
}

/** What can be done with an order, its next step first. */
export function useOrderPageActions(order: Order): OrderPageActions {
  const { status, obstacle, deliveryDate, invoiceId } = order;
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { getAction, dialog } = useOrderActions();

  async function orderRemainder(): Promise<void> {
    const id = randomUUID();
    const outcome = await writes.orderRemainder({ id, sourceOrderId: order.id });
    if (outcome === "saved") navigator.open(toRecord("Order", id));
  }

  const reviewAction = useOpenAction({
    label: t(obstacle ? "orders.review" : "orders.reduce"),
    icon: obstacle ? CheckIcon : PencilIcon,
    to: toRecord("ReviewOrder", order.id),
    endpoint: "confirmOrders",
  });
  const remainderAction = {
    label: t("orders.orderRemainder"),
    icon: SplitIcon,
    onPress: orderRemainder,
    disabledReason: useDisabledReason("orderRemainder"),
  };
  const failedDelivery = useFailedDelivery(order);
  const needsRound = status === "confirmed" || failedDelivery !== null;
  // From the next day, the planner offers an undelivered order without a new date.
  const isDateUsed = deliveryDate === failedDelivery?.round.date && deliveryDate >= today;
  const needsDate = needsRound && (deliveryDate === null || isDateUsed);
  const scheduleAction = getAction("schedule", [order]);
  const planAction = useOpenAction({
    label: t("orders.openRounds"),
    icon: TruckIcon,
    to: {
      screen: "Rounds",
      params: { date: deliveryDate && deliveryDate > today ? deliveryDate : today },
    },
    endpoint: "planRound",
  });
  const openInvoiceAction = invoiceId !== null && {
    label: t("orders.openInvoice"),
    icon: ReceiptTextIcon,
    onPress: () => navigator.open(toRecord("Invoice", invoiceId)),
  };

  const [primaryAction, ...actions] = listActions([
    !obstacle && getAction("confirm", [order]),
    storeOrderLifecycle.allowsAction(status, "confirm") && reviewAction,
    needsDate ? scheduleAction : needsRound && planAction,
    openInvoiceAction,
    getAction("invoice", [order]),
    order.hasRemainder && remainderAction,
    getAction("handOver", [order]),
    !needsDate && scheduleAction,
    storeOrderLifecycle.allowsAction(status, "reduce") && reviewAction,
    getAction("reject", [order]),
    getAction("cancel", [order]),
  ]);
  return { primaryAction, actions, dialog };
}

import type { OrderSummary } from "@iom/core/contract/orders";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import type { WriteOutcome } from "../../data/outbox";
import { writes } from "../../data/writes";
import type { OptionalAction } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import {
  BanIcon,
  CalendarIcon,
  CheckIcon,
  PackageCheckIcon,
  ReceiptTextIcon,
} from "../../ui/icons";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { CloseOrdersDialog, ConfirmOrdersDialog, ScheduleOrdersDialog } from "./order-dialogs";

const ICONS = {
  confirm: CheckIcon,
  schedule: CalendarIcon,
  handOver: PackageCheckIcon,
  invoice: ReceiptTextIcon,
  reject: BanIcon,
  cancel: BanIcon,
};

type ActionName = keyof typeof ICONS;

interface OrderActions {
  /** The action on those of `orders` that allow it. There is none when no order does. */
  getAction: (
    name: ActionName,
    orders: readonly OrderSummary[],
    onDone?: () => void,
  ) => OptionalAction;
  dialog: ReactNode;
}

function allowsAction({ status, invoiceId }: OrderSummary, name: ActionName): boolean {
  const isBlockedByInvoice = invoiceId !== null && (name === "invoice" || name === "cancel");
  return !isBlockedByInvoice && storeOrderLifecycle.allowsAction(status, name);
}

/** The actions that the inbox applies to a selection, and an order's page to one order. */
export function useOrderActions(): OrderActions {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const disabledReasons = {
    confirm: useDisabledReason("confirmOrders"),
    schedule: useDisabledReason("scheduleOrders"),
    handOver: useDisabledReason("handOverOrders"),
    invoice: useDisabledReason("invoiceOrders"),
    reject: useDisabledReason("rejectOrders"),
    cancel: useDisabledReason("cancelOrders"),
  };

  async function startAction(
    name: ActionName,
    orders: readonly OrderSummary[],
    onDone?: () => void,
  ): Promise<void> {
    const ids = orders.map((order) => order.id);
    const subject = { count: orders.length, number: orders[0]?.number };
    const title = t(`orders.${name}.title`, subject);

    function onSaved(outcome: WriteOutcome): void {
      setDialog(null);
      showWriteOutcome(outcome, { text: t(`orders.${name}.done`, subject) });
      onDone?.();
    }

    const props = { title, ids, onSaved, onClose: () => setDialog(null) };
    switch (name) {
      case "confirm":
        return setDialog(<ConfirmOrdersDialog {...props} />);
      case "schedule":
        return setDialog(
          <ScheduleOrdersDialog {...props} deliveryDate={orders[0]?.deliveryDate} />,
        );
      case "reject":
      case "cancel":
        return setDialog(<CloseOrdersDialog {...props} action={name} />);
      case "handOver":
      case "invoice": {
        const question = {
          title,
          message: t(`orders.${name}.message`, subject),
          confirmLabel: t(`orders.${name}.label`),
        };
        if (await askConfirmation(question)) onSaved(await writes[`${name}Orders`]({ ids }));
      }
    }
  }

  const getAction: OrderActions["getAction"] = (name, orders, onDone) => {
    const allowed = orders.filter((order) => allowsAction(order, name));
    if (allowed.length === 0) return null;
    const label = t(`orders.${name}.label`);
    return {
      label: allowed.length < orders.length ? `${label} (${allowed.length})` : label,
      icon: ICONS[name],
      isDestructive: name === "reject" || name === "cancel",
      disabledReason: disabledReasons[name],
      onPress: () => startAction(name, allowed, onDone),
    };
  };

  return { getAction, dialog };
}

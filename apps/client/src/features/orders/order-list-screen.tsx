import { ORDER_FILTERS, type OrderSummary } from "@iom/core/contract/orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { InboxIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import type { BulkActions } from "../../ui/list/selection";
import { Screen } from "../../ui/screen";
import { useNewOrderAction } from "./use-new-order-action";
import { useOrderActions } from "./use-order-actions";
import { useLiveOrders } from "./use-order-counts";
import { useOrderTable } from "./use-order-table";

const BULK_ACTIONS = ["confirm", "schedule", "handOver", "invoice", "reject", "cancel"] as const;

export function OrderListScreen(): ReactNode {
  const { t } = useTranslation();
  const counts = useLiveOrders();
  const table = useOrderTable();
  const newAction = useNewOrderAction();
  const canSell = useCanCall("confirmOrders");
  const { getAction, dialog } = useOrderActions();

  const filters = ORDER_FILTERS.map((value) => {
    const label = t(`orders.filters.${value}`);
    const count = value === "open" || value === "all" ? 0 : counts?.[value];
    return { value, label: count ? `${label} (${count})` : label };
  });
  const bulk: BulkActions<OrderSummary> = {
    getName: (order) => order.number,
    getActions: ({ items, clear }) => BULK_ACTIONS.map((name) => getAction(name, items, clear)),
  };

  return (
    <Screen title={t("orders.title")} primaryAction={newAction} isFixed>
      <List
        endpoint="listOrders"
        filters={filters}
        bulk={canSell ? bulk : undefined}
        empty={{ icon: InboxIcon, title: t("orders.empty"), hint: t("orders.emptyHint") }}
        {...table}
      />
      {dialog}
    </Screen>
  );
}

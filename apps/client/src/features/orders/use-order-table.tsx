import type { OrderSummary } from "@iom/core/contract/orders";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import type { TableDefinition } from "../../ui/list/table";
import type { TextProps } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { DeliveryDate, hasDelivery, OrderStatus } from "./order-status";

export function useOrderTable(): TableDefinition<OrderSummary> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const dateText: TextProps = useTheme().isWide ? {} : { variant: "caption", color: "textMuted" };
  const columns: Column<OrderSummary>[] = [
    { title: t("sales.number"), width: 88, slot: "title", render: (row) => row.number },
    {
      title: t("stores.one"),
      flex: 1.5,
      sort: "storeName",
      slot: "subtitle",
      render: (row) => row.storeName,
    },
    {
      title: t("orders.orderedAt"),
      flex: 1.5,
      sort: "orderedAt",
      isOptional: true,
      render: (row) => formatter.formatDateTime(row.orderedAt, timeZone),
    },
    {
      title: t("orders.delivery"),
      width: 104,
      sort: "deliveryDate",
      slot: "subtitle",
      render: (row) => hasDelivery(row) && <DeliveryDate order={row} {...dateText} />,
    },
    {
      title: t("common.status"),
      width: 132,
      slot: "status",
      render: (row) => <OrderStatus order={row} />,
    },
    {
      title: t("common.lines"),
      width: 48,
      align: "right",
      isOptional: true,
      render: (row) => formatter.formatNumber(row.lineCount),
    },
    {
      title: t("orders.netTotal"),
      width: 104,
      align: "right",
      slot: "value",
      render: (row) => <Amount value={row.netTotal} />,
    },
  ];
  return { columns, getTarget: (row) => toRecord("Order", row.id) };
}

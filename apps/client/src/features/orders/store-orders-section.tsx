import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { PagedTable } from "../../ui/list/paged-table";
import { Section } from "../../ui/section";
import { useNewOrderAction } from "./use-new-order-action";
import { useOrderTable } from "./use-order-table";

export function StoreOrdersSection({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const orders = usePagedQuery("listOrders", { storeId });
  const newAction = useNewOrderAction({ storeId });
  const { columns, getTarget } = useOrderTable();
  return (
    <Section title={t("orders.title")} action={newAction}>
      <PagedTable
        query={orders}
        columns={columns.filter((column) => column.sort !== "storeName")}
        getTarget={getTarget}
        emptyText={t("orders.noneForStore")}
      />
    </Section>
  );
}

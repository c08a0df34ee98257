import type { Container, ContainerOrder } from "@iom/core/contract/containers";
import type { CostSheet } from "@iom/core/contract/costs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { RecordPicker } from "../../ui/form/record-picker";
import { PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { ShareBar } from "../../ui/share-bar";
import { useFormatter } from "../../ui/use-formatter";
import { ImportStatusLabel } from "../imports/import-status";

interface ContainerOrdersProps {
  container: Container;
  costSheet: CostSheet | undefined;
}

export function ContainerOrders({ container, costSheet }: ContainerOrdersProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isAdding, setIsAdding] = useState(false);

  const volumeShares = container.orders.flatMap(({ id, ref, volumeCm3 }) =>
    volumeCm3 === null
      ? []
      : [
          {
            key: id,
            label: ref,
            weight: Number(volumeCm3),
            valueText: formatter.formatVolume(volumeCm3),
          },
        ],
  );

  function renderShare({ id }: ContainerOrder): ReactNode {
    const costedOrder = costSheet?.orders.find((order) => order.id === id);
    return costedOrder && <Amount value={costedOrder.share} />;
  }

  const columns: Column<ContainerOrder>[] = [
    { title: t("imports.ref"), slot: "title", render: (order) => order.ref },
    { title: t("suppliers.one"), flex: 2, slot: "subtitle", render: (order) => order.supplierName },
    {
      title: t("imports.stage"),
      width: 120,
      slot: "status",
      render: (order) => <ImportStatusLabel status={order.status} />,
    },
    {
      title: t("containers.volume"),
      width: 80,
      align: "right",
      slot: "detail",
      render: ({ volumeCm3 }) => volumeCm3 && formatter.formatVolume(volumeCm3),
    },
    { title: t("costs.share"), width: 116, align: "right", slot: "detail", render: renderShare },
  ];

  return (
    <Section
      title={t("containers.orders")}
      action={{
        label: t("containers.addImport"),
        icon: PlusIcon,
        onPress: () => setIsAdding(true),
      }}
    >
      {volumeShares.length > 1 && <ShareBar shares={volumeShares} />}
      <Table
        items={container.orders}
        columns={columns}
        getTarget={(order) => toRecord("Import", order.id)}
        emptyText={t("containers.noOrders")}
      />
      {isAdding && (
        <RecordPicker
          title={t("containers.addImport")}
          endpoint="listImports"
          query={{ filter: "open" }}
          describe={({ ref, supplierName }) => ({ label: ref, detail: supplierName })}
          onSelect={({ id }) => writes.assignContainer({ id, containerId: container.id })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

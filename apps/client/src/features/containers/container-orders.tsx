import type { Container, ContainerOrder } from "@iom/core/contract/containers";
import type { CostSheet } from "@iom/core/contract/costs";
import type { ImportSummary } from "@iom/core/contract/imports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readQuery } from "../../data/reads";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { RecordPicker } from "../../ui/form/record-picker";
import { PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { ImportStatusLabel } from "../imports/import-status";
import { ContainerLoad } from "./container-load";

interface ContainerOrdersProps {
  container: Container;
  costSheet: CostSheet | undefined;
}

export function ContainerOrders({ container, costSheet }: ContainerOrdersProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const [isAdding, setIsAdding] = useState(false);

  /** For an import that is in another container, the person says which units move. */
  async function addImport({ id }: ImportSummary): Promise<void> {
    const lots = await readQuery("listLots", { importId: id });
    const params = { id, containerId: container.id };
    const isElsewhere = lots.some(
      (lot) => lot.containerId !== null && lot.containerId !== container.id,
    );
    if (isElsewhere) navigator.open({ screen: "SplitImport", params });
    else await writes.assignContainer(params);
  }

  function describeImport({ id, ref, supplierName }: ImportSummary): {
    label: string;
    detail: string;
  } {
    const isOnBoard = container.orders.some((order) => order.id === id && !order.isPartial);
    return { label: ref, detail: isOnBoard ? t("containers.alreadyOnBoard") : supplierName };
  }

  function renderShare({ id }: ContainerOrder): ReactNode {
    const costedOrder = costSheet?.orders.find((order) => order.id === id);
    return costedOrder && <Amount value={costedOrder.share} />;
  }

  const columns: Column<ContainerOrder>[] = [
    {
      title: t("imports.ref"),
      slot: "title",
      render: ({ ref, isPartial }) => (isPartial ? t("containers.partial", { ref }) : ref),
    },
    {
      title: t("suppliers.one"),
      flex: 1.5,
      slot: "subtitle",
      render: (order) => order.supplierName,
    },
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
      <ContainerLoad container={container} />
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
          describe={describeImport}
          onSelect={addImport}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

import type { Import } from "@iom/core/contract/imports";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { ContainerIcon, PackageCheckIcon } from "../../ui/icons";
import { Table } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Columns, Section } from "../../ui/section";
import { useContainerTable } from "../containers/use-container-table";
import { CostSheetSection } from "../costs/cost-sheet";
import { BankVerdict } from "../suppliers/bank-verdict";
import { ContainerPicker } from "./container-picker";
import { ImportDetails } from "./import-details";
import { ImportLines } from "./import-lines";
import { ImportTimeline } from "./import-timeline";

function ImportView({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const costSheet = useQuery("getImportCostSheet", { id: order.id });
  const containerTable = useContainerTable();
  const [isPickingContainer, setIsPickingContainer] = useState(false);

  const hasContainer = order.containers.length > 0;
  const canReceive = importLifecycle.allowsAction(order.status, "receive");
  const receiveAction = useOpenAction({
    label: t("receipts.receive"),
    icon: PackageCheckIcon,
    to: toRecord("ReceiveImport", order.id),
    endpoint: "receiveImport",
  });
  const containerAction = importLifecycle.allowsAction(order.status, "assignContainer") && {
    label: t(hasContainer ? "imports.changeContainer" : "imports.putInContainer"),
    icon: ContainerIcon,
    onPress: () => setIsPickingContainer(true),
  };

  const aside = (
    <>
      <Section title={t("containers.title")}>
        <Table items={order.containers} emptyText={t("imports.noContainer")} {...containerTable} />
      </Section>
      <ImportDetails order={order} />
    </>
  );
  return (
    <Screen
      title={order.ref}
      subtitle={order.supplierName}
      primaryAction={hasContainer ? canReceive && receiveAction : containerAction}
      actions={[hasContainer ? containerAction : canReceive && receiveAction]}
    >
      {canReceive && order.bankCheck.verdict !== "same" && (
        <BankVerdict
          check={order.bankCheck}
          details={order.bank}
          supplierCountry={order.supplierCountry}
        />
      )}
      <ImportTimeline order={order} />
      <Columns aside={aside}>
        <CostSheetSection query={costSheet} />
        <ImportLines order={order} />
      </Columns>
      {isPickingContainer && (
        <ContainerPicker importId={order.id} onClose={() => setIsPickingContainer(false)} />
      )}
    </Screen>
  );
}

export function ImportScreen({ route }: RouteProps<"Import">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getImport", route.params);
  if (!query.data) return <LoadingScreen title={t("imports.one")} query={query} />;
  return <ImportView order={query.data} />;
}

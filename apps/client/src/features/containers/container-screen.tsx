import type { Container } from "@iom/core/contract/containers";
import { getContainerName, getContainerRoute } from "@iom/core/rules/container-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Columns } from "../../ui/columns";
import { useListExport } from "../../ui/download/use-export";
import { Fact } from "../../ui/fact";
import { PencilIcon, PlusIcon, XIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { useBillOfLadingAction } from "../bills-of-lading/use-bill-of-lading-action";
import { CostEntries } from "../costs/cost-entries";
import { CostEntryDialog } from "../costs/cost-entry-dialog";
import { CostSheetSection } from "../costs/cost-sheet";
import { FileLink } from "../files/file-link";
import { PaybackSection } from "../paybacks/payback-section";
import { PortCountdownSection } from "../port-countdowns/port-countdown-section";
import { EtaHistory } from "../tracking/eta-history";
import { VoyageSection } from "../tracking/voyage-section";
import { ArrivalStatus } from "./arrival-status";
import { ContainerOrders } from "./container-orders";
import { RemoveImportDialog } from "./remove-import-dialog";

function ContainerDetails({ container }: { container: Container }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { etd, eta, etaSource, billOfLadingFile } = container;
  return (
    <Section title={t("common.details")}>
      <Fact label={t("containers.transport")}>{t(`containers.mode.${container.mode}`)}</Fact>
      <Fact label={t("containers.billOfLading")}>{container.billOfLadingNumber}</Fact>
      <Fact label={t("containers.vessel")}>{container.vesselName}</Fact>
      <Fact label={t("containers.imo")}>{container.vesselImo}</Fact>
      <Fact label={t("containers.voyage")}>{container.voyage}</Fact>
      <Fact label={t("containers.route")}>{getContainerRoute(container)}</Fact>
      <Fact label={t("containers.etd")}>{etd && formatter.formatDate(etd)}</Fact>
      {eta && etaSource && (
        <Fact label={t("containers.eta")}>
          <Text>{formatter.formatDate(eta)}</Text>
          <Caption align="right">{t(`tracking.source.${etaSource}`)}</Caption>
        </Fact>
      )}
      {billOfLadingFile && (
        <FileLink label={t("containers.billOfLading")} file={billOfLadingFile} />
      )}
    </Section>
  );
}

function ContainerView({ container }: { container: Container }): ReactNode {
  const { t } = useTranslation();
  const costSheet = useQuery("getContainerCostSheet", { id: container.id });
  const costSheetExport = useListExport("getContainerCostSheet", { id: container.id });
  const [dialog, setDialog] = useState<"addCost" | "removeImport" | null>(null);
  const sheet = costSheet.data;
  const owner = { containerId: container.id, importId: null };
  const hasOrders = container.orders.length > 0;

  const scanAction = useBillOfLadingAction({ containerId: container.id });
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditContainer", container.id),
    endpoint: "updateContainer",
  });
  const addCostAction = {
    label: t("costs.add"),
    icon: PlusIcon,
    onPress: () => setDialog("addCost"),
    disabledReason: useDisabledReason("createCostEntry"),
  };
  const removeAction = hasOrders && {
    label: t("containers.removeImport"),
    icon: XIcon,
    onPress: () => setDialog("removeImport"),
  };

  const aside = (
    <>
      <ContainerDetails container={container} />
      <EtaHistory containerId={container.id} />
    </>
  );
  return (
    <Screen
      title={getContainerName(container, t)}
      subtitle={<ArrivalStatus container={container} />}
      primaryAction={addCostAction}
      actions={[editAction, scanAction, removeAction]}
    >
      <Columns aside={aside}>
        <PortCountdownSection containerId={container.id} />
        <VoyageSection container={container} />
        {hasOrders && <PaybackSection container={container} />}
        <ContainerOrders container={container} costSheet={sheet} />
        {sheet && (
          <Section title={t("costs.title")}>
            <CostEntries sheet={sheet} owner={owner} emptyText={t("costs.empty")} />
          </Section>
        )}
        {hasOrders && <CostSheetSection query={costSheet} listExport={costSheetExport} />}
      </Columns>
      <HistorySection kind="containers" recordId={container.id} />
      {dialog === "addCost" && sheet && (
        <CostEntryDialog sheet={sheet} owner={owner} onClose={() => setDialog(null)} />
      )}
      {dialog === "removeImport" && (
        <RemoveImportDialog container={container} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}

export function ContainerScreen({ route }: RouteProps<"Container">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getContainer", route.params);
  if (!query.data) return <LoadingScreen title={t("containers.one")} query={query} />;
  return <ContainerView container={query.data} />;
}

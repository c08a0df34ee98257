import type { Container } from "@iom/core/contract/containers";
import type { CostEntry } from "@iom/core/contract/costs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Fact } from "../../ui/fact";
import { PencilIcon, PlusIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Columns, Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { CostEntries } from "../costs/cost-entries";
import { CostEntryDialog } from "../costs/cost-entry-dialog";
import { CostSheetSection } from "../costs/cost-sheet";
import { ArrivalStatus } from "./arrival-status";
import { ContainerOrders } from "./container-orders";
import { getContainerName, getContainerRoute } from "./container-text";

function ContainerDetails({ container }: { container: Container }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { etd, eta } = container;
  return (
    <Section title={t("common.details")}>
      <Fact label={t("containers.transport")}>{t(`containers.mode.${container.mode}`)}</Fact>
      <Fact label={t("containers.billOfLading")}>{container.billOfLadingNumber}</Fact>
      <Fact label={t("containers.vessel")}>{container.vesselName}</Fact>
      <Fact label={t("containers.voyage")}>{container.voyage}</Fact>
      <Fact label={t("containers.route")}>{getContainerRoute(container)}</Fact>
      <Fact label={t("containers.etd")}>{etd && formatter.formatDate(etd)}</Fact>
      <Fact label={t("containers.eta")}>{eta && formatter.formatDate(eta)}</Fact>
    </Section>
  );
}

function ContainerView({ container }: { container: Container }): ReactNode {
  const { t } = useTranslation();
  const costSheet = useQuery("getContainerCostSheet", { id: container.id });
  const [dialog, setDialog] = useState<{ entry?: CostEntry } | null>(null);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditContainer", container.id),
    endpoint: "updateContainer",
  });
  const addCostAction = {
    label: t("costs.add"),
    icon: PlusIcon,
    onPress: () => setDialog({}),
    disabledReason: useDisabledReason("createCostEntry"),
  };

  return (
    <Screen
      title={getContainerName(container, t)}
      subtitle={<ArrivalStatus container={container} />}
      primaryAction={addCostAction}
      actions={[editAction]}
    >
      <Columns aside={<ContainerDetails container={container} />}>
        <ContainerOrders container={container} costSheet={costSheet.data} />
        {costSheet.data && (
          <CostEntries entries={costSheet.data.entries} onOpen={(entry) => setDialog({ entry })} />
        )}
        {container.orders.length > 0 && <CostSheetSection query={costSheet} />}
      </Columns>
      {dialog && (
        <CostEntryDialog {...dialog} containerId={container.id} onClose={() => setDialog(null)} />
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

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import { ContainerIcon, PlusIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useBillOfLadingAction } from "../bills-of-lading/use-bill-of-lading-action";
import { useContainerTable } from "./use-container-table";

export function ContainerListScreen(): ReactNode {
  const { t } = useTranslation();
  const table = useContainerTable();
  const scanAction = useBillOfLadingAction();
  const newAction = useOpenAction({
    label: t("containers.new"),
    icon: PlusIcon,
    to: { screen: "NewContainer" },
    endpoint: "createContainer",
  });
  return (
    <Screen title={t("containers.title")} primaryAction={newAction} actions={[scanAction]} isFixed>
      <List
        endpoint="listContainers"
        filters={[
          { value: "all", label: t("common.all") },
          { value: "underway", label: t("containers.underway") },
          { value: "due", label: t("containers.due") },
          { value: "arrived", label: t("containers.arrived") },
        ]}
        empty={{
          icon: ContainerIcon,
          title: t("containers.empty"),
          hint: t("containers.emptyHint"),
        }}
        {...table}
      />
    </Screen>
  );
}

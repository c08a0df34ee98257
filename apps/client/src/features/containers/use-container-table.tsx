import type { ContainerSummary } from "@iom/core/contract/containers";
import { getContainerName, getContainerRoute } from "@iom/core/rules/container-text";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import type { TableDefinition } from "../../ui/list/table";
import { ArrivalStatus } from "./arrival-status";

export function useContainerTable(): TableDefinition<ContainerSummary> {
  const { t } = useTranslation();
  return {
    getTarget: (row) => toRecord("Container", row.id),
    columns: [
      {
        title: t("containers.one"),
        flex: 1.3,
        sort: "number",
        slot: "title",
        render: (row) => getContainerName(row, t),
      },
      {
        title: t("containers.vessel"),
        flex: 1.6,
        sort: "vesselName",
        slot: "subtitle",
        render: (row) => row.vesselName,
      },
      { title: t("containers.route"), flex: 1.9, slot: "subtitle", render: getContainerRoute },
      {
        title: t("containers.etaShort"),
        flex: 1.8,
        sort: "eta",
        slot: "status",
        render: (row) => <ArrivalStatus container={row} />,
      },
    ],
  };
}

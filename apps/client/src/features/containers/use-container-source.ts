import { getContainerName, getContainerRoute } from "@iom/core/rules/container-text";
import { useTranslation } from "react-i18next";
import type { RecordSource } from "../../ui/form/record-picker";
import { useFormatter } from "../../ui/use-formatter";

/** Containers for a picker. Numbers are reused, and some shipments have none, so the date shows. */
export function useContainerSource(): RecordSource<"listContainers"> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    endpoint: "listContainers",
    describe(container) {
      const arrivalDate = container.arrivedOn ?? container.eta;
      const details = [
        getContainerRoute(container),
        arrivalDate ? formatter.formatDate(arrivalDate) : t("containers.noEta"),
      ];
      return { label: getContainerName(container, t), detail: details.filter(Boolean).join(" · ") };
    },
  };
}

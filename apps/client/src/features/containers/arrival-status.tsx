import type { ContainerSummary } from "@iom/core/contract/containers";
import { countDaysBetween } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";

export function ArrivalStatus({ container }: { container: ContainerSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { arrivedOn, eta } = container;

  if (arrivedOn)
    return (
      <Status
        tone="success"
        label={t("containers.arrivedOnDate", { date: formatter.formatDate(arrivedOn) })}
      />
    );
  if (!eta) return <Status label={t("containers.noEta")} />;

  const dayCount = countDaysBetween(today, eta);
  if (dayCount < 0)
    return <Status tone="warning" label={t("containers.late", { count: -dayCount })} />;
  if (dayCount === 0) return <Status tone="info" label={t("containers.dueToday")} />;
  return <Status tone="info" label={t("containers.dueIn", { count: dayCount })} />;
}

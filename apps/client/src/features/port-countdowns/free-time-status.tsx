import type { PortCountdown } from "@iom/core/contract/port-countdowns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Status } from "../../ui/status";

const WARNING_DAYS = 3;

export function FreeTimeStatus({ freeTime }: Pick<PortCountdown, "freeTime">): ReactNode {
  const { t } = useTranslation();
  if (!freeTime) return <Status label={t("portCountdowns.noFreeDays")} />;
  const { daysLeft } = freeTime;
  if (daysLeft < 0) {
    return <Status tone="danger" label={t("portCountdowns.daysOver", { count: -daysLeft })} />;
  }
  if (daysLeft === 0) return <Status tone="warning" label={t("portCountdowns.lastDay")} />;
  const tone = daysLeft <= WARNING_DAYS ? "warning" : "info";
  return <Status tone={tone} label={t("portCountdowns.daysLeft", { count: daysLeft })} />;
}

import type { TFunction } from "i18next";
import type { ContainerSummary } from "../contract/containers";
import type { PortAlert } from "../contract/daily-checks";
import type { Formatter } from "../format";

/** Groupage, air and road shipments may have no number. */
export function getContainerName(container: ContainerSummary, t: TFunction): string {
  return container.number ?? container.billOfLadingNumber ?? t(`containers.mode.${container.mode}`);
}

export function getContainerRoute({
  portLoading,
  portDischarge,
}: ContainerSummary): string | undefined {
  return [portLoading, portDischarge].filter(Boolean).join(" – ") || undefined;
}

/** The same sentence heads the email and the notice in the app. */
export function describePortAlert(alert: PortAlert, t: TFunction, formatter: Formatter): string {
  const name = getContainerName(alert.container, t);
  const date = formatter.formatDate(alert.eta);
  if (alert.previousEta === null) return t("dailyChecks.arrival", { name, date });
  const previousDate = formatter.formatDate(alert.previousEta);
  return t("dailyChecks.delay", { name, date, previousDate });
}

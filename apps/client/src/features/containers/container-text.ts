import type { ContainerSummary } from "@iom/core/contract/containers";
import type { TFunction } from "i18next";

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

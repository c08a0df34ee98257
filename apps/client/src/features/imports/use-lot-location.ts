import type { Import } from "@iom/core/contract/imports";
import { getContainerName } from "@iom/core/rules/container-text";
import { useTranslation } from "react-i18next";

/** Names the container that one of an import's lots is in. */
export function useLotLocation({
  containers,
}: Import): (lot: { containerId: string | null }) => string {
  const { t } = useTranslation();
  return ({ containerId }) => {
    const container = containers.find(({ id }) => id === containerId);
    return container ? getContainerName(container, t) : t("imports.withoutContainer");
  };
}

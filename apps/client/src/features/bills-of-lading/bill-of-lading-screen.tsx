import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { RouteParams, RouteProps } from "../../navigation/routes";
import { CaptureFlow } from "../documents/capture-flow";
import type { BillTarget } from "./bill-containers";
import { BillReview } from "./bill-review";

/** Null when there is nothing to choose: a split import stays in its containers. */
function useBillTarget({
  importId,
  containerId,
}: RouteParams["BillOfLading"] = {}): BillTarget | null {
  const { t } = useTranslation();
  const { data: order } = useQuery("getImport", importId ? { id: importId } : null);
  const { data: container } = useQuery("getContainer", containerId ? { id: containerId } : null);
  if (container)
    return { choiceLabel: t("billsOfLading.isThisContainer"), currentNumber: container.number };
  if (!order || order.containers.length > 1) return null;
  return {
    choiceLabel: t("billsOfLading.holdsImport", { ref: order.ref }),
    currentNumber: order.containers[0]?.number ?? null,
  };
}

export function BillOfLadingScreen({ route }: RouteProps<"BillOfLading">): ReactNode {
  const { t } = useTranslation();
  const target = useBillTarget(route.params);
  return (
    <CaptureFlow
      kind="bill-of-lading"
      title={t("billsOfLading.scan")}
      renderReview={(capture) => (
        <BillReview capture={capture} params={route.params} target={target} />
      )}
    />
  );
}

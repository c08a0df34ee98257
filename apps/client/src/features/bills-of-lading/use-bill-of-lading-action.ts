import { useTranslation } from "react-i18next";
import type { RouteParams } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { ScanLineIcon } from "../../ui/icons";

export function useBillOfLadingAction(params?: RouteParams["BillOfLading"]): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("billsOfLading.scan"),
    icon: ScanLineIcon,
    to: { screen: "BillOfLading", params },
    endpoint: "applyBillOfLading",
  });
}

import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { ScanLineIcon } from "../../ui/icons";

export function useScanAction(supplierId?: string): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("imports.scan"),
    icon: ScanLineIcon,
    to: { screen: "NewImport", params: { supplierId } },
    endpoint: "createImport",
  });
}

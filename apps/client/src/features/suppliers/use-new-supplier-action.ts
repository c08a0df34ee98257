import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { PlusIcon } from "../../ui/icons";

export function useNewSupplierAction(): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("suppliers.new"),
    icon: PlusIcon,
    to: { screen: "NewSupplier" },
    endpoint: "createSupplier",
  });
}

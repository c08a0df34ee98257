import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { PlusIcon } from "../../ui/icons";

export function useNewInvoiceAction(storeId?: string): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("sales.new"),
    icon: PlusIcon,
    to: { screen: "NewInvoice", params: { storeId } },
    endpoint: "createInvoice",
  });
}

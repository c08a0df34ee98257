import { useTranslation } from "react-i18next";
import type { RouteParams } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { PlusIcon } from "../../ui/icons";

export function useNewOrderAction(params?: RouteParams["NewOrder"]): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("orders.new"),
    icon: PlusIcon,
    to: { screen: "NewOrder", params },
    endpoint: "createOrder",
  });
}

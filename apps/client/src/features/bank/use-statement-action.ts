import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { FileUpIcon } from "../../ui/icons";

export function useStatementAction(): Action {
  const { t } = useTranslation();
  return useOpenAction({
    label: t("bank.importStatement"),
    icon: FileUpIcon,
    to: { screen: "ImportStatement" },
    endpoint: "importBankLines",
  });
}

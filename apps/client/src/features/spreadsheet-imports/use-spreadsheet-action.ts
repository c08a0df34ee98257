import { hasPermissions } from "@iom/core/permissions";
import { SPREADSHEETS, type SpreadsheetKind } from "@iom/core/spreadsheets";
import { useTranslation } from "react-i18next";
import { useMember } from "../../data/member";
import { useOpenAction } from "../../navigation/use-open-action";
import type { OptionalAction } from "../../ui/action";
import { FileUpIcon } from "../../ui/icons";

/** Opens the spreadsheet import from a list. Absent for a member who may not import that kind. */
export function useSpreadsheetAction(kind: SpreadsheetKind): OptionalAction {
  const { t } = useTranslation();
  const { permissions } = useMember();
  const action = useOpenAction({
    // Beside "New invoice", the general label would suggest that a spreadsheet issues invoices.
    label: t(
      kind === "invoices" ? "spreadsheetImports.title.invoices" : "spreadsheetImports.action",
    ),
    icon: FileUpIcon,
    to: { screen: "SpreadsheetImport", params: { kind } },
    endpoint: "checkSpreadsheet",
  });
  return hasPermissions(permissions, SPREADSHEETS[kind].permissions) && action;
}

import type { InputOf } from "@iom/core/contract/api";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useMember } from "../../data/member";
import { getMenu } from "../../navigation/menu";
import { useNavigator } from "../../navigation/use-navigator";
import type { Action } from "../../ui/action";
import { FileTextIcon, ReceiptTextIcon, Undo2Icon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen, type ScreenProps } from "../../ui/screen";
import { useTheme } from "../../ui/theme";
import { useSpreadsheetAction } from "../spreadsheet-imports/use-spreadsheet-action";
import { useNewSalesDocAction } from "./sales-navigation";
import { useSalesDocTable } from "./use-sales-doc-table";

const ICONS = { quote: FileTextIcon, invoice: ReceiptTextIcon, credit: Undo2Icon };

const FILTER_KEYS = {
  all: "common.all",
  draft: "sales.drafts",
  sent: "sales.awaitingAnswer",
  accepted: "sales.accepted",
  unpaid: "sales.unpaid",
  overdue: "sales.overdue",
} as const;

interface SalesDocListProps extends Pick<ScreenProps, "primaryAction" | "actions"> {
  kind: SalesDocKind;
  filters?: readonly InputOf<"listSalesDocs">["filter"][];
}

function SalesDocList({ kind, filters = [], ...actions }: SalesDocListProps): ReactNode {
  const { t } = useTranslation();
  const table = useSalesDocTable(kind);
  const empty = { title: t(`sales.${kind}.empty`), hint: t(`sales.${kind}.emptyHint`) };
  return (
    <Screen title={t(`sales.${kind}.list`)} {...actions} isFixed>
      <List
        endpoint="listSalesDocs"
        input={{ kind }}
        filters={filters.map((value) => ({ value, label: t(FILTER_KEYS[value]) }))}
        empty={{ icon: ICONS[kind], ...empty }}
        {...table}
      />
    </Screen>
  );
}

/** On a phone the Sales tab opens on invoices, and its menu leads to the rest of selling. */
function useSalesSectionActions(): Action[] {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { permissions } = useMember();
  if (useTheme().isWide) return [];
  return getMenu(permissions)
    .filter((group) => group.titleKey === "navigation.sales")
    .flatMap((group) => group.items)
    .filter((item) => item.screen !== "Invoices")
    .map(({ screen, labelKey, icon }) => ({
      label: t(labelKey),
      icon,
      onPress: () => navigator.open({ screen }),
    }));
}

export function InvoiceListScreen(): ReactNode {
  const seesPayments = useCanCall("listPayments");
  const newAction = useNewSalesDocAction("invoice");
  const spreadsheetAction = useSpreadsheetAction("invoices");
  const sectionActions = useSalesSectionActions();
  return (
    <SalesDocList
      kind="invoice"
      filters={seesPayments ? ["all", "unpaid", "overdue", "draft"] : ["all", "draft"]}
      primaryAction={newAction}
      actions={[...sectionActions, spreadsheetAction]}
    />
  );
}

export function QuoteListScreen(): ReactNode {
  const newAction = useNewSalesDocAction("quote");
  return (
    <SalesDocList
      kind="quote"
      filters={["all", "sent", "accepted", "draft"]}
      primaryAction={newAction}
    />
  );
}

export function CreditNoteListScreen(): ReactNode {
  return <SalesDocList kind="credit" />;
}

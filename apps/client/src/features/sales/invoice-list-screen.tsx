import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReceiptTextIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useInvoiceTable } from "./use-invoice-table";
import { useNewInvoiceAction } from "./use-new-invoice-action";

export function InvoiceListScreen(): ReactNode {
  const { t } = useTranslation();
  const table = useInvoiceTable();
  const newAction = useNewInvoiceAction();
  return (
    <Screen title={t("sales.invoices")} primaryAction={newAction} isFixed>
      <List
        endpoint="listInvoices"
        filters={[
          { value: "all", label: t("common.all") },
          { value: "unpaid", label: t("sales.unpaid") },
          { value: "draft", label: t("sales.drafts") },
        ]}
        empty={{ icon: ReceiptTextIcon, title: t("sales.empty"), hint: t("sales.emptyHint") }}
        {...table}
      />
    </Screen>
  );
}

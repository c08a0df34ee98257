import type { SalesDoc } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { omitHidden } from "@iom/core/permissions";
import { getSalesDocState } from "@iom/core/rules/display-states";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { api } from "../../data/api";
import { useDisabledReason, useToday } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { saveDownload } from "../../platform/save-download";
import { listActions, type Action } from "../../ui/action";
import { CopyIcon, DownloadIcon, MailIcon, Undo2Icon } from "../../ui/icons";
import { usePaymentAction } from "../payments/use-payment-action";
import { useReminderAction } from "../payments/use-reminder-action";
import { useNewSalesDocAction } from "./sales-navigation";
import { SendDialog } from "./send-dialog";
import { useQuoteActions } from "./use-quote-actions";

interface SalesDocActions {
  primaryAction: Action | undefined;
  actions: Action[];
  dialog: ReactNode;
}

/** What can be done with a document that is no longer a draft, its next step first. */
export function useSalesDocActions(doc: SalesDoc): SalesDocActions {
  const { id, kind, status, storeId, storeName } = doc;
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const lifecycle = SALES_LIFECYCLES[kind];
  const isOverdue = getSalesDocState(doc, useToday()) === "overdue";

  const quote = useQuoteActions(doc);
  const balance = omitHidden(doc.settlement)?.balance ?? "0";
  const payment = usePaymentAction(storeId, [{ ...doc, balance }]);
  const reminderAction = useReminderAction({ id: storeId, name: storeName });
  const copyAction = useNewSalesDocAction(kind === "quote" ? kind : "invoice", { copyOf: id });
  const creditAction = useOpenAction({
    label: t("creditNotes.new"),
    icon: Undo2Icon,
    to: toRecord("CreditInvoice", id),
    endpoint: "issueCreditNote",
  });
  const sendAction = {
    label: t("sales.send"),
    icon: MailIcon,
    onPress: () => setIsSending(true),
    disabledReason: useDisabledReason("sendSalesDoc"),
  };
  const pdfAction = {
    label: t(Platform.OS === "web" ? "sales.pdf" : "sales.sharePdf"),
    icon: DownloadIcon,
    onPress: async () => saveDownload(await api.downloadSalesDoc({ id })),
  };

  const documentActions = [
    lifecycle.allowsAction(status, "send") && sendAction,
    doc.number !== null && pdfAction,
    lifecycle.allowsAction(status, "settle") && creditAction,
    quote.accept,
    kind !== "credit" && { ...copyAction, label: t("sales.duplicate"), icon: CopyIcon },
    quote.decline,
  ];
  const [primaryAction, ...actions] = listActions([
    quote.convert,
    payment.action,
    isOverdue && reminderAction,
    // A carried-over invoice is only a debt: it has no lines and no PDF.
    ...(doc.isCarriedOver ? [] : documentActions),
  ]);
  const sendDialog = <SendDialog doc={doc} onClose={() => setIsSending(false)} />;
  return { primaryAction, actions, dialog: isSending ? sendDialog : payment.dialog };
}

import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import type { OptionalAction } from "../../ui/action";
import { HandCoinsIcon } from "../../ui/icons";
import type { PayableInvoice } from "./allocation-fields";
import { PaymentDialog } from "./payment-dialog";

/** Records a payment over `invoices`, or a refund when their balances add up to one. */
export function usePaymentAction(
  storeId: string,
  invoices: readonly PayableInvoice[],
): { action: OptionalAction; dialog: ReactNode } {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("recordPayment");
  // The dialog keeps the invoices that it opened on, whatever a refresh brings.
  const [dialogInvoices, setDialogInvoices] = useState<readonly PayableInvoice[] | null>(null);
  const openInvoices = invoices.filter((invoice) => !toDecimal(invoice.balance).eq(0));
  const isRefund = sumDecimals(openInvoices.map((invoice) => invoice.balance)).lt(0);

  return {
    action: openInvoices.length > 0 && {
      label: t(isRefund ? "payments.refund.record" : "payments.payment.record"),
      icon: HandCoinsIcon,
      onPress: () => setDialogInvoices(openInvoices),
      disabledReason,
    },
    dialog: dialogInvoices && (
      <PaymentDialog
        storeId={storeId}
        invoices={dialogInvoices}
        onClose={() => setDialogInvoices(null)}
      />
    ),
  };
}

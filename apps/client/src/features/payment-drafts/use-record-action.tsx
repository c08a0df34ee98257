import type { PaymentDraft } from "@iom/core/contract/payment-drafts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { OptionalAction } from "../../ui/action";
import { BanknoteIcon } from "../../ui/icons";
import { SupplierPaymentDialog } from "../supplier-payments/payment-dialog";

/** Records the draft's payment, once the transfer has been made in the bank. */
export function useRecordAction(draft: PaymentDraft): {
  action: OptionalAction;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const importQuery = draft.status === "ready" ? { id: draft.importId } : null;
  const order = useQuery("getImport", importQuery).data;
  const account = useQuery("getImportBalance", importQuery).data;
  if (!importQuery || !order || !account) return { action: null, dialog: null };

  return {
    action: {
      label: t("paymentDrafts.record"),
      icon: BanknoteIcon,
      onPress: () => setIsOpen(true),
    },
    dialog: isOpen && (
      <SupplierPaymentDialog
        order={order}
        account={account}
        initialValues={{ amount: draft.amount }}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

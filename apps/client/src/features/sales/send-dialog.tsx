import type { SalesDoc } from "@iom/core/contract/sales-docs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { StoreMailDialog } from "../stores/store-mail-dialog";

export function SendDialog({ doc, onClose }: { doc: SalesDoc; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StoreMailDialog
      title={t("sales.send")}
      submitLabel={t("sales.sendConfirm")}
      messageLabel={t("sales.message")}
      messageHint={t("sales.messageHint")}
      initialRecipient={doc.storeEmail}
      sendMail={(fields) => writes.sendSalesDoc({ ...fields, id: doc.id })}
      getSentText={(email) => t("sales.sent", { email })}
      onClose={onClose}
    />
  );
}

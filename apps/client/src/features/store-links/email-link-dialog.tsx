import type { Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { StoreMailDialog } from "../stores/store-mail-dialog";

interface EmailLinkDialogProps {
  store: Store;
  onClose: () => void;
}

export function EmailLinkDialog({ store, onClose }: EmailLinkDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StoreMailDialog
      title={t("storeLinks.emailTitle")}
      submitLabel={t("storeLinks.send")}
      messageLabel={t("storeLinks.message")}
      initialRecipient={store.email}
      sendMail={(fields) => writes.sendStoreLink({ ...fields, storeId: store.id })}
      getSentText={(to) => t("storeLinks.sent", { to })}
      onClose={onClose}
    />
  );
}

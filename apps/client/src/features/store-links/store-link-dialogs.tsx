import { SalesMailFields } from "@iom/core/contract/sales";
import type { Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { showToast } from "../../ui/toast";

interface StoreDialogProps {
  store: Store;
  onClose: () => void;
}

export function EmailLinkDialog({ store, onClose }: StoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: SalesMailFields,
    initialValues: { to: store.email },
    async onSubmit(fields) {
      const outcome = await writes.sendStoreLink({ ...fields, storeId: store.id });
      onClose();
      showToast({
        text: outcome === "saved" ? t("storeLinks.sent", { to: fields.to }) : t("outbox.queued"),
      });
    },
  });
  const { control } = form;
  return (
    <FormDialog
      title={t("storeLinks.emailTitle")}
      form={form}
      submitLabel={t("storeLinks.send")}
      onClose={onClose}
    >
      <TextField control={control} name="to" kind="email" label={t("sales.recipient")} />
      <TextField
        control={control}
        name="message"
        kind="multiline"
        label={t("storeLinks.message")}
        isOptional
      />
    </FormDialog>
  );
}

import { SalesMailFields } from "@iom/core/contract/sales";
import type { SalesDoc } from "@iom/core/contract/sales-docs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { showToast } from "../../ui/toast";

export function SendDialog({ doc, onClose }: { doc: SalesDoc; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: SalesMailFields,
    initialValues: { to: doc.storeEmail },
    async onSubmit(fields) {
      const outcome = await writes.sendSalesDoc({ ...fields, id: doc.id });
      onClose();
      showToast({
        text: outcome === "saved" ? t("sales.sent", { email: fields.to }) : t("outbox.queued"),
      });
    },
  });
  const { control } = form;
  return (
    <FormDialog
      title={t("sales.send")}
      form={form}
      submitLabel={t("sales.sendConfirm")}
      onClose={onClose}
    >
      <TextField control={control} name="to" kind="email" label={t("sales.recipient")} />
      <TextField
        control={control}
        name="message"
        kind="multiline"
        label={t("sales.message")}
        hint={t("sales.messageHint")}
        isOptional
      />
    </FormDialog>
  );
}

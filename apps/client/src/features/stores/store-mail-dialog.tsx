import { SalesMailFields } from "@iom/core/contract/sales";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { WriteOutcome } from "../../data/outbox";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { showWriteOutcome } from "../../ui/show-write-outcome";

interface StoreMailDialogProps {
  title: string;
  submitLabel: string;
  messageLabel: string;
  messageHint?: string;
  initialRecipient: string | null;
  sendMail: (fields: z.output<typeof SalesMailFields>) => Promise<WriteOutcome>;
  getSentText: (recipient: string) => string;
  onClose: () => void;
}

/** Asks for the recipient and an optional message of an email to a store. */
export function StoreMailDialog(props: StoreMailDialogProps): ReactNode {
  const { title, submitLabel, messageLabel, messageHint } = props;
  const { initialRecipient, sendMail, getSentText, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({
    schema: SalesMailFields,
    initialValues: { to: initialRecipient },
    async onSubmit(fields) {
      const outcome = await sendMail(fields);
      onClose();
      showWriteOutcome(outcome, { text: getSentText(fields.to) });
    },
  });
  const { control } = form;
  return (
    <FormDialog title={title} form={form} submitLabel={submitLabel} onClose={onClose}>
      <TextField control={control} name="to" kind="email" label={t("sales.recipient")} />
      <TextField
        control={control}
        name="message"
        kind="multiline"
        label={messageLabel}
        hint={messageHint}
        isOptional
      />
    </FormDialog>
  );
}

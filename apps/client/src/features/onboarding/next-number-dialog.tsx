import type { Checklist } from "@iom/core/contract/onboarding";
import { salesEndpoints } from "@iom/core/contract/sales";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";

interface NextNumberDialogProps {
  checklist: Checklist;
  onClose: () => void;
}

export function NextNumberDialog({ checklist, onClose }: NextNumberDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: salesEndpoints.setNextInvoiceNumber.input,
    initialValues: { nextNumber: checklist.nextInvoiceNumber },
    async onSubmit(values) {
      await writes.setNextInvoiceNumber(values);
      onClose();
    },
  });
  return (
    <FormDialog title={t("onboarding.steps.nextNumber")} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="nextNumber"
        label={t("onboarding.nextNumber")}
        hint={t(
          checklist.hasIssuedInvoice ? "onboarding.newSeriesHint" : "onboarding.nextNumberHint",
        )}
        kind="code"
      />
    </FormDialog>
  );
}

import type { Import } from "@iom/core/contract/imports";
import { AcknowledgementFields } from "@iom/core/contract/payment-drafts";
import { CHECK_METHODS } from "@iom/core/rules/payee";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Stack } from "../../ui/stack";
import { BankFacts } from "../suppliers/bank-facts";

interface AcknowledgementDialogProps {
  order: Import;
  onClose: () => void;
}

export function AcknowledgementDialog({ order, onClose }: AcknowledgementDialogProps): ReactNode {
  const { t } = useTranslation();
  // Frozen, so that a colleague's edit cannot change what the owner is vouching for.
  const [bank] = useState(order.bank);
  const form = useForm({
    schema: AcknowledgementFields,
    initialValues: {},
    async onSubmit(fields) {
      await writes.acknowledgeBankDetails({
        ...fields,
        id: randomUUID(),
        importId: order.id,
        bank,
      });
      onClose();
    },
  });
  const { control } = form;
  const checkMethod = useWatch({ control, name: "checkMethod" });

  return (
    <FormDialog
      title={t("paymentDrafts.check.title")}
      form={form}
      submitLabel={t("paymentDrafts.check.confirm")}
      onClose={onClose}
    >
      <Stack>
        <BankFacts details={bank} />
      </Stack>
      <SelectField
        control={control}
        name="checkMethod"
        label={t("paymentDrafts.check.methodLabel")}
        hint={t("paymentDrafts.check.warning")}
        options={CHECK_METHODS.map((value) => ({
          value,
          label: t(`paymentDrafts.check.method.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="note"
        label={t("paymentDrafts.check.note")}
        isOptional={checkMethod !== "other"}
      />
    </FormDialog>
  );
}

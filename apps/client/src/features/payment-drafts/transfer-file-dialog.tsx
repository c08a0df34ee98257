import type { Company } from "@iom/core/contract/company";
import { TransferFileFields, type PaymentDraft } from "@iom/core/contract/payment-drafts";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { readValue, writeValue } from "../../platform/device-storage";
import { saveDownload } from "../../platform/save-download";
import { FormDialog } from "../../ui/form/form-dialog";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";

const FORMATS = TransferFileFields.shape.format.unwrap().options;
const CHARGE_BEARERS = TransferFileFields.shape.chargeBearer.unwrap().options;

/** What the device remembers of a supplier's last file. */
type SavedFields = Omit<TransferFileFields, "debtorIban" | "debtorBic">;

interface TransferFileDialogProps {
  draft: PaymentDraft;
  isSepa: boolean;
  company: Company;
  onClose: () => void;
}

export function TransferFileDialog({
  draft,
  isSepa,
  company,
  onClose,
}: TransferFileDialogProps): ReactNode {
  const { t } = useTranslation();
  const storageKey = `transfer-file:${company.id}:${draft.supplierName}`;
  const form = useForm({
    schema: TransferFileFields,
    initialValues: {
      debtorIban: company.iban,
      debtorBic: company.bic,
      chargeBearer: "SHAR",
      format: "pain.001.001.09",
    },
    async onSubmit({ debtorIban, debtorBic, ...savedFields }) {
      const input = { id: draft.id, debtorIban, debtorBic, ...savedFields };
      const file = await api.downloadTransferFile(input);
      await writeValue(storageKey, savedFields);
      await saveDownload(file);
      onClose();
    },
  });
  const { control, reset } = form;

  useEffect(() => {
    void readValue<SavedFields>(storageKey).then((savedFields) => {
      if (savedFields) reset((values) => ({ ...values, ...savedFields }));
    });
  }, [storageKey, reset]);

  return (
    <FormDialog
      title={t("paymentDrafts.file.title")}
      form={form}
      submitLabel={t("paymentDrafts.file.download")}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="debtorIban"
        kind="code"
        label={t("paymentDrafts.file.debtorIban")}
      />
      <TextField
        control={control}
        name="debtorBic"
        kind="code"
        label={t("paymentDrafts.file.debtorBic")}
        isOptional
      />
      <TextField
        control={control}
        name="creditorTown"
        label={t("paymentDrafts.file.town")}
        hint={t("paymentDrafts.file.townHint")}
        isOptional={isSepa}
      />
      {!isSepa && (
        <>
          <TextField
            control={control}
            name="creditorStreet"
            label={t("paymentDrafts.file.street")}
            isOptional
          />
          <SelectField
            control={control}
            name="chargeBearer"
            label={t("paymentDrafts.file.charges")}
            options={CHARGE_BEARERS.map((value) => ({
              value,
              label: t(`paymentDrafts.file.${value}`),
            }))}
          />
        </>
      )}
      <SelectField
        control={control}
        name="format"
        label={t("paymentDrafts.file.format")}
        hint={t("paymentDrafts.file.formatHint")}
        options={FORMATS.map((value) => ({ value, label: value }))}
      />
    </FormDialog>
  );
}

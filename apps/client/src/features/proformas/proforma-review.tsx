import { ImportFields } from "@iom/core/contract/imports";
import { checkBankDetails } from "@iom/core/rules/bank-check";
import type { ProformaDraft } from "@iom/reader/proforma/draft";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useQuery } from "../../data/use-query";
import { createUpload, writes } from "../../data/writes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { useScreenPosition } from "../../navigation/use-screen-position";
import type { LocalFile } from "../../platform/local-file";
import { Banner } from "../../ui/banner";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { NumberField } from "../../ui/form/number-field";
import { RecordField } from "../../ui/form/record-field";
import { SelectField } from "../../ui/form/select-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useForm, type ControlOf } from "../../ui/form/use-form";
import { Section } from "../../ui/section";
import { INCOTERMS } from "@iom/core/rules/incoterms";
import { BankFields } from "../suppliers/bank-fields";
import { BankVerdict } from "../suppliers/bank-verdict";
import { ReviewCharges, ReviewLines, ReviewTotals } from "./review-lines";
import { linkKnownProducts, type ReviewValues } from "./review-values";

const INCOTERM_OPTIONS = INCOTERMS.map((value) => ({ value, label: value }));

export interface Review {
  file: LocalFile | null;
  draft: ProformaDraft | null;
  initialValues: ReviewValues;
}

function LiveBankVerdict({ control }: { control: ControlOf<typeof ImportFields> }): ReactNode {
  const [supplierId, currency, bank] = useWatch({
    control,
    name: ["supplierId", "currency", "bank"],
  });
  const { data: supplier } = useQuery("getSupplier", supplierId ? { id: supplierId } : null);
  if (!supplier) return null;
  const { accountNumber = null, swift = null, beneficiary = null } = bank ?? {};
  const details = { accountNumber, swift, beneficiary };
  return (
    <BankVerdict
      check={checkBankDetails(details, supplier.accounts, currency ?? null)}
      details={details}
    />
  );
}

/** Nothing reaches the server, not even the file, until this form is saved. */
export function ProformaReview({ file, draft, initialValues }: Review): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const leaveForm = useLeaveForm("Import");
  const [id] = useState(randomUUID);
  const form = useForm({
    schema: ImportFields,
    initialValues,
    async onSubmit(fields) {
      const uploads = file && draft ? [createUpload("proforma", file)] : [];
      const outcome = await writes.createImport(
        { ...fields, id, proformaFileKey: uploads[0]?.key },
        uploads,
      );
      leaveForm({ id, isNew: true, isOnServer: outcome === "saved" });
    },
  });
  const { control } = form;

  async function linkProducts(supplierId: string): Promise<void> {
    const known = await api.listSupplierProducts({ id: supplierId });
    form.setValue("lines", linkKnownProducts(form.getValues("lines") ?? [], known));
  }

  return (
    <FormScreen
      title={t("proformas.reviewTitle")}
      subtitle={file?.name}
      form={form}
      submitAction={{ label: t("proformas.save") }}
      actions={[{ label: t("common.cancel"), onPress: goBack }]}
      isFullWidth
    >
      {file && !draft && <Banner tone="warning" title={t("proformas.unreadable")} />}
      <LiveBankVerdict control={control} />
      <Section title={t("common.details")} isPadded>
        <SupplierField control={control} onSelect={linkProducts} />
        <FieldRow>
          <TextField control={control} name="ref" kind="code" label={t("imports.ref")} />
          <CurrencyField control={control} name="currency" />
          <SelectField
            control={control}
            name="incoterm"
            label={t("imports.incoterm")}
            options={INCOTERM_OPTIONS}
            isOptional
          />
          <NumberField
            control={control}
            name="depositPct"
            kind="decimal"
            suffix="%"
            label={t("imports.deposit")}
            isOptional
          />
        </FieldRow>
      </Section>
      <ReviewLines form={form} />
      <ReviewCharges form={form} />
      <ReviewTotals form={form} printedTotal={draft?.total} />
      <Section title={t("suppliers.bank.title")} isPadded>
        <BankFields control={control} getName={(field) => `bank.${field}` as const} />
      </Section>
    </FormScreen>
  );
}

interface SupplierFieldProps {
  control: ControlOf<typeof ImportFields>;
  onSelect: (supplierId: string) => unknown;
}

function SupplierField({ control, onSelect }: SupplierFieldProps): ReactNode {
  const { t } = useTranslation();
  const supplierId = useWatch({ control, name: "supplierId" });
  const { data: supplier } = useQuery("getSupplier", supplierId ? { id: supplierId } : null);
  return (
    <RecordField
      control={control}
      name="supplierId"
      label={t("suppliers.one")}
      valueText={supplier?.name}
      source={{ endpoint: "listSuppliers", describe: ({ name }) => ({ label: name }) }}
      onSelect={({ id }) => onSelect(id)}
    />
  );
}

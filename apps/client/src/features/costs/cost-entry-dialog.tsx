import { CostEntryFields, type CostEntry, type CostSheet } from "@iom/core/contract/costs";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { COST_TYPES } from "@iom/core/rules/cost-sharing";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { writes, type Upload } from "../../data/writes";
import { Checkbox } from "../../ui/checkbox";
import { CheckboxField } from "../../ui/form/checkbox-field";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useDeleteAction } from "../../ui/form/use-delete-action";
import type { DraftOf, Form } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { AttachmentField } from "../files/attachment-field";
import { RateField } from "../rates/rate-field";
import type { CostOwner } from "./cost-owner";
import { CustomsSplits } from "./customs-splits";
import { listEstimates, suggestType } from "./entry-defaults";
import { SharingFields } from "./sharing-fields";

type CostForm = Form<DraftOf<typeof CostEntryFields>>;

function AmountFields({ form }: { form: CostForm }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const { control } = form;
  const [currency, billedOn] = useWatch({ control, name: ["currency", "billedOn"] });
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="amount"
          kind="signed"
          minScale={getMinorUnitDigits(currency ?? baseCurrency)}
          label={t("common.amount")}
          hint={t("costs.amountHint")}
        />
        <CurrencyField
          control={control}
          name="currency"
          onSelect={() => form.setValue("fxRate", null)}
        />
      </FieldRow>
      {currency && currency !== baseCurrency && (
        <RateField control={control} name="fxRate" currency={currency} date={billedOn} hasDefault />
      )}
      <FieldRow>
        <NumberField
          control={control}
          name="vatAmount"
          kind="decimal"
          label={t("costs.vat")}
          hint={t("costs.vatHint")}
        />
        <TextField control={control} name="label" label={t("costs.label")} isOptional />
      </FieldRow>
    </>
  );
}

export interface CostEntryDialogProps {
  sheet: CostSheet;
  owner: CostOwner;
  entry?: CostEntry;
  /** Of a new entry. */
  initialValues?: DraftOf<typeof CostEntryFields>;
  onSaved?: () => unknown;
  onClose: () => void;
}

export function CostEntryDialog(props: CostEntryDialogProps): ReactNode {
  const { sheet, owner, entry, initialValues, onSaved, onClose } = props;
  const { containerId, importId } = owner;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const initialType = initialValues?.type ?? suggestType(sheet, owner);
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [replacesId, setReplacesId] = useState(listEstimates(sheet, owner, initialType)[0]?.id);

  const form = useRecordForm({
    schema: CostEntryFields,
    record: entry,
    blankValues: {
      type: initialType,
      basis: "volume",
      currency: baseCurrency,
      billedOn: useToday(),
      importId,
      ...initialValues,
    },
    create: (fields) => writes.createCostEntry({ ...fields, containerId, replacesId }, uploads),
    update: (fields) => writes.updateCostEntry(fields, uploads),
    onSaved() {
      onClose();
      onSaved?.();
    },
  });
  const deleteAction = useDeleteAction({
    record: entry,
    deletedText: t("costs.deleted"),
    remove: ({ id }) => writes.deleteCostEntry({ id }),
    restore: (deleted) => writes.createCostEntry(deleted),
    onDeleted: onClose,
  });
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const estimates = entry ? [] : listEstimates(sheet, owner, type);
  const types = COST_TYPES.map((value) => ({ value, label: t(`costs.type.${value}`) }));

  function handleTypeChange(): void {
    if (form.getValues("basis") === "duty") form.setValue("basis", "volume");
    setReplacesId(listEstimates(sheet, owner, form.getValues("type"))[0]?.id);
  }

  return (
    <FormDialog
      title={t(entry ? "costs.edit" : "costs.add")}
      form={form}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField
          control={control}
          name="type"
          label={t("costs.kind")}
          options={types}
          onSelect={handleTypeChange}
        />
        <DateField control={control} name="billedOn" label={t("common.date")} />
      </FieldRow>
      {estimates.map(({ id, cost }) => (
        <Checkbox
          key={id}
          label={t("costs.replacesEstimate", { amount: formatter.formatMoney(cost, baseCurrency) })}
          isChecked={id === replacesId}
          onChange={(isChecked) => setReplacesId(isChecked ? id : undefined)}
        />
      ))}
      <AmountFields form={form} />
      <SharingFields form={form} sheet={sheet} owner={owner} />
      {containerId !== null && (
        <CustomsSplits
          control={control}
          sheet={sheet}
          containerId={containerId}
          replacesId={entry?.id ?? replacesId}
        />
      )}
      <Stack>
        <CheckboxField
          control={control}
          name="isEstimate"
          label={t("costs.isEstimate")}
          hint={entry?.isEstimate ? t("costs.estimateHint") : undefined}
        />
        <AttachmentField
          control={control}
          name="fileKey"
          kind="bill"
          label={t("costs.bill")}
          addLabel={t("costs.addBill")}
          storedFile={entry?.file}
          uploads={uploads}
          onUploadsChange={setUploads}
        />
      </Stack>
    </FormDialog>
  );
}

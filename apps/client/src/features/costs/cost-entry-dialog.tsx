import { CostEntryFields, type CostEntry } from "@iom/core/contract/costs";
import { COST_TYPES } from "@iom/core/rules/cost-sharing";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import type { ControlOf } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { showToast } from "../../ui/toast";
import { useRateText } from "./use-rate-text";

function RateField({ control }: { control: ControlOf<typeof CostEntryFields> }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const getRateText = useRateText();
  const [currency, date] = useWatch({ control, name: ["currency", "billedOn"] });
  const isForeign = currency && currency !== baseCurrency;
  const { data: reference } = useQuery(
    "getReferenceRate",
    isForeign && date ? { currency, date } : null,
  );
  if (!isForeign) return null;

  return (
    <NumberField
      control={control}
      name="fxRate"
      kind="decimal"
      suffix={`${baseCurrency}/${currency}`}
      label={t("costs.rate")}
      hint={reference ? t("costs.rateHint", { rate: getRateText(reference) }) : undefined}
    />
  );
}

interface CostEntryDialogProps {
  containerId: string;
  entry?: CostEntry;
  onClose: () => void;
}

export function CostEntryDialog({ containerId, entry, onClose }: CostEntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const today = useToday();
  const form = useRecordForm({
    schema: CostEntryFields,
    record: entry,
    blankValues: { type: "freight", currency: baseCurrency, billedOn: today },
    create: (fields) => writes.createCostEntry({ ...fields, containerId }),
    update: writes.updateCostEntry,
    onSaved: onClose,
  });
  const { control } = form;
  const types = COST_TYPES.map((value) => ({ value, label: t(`costs.type.${value}`) }));

  async function deleteEntry(deleted: CostEntry): Promise<void> {
    await writes.deleteCostEntry({ id: deleted.id });
    onClose();
    showToast({
      text: t("costs.deleted"),
      onUndo: () => writes.createCostEntry({ ...deleted, id: randomUUID(), containerId }),
    });
  }

  return (
    <FormDialog
      title={t(entry ? "costs.edit" : "costs.add")}
      form={form}
      secondaryAction={
        entry && {
          label: t("common.delete"),
          isDestructive: true,
          onPress: () => deleteEntry(entry),
        }
      }
      onClose={onClose}
    >
      <FieldRow>
        <SelectField control={control} name="type" label={t("costs.kind")} options={types} />
        <DateField control={control} name="billedOn" label={t("common.date")} />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="amount"
          kind="signed"
          label={t("common.amount")}
          hint={t("costs.amountHint")}
        />
        <CurrencyField
          control={control}
          name="currency"
          onSelect={() => form.setValue("fxRate", null)}
        />
      </FieldRow>
      <RateField control={control} />
      <TextField control={control} name="label" label={t("costs.label")} isOptional />
    </FormDialog>
  );
}

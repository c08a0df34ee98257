import { rateEndpoints, type ReferenceRate } from "@iom/core/contract/rates";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { CurrencyField } from "../../ui/form/standard-fields";
import { useDeleteAction } from "../../ui/form/use-delete-action";
import { useForm } from "../../ui/form/use-form";
import { RateField } from "./rate-field";

export interface RateDraft {
  currency?: Currency;
  date: CalendarDate;
  /** The rate in force at `date`. A typed one can be deleted. */
  reference?: ReferenceRate | null;
}

export function RateDialog({
  draft,
  onClose,
}: {
  draft: RateDraft;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: rateEndpoints.setRate.input,
    initialValues: { currency: draft.currency, date: draft.date },
    onSubmit: (rate) => writes.setRate(rate).then(onClose),
  });
  const { control } = form;
  const [currency, date] = useWatch({ control, name: ["currency", "date"] });

  const { reference } = draft;
  const isDeletable = currency && currency === draft.currency && reference?.source === "typed";
  const deleteAction = useDeleteAction({
    record: isDeletable ? { currency, date: reference.date, rate: reference.rate } : undefined,
    deletedText: t("rates.deleted"),
    remove: (typed) => writes.deleteRate({ currency: typed.currency, date: typed.date }),
    restore: writes.setRate,
    onDeleted: onClose,
  });

  return (
    <FormDialog
      title={t("rates.type")}
      form={form}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <FieldRow>
        <CurrencyField control={control} name="currency" />
        <DateField control={control} name="date" label={t("common.date")} />
      </FieldRow>
      {currency && <RateField control={control} name="rate" currency={currency} date={date} />}
    </FormDialog>
  );
}

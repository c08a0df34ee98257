import { RoundFields } from "@iom/core/contract/rounds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";

export type RoundValues = z.output<typeof RoundFields>;

interface RoundDialogProps {
  title: string;
  submitLabel?: string;
  initialValues: RoundValues;
  onSubmit: (values: RoundValues) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function RoundDialog({
  initialValues,
  onSubmit,
  children,
  ...dialog
}: RoundDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: RoundFields,
    initialValues,
    onSubmit: (values) => onSubmit(values).then(dialog.onClose),
  });
  return (
    <FormDialog {...dialog} form={form}>
      <FieldRow>
        <DateField
          control={form.control}
          name="departureTime"
          mode="time"
          label={t("rounds.departureTime")}
        />
        <NumberField
          control={form.control}
          name="unloadMinutes"
          kind="integer"
          suffix="min"
          label={t("rounds.unloadMinutes")}
          hint={t("rounds.unloadHint")}
        />
      </FieldRow>
      {children}
    </FormDialog>
  );
}

import { BANK_FIELDS, type BankField } from "@iom/core/rules/bank-check";
import { isInvalidIban } from "@iom/core/rules/bank-codes";
import type { ReactNode } from "react";
import { useWatch, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../../ui/form/text-field";

interface BankDetailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  field: BankField;
}

export function BankDetailField<Values extends FieldValues>({
  control,
  name,
  field,
}: BankDetailFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const value = useWatch({ control, name });
  return (
    <TextField
      control={control}
      name={name}
      kind={field === "beneficiary" ? "text" : "code"}
      label={t(`suppliers.bank.${field}`)}
      warning={
        field === "accountNumber" && isInvalidIban(value)
          ? t("suppliers.bank.invalidIban")
          : undefined
      }
    />
  );
}

interface BankFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  getName: (field: BankField) => FieldPath<Values>;
}

export function BankFields<Values extends FieldValues>({
  control,
  getName,
}: BankFieldsProps<Values>): ReactNode {
  return BANK_FIELDS.map((field) => (
    <BankDetailField key={field} control={control} name={getName(field)} field={field} />
  ));
}

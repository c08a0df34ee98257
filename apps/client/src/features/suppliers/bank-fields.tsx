import { BANK_FIELDS, type BankField } from "@iom/core/rules/bank-check";
import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../../ui/form/text-field";

interface BankFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  getName: (field: BankField) => FieldPath<Values>;
}

export function BankFields<Values extends FieldValues>({
  control,
  getName,
}: BankFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return BANK_FIELDS.map((field) => (
    <TextField
      key={field}
      control={control}
      name={getName(field)}
      kind={field === "beneficiary" ? "text" : "code"}
      label={t(`suppliers.bank.${field}`)}
    />
  ));
}

import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Checkbox } from "../checkbox";
import type { FieldProps } from "./field";

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Checkbox
      label={label}
      hint={hint}
      isChecked={field.value === true}
      onChange={field.onChange}
    />
  );
}

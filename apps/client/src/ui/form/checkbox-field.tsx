import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Checkbox } from "../checkbox";
import { Stack } from "../stack";
import { Caption } from "../text";
import type { FieldProps } from "./field";

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Stack>
      <Checkbox label={label} isChecked={field.value === true} onChange={field.onChange} />
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Stack>
  );
}

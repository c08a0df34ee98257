import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { DateInput } from "./date-input";
import type { DateInputProps } from "./date-input-props";
import { FieldFrame, type FieldProps } from "./field";

export function DateField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...text
}: FieldProps<Values> & Pick<DateInputProps, "mode">): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...text} error={fieldState.error?.message}>
      <DateInput
        label={text.label}
        mode={mode}
        value={field.value ?? null}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

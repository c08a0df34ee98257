import { use, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Input, type InputProps } from "../input";
import { EnterKeyContext, FieldFrame, type FieldProps } from "./field";

/** The keyboard and autofill of each kind of text. */
const KIND_PROPS = {
  text: {},
  multiline: { multiline: true },
  code: { autoCapitalize: "characters", autoCorrect: false },
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  oneTimeCode: { inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, Partial<InputProps>>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof KIND_PROPS;
  inputProps?: Partial<InputProps>;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, kind = "text", inputProps, ...text } = props;
  const { field, fieldState } = useController({ control, name });
  const handleEnter = use(EnterKeyContext);
  return (
    <FieldFrame {...text} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        label={text.label}
        isInvalid={fieldState.invalid}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleEnter?.(name)}
        {...KIND_PROPS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

import { parseTypedDecimal, parseTypedInteger } from "@iom/core/money/parse-number";
import { isHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { HIDDEN_TEXT } from "../amount";
import { useFormatter } from "../use-formatter";
import type { FieldProps } from "./field";
import { TextField } from "./text-field";

/** A phone's decimal keypad has no minus sign. */
const INPUT_MODES = { integer: "numeric", decimal: "decimal", signed: "text" } as const;

/** The form's value while the text is not a number. No schema accepts it. */
interface Unparsed {
  unparsedText: string;
}

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** An integer is a number in the form. The others are decimal strings. */
  kind: keyof typeof INPUT_MODES;
  suffix?: string;
  /** Pads with zeros to this many decimals. */
  minScale?: number;
  autoFocus?: boolean;
}

/** Takes a number as people type it, and on blur shows how it was understood. */
export function NumberField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactNode {
  const { kind, suffix, minScale, autoFocus, ...fieldProps } = props;
  const formatter = useFormatter();
  const { field } = useController({ control: props.control, name: props.name });
  const [typedText, setTypedText] = useState<string | null>(null);

  function formatValue(value: number | string | Unparsed | null | undefined): string {
    if (isHidden(value)) return HIDDEN_TEXT;
    if (value === null || value === undefined) return "";
    if (typeof value === "object") return value.unparsedText;
    return formatter.formatEditableNumber(value, minScale);
  }

  function handleChangeText(text: string): void {
    const parsed =
      kind === "integer" ? parseTypedInteger(text) : parseTypedDecimal(text, formatter.language);
    setTypedText(text);
    field.onChange(text.trim() === "" ? null : (parsed ?? { unparsedText: text }));
  }

  return (
    <TextField
      {...fieldProps}
      inputProps={{
        value: typedText ?? formatValue(field.value),
        onChangeText: handleChangeText,
        onBlur: () => setTypedText(null),
        inputMode: INPUT_MODES[kind],
        readOnly: isHidden(field.value),
        selectTextOnFocus: true,
        autoFocus,
        suffix,
        style: { textAlign: "right" },
      }}
    />
  );
}

import { useState, type ReactNode, type Ref } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { OptionDialog } from "../option-dialog";
import type { Option } from "../tabs";
import { FieldFrame, type FieldProps, type FieldText } from "./field";
import { PickerButton } from "./picker-button";

interface SelectProps<Value> extends FieldText {
  ref?: Ref<View>;
  options: readonly Option<Value>[];
  value: Value;
  error?: string;
  isReadOnly?: boolean;
  onChange: (value: Value) => void;
}

/** A choice that belongs to no form. */
export function Select<Value extends string | number | null>(props: SelectProps<Value>): ReactNode {
  const { ref, options, value, error, isReadOnly, onChange, ...text } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selected: Value): void {
    if (selected !== value) onChange(selected);
  }

  return (
    <FieldFrame {...text} error={error}>
      <PickerButton
        ref={ref}
        label={text.label}
        valueText={options.find((option) => option.value === value)?.label ?? value?.toString()}
        isInvalid={error !== undefined}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={text.label}
          options={options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string | null>[];
  isReadOnly?: boolean;
  /** Called after the value has changed. */
  onSelect?: () => void;
}

export function SelectField<Values extends FieldValues>(
  props: SelectFieldProps<Values>,
): ReactNode {
  const { control, name, options, onSelect, ...select } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string | null): void {
    field.onChange(value);
    onSelect?.();
  }

  return (
    <Select
      {...select}
      ref={field.ref}
      options={select.isOptional ? [{ value: null, label: t("common.none") }, ...options] : options}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={changeValue}
    />
  );
}

import { toComparisonKey } from "@iom/core/text";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Dialog } from "../dialog";
import { EmptyNote } from "../empty-state";
import { SearchInput } from "../input";
import { OptionRow } from "../option-row";
import { Stack } from "../stack";
import type { Option } from "../tabs";
import { FieldFrame, type FieldProps } from "./field";
import { PickerButton } from "./picker-button";

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = options.filter((option) =>
    toComparisonKey(option.label).includes(toComparisonKey(search)),
  );

  function selectOption(option: Option<Value> | undefined): void {
    if (!option) return;
    onClose();
    onSelect(option.value);
  }

  const toolbar = options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
    <SearchInput
      autoFocus
      onChangeText={setSearch}
      onSubmitEditing={() => selectOption(matches[0])}
    />
  );
  return (
    <Dialog title={title} onClose={onClose} toolbar={toolbar}>
      <Stack>
        {matches.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
        {matches.length === 0 && <EmptyNote>{t("common.noResults")}</EmptyNote>}
      </Stack>
    </Dialog>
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
  const { control, name, options, isReadOnly, onSelect, ...text } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value ?? null;

  function selectValue(selected: string | null): void {
    if (selected === value) return;
    field.onChange(selected);
    onSelect?.();
  }

  return (
    <FieldFrame {...text} error={fieldState.error?.message}>
      <PickerButton
        ref={field.ref}
        label={text.label}
        valueText={options.find((option) => option.value === value)?.label ?? value ?? undefined}
        isInvalid={fieldState.invalid}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={text.label}
          options={
            text.isOptional ? [{ value: null, label: t("common.none") }, ...options] : options
          }
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

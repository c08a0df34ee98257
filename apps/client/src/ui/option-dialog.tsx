import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./dialog";
import { EmptyNote } from "./empty-state";
import { SearchInput } from "./input";
import { OptionRow } from "./option-row";
import { searchOptions } from "./search-options";
import { Stack } from "./stack";
import type { Option } from "./tabs";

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
  const matches = searchOptions(options, search);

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
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
        {matches.length === 0 && <EmptyNote>{t("common.noResults")}</EmptyNote>}
      </Stack>
    </Dialog>
  );
}

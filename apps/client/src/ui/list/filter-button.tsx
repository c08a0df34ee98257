import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PickerButton } from "../form/picker-button";
import { OptionDialog } from "../option-dialog";
import type { Option } from "../tabs";
import { useTheme } from "../theme";

interface FilterButtonProps<Value> {
  /** Shown while there is no `valueText`. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  valueText: string | undefined;
  onChange: (value: Value) => void;
}

/** A choice among a list's `controls`. */
export function FilterButton<Value>(props: FilterButtonProps<Value>): ReactNode {
  const { label, options, value, valueText, onChange } = props;
  const { isWide } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={{ maxWidth: isWide ? 200 : 120 }}>
      <PickerButton
        label={label}
        placeholder={label}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

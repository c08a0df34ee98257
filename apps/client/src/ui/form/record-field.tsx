import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { ItemOf, ListName } from "../../data/use-paged-query";
import { FieldFrame, type FieldProps } from "./field";
import { PickerButton } from "./picker-button";
import { RecordPicker, type RecordSource } from "./record-picker";

interface RecordFieldProps<
  Values extends FieldValues,
  Name extends ListName,
> extends FieldProps<Values> {
  source: RecordSource<Name>;
  /** The name of a record that was not chosen through this field. */
  valueText: string | undefined;
  placeholder?: string;
  onSelect?: (item: ItemOf<Name>) => unknown;
}

/** Holds the id of a record chosen in a RecordPicker. */
export function RecordField<Values extends FieldValues, Name extends ListName>(
  props: RecordFieldProps<Values, Name>,
): ReactNode {
  const { control, name, source, valueText, placeholder, onSelect, ...text } = props;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [selected, setSelected] = useState<ItemOf<Name>>();

  function selectItem(item: ItemOf<Name>): unknown {
    setSelected(item);
    field.onChange(item.id);
    return onSelect?.(item);
  }

  return (
    <FieldFrame {...text} error={fieldState.error?.message}>
      <PickerButton
        ref={field.ref}
        label={text.label}
        valueText={
          selected && selected.id === field.value ? source.describe(selected).label : valueText
        }
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPicker
          {...source}
          title={text.label}
          onSelect={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

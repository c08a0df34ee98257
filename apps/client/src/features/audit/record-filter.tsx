import type { RecordKind } from "@iom/core/contract/audit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PickerButton } from "../../ui/form/picker-button";
import { RecordPicker } from "../../ui/form/record-picker";
import { XIcon } from "../../ui/icons";
import { useFormatter } from "../../ui/use-formatter";

interface RecordFilterProps {
  kind: RecordKind;
  recordId: string | undefined;
  recordName: string | undefined;
  onChange: (recordId: string | undefined) => void;
}

export function RecordFilter({
  kind,
  recordId,
  recordName,
  onChange,
}: RecordFilterProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("audit.filters.record");
  return (
    <View style={{ maxWidth: 240 }}>
      <PickerButton
        label={label}
        placeholder={label}
        valueText={recordId && recordName}
        icon={recordId ? XIcon : undefined}
        onPress={() => (recordId ? onChange(undefined) : setIsOpen(true))}
      />
      {isOpen && (
        <RecordPicker
          title={label}
          endpoint="listActivityRecords"
          query={{ kind, language }}
          describe={({ name }) => ({ label: name })}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

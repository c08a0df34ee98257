import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useToday } from "../../data/member";
import { Button, IconButton } from "../button";
import { Dialog } from "../dialog";
import { CalendarIcon, ChevronDownIcon, XIcon } from "../icons";
import { Row, Stack } from "../stack";
import { useFormatter } from "../use-formatter";
import type { DateInputProps } from "./date-input-props";
import { PickerButton } from "./picker-button";

export function DateInput({
  label,
  mode = "date",
  value,
  isInvalid,
  onChange,
}: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isTime = mode === "time";
  const shownDate = new Date(isTime ? `${today}T${value ?? "08:00"}Z` : (value ?? today));

  function formatValue(text: string): string {
    return isTime ? text : formatter.formatDate(text);
  }

  function changeDate(date: Date): void {
    const timestamp = date.toISOString();
    onChange(isTime ? timestamp.slice(11, 16) : timestamp.slice(0, 10));
  }

  function selectDate(date: Date): void {
    setIsOpen(false);
    changeDate(date);
  }

  // In UTC, so that the day picked is the day serialised.
  const pickerProps = { value: shownDate, timeZoneName: "UTC", mode };

  function openPicker(): void {
    if (Platform.OS !== "android") return setIsOpen(true);
    // As a component, Android's dialog would jump back to `value` on every render.
    DateTimePickerAndroid.open({ ...pickerProps, onValueChange: (_, date) => changeDate(date) });
  }

  const iosDialog = (
    <Dialog
      title={label}
      onClose={() => setIsOpen(false)}
      footer={
        <Button
          variant="primary"
          label={t("common.choose")}
          onPress={() => selectDate(shownDate)}
        />
      }
    >
      <DateTimePicker
        {...pickerProps}
        display={isTime ? "spinner" : "inline"}
        // A spinner reports each turn of a wheel, which must not close it.
        onValueChange={(_, date) => (isTime ? changeDate(date) : selectDate(date))}
      />
    </Dialog>
  );

  return (
    <Row>
      <Stack grow>
        <PickerButton
          label={label}
          valueText={value === null ? undefined : formatValue(value)}
          icon={isTime ? ChevronDownIcon : CalendarIcon}
          isInvalid={isInvalid}
          onPress={openPicker}
        />
      </Stack>
      {value !== null && (
        <IconButton label={t("common.clear")} icon={XIcon} onPress={() => onChange(null)} />
      )}
      {isOpen && iosDialog}
    </Row>
  );
}

import DateTimePicker from "@react-native-community/datetimepicker";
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
  const iosDisplay = isTime ? "spinner" : "inline";

  function changeDate(date: Date): void {
    const timestamp = date.toISOString();
    onChange(isTime ? timestamp.slice(11, 16) : timestamp.slice(0, 10));
  }

  function selectDate(date: Date): void {
    setIsOpen(false);
    changeDate(date);
  }

  // A spinner reports each turn of a wheel, which must not close it.
  const handleChange = isTime && Platform.OS === "ios" ? changeDate : selectDate;

  // In UTC, so that the day picked is the day serialised.
  const picker = (
    <DateTimePicker
      value={shownDate}
      timeZoneName="UTC"
      mode={mode}
      display={Platform.OS === "ios" ? iosDisplay : "default"}
      onValueChange={(_, date) => handleChange(date)}
      onDismiss={() => setIsOpen(false)}
    />
  );
  // Android's picker is a dialog by itself.
  const pickerDialog =
    Platform.OS === "android" ? (
      picker
    ) : (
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
        {picker}
      </Dialog>
    );

  return (
    <Row>
      <Stack grow>
        <PickerButton
          label={label}
          valueText={value === null || isTime ? (value ?? undefined) : formatter.formatDate(value)}
          icon={isTime ? ChevronDownIcon : CalendarIcon}
          isInvalid={isInvalid}
          onPress={() => setIsOpen(true)}
        />
      </Stack>
      {value !== null && (
        <IconButton label={t("common.clear")} icon={XIcon} onPress={() => onChange(null)} />
      )}
      {isOpen && pickerDialog}
    </Row>
  );
}

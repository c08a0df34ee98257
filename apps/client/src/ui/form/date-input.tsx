import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useToday } from "../../data/member";
import { Button, IconButton } from "../button";
import { Dialog } from "../dialog";
import { CalendarIcon, XIcon } from "../icons";
import { Row, Stack } from "../stack";
import { useFormatter } from "../use-formatter";
import type { DateInputProps } from "./date-input-props";
import { PickerButton } from "./picker-button";

export function DateInput({ label, value, isInvalid, onChange }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const shownDate = new Date(value ?? today);

  function selectDate(date: Date): void {
    setIsOpen(false);
    onChange(date.toISOString().slice(0, 10));
  }

  // In UTC, so that the day picked is the day serialised.
  const picker = (
    <DateTimePicker
      value={shownDate}
      timeZoneName="UTC"
      display={Platform.OS === "ios" ? "inline" : "default"}
      onValueChange={(_, date) => selectDate(date)}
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
          valueText={value === null ? undefined : formatter.formatDate(value)}
          icon={CalendarIcon}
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

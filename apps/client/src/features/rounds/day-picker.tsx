import { addDays, type CalendarDate } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { Button, IconButton } from "../../ui/button";
import { DateInput } from "../../ui/form/date-input";
import { ChevronLeftIcon, ChevronRightIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";

interface DayPickerProps {
  date: CalendarDate;
  /** What the input holds, which is not yet a valid date while its year is being typed. */
  typedDate: string;
  onChange: (date: string | undefined) => void;
}

export function DayPicker({ date, typedDate, onChange }: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row gap="xs">
      <Stack grow style={{ maxWidth: 200 }}>
        <DateInput
          label={t("common.date")}
          value={typedDate}
          isInvalid={false}
          onChange={(value) => onChange(value ?? undefined)}
        />
      </Stack>
      <IconButton
        label={t("rounds.previousDay")}
        icon={ChevronLeftIcon}
        onPress={() => onChange(addDays(date, -1))}
      />
      <IconButton
        label={t("rounds.nextDay")}
        icon={ChevronRightIcon}
        onPress={() => onChange(addDays(date, 1))}
      />
      {date !== today && (
        <Button variant="quiet" label={t("rounds.today")} onPress={() => onChange(undefined)} />
      )}
    </Row>
  );
}

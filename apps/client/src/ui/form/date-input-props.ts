import type { CalendarDate } from "@iom/core/dates";

export interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  isInvalid: boolean;
  onChange: (value: CalendarDate | null) => void;
}

export interface DateInputProps {
  label: string;
  /** The value is a CalendarDate by default, and a ClockTime with "time". */
  mode?: "date" | "time";
  value: string | null;
  isInvalid: boolean;
  onChange: (value: string | null) => void;
}

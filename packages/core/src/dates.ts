/** A date without time or zone: "2027-01-08". */
export type CalendarDate = string;

/** A time of day without zone: "08:30". */
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FORMAT_OPTIONS = {
  date: { year: "numeric", month: "2-digit", day: "2-digit" },
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
} as const;

const formats = new Map<string, Intl.DateTimeFormat>();

function getFormat(kind: keyof typeof FORMAT_OPTIONS, timeZone: string): Intl.DateTimeFormat {
  const key = `${kind} ${timeZone}`;
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat("en-US", { ...FORMAT_OPTIONS[kind], timeZone });
  formats.set(key, format);
  return format;
}

export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  const [month, day, year] = getFormat("date", timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}

/** Rounded to the nearest minute. `instant` may be an ISO 8601 timestamp. */
export function toClockTime(instant: Date | string, timeZone: string): ClockTime {
  const minuteCount = Math.round(new Date(instant).getTime() / MINUTE_MS);
  return getFormat("time", timeZone).format(minuteCount * MINUTE_MS);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The first day of the month that is `monthCount` months after that of `date`. */
export function getMonthStart(date: CalendarDate, monthCount = 0): CalendarDate {
  const start = new Date(`${date.slice(0, 7)}-01`);
  start.setUTCMonth(start.getUTCMonth() + monthCount);
  return start.toISOString().slice(0, 10);
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

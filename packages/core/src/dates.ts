/** A date without time or zone: "2027-01-08". */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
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

import type { CalendarDate, ClockTime } from "@iom/core/dates";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../context";

/** The instant at which the company's clocks show `time` on `date`. */
export function toInstant(ctx: Context, date: CalendarDate, time: ClockTime): RawBuilder<Date> {
  return sql`(${date}::date + ${time}::time) at time zone ${ctx.company.timeZone}`;
}

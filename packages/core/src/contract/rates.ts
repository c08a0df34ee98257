import { z } from "zod";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  CalendarDateInput,
  CurrencyCode,
  DateText,
  DecimalText,
  ExchangeRate,
  NoOutput,
} from "./fields";

/** Base currency per foreign unit. */
export const ReferenceRate = z.object({ rate: DecimalText, date: DateText, isStale: z.boolean() });
export type ReferenceRate = z.output<typeof ReferenceRate>;

export const rateEndpoints = defineEndpoints({
  getReferenceRate: {
    summary: "Get the latest rate on or before a date. Null when the table has none.",
    method: "GET",
    path: "/api/rates/:currency/:date",
    access: ANY_MEMBER,
    input: z.object({ currency: CurrencyCode, date: CalendarDateInput }),
    output: ReferenceRate.nullable(),
  },
  setRate: {
    summary: "Type the reference rate of a date, and revalue what was converted without it.",
    method: "PUT",
    path: "/api/rates/:currency/:date",
    access: ["owner"],
    input: z.object({ currency: CurrencyCode, date: CalendarDateInput, rate: ExchangeRate }),
    output: NoOutput,
  },
});

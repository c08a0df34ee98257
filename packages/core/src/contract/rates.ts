import { z } from "zod";
import { RATE_SOURCES } from "../rules/exchange-rates";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  CalendarDateInput,
  CurrencyCode,
  DateText,
  DecimalText,
  ExchangeRate,
  NoOutput,
} from "./fields";
import { Bytes } from "./files";

/** Base currency per foreign unit. */
export const ReferenceRate = z.object({
  rate: DecimalText,
  date: DateText,
  source: z.enum(RATE_SOURCES),
  isStale: z.boolean(),
});
export type ReferenceRate = z.output<typeof ReferenceRate>;

export const CurrencyRate = z.object({
  currency: CurrencyCode,
  /** A supplier, an import or a bill is in this currency. */
  isUsed: z.boolean(),
  reference: ReferenceRate.nullable(),
});
export type CurrencyRate = z.output<typeof CurrencyRate>;

export const rateEndpoints = defineEndpoints({
  listRates: {
    summary: "List the reference rate at a date of each currency that has one or is in use.",
    method: "GET",
    path: "/api/rates",
    access: ANY_MEMBER,
    input: z.object({ date: CalendarDateInput }),
    output: z.array(CurrencyRate),
  },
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
  deleteRate: {
    summary: "Delete a typed rate, and revalue what was converted at it.",
    method: "DELETE",
    path: "/api/rates/:currency/:date",
    access: ["owner"],
    input: z.object({ currency: CurrencyCode, date: CalendarDateInput }),
    output: NoOutput,
  },
  importEcbRates: {
    summary: "Add the days of the ECB's daily or historical file, zip or CSV, and revalue.",
    method: "POST",
    path: "/api/rate-imports",
    access: ["owner"],
    isOnlineOnly: true,
    input: z.object({ bytes: Bytes }),
    output: z.object({ addedDayCount: z.int(), lastDate: DateText }),
  },
});

import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import { findCounter, type NumberSeries } from "@iom/core/rules/number-series";
import type { Context } from "../../context";
import { insertRows, updateRows, type RowChanges } from "../../db/records";
import { mapInTimeSlices } from "../../time-slices";
import { advanceCounter, getNumberSeries, hasIssuedInvoice, lockCounter } from "./document-numbers";

/** An invoice that the previous software issued. */
export interface CarriedInvoice {
  id: string;
  number: string;
  storeId: string;
  issuedOn: CalendarDate;
  dueOn: CalendarDate;
  /** What was still due. Negative for a credit that the store has not used. */
  total: DecimalString;
}

/** Stops payments on carried-over invoices, and the numbering of new invoices. */
export async function lockCarriedInvoices(ctx: Context): Promise<void> {
  await ctx.db
    .selectFrom("salesDocs")
    .select("id")
    .where("isCarriedOver", "=", true)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  await lockCounter(ctx, "invoice");
}

/** The series that cannot skip a number, so that no carried-over invoice may be ahead in them. */
export async function listFixedSeries(ctx: Context): Promise<NumberSeries[]> {
  const series = [await getNumberSeries(ctx, "quote"), await getNumberSeries(ctx, "credit")];
  if (await hasIssuedInvoice(ctx)) series.push(await getNumberSeries(ctx, "invoice"));
  return series;
}

/** Check the numbers against `listFixedSeries` first, under `lockCarriedInvoices`. */
export async function saveCarriedInvoices(
  ctx: Context,
  { created, updated }: RowChanges<CarriedInvoice>,
): Promise<void> {
  const constants = {
    kind: "invoice",
    status: "sent",
    isCarriedOver: true,
    vatTotal: "0",
  } as const;
  await insertRows(
    ctx,
    "salesDocs",
    await mapInTimeSlices(created, (invoice) => ({
      netTotal: invoice.total,
      ...constants,
      ...invoice,
    })),
  );
  await updateRows(
    ctx,
    "salesDocs",
    await mapInTimeSlices(updated, (invoice) => ({ netTotal: invoice.total, ...invoice })),
  );

  // An old series with our own prefix is continued, since starting it again would repeat numbers.
  const series = await getNumberSeries(ctx, "invoice");
  const counters = await mapInTimeSlices(created, ({ number }) => findCounter(series, number));
  const lastNumber = counters.reduce((a, b) => Math.max(a, b), series.lastNumber);
  await advanceCounter(ctx, "invoice", lastNumber - series.lastNumber);
}

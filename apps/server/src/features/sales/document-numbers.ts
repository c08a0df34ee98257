import type { InputOf } from "@iom/core/contract/api";
import { createFieldError } from "@iom/core/errors";
import {
  findCounter,
  formatDocumentNumber,
  parseNextNumber,
  type NumberSeries,
} from "@iom/core/rules/number-series";
import type { Context } from "../../context";

const STANDARD_PREFIXES = { quote: "QUO-", invoice: "INV-", credit: "CRN-", order: "ORD-" };

const UNUSED_COUNTER = { prefix: null, digitCount: 4, lastNumber: 0 };

const COUNTER_COLUMNS = ["prefix", "digitCount", "lastNumber"] as const;

type CounterKind = keyof typeof STANDARD_PREFIXES;

interface StoredSeries extends NumberSeries {
  isSetByOwner: boolean;
}

function toSeries(
  kind: CounterKind,
  { prefix, ...counter }: Omit<NumberSeries, "prefix"> & { prefix: string | null },
): StoredSeries {
  return { ...counter, prefix: prefix ?? STANDARD_PREFIXES[kind], isSetByOwner: prefix !== null };
}

export async function getNumberSeries(ctx: Context, kind: CounterKind): Promise<StoredSeries> {
  const counter = await ctx.db
    .selectFrom("documentCounters")
    .select(COUNTER_COLUMNS)
    .where("kind", "=", kind)
    .executeTakeFirst();
  return toSeries(kind, counter ?? UNUSED_COUNTER);
}

/** The counter stays locked until the transaction ends, and a rollback gives the numbers back. */
export async function advanceCounter(
  ctx: Context,
  kind: CounterKind,
  increment: number,
): Promise<NumberSeries> {
  const counter = await ctx.db
    .insertInto("documentCounters")
    .values({ kind, lastNumber: increment })
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "kind"])
        .doUpdateSet((eb) => ({ lastNumber: eb("documentCounters.lastNumber", "+", increment) })),
    )
    .returning(COUNTER_COLUMNS)
    .executeTakeFirstOrThrow();
  return toSeries(kind, counter);
}

export function lockCounter(ctx: Context, kind: CounterKind): Promise<NumberSeries> {
  return advanceCounter(ctx, kind, 0);
}

export async function takeNextNumber(ctx: Context, kind: CounterKind): Promise<string> {
  const series = await advanceCounter(ctx, kind, 1);
  return formatDocumentNumber(series, series.lastNumber);
}

/** Whether an invoice has been numbered here, as opposed to carried over. */
export async function hasIssuedInvoice(ctx: Context): Promise<boolean> {
  const invoice = await ctx.db
    .selectFrom("salesDocs")
    .select("id")
    .where((eb) => eb.and({ kind: "invoice", status: "sent", isCarriedOver: false }))
    .limit(1)
    .executeTakeFirst();
  return invoice !== undefined;
}

/** The highest number in use that `series` would reach. */
async function findConflictingNumber(
  ctx: Context,
  series: NumberSeries,
): Promise<string | undefined> {
  const docs = await ctx.db
    .selectFrom("salesDocs")
    .select("number")
    .where("searchText", "^@", series.prefix.toLowerCase())
    .$narrowType<{ number: string }>()
    .execute();
  return docs
    .map(({ number }) => ({ number, counter: findCounter(series, number) }))
    .filter(({ counter }) => counter > series.lastNumber)
    .sort((a, b) => b.counter - a.counter)[0]?.number;
}

/** Once an invoice has been issued, the only change that leaves no gap is a new series from 1. */
export async function setNextInvoiceNumber(
  ctx: Context,
  { nextNumber }: InputOf<"setNextInvoiceNumber">,
): Promise<void> {
  const current = await lockCounter(ctx, "invoice");
  const series = parseNextNumber(nextNumber);

  const number = await findConflictingNumber(ctx, series);
  if (number !== undefined) throw createFieldError("nextNumber", "number_repeats", { number });

  const isUnchanged = nextNumber === formatDocumentNumber(current, current.lastNumber + 1);
  const isNewSeries = series.lastNumber === 0 && !/\d$/.test(series.prefix);
  if (!isUnchanged && !isNewSeries && (await hasIssuedInvoice(ctx))) {
    throw createFieldError("nextNumber", "number_leaves_gap");
  }
  await ctx.db.updateTable("documentCounters").set(series).where("kind", "=", "invoice").execute();
}

import { groupBy, sumIntegers } from "@iom/core/collections";
import type { CashCalendar } from "@iom/core/contract/cash-calendar";
import type { CalendarDate } from "@iom/core/dates";
import { toMoneyString } from "@iom/core/money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { CashFlow, Period } from "@iom/core/rules/cash-calendar";
import { sql } from "kysely";
import type { Context } from "../../context";
import { getReceivables } from "../payments/receivables";
import { isUnpaidInvoice } from "../sales/invoice-conditions";

const INVOICES_PER_WEEK = 20;

interface DueInvoice {
  id: string;
  number: string;
  storeName: string;
  dueOn: CalendarDate;
  balance: DecimalString;
  endsOn: CalendarDate;
  /** Of all the invoices due in its week. */
  weekTotal: DecimalString;
}

async function listLargestInvoices(
  ctx: Context,
  periods: readonly Period[],
): Promise<DueInvoice[]> {
  const startDates = periods.map((period) => period.startsOn);
  const endDates = periods.map((period) => period.endsOn);
  const isDue = sql`${isUnpaidInvoice} and due_on between starts_on and ends_on`;
  const { rows } = await sql<DueInvoice>`
    with weeks as materialized (
      select *, (select sum(balance) from sales_docs where ${isDue}) as week_total
      from unnest(${startDates}::date[], ${endDates}::date[]) week (starts_on, ends_on)
    )
    select invoice.id, number, due_on, balance, ends_on, week_total,
      (select name from stores where stores.id = store_id) as store_name
    from weeks, lateral (
      select id, number, store_id, due_on, balance from sales_docs where ${isDue}
      order by balance desc, seq
      limit ${INVOICES_PER_WEEK}
    ) invoice
  `.execute(ctx.db);
  return rows;
}

/** Each week's largest invoices, the sum of its others, and the refunds that stores are owed. */
export async function loadInvoiceFlows(
  ctx: Context,
  periods: readonly Period[],
): Promise<Pick<CashCalendar, "overdueInvoices"> & { flows: CashFlow[] }> {
  const currency = ctx.company.baseCurrency;
  const invoices = await listLargestInvoices(ctx, periods);
  const { ageBands, refundsDue } = await getReceivables(ctx);

  const flows = invoices.map(({ id, number, storeName, dueOn, balance }): CashFlow => ({
    key: id,
    kind: "invoice",
    label: number,
    party: storeName,
    record: { kind: "invoice", id },
    date: dueOn,
    amount: toMoneyString(balance, currency),
    currency,
  }));
  for (const [endsOn, listed] of groupBy(invoices, (invoice) => invoice.endsOn)) {
    const listedTotal = sumDecimals(listed.map((invoice) => invoice.balance));
    const amount = toMoneyString(toDecimal(listed[0].weekTotal).minus(listedTotal), currency);
    flows.push({ key: "otherInvoices", kind: "otherInvoices", date: endsOn, amount, currency });
  }
  const amount = toMoneyString(toDecimal(refundsDue).neg(), currency);
  flows.push({
    key: "refunds",
    kind: "refunds",
    date: ctx.today,
    amount,
    currency,
    notes: ["dueNow"],
  });

  const overdueBands = ageBands.filter(({ band }) => band !== "notDue");
  const overdueInvoices = {
    count: sumIntegers(overdueBands.map((band) => band.count)),
    amount: toMoneyString(sumDecimals(overdueBands.map((band) => band.amount)), currency),
  };
  return { flows, overdueInvoices };
}

import type { CashCalendar } from "@iom/core/contract/cash-calendar";
import { addDays, type CalendarDate } from "@iom/core/dates";
import { toMoneyString } from "@iom/core/money/currency";
import { isSameDecimal, sumDecimals } from "@iom/core/money/decimal";
import {
  buildWeeks,
  isCounted,
  listOutgoings,
  listPeriods,
  toCashItem,
  UNPAID_BILL_DAYS,
  type CashFlow,
  type Valuation,
} from "@iom/core/rules/cash-calendar";
import type { Context } from "../../context";
import { TARGET_QUERIES } from "../bank/target-queries";
import { loadCashAssumptions } from "../company/cash-assumptions";
import { loadReferenceRates } from "../rates/load-reference-rates";
import { loadPastCosts } from "../verdicts/load-past-costs";
import { listBillFlows, listExpectedFlows, loadArrivalBills } from "./arrival-flows";
import { loadInvoiceFlows } from "./invoice-flows";
import { loadCargo } from "./load-cargo";
import { listSupplierFlows } from "./supplier-flows";

/** The costs of goods that have yet to arrive stay due, however late those are. */
function isPresumedPaid({ date, notes = [] }: CashFlow, cutoffDate: CalendarDate): boolean {
  const isAwaited = notes.includes("eta") || notes.includes("leadTime");
  return !isAwaited && date !== null && date < cutoffDate;
}

async function listPurchaseFlows(
  ctx: Context,
  basis: Pick<CashCalendar, "pastCosts" | "assumptions">,
): Promise<CashFlow[]> {
  const cutoffDate = addDays(ctx.today, -UNPAID_BILL_DAYS);
  const unpaidImports = await TARGET_QUERIES.import({ from: cutoffDate, to: ctx.today }).execute(
    ctx.db,
  );
  const importIds = unpaidImports.rows.map((row) => row.targetId);
  const cargo = await loadCargo(ctx, { importIds, receivedSince: cutoffDate });
  const bills = await loadArrivalBills(ctx, cargo, cutoffDate);

  const costs = [
    ...listBillFlows(bills, cargo),
    ...listExpectedFlows(ctx, { cargo, bills }, basis),
  ];
  return [
    ...(await listSupplierFlows(ctx, cargo, basis.assumptions.balanceAdvanceDays ?? 0)),
    ...costs.filter((cost) => !isPresumedPaid(cost, cutoffDate)),
  ];
}

async function listAccountBalances(ctx: Context): Promise<CashFlow[]> {
  const accounts = await ctx.db
    .selectFrom("bankAccounts")
    .select(["id as key", "name as label", "balance as amount", "currency"])
    .orderBy("name")
    .execute();
  return accounts.map((account) => ({
    ...account,
    kind: "account",
    date: ctx.today,
    omission: account.amount === null ? "noBalance" : null,
  }));
}

async function loadValuation(ctx: Context, flows: readonly CashFlow[]): Promise<Valuation> {
  const { today, company } = ctx;
  const requests = flows.map(({ currency }) => ({ currency, date: today }));
  const findRate = await loadReferenceRates(ctx, requests);
  return {
    today,
    baseCurrency: company.baseCurrency,
    findReferenceRate: (currency) => findRate({ currency, date: today })?.rate ?? null,
  };
}

export async function getCashCalendar(ctx: Context): Promise<CashCalendar> {
  const { baseCurrency } = ctx.company;
  const periods = listPeriods(ctx.today);
  const { assumptions, typedOpening } = await loadCashAssumptions(ctx);
  const { freightPerM3, customsPerM3, feesPerM3 } = await loadPastCosts(ctx);
  const pastCosts = { freightPerM3, customsPerM3, feesPerM3 };
  const { flows: invoiceFlows, overdueInvoices } = await loadInvoiceFlows(ctx, periods);
  const flows = [
    ...(await listPurchaseFlows(ctx, { pastCosts, assumptions })),
    ...invoiceFlows,
    ...listOutgoings(periods, assumptions.weeklyOutgoings, baseCurrency),
  ].filter(({ amount }) => !isSameDecimal(amount, 0));
  const balances = await listAccountBalances(ctx);

  const valuation = await loadValuation(ctx, [...flows, ...balances]);
  const items = flows.map((flow) => toCashItem(flow, valuation));
  const accounts = balances.map((flow) => toCashItem(flow, valuation));

  const reportedAmounts = accounts.filter(isCounted).map((account) => account.baseAmount);
  const isReported = reportedAmounts.length > 0;
  const reportedBalance = toMoneyString(sumDecimals(reportedAmounts), baseCurrency);
  const opening = isReported ? { balance: reportedBalance, typedOn: null } : typedOpening;
  return {
    opening,
    weeks: buildWeeks(items, opening?.balance ?? 0, valuation),
    overdueInvoices,
    // A typed balance stands for all the accounts.
    uncountedItems: [...items, ...(isReported ? accounts : [])].filter((item) => !isCounted(item)),
    assumptions,
    pastCosts,
  };
}

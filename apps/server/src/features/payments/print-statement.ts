import type { Download } from "@iom/core/contract/files";
import type { OpenInvoice } from "@iom/core/contract/payments";
import { countDaysBetween } from "@iom/core/dates";
import { Formatter } from "@iom/core/format";
import { getTranslator } from "@iom/core/locales/translator";
import { toDecimal, type DecimalSource } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { writeKeyFigures, writeTable, writeTotals, type TableColumn } from "../../pdf/pdf-blocks";
import { finishLetter, startLetter, writeBankDetails } from "../sales/print/stationery";
import { loadParties } from "../sales/sales-parties";
import { getStatement } from "./statements";

/** A store's open invoices as of today, in its language. */
export async function printStatement(ctx: Context, storeId: string): Promise<Download> {
  const { balance, overdue, openInvoices } = await getStatement(ctx, storeId);
  const parties = await loadParties(ctx, storeId);
  const t = getTranslator(parties.buyer.language);
  const formatter = new Formatter(parties.buyer.language);

  function formatMoney(amount: DecimalSource): string {
    return formatter.formatMoney(amount, ctx.company.baseCurrency);
  }

  function describeDelay(invoice: OpenInvoice): string | null {
    const count = countDaysBetween(invoice.dueOn, ctx.today);
    return count > 0 && toDecimal(invoice.balance).gt(0) ? t("payments.daysLate", { count }) : null;
  }

  const columns: TableColumn<OpenInvoice>[] = [
    { title: t("sales.invoice.one"), render: (row) => row.number },
    { title: t("common.date"), width: 76, render: (row) => formatter.formatDate(row.issuedOn) },
    {
      title: t("sales.invoice.dueOn"),
      width: 88,
      render: (row) => formatter.formatDate(row.dueOn),
      renderNote: describeDelay,
    },
    { title: t("sales.gross"), width: 84, render: (row) => formatMoney(row.total) },
    {
      title: t("payments.settled"),
      width: 84,
      render: (row) => formatMoney(toDecimal(row.total).minus(row.balance)),
    },
    { title: t("payments.balanceDue"), width: 84, render: (row) => formatMoney(row.balance) },
  ];

  const title = t("payments.statement");
  const subtitle = formatter.formatDate(ctx.today);
  const writer = await startLetter(ctx, { ...parties, title, subtitle, date: ctx.today });
  writeKeyFigures(writer, [
    [t("payments.overdue"), formatMoney(overdue)],
    [t("payments.balance"), formatMoney(balance)],
  ]);
  await writeTable(writer, columns, openInvoices);
  writeTotals(writer, [[t("payments.balance"), formatMoney(balance)]]);
  writeBankDetails(writer, parties.seller, t("salesPrint.payInvoices"));
  return finishLetter(writer, parties.seller, `${title} ${subtitle}`);
}

import type { Download } from "@iom/core/contract/files";
import { describeCartons } from "@iom/core/locales/cartons";
import { getTranslator } from "@iom/core/locales/translator";
import { toDecimal } from "@iom/core/money/decimal";
import { MENTION_NAMES } from "@iom/core/rules/legal-details";
import type { Context } from "../../../context";
import {
  writeColumns,
  writeKeyFigures,
  writeParagraphs,
  writeTable,
  writeTotals,
  type TableColumn,
} from "../../../pdf/pdf-blocks";
import type { Paragraph, PdfWriter } from "../../../pdf/pdf-writer";
import { loadIssuedDoc, type IssuedDoc, type IssuedLine } from "../issued-doc";
import { attachFacturX } from "./attach-factur-x";
import { describeMonthEndTerm, getExemptionReason, joinTexts } from "./legal-texts";
import { finishLetter, startLetter, writeBankDetails } from "./stationery";

const SIGNATURE_SPACE: Paragraph = ["title", "\n\n"];

function writeSummary(writer: PdfWriter, doc: IssuedDoc): void {
  const { t, formatter } = writer;
  const { kind, issuedOn, dueOn, total, currency } = doc;
  const dates: [string, string][] = [
    [t(`salesPrint.issuedOn.${kind}`), formatter.formatDate(issuedOn)],
  ];
  if (kind !== "credit" && dueOn !== null) {
    dates.push([t(`sales.${kind}.dueOn`), formatter.formatDate(dueOn)]);
  }
  writeKeyFigures(writer, [...dates, [t("sales.gross"), formatter.formatMoney(total, currency)]]);
}

async function writeLines(writer: PdfWriter, { lines, currency }: IssuedDoc): Promise<void> {
  const { t, formatter } = writer;

  function describeLine(line: IssuedLine): string {
    const { productId, creditReason, sku } = line;
    const reason = productId && creditReason && t(`creditNotes.reasons.${creditReason}`);
    return joinTexts([sku, describeCartons(line, formatter), reason]);
  }

  function describeDiscount({ discountPct }: IssuedLine): string | null {
    const isDiscounted = discountPct !== null && toDecimal(discountPct).gt(0);
    return isDiscounted ? formatter.formatPercent(discountPct) : null;
  }

  const discountColumn = { title: t("sales.discount"), width: 46, render: describeDiscount };
  const columns: TableColumn<IssuedLine>[] = [
    { title: t("sales.description"), render: (line) => line.description, renderNote: describeLine },
    { title: t("common.quantity"), width: 62, render: (line) => formatter.formatNumber(line.qty) },
    {
      title: t("sales.unitPrice"),
      width: 76,
      render: (line) => formatter.formatUnitPrice(line.unitPrice, currency),
    },
    ...(lines.some(describeDiscount) ? [discountColumn] : []),
    { title: t("sales.vat"), width: 44, render: (line) => formatter.formatPercent(line.vatPct) },
    {
      title: t("sales.lineNet"),
      width: 80,
      render: (line) => formatter.formatMoney(line.net, currency),
    },
  ];
  await writeTable(writer, columns, lines);
}

function writeAmounts(writer: PdfWriter, doc: IssuedDoc): void {
  const { t, formatter } = writer;
  const formatMoney = (amount: string): string => formatter.formatMoney(amount, doc.currency);
  const vatAmounts = doc.vatGroups.map(({ vatPct, net, vat }): [string, string] => [
    t("salesPrint.vatOn", { rate: formatter.formatPercent(vatPct), base: formatMoney(net) }),
    formatMoney(vat),
  ]);
  writeTotals(writer, [
    [t("sales.net"), formatMoney(doc.netTotal)],
    ...vatAmounts,
    [t("sales.gross"), formatMoney(doc.total)],
  ]);
}

function writeTerms(writer: PdfWriter, doc: IssuedDoc): void {
  const { t } = writer;
  const { kind, number, seller } = doc;
  writeParagraphs(writer, [["strong", getExemptionReason(doc, t)]]);
  writeParagraphs(writer, [["body", doc.notes]]);

  const term = describeMonthEndTerm(doc, t);
  writeParagraphs(writer, [["strong", term && t("salesPrint.paymentTerm", { term })]]);
  if (kind === "invoice") {
    writeBankDetails(writer, seller, t("salesPrint.payByTransfer", { reference: number }));
  }
  if (kind === "quote") {
    writeColumns(writer, [[["caption", t("salesPrint.approval")], SIGNATURE_SPACE]]);
  }
  const mentions = MENTION_NAMES.map((name) => seller.mentions[name]);
  writeParagraphs(writer, [
    ["caption", joinTexts([t("salesPrint.supplyOfGoods"), ...mentions], " ")],
  ]);
}

export async function printSalesDoc(ctx: Context, id: string): Promise<Download> {
  const doc = await loadIssuedDoc(ctx, id);
  const { kind, number, source } = doc;
  const t = getTranslator(doc.buyer.language);
  const writer = await startLetter(ctx, {
    ...doc,
    title: t(`sales.${kind}.one`),
    subtitle: number,
    date: doc.issuedOn,
  });

  writeSummary(writer, doc);
  if (source && kind !== "quote") {
    const reference = { number: source.number, date: writer.formatter.formatDate(source.issuedOn) };
    writeParagraphs(writer, [["strong", t(`salesPrint.source.${kind}`, reference)]]);
  }
  await writeLines(writer, doc);
  writeAmounts(writer, doc);
  writeTerms(writer, doc);
  if (kind !== "quote") await attachFacturX(writer.document, doc);
  return finishLetter(writer, doc.seller, number);
}

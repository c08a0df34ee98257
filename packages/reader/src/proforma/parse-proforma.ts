import { LIMITS } from "@iom/core/limits";
import { EvidenceRecorder } from "../evidence";
import { FIELD_SCHEMAS } from "../field-schemas";
import { buildLayout, groupByPage, listSpans, type Layout } from "../layout/build-layout";
import { joinParagraphs } from "../layout/paragraphs";
import type { Span } from "../layout/span";
import { findTitle } from "../layout/title";
import type { TextPage } from "../positioned-text";
import { readTables } from "../table/read-tables";
import type { Table } from "../table/table";
import { mergePackingList } from "./apply-packing-list";
import { checkBeneficiary, readBank } from "./bank/read-bank";
import type { ProformaDraft } from "./draft";
import { readLines, type LineReading } from "./lines/read-lines";
import { readPackingList } from "./parse-packing-list";
import { recordCharge, recordLine, roundAmount } from "./record-rows";
import { readCurrency } from "./terms/read-currency";
import { readDeposit } from "./terms/read-deposit";
import { readIncoterm } from "./terms/read-incoterm";
import { readReference } from "./terms/read-reference";
import { readSupplier } from "./terms/read-supplier";
import { INVOICE_TITLE, PACKING_LIST_TITLE } from "./titles";
import { readTotals, type Totals } from "./totals/read-totals";

/** Reads a supplier's proforma. Odd content never throws: what is not found is null. */
export function parseProforma(pages: readonly TextPage[]): ProformaDraft {
  const layout = buildLayout(pages);
  const tables = readTables(layout);
  const packingPageIndexes = findPackingListPages(layout);
  const packingTables = tables.filter((table) => packingPageIndexes.has(table.pageIndex));
  const invoiceTables = tables.filter((table) => !packingTables.includes(table));
  if (invoiceTables.length === 0) return readProforma(layout, tables);
  return mergePackingList(readProforma(layout, invoiceTables), readPackingList(packingTables), 0);
}

/** A file may hold the packing list too. A page without a title continues the one before it. */
function findPackingListPages(layout: Layout): Set<number> {
  const pageIndexes = new Set<number>();
  let kind = "invoice";
  for (const rows of groupByPage(layout.rows)) {
    kind = findTitle(rows, { invoice: INVOICE_TITLE, packingList: PACKING_LIST_TITLE }) ?? kind;
    if (kind === "packingList" && rows[0]) pageIndexes.add(rows[0].pageIndex);
  }
  return pageIndexes;
}

function readProforma(layout: Layout, tables: Table[]): ProformaDraft {
  const lines = tables.flatMap(readLines);
  const totals = readTotals(layout, lines);

  const tableStart = (tables[0]?.headerRows[0] ?? lines[0]?.rows[0])?.index;
  const headRows = layout.rows.slice(0, tableStart);
  const currency = readCurrency(layout, listTableSpans(layout, headRows.length, lines, totals));
  const bank = readBank(layout, currency?.value);
  const supplier = readSupplier(layout, headRows, bank);
  const supplierName = supplier?.name;

  const recorder = new EvidenceRecorder();
  if (totals.mayLackLines || lines.length > LIMITS.documentLineCount) recorder.addDoubt("lines");
  const fields = {
    ref: recorder.recordField("ref", readReference(layout, headRows), FIELD_SCHEMAS.code),
    supplierName: recorder.recordField("supplierName", supplierName, FIELD_SCHEMAS.name),
    supplierCountry: supplier?.country ?? null,
    currency: recorder.recordField("currency", currency, FIELD_SCHEMAS.currency),
    total: recorder.recordField(
      "total",
      roundAmount(totals.total, currency?.value),
      FIELD_SCHEMAS.amount,
    ),
    depositPct: recorder.recordField(
      "depositPct",
      readDeposit(joinParagraphs(layout), totals.total?.value),
      FIELD_SCHEMAS.percentage,
    ),
    incoterm: recorder.recordField("incoterm", readIncoterm(layout), FIELD_SCHEMAS.incoterm),
    lines: lines
      .slice(0, LIMITS.documentLineCount)
      .map((line, index) => recordLine(recorder, `lines.${index}`, line, currency?.value)),
    charges: totals.charges.map((charge, index) =>
      recordCharge(recorder, `charges.${index}`, charge, currency?.value),
    ),
    bank: {
      beneficiary: recorder.recordField(
        "bank.beneficiary",
        checkBeneficiary(bank.beneficiary, supplierName),
        FIELD_SCHEMAS.name,
      ),
      iban: recorder.recordField("bank.iban", bank.iban, FIELD_SCHEMAS.code),
      accountNumber: recorder.recordField(
        "bank.accountNumber",
        bank.accountNumber,
        FIELD_SCHEMAS.code,
      ),
      swift: recorder.recordField("bank.swift", bank.swift, FIELD_SCHEMAS.code),
    },
  };
  return { ...fields, ...recorder.getEvidence() };
}

/** The text from the table's header to the total. */
function listTableSpans(
  layout: Layout,
  startIndex: number,
  lines: LineReading[],
  { total }: Totals,
): Span[] {
  const lastLineIndex = lines.at(-1)?.rows.at(-1)?.index ?? -1;
  const rows = layout.rows
    .slice(startIndex)
    .filter(
      (row) =>
        row.index <= lastLineIndex ||
        (row.pageIndex === total?.region.pageIndex &&
          row.y < total.region.y + total.region.height / 2),
    );
  return listSpans(rows);
}

import { LIMITS } from "@iom/core/limits";
import { toMoneyString, type Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { EvidenceRecorder, type Reading } from "../evidence";
import { FIELD_SCHEMAS } from "../field-schemas";
import { buildLayout, listSpans, type Layout } from "../layout/build-layout";
import type { Span } from "../layout/span";
import type { TextPage } from "../positioned-text";
import { readTables } from "../table/read-tables";
import { readBank } from "./bank/read-bank";
import type { ProformaCharge, ProformaDraft, ProformaLine } from "./draft";
import { readLines, type LineReading } from "./lines/read-lines";
import { readCurrency } from "./terms/read-currency";
import { readDeposit } from "./terms/read-deposit";
import { readIncoterm } from "./terms/read-incoterm";
import { readReference } from "./terms/read-reference";
import { readSupplierName } from "./terms/read-supplier";
import { readTotals, type ChargeReading, type Totals } from "./totals/read-totals";

/** Reads a supplier's proforma. Odd content never throws: what is not found is null. */
export function parseProforma(pages: readonly TextPage[]): ProformaDraft {
  const layout = buildLayout(pages);
  const tables = readTables(layout);
  const lines = tables.flatMap(readLines);
  const totals = readTotals(layout, lines);

  const tableStart = (tables[0]?.headerRows[0] ?? lines[0]?.rows[0])?.index;
  const headRows = layout.rows.slice(0, tableStart);
  const currency = readCurrency(layout, listTableSpans(layout, headRows.length, lines, totals));
  const bank = readBank(layout, currency?.value);
  const supplierName = readSupplierName(layout, headRows, bank.beneficiary?.value);

  const recorder = new EvidenceRecorder();
  if (lines.length > LIMITS.documentLineCount) recorder.addDoubt("lines");
  const fields = {
    ref: recorder.recordField("ref", readReference(layout, headRows), FIELD_SCHEMAS.code),
    supplierName: recorder.recordField("supplierName", supplierName, FIELD_SCHEMAS.name),
    currency: recorder.recordField("currency", currency, FIELD_SCHEMAS.currency),
    total: recorder.recordField(
      "total",
      roundAmount(totals.total, currency?.value),
      FIELD_SCHEMAS.amount,
    ),
    depositPct: recorder.recordField("depositPct", readDeposit(layout), FIELD_SCHEMAS.percentage),
    incoterm: recorder.recordField("incoterm", readIncoterm(layout), FIELD_SCHEMAS.incoterm),
    lines: lines
      .slice(0, LIMITS.documentLineCount)
      .map((line, index) => recordLine(recorder, `lines.${index}`, line, currency?.value)),
    charges: totals.charges.map((charge, index) =>
      recordCharge(recorder, `charges.${index}`, charge, currency?.value),
    ),
    bank: {
      beneficiary: recorder.recordField("bank.beneficiary", bank.beneficiary, FIELD_SCHEMAS.name),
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

/** A worksheet keeps decimals that its cells do not show. */
function roundAmount(
  amount: Reading<DecimalString> | undefined,
  currency: Currency = "USD",
): Reading<DecimalString> | undefined {
  return amount && { ...amount, value: toMoneyString(amount.value, currency) };
}

function recordLine(
  recorder: EvidenceRecorder,
  path: string,
  line: LineReading,
  currency?: Currency,
): ProformaLine {
  const quantity = line.quantity && { ...line.quantity, value: Number(line.quantity.value) };
  return {
    sku: recorder.recordField(`${path}.sku`, line.sku, FIELD_SCHEMAS.code),
    description: recorder.recordField(`${path}.description`, line.description, FIELD_SCHEMAS.text),
    qty: recorder.recordField(`${path}.qty`, quantity, FIELD_SCHEMAS.quantity),
    unit: recorder.recordField(`${path}.unit`, line.unit, FIELD_SCHEMAS.code),
    piecesPerUnit: recorder.recordField(
      `${path}.piecesPerUnit`,
      line.piecesPerUnit,
      FIELD_SCHEMAS.quantity,
    ),
    unitsPerCarton: recorder.recordField(
      `${path}.unitsPerCarton`,
      line.unitsPerCarton,
      FIELD_SCHEMAS.quantity,
    ),
    cartonCm3: recorder.recordField(`${path}.cartonCm3`, line.cartonCm3, FIELD_SCHEMAS.cartonCm3),
    unitPrice: recorder.recordField(`${path}.unitPrice`, line.unitPrice, FIELD_SCHEMAS.unitPrice),
    amount: recorder.recordField(
      `${path}.amount`,
      roundAmount(line.amount, currency),
      FIELD_SCHEMAS.amount,
    ),
  };
}

function recordCharge(
  recorder: EvidenceRecorder,
  path: string,
  charge: ChargeReading,
  currency?: Currency,
): ProformaCharge {
  const amount = roundAmount(charge.amount, currency);
  return {
    label: recorder.recordField(`${path}.label`, charge.label, FIELD_SCHEMAS.name) ?? "",
    amount: recorder.recordField(`${path}.amount`, amount, FIELD_SCHEMAS.amount) ?? "0",
  };
}

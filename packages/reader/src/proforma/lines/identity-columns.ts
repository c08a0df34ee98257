import { computeShare, computeSum, findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import { HEADINGS, type ColumnKind } from "../../table/headings";
import { listCellLines, type Table, type TableRecord } from "../../table/table";
import type { Span } from "../../layout/span";
import { resemblesCode } from "../../text/codes";
import { terms } from "../../text/terms";
import type { PricingColumns } from "./pricing-columns";

export interface IdentityColumns {
  code: Column | undefined;
  description: Column | undefined;
  /** Set when the serial numbers are so close to the codes that they share their column. */
  hasNumberedCodes: boolean;
}

const BUYER_HEADING = terms`CUSTOMERS?, CUST, BUYERS?, CLIENTE?, YOUR, VOTRE, IHRE, KUNDEN\w*, 客户`;

export const SERIAL_PREFIX = /^\d{1,3}\.? /;
const BARCODE = /^\d{12,14}$/;

/** How much a heading adds to the case for a column of descriptions. */
const DESCRIPTION_WEIGHTS: Partial<Record<ColumnKind, number>> = {
  description: 8,
  item: 4,
  detail: 1,
  code: 1,
  serial: 1,
};

export function findIdentityColumns(table: Table, pricing: PricingColumns): IdentityColumns {
  const listTexts = (column: Column): string[] =>
    table.records.map((record) =>
      listTextLines(record, column, pricing)
        .map((line) => line.folded)
        .join(" "),
    );
  const description = findBest(table.columns, (column) =>
    scoreDescriptions(column, listTexts(column)),
  );
  const otherColumns = table.columns.filter((column) => column !== description);
  const code = findBest(otherColumns, (column) => scoreCodes(column, listTexts(column)));
  if (code) return { description, code, hasNumberedCodes: false };
  const numberedCode = otherColumns.find(
    (column) =>
      column.kind === "code" && listTexts(column).every((text) => SERIAL_PREFIX.test(text)),
  );
  return { description, code: numberedCode, hasNumberedCodes: numberedCode !== undefined };
}

/** A cell without the line's pricing: in two-row records, text and figures share columns. */
export function listTextLines(
  record: TableRecord,
  column: Column | undefined,
  { quantity, price, amount }: PricingColumns,
): Span[] {
  const lines = listCellLines(record, column);
  if (![quantity, price, amount].includes(column)) return lines;
  return lines.filter((line) => Math.abs(line.y - record.anchorRow.y) > 0.8 * line.height);
}

function scoreDescriptions(column: Column, texts: string[]): number {
  const phrases = [...new Set(texts)].filter(
    (text) => !resemblesCode(text) || /[A-Z]{4}.* /.test(text),
  );
  const latinCount = computeSum(
    phrases.map((text) => text.match(/[A-Z]{3,}/g)?.join("").length ?? 0),
  );
  const otherCount = computeSum(phrases.map((text) => text.match(/[^\x20-\u036F]/g)?.length ?? 0));
  const kind = HEADINGS.description.test(column.heading) ? "description" : column.kind;
  const weight = kind === undefined ? 1 : (DESCRIPTION_WEIGHTS[kind] ?? 0.05);
  // Where a product has both, its name serves better than its long description.
  const nameWeight = /\bNAME\b/.test(column.heading) && !/BRAND/.test(column.heading) ? 8 : 1;
  const score = nameWeight * weight * (latinCount + otherCount / 40);
  return score > 0 ? score : -Infinity;
}

function scoreCodes(column: Column, allTexts: string[]): number {
  const texts = allTexts.filter((text) => text !== "");
  if (texts.length === 0 || isSerialSequence(texts)) return -Infinity;
  // A barcode serves as the code only where there is no other.
  const holdsBarcodes = computeShare(texts, (text) => BARCODE.test(text)) > 0.6;
  if (holdsBarcodes && (column.kind === "code" || column.kind === "item")) return 0;

  const codeShare = computeShare(texts, resemblesCode);
  const isNamed = column.kind !== "other" && HEADINGS.code.test(column.heading);
  const isBuyerColumn = BUYER_HEADING.test(column.heading);
  if (isNamed) return (isBuyerColumn ? 1 : 4) + codeShare;
  if (codeShare < 0.6 || texts.length < allTexts.length / 2) return -Infinity;

  const mayHoldCodes =
    column.kind === "serial" ||
    (HEADINGS.item.test(column.heading) && column.kind !== "dimensions");
  if (mayHoldCodes && column.kind !== "other" && column.kind !== "weight") {
    return (isBuyerColumn ? 1 : 2) + codeShare;
  }
  const isAlphanumeric = (text: string): boolean =>
    /^[A-Z]+[-./ ]?[A-Z\d]*\d|^\d+-\d|^\d{5}/.test(text);
  // Codes that start the descriptions form a column under the heading of those.
  const isUnheaded = column.kind === undefined || column.kind === "description";
  return isUnheaded && computeShare(texts, isAlphanumeric) > 0.6 ? codeShare : -Infinity;
}

/** 1, 2, 3; or 10, 20, 30; or 1.1, 1.2. */
function isSerialSequence(texts: string[]): boolean {
  const serials = texts.map((text) =>
    Number(/^0*(\d{1,4}(?:\.\d{1,2})?)[.)]?(?: |$)/.exec(text)?.[1]),
  );
  if (serials.length === 1) return (serials[0] ?? NaN) < 100;
  const isNextSerial = (serial: number, index: number): boolean => {
    const step = serial - (serials[index] ?? NaN);
    return (step > 0 && step <= 2 && serial < 1000) || (step === 10 && serial % 10 === 0);
  };
  return computeShare(serials.slice(1), isNextSerial) >= 0.5;
}

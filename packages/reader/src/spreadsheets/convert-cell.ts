import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { roundDecimal, UNIT_PRICE_SCALE, type DecimalString } from "@iom/core/money/decimal";
import { parsePaymentTerm } from "@iom/core/rules/parse-payment-term";
import type { CellType, RowIssueCode } from "@iom/core/spreadsheets";
import { isBlankCell, parseDateCell } from "../tabular/cells";
import { resolveAmount, resolveDate, type Notation } from "../tabular/notation";
import { CURRENCY_MARK, parseCurrencyMark } from "../text/currencies";
import { foldText, keepDigits } from "../text/fold-text";
import { parseCountry, parseCurrency, parseLanguage, parseVatTreatment } from "./named-values";

const WEIGHT_SCALE = 3;
/** A spreadsheet replaces the digits of a number after this many with zeros. */
const EXACT_DIGIT_COUNT = 15;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;
/** What 3.76012E+12 becomes when its CSV file is opened and saved again. */
const ROUNDED_BARCODE = /^[1-9]\d{5}0{7}$/;
/** "3 760 123 456 789,00", from the number format that people use to avoid 3,76E+12. */
const FORMATTED_BARCODE = /^(\d[\d .,']{7,}?)(?:[.,]00?)?$/;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const UNIT_SUFFIX = /(?<=\d) ?(pcs?|pi[eè]ces?|unit[eé]?s?|u|m[3³])\.?$/i;
const DOLLARS: readonly Currency[] = ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "TWD"];

export interface Cell {
  text: string;
  /** The value of a workbook's numeric cell. */
  number: DecimalString | undefined;
  heading: string;
  rowNumber: number;
}

export interface CellContext extends Notation {
  baseCurrency: Currency;
}

type Conversion = string | { error: RowIssueCode };

type Converter = (cell: Cell, context: CellContext) => Conversion;

function convertCode({ text, number }: Cell): Conversion {
  const hasLostDigits = number !== undefined && number.length > EXACT_DIGIT_COUNT;
  const isDamaged = hasLostDigits || SCIENTIFIC_NOTATION.test(text) || ROUNDED_BARCODE.test(text);
  return isDamaged ? { error: "scientific_notation" } : text;
}

function convertBarcode(cell: Cell): Conversion {
  const digits = FORMATTED_BARCODE.exec(cell.text)?.[1];
  return convertCode(digits === undefined ? cell : { ...cell, text: keepDigits(digits) });
}

/** A formula's result is rounded to `scale`. Text is not, so that the server can refuse it. */
function convertNumber(cell: Cell, context: CellContext, scale: number): Conversion {
  if (cell.number !== undefined) return roundDecimal(cell.number, scale).toString();
  const value = resolveAmount(cell.text, cell.rowNumber, context);
  return value?.toString() ?? { error: "invalid_number" };
}

function namesOtherCurrency(text: string, baseCurrency: Currency): boolean {
  const mark = CURRENCY_MARK.exec(foldText(text))?.[0];
  if (mark === "$") return !DOLLARS.includes(baseCurrency);
  return mark !== undefined && parseCurrencyMark(mark) !== baseCurrency;
}

function convertMoney(cell: Cell, context: CellContext, scale: number): Conversion {
  if (namesOtherCurrency(`${cell.text} ${cell.heading}`, context.baseCurrency)) {
    return { error: "foreign_currency" };
  }
  return convertNumber(cell, context, scale);
}

/** A bare 0.2 may be 0.2% or 20%. */
function convertPercent({ text, number, rowNumber }: Cell, context: CellContext): Conversion {
  // A workbook's number is displayed with a decimal point, whatever its author saw.
  const notation: Notation = number === undefined ? context : { decimalMark: "." };
  const rate = resolveAmount(text.replace("%", ""), rowNumber, notation);
  if (!rate) return { error: "invalid_number" };
  const isFraction = !text.includes("%") && rate.gt(0) && rate.lt(1);
  return isFraction ? { error: "ambiguous_rate" } : rate.toString();
}

function convertDate({ text, rowNumber }: Cell, context: CellContext): Conversion {
  const printed = parseDateCell(text);
  return (printed && resolveDate(printed, rowNumber, context)) ?? { error: "invalid_date" };
}

function removeSuffix(cell: Cell, suffix: RegExp): Cell {
  return { ...cell, text: cell.text.replace(suffix, "") };
}

const CONVERTERS: Record<CellType, Converter> = {
  text: ({ text }) => text,
  code: convertCode,
  barcode: convertBarcode,
  number: (cell, context) =>
    convertNumber(removeSuffix(cell, UNIT_SUFFIX), context, UNIT_PRICE_SCALE),
  weight: (cell, context) => convertNumber(removeSuffix(cell, /kgs?$/i), context, WEIGHT_SCALE),
  price: (cell, context) => convertMoney(cell, context, UNIT_PRICE_SCALE),
  amount: (cell, context) => convertMoney(cell, context, getMinorUnitDigits(context.baseCurrency)),
  percent: convertPercent,
  date: convertDate,
  paymentTerm: ({ text, number }) =>
    number ?? (parsePaymentTerm(text) ? text : { error: "invalid_term" }),
  country: ({ text }) => parseCountry(text) ?? { error: "unknown_country" },
  currency: ({ text }) => parseCurrency(text) ?? { error: "unknown_currency" },
  language: ({ text }) => parseLanguage(text) ?? { error: "unknown_language" },
  vatTreatment: ({ text }) => parseVatTreatment(text) ?? { error: "unknown_vat_treatment" },
};

/** The cell in the API's notation. Undefined for a blank. */
export function convertCell(
  cell: Cell,
  type: CellType,
  context: CellContext,
): Conversion | undefined {
  if (cell.text === "") return undefined;
  if (FORMULA_ERROR.test(cell.text)) return { error: "formula_error" };
  // Accounting formats print a zero amount as a dash, with or without the currency.
  if (isBlankCell(cell.text.replace(/[\p{Sc} ]/gu, "")) && type !== "currency") {
    return type === "amount" ? "0" : undefined;
  }
  return CONVERTERS[type](cell, context);
}

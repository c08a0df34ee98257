// CFONB 120, the French statement of fixed-length records: 01 opens a statement, 04 is a line,
// 05 adds to that line, and 07 closes the statement.
import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { expandYear, parseDateField } from "./field-values";
import {
  buildLine,
  computeBalanceGap,
  type AccountStatement,
  type StatementLine,
} from "./statement";
import { StatementError } from "./statement-error";

/** First and last positions, counted from 1 as in the standard. */
const FIELD_POSITIONS = {
  code: [1, 2],
  bankCode: [3, 7],
  branchCode: [12, 16],
  currency: [17, 19],
  decimalCount: [20, 20],
  account: [22, 32],
  day: [35, 36],
  month: [37, 38],
  year: [39, 40],
  qualifier: [46, 48],
  label: [49, 79],
  detail: [49, 118],
  amount: [91, 104],
  reference: [105, 120],
} as const;

/** An amount's last character stands for both its last digit and its sign. */
const SIGNED_DIGITS = "{ABCDEFGHI}JKLMNOPQR";
const REFERENCE_QUALIFIERS = ["LIB", "LCS", "RCN"];
/** A currency, then an amount and an optional rate, each after its count of decimals. */
const AMOUNT_DETAIL = /^([A-Z]{3})(\d)(\d{14})(?:(\d\d?)(\d{11})(?!\d))?/;

interface CfonbRecord {
  text: string;
  lineNumber: number;
}

type Movement = [CfonbRecord, ...CfonbRecord[]];

function getField({ text }: CfonbRecord, name: keyof typeof FIELD_POSITIONS): string {
  const [first, last] = FIELD_POSITIONS[name];
  return text.slice(first - 1, last);
}

/** Some banks write the records end to end, with no line break. */
function splitRecords(text: string): CfonbRecord[] {
  return text
    .split("\n")
    .flatMap((textLine) => textLine.trimEnd().match(/.{1,120}/g) ?? [""])
    .map((record, index) => ({ text: record.padEnd(120), lineNumber: index + 1 }))
    .filter((record) => /\w/.test(record.text));
}

function scaleDigits(digits: string, decimalCount: string): Decimal {
  return toDecimal(`${digits}e-${decimalCount}`);
}

function readAmount(record: CfonbRecord): Decimal {
  const value = getField(record, "amount");
  const decimalCount = getField(record, "decimalCount").trim() || "2";
  const index = SIGNED_DIGITS.indexOf(value.slice(-1));
  if (index === -1 || !/^\d{14}/.test(decimalCount + value)) {
    throw new StatementError({ reason: "invalid_amount", lineNumber: record.lineNumber, value });
  }
  const magnitude = scaleDigits(`${value.slice(0, -1)}${index % 10}`, decimalCount);
  return index < 10 ? magnitude : magnitude.neg();
}

function readAmountDetail(detail = ""): { currency?: string; amount?: Decimal; rate?: Decimal } {
  const [, currency, decimalCount = "", digits, rateDecimalCount = "", rateDigits] =
    AMOUNT_DETAIL.exec(detail) ?? [];
  return {
    currency,
    amount: digits ? scaleDigits(digits, decimalCount) : undefined,
    rate: rateDigits ? scaleDigits(rateDigits, rateDecimalCount) : undefined,
  };
}

function readMovement([record, ...additions]: Movement, currency: string | null): StatementLine {
  const listDetails = (...qualifiers: string[]): string[] =>
    additions
      .filter((addition) => qualifiers.includes(getField(addition, "qualifier")))
      .map((addition) => getField(addition, "detail"));
  const year = expandYear(getField(record, "year"));
  const date = `${year}-${getField(record, "month")}-${getField(record, "day")}`;
  const original = readAmountDetail(listDetails("MMO")[0]);
  const fee = readAmountDetail(listDetails("FEE")[0]);
  return buildLine({
    date: parseDateField(date, record.lineNumber),
    amount: readAmount(record),
    currency,
    referenceParts: [
      getField(record, "label"),
      // LC2 continues LCC, perhaps inside a word.
      listDetails("LCC", "LC2").join(""),
      ...listDetails(...REFERENCE_QUALIFIERS),
      getField(record, "reference").replace(/^[0 ]+$/, ""),
    ],
    counterparty: listDetails(readAmount(record).lt(0) ? "NBE" : "NPY")[0],
    foreignAmount: original.amount,
    foreignCurrency: original.currency,
    fxRate: original.rate,
    fees: fee.currency === currency ? fee.amount : undefined,
  });
}

function readAccount(
  opening: CfonbRecord,
  movements: Movement[],
  closing: CfonbRecord,
): AccountStatement {
  const currency = getField(opening, "currency").trim() || null;
  const lines = movements.map((movement) => readMovement(movement, currency));
  return {
    accountNumber: (["bankCode", "branchCode", "account"] as const)
      .map((name) => getField(opening, name))
      .join(""),
    currency,
    lines,
    skippedLineCount: 0,
    balanceGap: computeBalanceGap(readAmount(opening), lines, readAmount(closing)),
  };
}

export function readCfonb(text: string): AccountStatement[] {
  const records = splitRecords(text);
  const accounts: AccountStatement[] = [];
  let opening: CfonbRecord | undefined;
  let movements: Movement[] = [];
  for (const record of records) {
    const code = getField(record, "code");
    if (code === "01" && !opening) {
      opening = record;
    } else if (code === "04" && opening) {
      movements.push([record]);
    } else if (code === "05" && opening) {
      movements.at(-1)?.push(record);
    } else if (code === "07" && opening) {
      accounts.push(readAccount(opening, movements, record));
      opening = undefined;
      movements = [];
    } else {
      throw new StatementError({ reason: "malformed", lineNumber: record.lineNumber });
    }
  }
  if (opening)
    throw new StatementError({ reason: "truncated", lineNumber: records.at(-1)?.lineNumber });
  return accounts;
}

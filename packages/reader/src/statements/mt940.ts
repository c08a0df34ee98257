// SWIFT MT940 statements, and MT942 reports, which have no balances.
import { addDays, type CalendarDate } from "@iom/core/dates";
import type { Decimal } from "@iom/core/money/decimal";
import { expandYear, parseDateField, parseDecimalField } from "./field-values";
import { readMt940Details } from "./mt940-details";
import {
  buildLine,
  computeBalanceGap,
  type AccountStatement,
  type StatementLine,
} from "./statement";
import { StatementError } from "./statement-error";

const FIELD_START = /^(?:.*\{4:)?:(13D?|2[0158][CP]?|34F|6[01245][FM]?|86|90[CD]|NS):(.*)/;
const MESSAGE_END = /^(-\s*$|-?\}|-XXX|\{1:)/;
/** The closing balance of MT940. MT942, which opens with field 34, has none. */
const CLOSING_TAG = /^(62|34)/;
const BALANCE = /^([CD]) ?\d{6}([A-Z]{3})?(.*)/;
const ENTRY =
  /^(?<valueDate>\d{6})(?<entryDate>\d{4})? *(?<mark>[RE]?[CD])[A-Z]? *(?<amount>\d+(?:[,.]\d*)?)[A-Z][\w ]{0,3}(?<references>.*)/;

interface Field {
  tag: string;
  textLines: [string, ...string[]];
  lineNumber: number;
}

/** The fields of each statement. Envelopes, and whatever else lies between them, are dropped. */
function splitMessages(text: string): Field[][] {
  const messages: Field[][] = [];
  let field: Field | undefined;
  for (const [index, textLine] of text.split("\n").entries()) {
    const [, tag, value = ""] = FIELD_START.exec(textLine.trimStart()) ?? [];
    if (tag) {
      field = { tag, textLines: [value], lineNumber: index + 1 };
      if (tag === "20" || messages.length === 0) messages.push([]);
      messages.at(-1)?.push(field);
    } else if (MESSAGE_END.test(textLine)) {
      field = undefined;
    } else if (textLine !== "") {
      field?.textLines.push(textLine);
    }
  }
  return messages;
}

function readBalance({ textLines: [value], lineNumber }: Field): Decimal {
  const [, mark, , amount = value] = BALANCE.exec(value.trim()) ?? [];
  return parseDecimalField(amount, lineNumber).times(mark === "D" ? -1 : 1);
}

/** The entry date has no year, and may fall on the other side of New Year from the value date. */
function readBookingDate(valueDate: string, entryDate: string, lineNumber: number): CalendarDate {
  const monthGap = Number(valueDate.slice(2, 4)) - Number(entryDate.slice(0, 2));
  const year = expandYear(valueDate.slice(0, 2)) + Math.trunc(monthGap / 7);
  // Banks that count 30 days a month date their interest 30 February.
  if (/^02(29|30)$/.test(entryDate)) return addDays(`${year}-03-01`, -1);
  return parseDateField(`${year}${entryDate}`, lineNumber);
}

function readEntry(entry: Field, details: string[], currency: string | null): StatementLine {
  const { lineNumber } = entry;
  const [value, ...supplement] = entry.textLines;
  const groups = ENTRY.exec(value.trim())?.groups;
  if (!groups) throw new StatementError({ reason: "malformed", lineNumber, value });

  const { valueDate = "", entryDate, mark = "", amount = "", references = "" } = groups;
  // RC reverses a credit, so it debits the account.
  const sign = ["D", "ED", "RC"].includes(mark) ? -1 : 1;
  const [ownerReference = ""] = references.split("//");
  const isPlaceholder = /^(.?|NONREF.*|[EKMP]REF|MARF|0+)$/.test(ownerReference.trim());
  const source = readMt940Details(details, supplement.join(" "), currency);
  return buildLine({
    ...source,
    date: readBookingDate(valueDate, entryDate ?? valueDate.slice(2), lineNumber),
    amount: parseDecimalField(amount, lineNumber).times(sign),
    currency,
    referenceParts: [...source.referenceParts, isPlaceholder ? undefined : ownerReference],
  });
}

/** The text of the 86 fields that directly follow the field at `index`. */
function listDetails(fields: readonly Field[], index: number): string[] {
  let end = index + 1;
  while (["86", "NS"].includes(fields[end]?.tag ?? "")) end += 1;
  return fields.slice(index + 1, end).flatMap((field) => field.textLines);
}

function readAccount(fields: Field[]): AccountStatement {
  const findField = (prefix: string): Field | undefined =>
    fields.find((field) => field.tag.startsWith(prefix));
  const opening = findField("60");
  const closing = fields.filter((field) => field.tag.startsWith("62")).pop();

  const currency = /[A-Z]{3}/.exec((opening ?? findField("34"))?.textLines[0] ?? "")?.[0] ?? null;
  const lines = fields.flatMap((field, index) =>
    field.tag === "61" ? [readEntry(field, listDetails(fields, index), currency)] : [],
  );
  return {
    accountNumber: findField("25")?.textLines[0].trim() ?? null,
    currency,
    lines,
    skippedLineCount: 0,
    balanceGap: computeBalanceGap(
      opening && readBalance(opening),
      lines,
      closing && readBalance(closing),
    ),
  };
}

export function readMt940(text: string): AccountStatement[] {
  const messages = splitMessages(text);
  const lastFields = messages.at(-1) ?? [];
  const isClosed = lastFields.some(({ tag }) => CLOSING_TAG.test(tag));
  if (!isClosed && !MESSAGE_END.test(text.trimEnd().split("\n").pop() ?? "")) {
    throw new StatementError({ reason: "truncated", lineNumber: lastFields.at(-1)?.lineNumber });
  }
  return messages.map(readAccount);
}

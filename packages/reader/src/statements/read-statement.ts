import { groupBy, sumIntegers } from "@iom/core/collections";
import { LIMITS } from "@iom/core/limits";
import { sumDecimals } from "@iom/core/money/decimal";
import { normalizeLineEndings } from "../sources/csv";
import { decodeText } from "../sources/decode-text";
import { DocumentError } from "../sources/document-error";
import { inspectFile } from "../sources/inspect-file";
import { assertSize } from "../sources/source-limits";
import { AmbiguousNotationError } from "../tabular/notation";
import type { TableRow } from "../tabular/rows";
import { readCamt } from "./camt";
import { readCfonb } from "./cfonb";
import { readMt940 } from "./mt940";
import { readOfx } from "./ofx";
import {
  AmbiguousColumnsError,
  type StatementAnswers,
  type StatementQuestion,
  type TablePreview,
} from "./questions";
import type { AccountStatement, StatementLine } from "./statement";
import { StatementError, type StatementFailure } from "./statement-error";
import { applyChoice, findLayout, isHeadingRow, previewTable } from "./table/find-layout";
import { readTable } from "./table/read-table";
import { readCsvRows, readSheetRows } from "./table/rows";

export interface Statement {
  /** The same for two files that word a line alike. */
  format: string;
  accounts: AccountStatement[];
  /** Null unless the file is CSV or a workbook. */
  table: TablePreview | null;
}

/** Plain data, so that it can leave a worker. */
export type StatementReading =
  { statement: Statement } | { question: StatementQuestion } | { failure: StatementFailure };

const SIGNATURE_LENGTH = 8 * 1024;

const EXCHANGE_FORMATS = [
  { name: "camt", signature: /<(\w+:)?BkToCstmr/, read: readCamt },
  { name: "ofx", signature: /<OFX[\s>]/i, read: readOfx },
  { name: "mt940", signature: /^ *:25P?:[^]*^ *:(60[FM]|61|34F):/m, read: readMt940 },
  { name: "cfonb", signature: /^\s*01\d{5}[^\n;\t]{27}\d{6}.{50}\d{13}[{}A-R]/, read: readCfonb },
];

function readSheets(sheets: TableRow[][], answers: StatementAnswers): Statement {
  const layouts = sheets.flatMap((rows) => findLayout(rows) ?? []);
  // A workbook may open on a summary, whose dates and amounts are not lines.
  const titled = layouts.filter(({ headings }) => isHeadingRow({ cells: headings }));
  const tables = (titled.length > 0 ? titled : layouts).map((layout) =>
    answers.columns ? applyChoice(layout, answers.columns) : layout,
  );
  const table = tables[0] ? previewTable(tables[0]) : null;
  return {
    // A bank may offer several tables, each with its own wording.
    format: `table ${table?.columns.length} ${JSON.stringify(table?.choice)}`,
    accounts: tables.flatMap((layout) => readTable(layout, answers)),
    table,
  };
}

function readByFormat(bytes: Uint8Array, answers: StatementAnswers): Statement {
  const text = normalizeLineEndings(decodeText(bytes));
  const header = text.slice(0, SIGNATURE_LENGTH);
  const exchange = EXCHANGE_FORMATS.find(({ signature }) => signature.test(header));
  if (exchange) return { format: exchange.name, accounts: exchange.read(text), table: null };

  const format = inspectFile(bytes);
  if (format === "workbook") return readSheets(readSheetRows(bytes), answers);
  if (format === "delimited_text") return readSheets([readCsvRows(text)], answers);
  throw new StatementError({ reason: "not_a_statement" });
}

/** Some banks give one id to several lines, which would then pass for duplicates. */
function removeSharedIds(lines: StatementLine[]): StatementLine[] {
  const linesById = groupBy(lines, (line) => line.id);
  return lines.map((line) => (linesById.get(line.id)?.length === 1 ? line : { ...line, id: null }));
}

/** A file often holds a statement per day. */
function mergeByAccount(statements: AccountStatement[]): AccountStatement[] {
  const groups = groupBy(
    statements,
    ({ accountNumber, currency }) => `${accountNumber} ${currency}`,
  );
  return [...groups.values()].map((group) => {
    const gaps = group.flatMap(({ balanceGap }) => balanceGap ?? []);
    return {
      ...group[0],
      lines: removeSharedIds(group.flatMap(({ lines }) => lines)),
      skippedLineCount: sumIntegers(group.map(({ skippedLineCount }) => skippedLineCount)),
      balanceGap: gaps.length > 0 ? sumDecimals(gaps).toString() : null,
    };
  });
}

function describeFailure(error: unknown): StatementFailure {
  if (error instanceof StatementError) return error.failure;
  if (!(error instanceof DocumentError)) throw error;
  const { reason } = error;
  return { reason: reason === "too_large" || reason === "encrypted" ? reason : "not_a_statement" };
}

/** Reads a bank statement of any supported format, which the content decides. */
export function readStatement(bytes: Uint8Array, answers: StatementAnswers = {}): StatementReading {
  try {
    assertSize("fileBytes", bytes.length);
    const statement = readByFormat(bytes, answers);
    const accounts = mergeByAccount(statement.accounts);
    if (accounts.length === 0) return { failure: { reason: "not_a_statement" } };
    if (accounts.some(({ lines }) => lines.length > LIMITS.statementLineCount)) {
      return { failure: { reason: "too_many_lines" } };
    }
    return { statement: { ...statement, accounts } };
  } catch (error) {
    if (error instanceof AmbiguousColumnsError || error instanceof AmbiguousNotationError) {
      return { question: error.question };
    }
    return { failure: describeFailure(error) };
  }
}

import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import type { DecimalMark } from "../text/numbers";

export type DateOrder = "dayFirst" | "monthFirst";

/** Column indexes. */
export type ColumnChoice = Partial<
  Record<"date" | "amount" | "debit" | "credit" | "reference" | "counterparty", number>
>;

export function isChoiceComplete({ date, amount, debit, credit }: ColumnChoice): boolean {
  const hasAmount = amount !== undefined || (debit !== undefined && credit !== undefined);
  return date !== undefined && hasAmount;
}

/** What the user said of a table that can be read in several ways. */
export interface StatementAnswers {
  columns?: ColumnChoice;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** A table's columns, and those that were recognised or chosen. */
export interface TablePreview {
  columns: { heading: string; examples: string[] }[];
  choice: ColumnChoice;
}

interface AmbiguousCell {
  lineNumber: number;
  value: string;
}

export type StatementQuestion =
  | { kind: "columns"; table: TablePreview }
  | (AmbiguousCell & { kind: "dateOrder"; readings: Record<DateOrder, CalendarDate> })
  | (AmbiguousCell & { kind: "decimalMark"; readings: Record<DecimalMark, DecimalString> });

/** Stops the reading of a table until `question` is answered. */
export class AmbiguityError extends Error {
  override readonly name = "AmbiguityError";
  readonly question: StatementQuestion;

  constructor(question: StatementQuestion) {
    super(`answers.${question.kind} is required`);
    this.question = question;
  }
}

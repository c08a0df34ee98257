import type { ColumnPreview } from "../tabular/columns";
import type { Notation, NotationQuestion } from "../tabular/notation";

/** Column indexes. */
export type ColumnChoice = Partial<
  Record<"date" | "amount" | "debit" | "credit" | "reference" | "counterparty", number>
>;

export function isChoiceComplete({ date, amount, debit, credit }: ColumnChoice): boolean {
  const hasAmount = amount !== undefined || (debit !== undefined && credit !== undefined);
  return date !== undefined && hasAmount;
}

/** What the user said of a table that can be read in several ways. */
export interface StatementAnswers extends Notation {
  columns?: ColumnChoice;
}

/** A table's columns, and those that were recognised or chosen. */
export interface TablePreview {
  columns: ColumnPreview[];
  choice: ColumnChoice;
}

export type StatementQuestion = { kind: "columns"; table: TablePreview } | NotationQuestion;

/** Stops the reading of a table until its columns are chosen. */
export class AmbiguousColumnsError extends Error {
  override readonly name = "AmbiguousColumnsError";
  readonly question: StatementQuestion;

  constructor(table: TablePreview) {
    super("answers.columns is required");
    this.question = { kind: "columns", table };
  }
}

export interface StatementFailure {
  reason:
    | "not_a_statement"
    | "truncated"
    | "malformed"
    | "invalid_date"
    | "invalid_amount"
    | "missing_amount"
    | "invalid_direction"
    | "misaligned_columns"
    | "too_many_lines"
    | "too_large"
    | "encrypted";
  /** One-based, in the file. */
  lineNumber?: number;
  /** The text that could not be parsed. */
  value?: string;
}

/** A file that cannot be read as a statement. Screens translate `failure`. */
export class StatementError extends Error {
  override readonly name = "StatementError";
  readonly failure: StatementFailure;

  constructor(failure: StatementFailure) {
    super(JSON.stringify(failure));
    this.failure = failure;
  }
}

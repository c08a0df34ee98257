import type { CalendarDate } from "../../dates";
import type { DecimalString } from "../../money/decimal";

/** The fields that tell one bank line from another. */
export interface LineIdentity {
  /** The bank's own id. Some banks repeat one, so it counts only within a date and an amount. */
  id: string | null;
  date: CalendarDate;
  amount: DecimalString;
  reference: string;
  counterparty: string | null;
  /** The statement's format, or the bank connection. Ids and wording compare only within one. */
  source: string | null;
}

/** An incoming line, and the stored line that it repeats. */
export interface LinePair {
  incoming: LineIdentity;
  stored: LineIdentity;
}

/** The dates of a statement's first and last lines. */
export interface StatementPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

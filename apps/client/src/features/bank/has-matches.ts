import type { BankLine } from "@iom/core/contract/bank-lines";
import { toDecimal } from "@iom/core/money/decimal";

export function hasMatches(line: BankLine): boolean {
  return !toDecimal(line.unmatchedAmount).eq(line.amount);
}

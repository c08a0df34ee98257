import { sumDecimals, ZERO, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import type { StatementLine } from "../statement";

export interface BalancedLine {
  line: StatementLine;
  /** After the line. Some banks print it once a day. */
  balance: Decimal | undefined;
}

/** What the lines leave unexplained between each printed balance and the next. */
function listGaps(oldestFirst: readonly BalancedLine[]): Decimal[] {
  const gaps: Decimal[] = [];
  let expected: Decimal | undefined;
  for (const { line, balance } of oldestFirst) {
    expected = expected?.plus(line.amount);
    if (balance && expected) gaps.push(balance.minus(expected));
    expected = balance ?? expected;
  }
  return gaps;
}

function countZeros(gaps: readonly Decimal[]): number {
  return gaps.filter((gap) => gap.eq(ZERO)).length;
}

/** Rows run in either order. Null when the column repeats one balance instead of running. */
export function computeRunningGap(lines: readonly BalancedLine[]): DecimalString | null {
  const balances = new Set(lines.flatMap(({ balance }) => balance?.toString() ?? []));
  if (balances.size < 2) return null;
  const forwards = listGaps(lines);
  const backwards = listGaps([...lines].reverse());
  return sumDecimals(
    countZeros(forwards) >= countZeros(backwards) ? forwards : backwards,
  ).toString();
}

import { groupBy } from "@iom/core/collections";
import { allocateByKey } from "@iom/core/money/allocate";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import type { CreditReason } from "@iom/core/rules/credit-notes";

interface SoldLine {
  id: string;
  productId: string | null;
  qty: number;
  creditReason?: CreditReason | null;
}

export function movesStock<Line extends SoldLine>(
  line: Line,
): line is Line & { productId: string } {
  return line.productId !== null && (line.creditReason ?? "returned") === "returned";
}

/**
 * A document has one stock move per product. This shares each move's value among that product's
 * lines, and returns the costs by line id, negative for a return. A line that moves no stock, or
 * whose cost is unknown, has no entry.
 */
export function computeLineCosts(
  lines: readonly SoldLine[],
  moveValues: ReadonlyMap<string, Decimal | null>,
  currency: Currency,
): Map<string, Decimal> {
  const linesByProduct = groupBy(lines.filter(movesStock), (line) => line.productId);
  const entries = [...linesByProduct].flatMap(([productId, group]) => {
    const moveValue = moveValues.get(productId);
    if (!moveValue) return [];
    const quantities = new Map(group.map((line) => [line.id, toDecimal(line.qty)]));
    return [...allocateByKey(moveValue.neg(), quantities, getMinorUnitDigits(currency))];
  });
  return new Map(entries);
}

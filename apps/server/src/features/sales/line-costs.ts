import { groupBy } from "@iom/core/collections";
import { allocateByKey } from "@iom/core/money/allocate";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { toDecimal, type Decimal } from "@iom/core/money/decimal";

interface SoldLine {
  id: string;
  productId: string | null;
  qty: number;
}

/**
 * A document has one stock move per product. This shares each move's value among that product's
 * lines, and returns the costs by line id. A line whose cost is unknown has no entry.
 */
export function computeLineCosts(
  lines: readonly SoldLine[],
  moveValues: ReadonlyMap<string | null, Decimal | null>,
  currency: Currency,
): Map<string, Decimal> {
  const entries = [...groupBy(lines, (line) => line.productId)].flatMap(([productId, group]) => {
    const moveValue = moveValues.get(productId);
    if (!moveValue) return [];
    const quantities = new Map(group.map((line) => [line.id, toDecimal(line.qty)]));
    return [...allocateByKey(moveValue.neg(), quantities, getMinorUnitDigits(currency))];
  });
  return new Map(entries);
}

import { AppError, createFieldError } from "@iom/core/errors";
import type { StoredOrder } from "./order-rows";

/** A line of which only `qty` units were picked or delivered. */
export interface ShortLine {
  lineId: string;
  qty: number;
}

/** Field errors name the entries of `shortLines` as `lines.N.qty`. */
export function indexShortLines<Line extends ShortLine>(
  orders: readonly StoredOrder[],
  shortLines: readonly Line[],
): Map<string, Line> {
  const lines = orders.flatMap((order) => order.lines);
  const qtyByLine = new Map(lines.map((line) => [line.id, line.qty]));
  for (const [index, { lineId, qty }] of shortLines.entries()) {
    const maximum = qtyByLine.get(lineId);
    if (maximum === undefined) throw new AppError("invalid_reference");
    if (qty > maximum) throw createFieldError(`lines.${index}.qty`, "too_large", { maximum });
  }
  return new Map(shortLines.map((line) => [line.lineId, line]));
}

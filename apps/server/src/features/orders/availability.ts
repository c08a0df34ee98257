import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { lockProducts } from "../stock/stock-balances";
import { sumReservedUnits } from "../stock/stock-levels";

interface RequestedLine {
  productId: string;
  name: string;
  qty: number;
}

/** The available units by product id. They hold until the transaction ends. */
export async function lockAvailability(
  ctx: Context,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const products = await lockProducts(ctx, productIds);
  // A statement of its own, so that it sees what the previous holder of the locks committed.
  const reserved = await sumReservedUnits(ctx, productIds);
  return new Map(products.map(({ id, onHand }) => [id, onHand - (reserved.get(id) ?? 0)]));
}

/** The refusal for the first line that exceeds `availability`. Each product must occur once. */
export function findShortage(
  lines: readonly RequestedLine[],
  availability: ReadonlyMap<string, number>,
): AppError | null {
  for (const { productId, name, qty } of lines) {
    const available = Math.max(availability.get(productId) ?? 0, 0);
    if (qty > available) return new AppError("not_available", { name, requested: qty, available });
  }
  return null;
}

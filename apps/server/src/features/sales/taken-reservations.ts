import { getRequired, groupBy, listUnique, sumIntegers } from "@iom/core/collections";
import type { TakenReservation } from "@iom/core/contract/sales";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import type { StockLine } from "../stock/move-stock";
import {
  listOverbookedProducts,
  listReservations,
  type OverbookedProduct,
  type Reservation,
} from "../stock/reservations";

/** Stock serves `reservations` in delivery order, so a sale takes from the last ones that it served. */
function listTakenReservations(
  product: OverbookedProduct,
  reservations: readonly Reservation[],
  soldQty: number,
): TakenReservation[] {
  const onHandBeforeSale = product.onHand + soldQty;
  const reservedQty = sumIntegers(reservations.map((reservation) => reservation.qty));
  const available = Math.max(onHandBeforeSale - reservedQty, 0);

  const takenReservations: TakenReservation[] = [];
  let earlierQty = 0;
  for (const { storeOrderId, orderNumber, storeName, deliveryDate, qty } of reservations) {
    const getServedQty = (onHand: number): number =>
      Math.min(Math.max(onHand - earlierQty, 0), qty);
    const taken = getServedQty(onHandBeforeSale) - getServedQty(product.onHand);
    earlierQty += qty;
    if (taken === 0) continue;
    takenReservations.push({
      storeOrderId,
      orderNumber,
      storeName,
      ...(deliveryDate && { deliveryDate }),
      name: product.name,
      reserved: qty,
      taken,
      available,
    });
  }
  return takenReservations;
}

/** Runs after `outgoing` has left the stock. The error lists every order that would lose units. */
export async function assertReservationsKept(
  ctx: Context,
  outgoing: readonly StockLine[],
): Promise<void> {
  const linesByProduct = groupBy(outgoing, (line) => line.productId);
  const products = await listOverbookedProducts(ctx, [...linesByProduct.keys()]);
  if (products.length === 0) return;

  const productIds = products.map((product) => product.id);
  const reservationsByProduct = groupBy(
    await listReservations(ctx, productIds),
    (reservation) => reservation.productId,
  );
  const reservations = products.flatMap((product) => {
    const soldQty = -sumIntegers(getRequired(linesByProduct, product.id).map((line) => line.qty));
    return listTakenReservations(product, reservationsByProduct.get(product.id) ?? [], soldQty);
  });
  const lastReservation = reservations.at(-1);
  if (!lastReservation) return;
  const orderNumbers = listUnique(reservations.map(({ orderNumber }) => orderNumber)).join(", ");
  throw new AppError("stock_reserved", { ...lastReservation, orderNumbers, reservations });
}

import { sumIntegers } from "../collections";

interface SizedLot {
  containerId: string | null;
  qty: number;
  outstandingQty: number;
}

/**
 * Fits the lots of a line to its new quantity. Units in no container change first, then those of
 * the latest lot; received units never do. `extraQty` is what no open lot can take.
 */
export function resizeLots<Lot extends SizedLot>(
  lots: readonly Lot[],
  lineQty: number,
): { changedLots: Lot[]; extraQty: number } {
  const openLots = lots.filter((lot) => lot.outstandingQty > 0).reverse();
  const orderedLots = [
    ...openLots.filter((lot) => lot.containerId === null),
    ...openLots.filter((lot) => lot.containerId !== null),
  ];

  const changedLots: Lot[] = [];
  let extraQty = lineQty - sumIntegers(lots.map((lot) => lot.qty));
  for (const lot of orderedLots) {
    if (extraQty === 0) break;
    const change = Math.max(extraQty, -lot.outstandingQty);
    changedLots.push({ ...lot, qty: lot.qty + change });
    extraQty -= change;
  }
  return { changedLots, extraQty };
}

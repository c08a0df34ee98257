import type { Lot } from "@iom/core/contract/receipts";
import type { OutstandingLots } from "../imports/outstanding-lots";

/** Sorts a container without an ETA last. */
const LAST_DATE = "9999-12-31";

/** The lots in the containers that have arrived, or else in the one that is due first. */
export function listDeliveredLots({ order, lots }: OutstandingLots): readonly Lot[] {
  const awaited = order.containers.filter(({ id }) => lots.some((lot) => lot.containerId === id));
  const arrived = awaited.filter((container) => container.arrivedOn !== null);
  const byEta = awaited.sort((a, b) => (a.eta ?? LAST_DATE).localeCompare(b.eta ?? LAST_DATE));
  const delivered = arrived.length > 0 ? arrived : byEta.slice(0, 1);
  if (delivered.length === 0) return lots;
  return lots.filter((lot) => delivered.some(({ id }) => id === lot.containerId));
}

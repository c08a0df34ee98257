export interface MovableLot {
  id: string;
  importLineId: string;
  containerId: string | null;
  qty: number;
  outstandingQty: number;
}

export interface LotMove {
  /** Null takes the units out of any container. */
  containerId: string | null;
  /** Units to move, by lot id: a whole lot, or at most its outstanding units. */
  quantities: ReadonlyMap<string, number>;
}

function addUnits(lot: MovableLot, qty: number): void {
  lot.qty += qty;
  lot.outstandingQty += qty;
}

/**
 * The lots after `move`, emptied ones included. Units join the lot that their line already has in
 * the target container, unless a receipt has been posted for it.
 */
export function applyLotMove(
  lots: readonly MovableLot[],
  { containerId, quantities }: LotMove,
  createId: () => string,
): MovableLot[] {
  const results = lots.map((lot) => ({ ...lot }));
  const isUnreceived = (lot: MovableLot): boolean => lot.outstandingQty === lot.qty;

  for (const source of results.filter((lot) => lot.containerId !== containerId)) {
    const { importLineId } = source;
    const qty = quantities.get(source.id) ?? 0;
    if (qty === 0) continue;

    const target = results.find(
      (lot) =>
        lot.importLineId === importLineId && lot.containerId === containerId && isUnreceived(lot),
    );
    if (qty === source.qty && !(target && isUnreceived(source))) {
      source.containerId = containerId;
      continue;
    }
    addUnits(source, -qty);
    if (target) addUnits(target, qty);
    else results.push({ id: createId(), importLineId, containerId, qty, outstandingQty: qty });
  }
  return results;
}

import { ZERO, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import { applyMove, EMPTY_BALANCE } from "@iom/core/rules/stock-valuation";
import { sql } from "kysely";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import { mapInTimeSlices } from "../../time-slices";
import { notifyWatchers } from "../restock-watches/restock-watches";
import { moveStock } from "./move-stock";
import { revalueStock } from "./revalue-stock";
import {
  saveBalances,
  serializeBalance,
  serializeValuation,
  type StoredBalance,
} from "./stock-balances";

export interface OpeningStock {
  productId: string;
  qty: number;
  /** Null is an unknown cost. */
  value: Decimal | null;
}

/** What a product's moves allow its opening stock to become. */
export interface StockHistory {
  /** Zero without an opening move. */
  openingQty: number;
  openingValue: DecimalString | null;
  /** With fewer opening units, the stock would have been negative at some point. */
  minOpeningQty: number;
}

/** By product id. A product that has never moved has no entry. */
export async function loadStockHistories(ctx: Context): Promise<Map<string, StockHistory>> {
  const { rows } = await sql<StockHistory & { productId: string }>`
    select product_id,
      coalesce(sum(qty) filter (where kind = 'opening'), 0) as opening_qty,
      sum(value) filter (where kind = 'opening') as opening_value,
      greatest(
        sum(qty) filter (where kind = 'opening')
          - min(on_hand_after) filter (where seq >= opening_seq),
        0
      ) as min_opening_qty
    from (
      select product_id, seq, kind, qty, value, on_hand_after,
        min(seq) filter (where kind = 'opening') over (partition by product_id) as opening_seq
      from stock_moves
    ) move
    group by product_id
  `.execute(ctx.db);
  return new Map(rows.map((row) => [row.productId, row]));
}

/** With the product as its reference, the unique index on moves refuses a second opening. */
export async function addOpeningStocks(
  ctx: Context,
  openings: readonly OpeningStock[],
): Promise<void> {
  await moveStock(ctx, { kind: "opening", refId: null, lines: openings });
}

/**
 * `addOpeningStocks` for products that do not exist yet. `insertProducts` must insert each one with
 * the balance that it is given, which spares an update of every new row.
 */
export async function openNewProducts(
  ctx: Context,
  openings: readonly OpeningStock[],
  insertProducts: (getBalance: (productId: string) => StoredBalance) => Promise<void>,
): Promise<void> {
  const balances = new Map<string, StoredBalance>();
  const moves = await mapInTimeSlices(openings, ({ productId, qty, value }) => {
    const balance = applyMove(EMPTY_BALANCE, qty, value);
    balances.set(productId, serializeBalance(balance));
    return {
      kind: "opening" as const,
      refId: productId,
      productId,
      qty,
      movedOn: ctx.today,
      onHandAfter: qty,
      ...serializeValuation(value, balance),
    };
  });
  await insertProducts((productId) => balances.get(productId) ?? serializeBalance(EMPTY_BALANCE));
  await insertRows(ctx, "stockMoves", moves);
}

/** Replaces opening moves, as if they had been entered so. A quantity of zero removes one. */
export async function correctOpeningStocks(
  ctx: Context,
  openings: readonly OpeningStock[],
): Promise<void> {
  const changes = openings.map(({ productId, qty, value }) => ({
    refId: productId,
    productId,
    correctedQty: qty,
    value: qty === 0 ? ZERO : value,
  }));
  await revalueStock(ctx, changes);
  const productIds = openings.map(({ productId }) => productId);
  await notifyWatchers(ctx, productIds);
}

/** Gives products that have never moved a cost, from which a markup can price them. */
export function setInitialCosts(
  ctx: Context,
  costs: readonly { productId: string; unitCost: Decimal }[],
): Promise<void> {
  return saveBalances(
    ctx,
    new Map(costs.map(({ productId, unitCost }) => [productId, { ...EMPTY_BALANCE, unitCost }])),
  );
}

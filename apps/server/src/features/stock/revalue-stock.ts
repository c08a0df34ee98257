import { groupBy, listUnique } from "@iom/core/collections";
import { toNullableDecimal, type Decimal } from "@iom/core/money/decimal";
import {
  applyMove,
  computeAverageValue,
  computeReturnValue,
  EMPTY_BALANCE,
  type ReturnableSale,
  type StockBalance,
} from "@iom/core/rules/stock-valuation";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";
import type { StockMoves } from "../../db/schema.generated";
import { isValuedAtAverage } from "./move-stock";
import { lockProducts, parseBalance, saveBalances, serializeValuation } from "./stock-balances";

export interface MoveValue {
  refId: string;
  productId: string;
  value: Decimal | null;
  /** For opening stock only. Zero removes the move. */
  correctedQty?: number;
}

const REPLAYED_COLUMNS = ["value", "onHandAfter", "stockValueAfter", "unitCostAfter"] as const;

type Move = Pick<
  Selectable<StockMoves>,
  "id" | "productId" | "refId" | "kind" | "sourceMoveId" | "qty" | (typeof REPLAYED_COLUMNS)[number]
>;

function getMoveKey({ refId, productId }: Pick<Move, "refId" | "productId">): string {
  return `${refId}/${productId}`;
}

/** Each product's moves from the one before its first revalued move, which gives the balance. */
async function loadAffectedMoves(ctx: Context, changes: readonly MoveValue[]): Promise<Move[]> {
  const refIds = changes.map((change) => change.refId);
  const productIds = changes.map((change) => change.productId);
  const { rows } = await sql<Move>`
    with first_revalued as (
      select product_id, min(seq) as seq
      from unnest(${refIds}::uuid[], ${productIds}::uuid[]) change (ref_id, product_id)
      join stock_moves using (ref_id, product_id)
      group by product_id
    ), start as materialized (
      select product_id, coalesce(
        (select max(seq) from stock_moves where product_id = f.product_id and seq < f.seq), seq
      ) as seq
      from first_revalued f
    )
    select id, move.product_id, ref_id, kind, source_move_id, qty, value,
      on_hand_after, stock_value_after, unit_cost_after
    from start
    join stock_moves move on move.product_id = start.product_id and move.seq >= start.seq
    order by move.seq
  `.execute(ctx.db);
  return rows;
}

function getBalanceAfter(move: Move): StockBalance {
  const { onHandAfter: onHand, stockValueAfter: stockValue, unitCostAfter: unitCost } = move;
  return parseBalance({ onHand, stockValue, unitCost });
}

/** Gives past moves new values, and replays the moving average over everything that followed. */
export async function revalueStock(ctx: Context, changes: readonly MoveValue[]): Promise<void> {
  if (changes.length === 0) return;
  await lockProducts(ctx, listUnique(changes.map((change) => change.productId)));
  const moves = await loadAffectedMoves(ctx, changes);
  const changesByMove = new Map(changes.map((change) => [getMoveKey(change), change]));
  const replayedSales = new Map<string | null, ReturnableSale>();

  function computeValue(move: Move, before: StockBalance): Decimal | null {
    const change = changesByMove.get(getMoveKey(move));
    if (change) return change.value;
    const sale = replayedSales.get(move.sourceMoveId);
    if (sale) return computeReturnValue(sale, move.qty, ctx.company.baseCurrency);
    return isValuedAtAverage(move.kind)
      ? computeAverageValue(before, move.qty, ctx.company.baseCurrency)
      : toNullableDecimal(move.value);
  }

  function trackReturns({ id, kind, qty, sourceMoveId }: Move, value: Decimal | null): void {
    if (kind === "sale") replayedSales.set(id, { qty, value, returnedQty: 0 });
    const sale = replayedSales.get(sourceMoveId);
    if (sale) sale.returnedQty += qty;
  }

  const balances = new Map<string, StockBalance>();
  const updatedMoves = [];
  const removedIds = [];
  for (const [productId, history] of groupBy(moves, (move) => move.productId)) {
    const startsEmpty = changesByMove.has(getMoveKey(history[0]));
    let balance = startsEmpty ? EMPTY_BALANCE : getBalanceAfter(history[0]);

    for (const move of startsEmpty ? history : history.slice(1)) {
      const qty = changesByMove.get(getMoveKey(move))?.correctedQty ?? move.qty;
      const value = computeValue(move, balance);
      trackReturns(move, value);
      balance = applyMove(balance, qty, value);
      const replayed = { qty, onHandAfter: balance.onHand, ...serializeValuation(value, balance) };
      if (qty === 0) removedIds.push(move.id);
      else if (REPLAYED_COLUMNS.some((column) => replayed[column] !== move[column])) {
        updatedMoves.push({ id: move.id, ...replayed });
      }
    }
    balances.set(productId, balance);
  }

  if (removedIds.length > 0) {
    await ctx.db.deleteFrom("stockMoves").where("id", "=", anyOf(removedIds)).execute();
  }
  await updateRows(ctx, "stockMoves", updatedMoves);
  await saveBalances(ctx, balances);
}

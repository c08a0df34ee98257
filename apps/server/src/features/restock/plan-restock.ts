import { getRequired, groupBy, listUnique, sumIntegers } from "@iom/core/collections";
import type { ProductQuery } from "@iom/core/contract/products";
import type { LeadTime } from "@iom/core/contract/restock";
import { countDaysBetween } from "@iom/core/dates";
import { findExpectedArrival, type ExpectedArrival } from "@iom/core/rules/expected-arrival";
import { computePace, computeWaitingQty, type RestockFacts } from "@iom/core/rules/restock";
import {
  forecastStock,
  getOrderByDay,
  type Arrival,
  type StockForecast,
} from "@iom/core/rules/stock-forecast";
import type { Context } from "../../context";
import { mapInTimeSlices } from "../../time-slices";
import { isLowOnStock } from "../products/read-products";
import { buildProductCondition } from "../products/select-products";
import { sumReservedUnits } from "../stock/reservations";
import { loadLeadTimes } from "../suppliers/lead-times";
import {
  listIncomingLots,
  loadDemandHistories,
  loadUsualSupplierIds,
  type DemandHistory,
  type IncomingLot,
} from "./load-restock-facts";

const NO_HISTORY: DemandHistory = { soldQty: 0, stockedDays: 0, watcherCount: 0 };

interface DatedLot {
  lot: IncomingLot;
  arrival: ExpectedArrival | null;
}

export interface RestockPlan {
  productId: string;
  isLow: boolean;
  history: DemandHistory;
  facts: RestockFacts;
  lots: readonly DatedLot[];
  /** The usual supplier's. */
  leadTime: LeadTime | null;
  forecast: StockForecast | null;
  orderByDay: number | null;
}

export interface RestockScope extends Partial<ProductQuery> {
  productId?: string;
}

/** Goods that are overdue are expected today. */
function listArrivals(ctx: Context, lots: readonly DatedLot[]): Arrival[] {
  const arrivals = lots.flatMap(({ lot, arrival }) =>
    arrival ? { qty: lot.qty, day: Math.max(countDaysBetween(ctx.today, arrival.date), 0) } : [],
  );
  return arrivals.sort((a, b) => a.day - b.day);
}

/** One product, or else every active one, in six queries that read figures only. */
export async function planRestock(ctx: Context, scope: RestockScope): Promise<RestockPlan[]> {
  const { productId } = scope;
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "onHand", "threshold", "unitsPerCarton", "typedMonthlySales"])
    .select(isLowOnStock.as("isLow"))
    .where(await buildProductCondition(ctx, scope))
    .where((eb) => (productId ? eb("id", "=", productId) : eb("isArchived", "=", false)))
    .execute();
  const productIds = productId ? [productId] : undefined;
  const reservedUnits = await sumReservedUnits(ctx, productIds);
  const histories = await loadDemandHistories(ctx, productIds);
  const supplierIds = await loadUsualSupplierIds(ctx, productIds);
  const incomingLots = await listIncomingLots(ctx, productIds);
  const leadTimes = await loadLeadTimes(
    ctx,
    listUnique([...supplierIds.values(), ...incomingLots.map((lot) => lot.supplierId)]),
  );

  const datedLots = incomingLots.map((lot) => {
    const { leadDays } = getRequired(leadTimes, lot.supplierId);
    return { lot, arrival: findExpectedArrival(lot, leadDays) };
  });
  const lotsByProduct = groupBy(datedLots, ({ lot }) => lot.productId);

  return mapInTimeSlices(products, (product) => {
    const { id, onHand, threshold, unitsPerCarton, typedMonthlySales, isLow } = product;
    const history = histories.get(id) ?? NO_HISTORY;
    const lots = lotsByProduct.get(id) ?? [];
    const supplierId = supplierIds.get(id);
    const leadTime = supplierId ? getRequired(leadTimes, supplierId) : null;
    const facts = {
      available: onHand - (reservedUnits.get(id) ?? 0),
      incoming: sumIntegers(lots.map(({ lot }) => lot.qty)),
      waitingQty: computeWaitingQty(history.watcherCount, unitsPerCarton),
      threshold,
      unitsPerCarton,
      pace: computePace(history, typedMonthlySales),
    };
    const forecast = forecastStock(facts, listArrivals(ctx, lots));
    const orderByDay =
      forecast && leadTime?.leadDays ? getOrderByDay(forecast, leadTime.leadDays) : null;
    return { productId: id, isLow, history, facts, lots, leadTime, forecast, orderByDay };
  });
}

import { getRequired, groupBy, listUnique } from "@iom/core/collections";
import type { ProductIdentity, ProductQuery } from "@iom/core/contract/products";
import type { LeadTime } from "@iom/core/contract/restock";
import type { StockLevels } from "@iom/core/contract/stock";
import { countDaysBetween } from "@iom/core/dates";
import { findExpectedArrival, type ExpectedArrival } from "@iom/core/rules/expected-arrival";
import { computePace, computeWaitingQty, type RestockFacts } from "@iom/core/rules/restock";
import {
  forecastStock,
  getOrderByDay,
  type Arrival,
  type StockForecast,
} from "@iom/core/rules/stock-forecast";
import { sql } from "kysely";
import type { Context } from "../../context";
import { isLowOnStock } from "../products/read-products";
import { selectProducts } from "../products/select-products";
import { loadStockLevels } from "../stock/stock-levels";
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

/** Its parts stay apart, because merging them for every product would cost more than the queries. */
export interface RestockPlan {
  product: ProductIdentity & { isLow: boolean };
  levels: StockLevels;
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

/** One product, or else the active ones by family, in six queries. */
export async function planRestock(ctx: Context, scope: RestockScope): Promise<RestockPlan[]> {
  const { productId } = scope;
  const products = await selectProducts(ctx, scope)
    .select(["onHand", "threshold", "typedMonthlySales", isLowOnStock.as("isLow")])
    .where((eb) => (productId ? eb("id", "=", productId) : eb("isArchived", "=", false)))
    .orderBy(sql`normalize_search(family)`)
    .orderBy("searchText")
    .execute();
  const productIds = productId ? [productId] : undefined;
  const getLevels = await loadStockLevels(ctx, productIds);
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

  return products.map((product) => {
    const { id, threshold, unitsPerCarton, typedMonthlySales } = product;
    const levels = getLevels(product);
    const history = histories.get(id) ?? NO_HISTORY;
    const lots = lotsByProduct.get(id) ?? [];
    const supplierId = supplierIds.get(id);
    const leadTime = supplierId ? getRequired(leadTimes, supplierId) : null;
    const facts = {
      available: levels.available,
      incoming: levels.incoming,
      waitingQty: computeWaitingQty(history.watcherCount, unitsPerCarton),
      threshold,
      unitsPerCarton,
      pace: computePace(history, typedMonthlySales),
    };
    const forecast = forecastStock(facts, listArrivals(ctx, lots));
    const orderByDay =
      forecast && leadTime?.leadDays ? getOrderByDay(forecast, leadTime.leadDays) : null;
    return { product, levels, history, facts, lots, leadTime, forecast, orderByDay };
  });
}

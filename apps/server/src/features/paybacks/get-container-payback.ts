import { getRequired, groupBy, indexById, listUnique, sumIntegers } from "@iom/core/collections";
import type { CostSheetLine } from "@iom/core/contract/costs";
import type { ContainerPayback, PaybackProduct } from "@iom/core/contract/paybacks";
import { roundParts } from "@iom/core/money/allocate";
import { getMinorUnitDigits, toMoneyString, type Currency } from "@iom/core/money/currency";
import {
  sumDecimals,
  sumIfKnown,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalString,
} from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import { computeCollection } from "@iom/core/rules/payback";
import type { Context } from "../../context";
import { getContainerCostSheet } from "../costs/get-cost-sheet";
import { findOffers } from "../pricing/find-offers";
import { loadLotSales, type LotSales } from "./load-lot-sales";

type PaybackLot = CostSheetLine & LotSales;

/** Rounds the invoiced amounts together, so that they add up to the container's. */
function joinLots(
  lines: readonly CostSheetLine[],
  sales: readonly LotSales[],
  currency: Currency,
): PaybackLot[] {
  const salesByLot = indexById(sales);
  const lots = lines.map((line) => ({ ...line, ...getRequired(salesByLot, line.id) }));
  const amounts = new Map(lots.map((lot) => [lot, toDecimal(lot.invoiced)]));
  const roundedAmounts = roundParts(amounts, getMinorUnitDigits(currency));
  return [...roundedAmounts].map(([lot, amount]) => ({ ...lot, invoiced: amount.toString() }));
}

function countUnsoldUnits(lot: PaybackLot): number {
  return lot.qty - lot.soldQty - lot.writtenOffQty;
}

function computeUnsoldCost(lot: PaybackLot): Decimal | null {
  const unsoldQty = countUnsoldUnits(lot);
  if (unsoldQty === 0) return ZERO;
  const total = omitHidden(lot.total);
  return total ? toDecimal(total).times(unsoldQty).div(lot.qty) : null;
}

function toProduct(
  lots: readonly [PaybackLot, ...PaybackLot[]],
  price: DecimalString | null,
  currency: Currency,
): PaybackProduct {
  const [{ productId: id, sku, name }] = lots;
  const sumUnits = (count: (lot: PaybackLot) => number): number => sumIntegers(lots.map(count));
  const unsoldQty = sumUnits(countUnsoldUnits);
  const incomingQty = sumUnits((lot) => lot.qty - lot.receivedQty);
  const unsoldCost = sumIfKnown(lots.map(computeUnsoldCost));
  return {
    id,
    sku,
    name,
    soldQty: sumUnits((lot) => lot.soldQty),
    lostQty: sumUnits((lot) => lot.lostQty + lot.writtenOffQty),
    inStockQty: unsoldQty - incomingQty,
    incomingQty,
    invoiced: toMoneyString(sumDecimals(lots.map((lot) => lot.invoiced)), currency),
    unsoldCost: unsoldCost && toMoneyString(unsoldCost, currency),
    unsoldValue: price && toMoneyString(toDecimal(price).times(unsoldQty), currency),
  };
}

export async function getContainerPayback(ctx: Context, id: string): Promise<ContainerPayback> {
  const currency = ctx.company.baseCurrency;
  const { lines, total, isEstimated, sharesByType } = await getContainerCostSheet(ctx, id);
  const lotIds = lines.map((line) => line.id);
  const sales = await loadLotSales(ctx, lotIds);
  const productIds = listUnique(lines.map((line) => line.productId));
  const offers = indexById(await findOffers(ctx, { storeId: null, productIds }));

  const lotsByProduct = groupBy(joinLots(lines, sales.lots, currency), (lot) => lot.productId);
  const products = [...lotsByProduct]
    .map(([productId, lots]) => toProduct(lots, getRequired(offers, productId).price, currency))
    .sort((a, b) => toDecimal(b.unsoldCost ?? 0).cmp(a.unsoldCost ?? 0));
  const cost = omitHidden(total) ?? null;
  return {
    cost,
    isEstimated,
    // A transfer's fee says nothing of what shipping cost.
    hasBills: sharesByType.some(({ type }) => type !== "bank_fee"),
    invoiced: toMoneyString(sumDecimals(products.map((product) => product.invoiced)), currency),
    collection: computeCollection(cost, sales.collections, currency),
    products,
  };
}

import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { PRICE_BASES } from "../../table/products";
import { getCell, getFigure, type TableRecord } from "../../table/table";
import { classifyText, terms } from "../../text/terms";
import { DOZEN_UNITS } from "../../text/units";
import type { PricingColumns } from "./pricing-columns";

/** What may separate the printed price from the net price of one unit. */
export interface PriceAdjustment {
  /** The number of units that the price is for. */
  base: number;
  /** The share of the price that is left to pay. */
  netFactor: Decimal;
  /** False for a price base that only the arithmetic would suggest. */
  isPrinted: boolean;
}

const PRICE_BASE_NAMES: Record<string, RegExp> = {
  1000: terms`(?<![\d.,])1[.,\s]?000(?![\d.,]), THOUSAND, MILLE, ‰, /\s?[MK](?:PCS)?`,
  100: terms`(?<![\d.,])100(?![\d.,]), HUNDRED, /\s?C`,
  12: DOZEN_UNITS,
};

/** The likeliest first: "162,000 at 34.63" also multiplies out as 162 units. */
export function listAdjustments(record: TableRecord, columns: PricingColumns): PriceAdjustment[] {
  const printedBase = findPrintedBase(record, columns);
  const discounts = [toDecimal(1), ...listDiscountFactors(record, columns)];
  return [...new Set([printedBase, ...PRICE_BASES])].flatMap((base) =>
    discounts.map((netFactor) => ({
      base,
      netFactor,
      isPrinted: base === printedBase || base === 1,
    })),
  );
}

/** The base is in the price's heading, in its cell, or in a column between it and the amount. */
function findPrintedBase(record: TableRecord, { price, amount }: PricingColumns): number {
  if (!price || !amount) return 1;
  const texts = [...record.cells.keys()]
    .filter((column) => column.x >= price.x && column.x < amount.x && column.kind !== "quantity")
    .map((column) => getCell(record, column)?.folded);
  return Number(classifyText([price.heading, ...texts].join(" | "), PRICE_BASE_NAMES) ?? 1);
}

/** A discount is one or more percentages ("10+5"), or a sum off the line or off each unit. */
function listDiscountFactors(record: TableRecord, columns: PricingColumns): Decimal[] {
  const text = getCell(record, columns.discount)?.text.replace(/,/g, ".");
  if (!text) return [];
  const percentages = text.match(/\d{1,3}(?:\.\d{1,4})?/g)?.slice(0, 3) ?? [];
  const percentageFactor = percentages.reduce(
    (factor, percentage) => factor.times(toDecimal(100).minus(percentage)).div(100),
    toDecimal(1),
  );

  const [quantity = 0, price = 0, rebate = 0] = [
    columns.quantity,
    columns.price,
    columns.discount,
  ].map((column) => getFigure(record, column)?.value);
  const rebateFactors = [toDecimal(price).times(quantity), toDecimal(price)]
    .filter((gross) => gross.gt(rebate))
    .map((gross) => gross.minus(rebate).div(gross));
  return [percentageFactor, ...rebateFactors];
}

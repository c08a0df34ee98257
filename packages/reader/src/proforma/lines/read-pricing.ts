import {
  roundDecimal,
  toDecimal,
  UNIT_PRICE_SCALE,
  type Decimal,
  type DecimalString,
} from "@iom/core/money/decimal";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import type { Figure } from "../../table/figures";
import { findProduct, PRICE_BASES } from "../../table/products";
import { getCell, getFigure, type TableRecord } from "../../table/read-tables";
import { FREE_OF_CHARGE } from "../../table/row-vocabulary";
import { countDecimals } from "../../text/numbers";
import type { PricingColumns } from "./pricing-columns";
import { repairPricing } from "./repair-pricing";

export interface Pricing {
  quantity: Reading<DecimalString> | undefined;
  /** For one unit of `quantity`, after the line's discount. */
  unitPrice: Reading<DecimalString> | undefined;
  amount: Reading<DecimalString> | undefined;
}

export function readPricing(record: TableRecord, columns: PricingColumns): Pricing {
  const quantity = getFigure(record, columns.quantity);
  const price = getFigure(record, columns.price);
  const amount = getFigure(record, columns.amount);

  if (quantity && isFreeOfCharge(record, price, amount)) {
    const zero = createReading("0", (amount ?? quantity).span);
    return {
      quantity: createReading(quantity.value, quantity.span),
      unitPrice: zero,
      amount: zero,
    };
  }
  const verified =
    quantity &&
    price &&
    amount &&
    verifyPricing(quantity, price, amount, listFactors(record, columns));
  if (verified) return verified;

  // A table without prices or without amounts has nothing to check against.
  const isCheckable = Boolean(columns.price && columns.amount);
  const readFigure = (figure: Figure | undefined): Reading<DecimalString> | undefined =>
    figure && doubtIf(isCheckable, createReading(figure.value, figure.span));
  return (
    repairPricing(record, columns) ?? {
      quantity: readFigure(quantity),
      unitPrice: readFigure(price),
      amount: readFigure(amount),
    }
  );
}

function isFreeOfCharge(record: TableRecord, price?: Figure, amount?: Figure): boolean {
  // A lone recognised "0" may be all that is left of a smudged amount.
  const isRemnant = amount?.span.origin === "ocr" && amount.span.text === "0" && !price;
  if (amount && !isRemnant) return Number(amount.value) === 0;
  return Number(price?.value) === 0 || (!price && FREE_OF_CHARGE.test(record.anchorRow.folded));
}

/** What the printed price may have to be multiplied by: its base and the line's discounts. */
function listFactors(record: TableRecord, columns: PricingColumns): Decimal[] {
  const discountText = getCell(record, columns.discount)?.text.replace(/,/g, ".") ?? "";
  // "10+5" is two discounts in turn.
  const percentages = discountText.match(/\d{1,3}(?:\.\d{1,4})?/g)?.slice(0, 3) ?? [];
  const discountFactor = percentages.reduce(
    (factor, percentage) => factor.times(toDecimal(100).minus(percentage)).div(100),
    toDecimal(1),
  );
  return [toDecimal(1), discountFactor, ...listRebateFactors(record, columns)].flatMap((factor) =>
    PRICE_BASES.map((base) => factor.div(base)),
  );
}

/** The discount may also be a sum of money, off the line or off each unit. */
function listRebateFactors(record: TableRecord, columns: PricingColumns): Decimal[] {
  const [quantity, price, rebate] = [columns.quantity, columns.price, columns.discount].map(
    (column) => getFigure(record, column)?.value,
  );
  if (!quantity || !price || !rebate) return [];
  return [toDecimal(price).times(quantity), toDecimal(price)]
    .filter((gross) => gross.gt(rebate))
    .map((gross) => gross.minus(rebate).div(gross));
}

function verifyPricing(
  quantity: Figure,
  price: Figure,
  amount: Figure,
  factors: Decimal[],
): Pricing | undefined {
  for (const factor of factors) {
    const product = findProduct(quantity, price, amount, factor.toNumber());
    if (!product) continue;
    const unitPrice = factor.eq(1) ? product.second : factor.times(product.second).toString();
    return {
      quantity: confirmReading(createReading(product.first, quantity.span)),
      unitPrice: confirmReading(createReading(limitScale(unitPrice), price.span)),
      amount: confirmReading(createReading(product.result, amount.span)),
    };
  }
  return undefined;
}

/** Keeps the printed form unless it has more decimals than a unit price can hold. */
function limitScale(price: DecimalString): DecimalString {
  return countDecimals(price) > UNIT_PRICE_SCALE
    ? roundDecimal(price, UNIT_PRICE_SCALE).toString()
    : price;
}

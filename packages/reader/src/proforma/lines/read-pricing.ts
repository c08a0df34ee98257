import { roundDecimal, UNIT_PRICE_SCALE, type DecimalString } from "@iom/core/money/decimal";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import type { Figure } from "../../table/figures";
import { findProduct } from "../../table/products";
import { getFigure, type TableRecord } from "../../table/table";
import { FREE_OF_CHARGE } from "../../table/row-vocabulary";
import { countDecimals } from "../../text/numbers";
import { listAdjustments, type PriceAdjustment } from "./price-adjustments";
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
    verifyPricing(quantity, price, amount, listAdjustments(record, columns));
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

function verifyPricing(
  quantity: Figure,
  price: Figure,
  amount: Figure,
  adjustments: PriceAdjustment[],
): Pricing | undefined {
  for (const { base, netFactor, isPrinted } of adjustments) {
    const product = findProduct(quantity, price, amount, netFactor.toNumber() / base);
    if (!product) continue;
    const unitPrice = netFactor.eq(base)
      ? product.second
      : netFactor.times(product.second).div(base).toString();
    return {
      quantity: confirmReading(createReading(product.first, quantity.span)),
      unitPrice: { ...createReading(limitScale(unitPrice), price.span), isDoubtful: !isPrinted },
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

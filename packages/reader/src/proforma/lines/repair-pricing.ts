import { roundDecimal, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { createReading, type Reading } from "../../evidence";
import { getCell, getFigure, type TableRecord } from "../../table/table";
import { keepDigits } from "../../text/fold-text";
import { isWithinOneEdit } from "../../text/similarity";
import type { PricingColumns } from "./pricing-columns";

type Field = "quantity" | "price" | "amount";
type Values = Partial<Record<Field, DecimalString>>;
type RepairedPricing = Record<
  "quantity" | "unitPrice" | "amount",
  Reading<DecimalString> | undefined
>;

/** An exact quotient is stronger evidence than a product, which always exists. */
const REPAIR_ORDER: Field[] = ["quantity", "price", "amount"];
const AMOUNT_SCALE = 2;
const PRICE_SCALES = [2, 3, 4];

/**
 * Recomputes the one figure of a recognised line that was misread or missed. The result must be
 * one character away from what was read, and stays doubtful. Digital text is never changed: a
 * line that does not multiply out there is the supplier's mistake.
 */
export function repairPricing(
  record: TableRecord,
  columns: PricingColumns,
): RepairedPricing | undefined {
  const [firstSpan] = record.anchorRow.spans;
  if (firstSpan?.origin !== "ocr" || REPAIR_ORDER.some((field) => !columns[field]))
    return undefined;

  const printed: Values = {};
  for (const field of REPAIR_ORDER) printed[field] = getFigure(record, columns[field])?.value;

  for (const repairedField of REPAIR_ORDER) {
    const value = computeField(repairedField, printed);
    const readDigits = keepDigits(getCell(record, columns[repairedField])?.text ?? "");
    if (value === undefined) continue;
    if (printed[repairedField] && !resemblesDigits(value, readDigits)) continue;

    const readField = (field: Field): Reading<DecimalString> => ({
      ...createReading(
        field === repairedField ? value : (printed[field] ?? value),
        getCell(record, columns[field]) ?? firstSpan,
      ),
      isDoubtful: field === repairedField,
    });
    return {
      quantity: readField("quantity"),
      unitPrice: readField("price"),
      amount: readField("amount"),
    };
  }
  return undefined;
}

function computeField(
  field: Field,
  { quantity, price, amount }: Values,
): DecimalString | undefined {
  if (field === "quantity") return divideExactly(amount, price, [0]);
  if (field === "price") return divideExactly(amount, quantity, PRICE_SCALES);
  return quantity && price && toDecimal(quantity).times(price).toFixed(AMOUNT_SCALE);
}

/** The quotient at the first of `scales` that multiplies back to `amount`. */
function divideExactly(
  amount: DecimalString | undefined,
  divisor: DecimalString | undefined,
  scales: number[],
): DecimalString | undefined {
  if (!amount || !divisor || toDecimal(divisor).times(amount).eq(0)) return undefined;
  return scales
    .map((scale) => toDecimal(amount).div(divisor).toFixed(scale))
    .find((quotient) => roundDecimal(toDecimal(quotient).times(divisor), AMOUNT_SCALE).eq(amount));
}

/** A whole quantity may be printed with zero decimals: "984,00". */
function resemblesDigits(value: DecimalString, readDigits: string): boolean {
  const paddings = value.includes(".") ? [""] : ["", "00", "000"];
  return paddings.some((padding) => isWithinOneEdit(keepDigits(value) + padding, readDigits));
}

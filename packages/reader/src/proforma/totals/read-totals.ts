import { sumDecimals, toDecimal, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout, type Row } from "../../layout/build-layout";
import { findBest } from "../../statistics";
import { findFigures } from "../../table/figures";
import { preferLatinScript } from "../../text/fold-text";
import type { LineReading } from "../lines/read-lines";
import {
  explainTotal,
  listSignedAmounts,
  MAX_CHARGE_COUNT,
  type Explanation,
  type SignedAmount,
} from "./explain-total";
import { findLabelledAmounts, isTotal, type LabelledAmount } from "./find-amounts";

export interface ChargeReading {
  label: Reading<string>;
  amount: Reading<DecimalString>;
}

export interface Totals {
  total: Reading<DecimalString> | undefined;
  charges: ChargeReading[];
  /** Set when the lines and the charges do not account for the printed total. */
  mayLackLines: boolean;
}

const MAX_TOTAL_COUNT = 10;
const MAX_UNKNOWN_CHARGE_SHARE = "0.1";

/** Finds the total and the charges as the amounts that add up with the goods. */
export function readTotals(layout: Layout, lines: LineReading[]): Totals {
  const lineRowIndexes = new Set(lines.flatMap((line) => line.rows.map((row) => row.index)));
  const otherRows = layout.rows.filter((row) => !lineRowIndexes.has(row.index));
  // Under a table without prices, a bare figure is a weight or a count.
  const isPriced = lines.length === 0 || lines.some((line) => line.amount ?? line.unitPrice);
  const amounts = findLabelledAmounts(layout, otherRows).filter(
    ({ figure }) => Number(figure.value) > 0 && (isPriced || figure.currencyMark),
  );

  const firstRowIndex = lines[0]?.rows[0]?.index ?? 0;
  const charges = amounts.filter(
    (amount) => amount.rowIndex > firstRowIndex && mayBeCharge(amount),
  );
  const namedCharges = charges.filter((charge) => charge.kind !== undefined);
  const printedTotal = findBest(amounts.filter(isTotal), scoreTotal);

  const explanation = findExplanation(amounts, charges, lines);
  if (explanation && !isSuperseded(explanation.total, printedTotal)) {
    const isFollowedByCharge = namedCharges.some(
      ({ rowIndex }) => rowIndex === explanation.total.rowIndex + 1,
    );
    return {
      total: { ...readTotal(explanation.total), isDoubtful: isFollowedByCharge },
      charges: explanation.charges.map((charge) => readCharge(charge, confirmReading)),
      mayLackLines: mayIncludeGoods(explanation.charges, sumLines(lines)),
    };
  }

  const bareTotal = printedTotal ? undefined : findBareTotal(layout, otherRows, sumLines(lines));
  if (bareTotal) return { total: bareTotal, charges: [], mayLackLines: false };
  return {
    total: printedTotal && doubtIf(true, readTotal(printedTotal)),
    charges: namedCharges
      .filter(({ rowIndex }) => rowIndex <= (printedTotal?.rowIndex ?? Infinity))
      .slice(0, MAX_CHARGE_COUNT)
      .flatMap((charge) => listSignedAmounts(charge).slice(0, 1))
      .map((charge) => readCharge(charge, (amount) => doubtIf(true, amount))),
    mayLackLines: printedTotal !== undefined,
  };
}

/** A line that was not read as goods still adds up, as a large charge of no known kind. */
function mayIncludeGoods(charges: SignedAmount[], goodsValue: Decimal): boolean {
  const unknownCharges = charges.filter(({ kind }) => kind === undefined);
  const unknownValue = sumDecimals(unknownCharges.map(({ value }) => value));
  return unknownValue.gt(goodsValue.times(MAX_UNKNOWN_CHARGE_SHARE));
}

/** The total that takes in the most charges. Adding up makes a total of an unknown label. */
function findExplanation(
  amounts: LabelledAmount[],
  charges: LabelledAmount[],
  lines: LineReading[],
): Explanation | undefined {
  const goodsValue = sumLines(lines);
  // A total of unrounded lines differs from the sum of the printed ones by a few cents.
  const tolerance = toDecimal("0.01").times(Math.ceil(Math.sqrt(lines.length) / 2));
  const explanations = amounts
    .filter(({ kind, figure }) => kind !== "payment" && goodsValue.times("0.6").lt(figure.value))
    .slice(-MAX_TOTAL_COUNT)
    .flatMap((total) => explainTotal(total, charges, goodsValue, tolerance) ?? [])
    .filter(
      (each) => isTotal(each.total) || each.charges.some(({ kind, value }) => kind ?? value.gt(0)),
    );
  return findBest(explanations, (each) => 10 * each.charges.length + scoreTotal(each.total));
}

function sumLines(lines: LineReading[]): Decimal {
  return sumDecimals(lines.map(computeLineValue));
}

/** A total without a label, or with one in an unknown language, is known by its value. */
function findBareTotal(
  layout: Layout,
  rows: Row[],
  goodsValue: Decimal,
): Reading<DecimalString> | undefined {
  const figures = listSpans(rows).flatMap((span) => findFigures(span, layout.numberStyle));
  const figure = figures.find(({ value }) => goodsValue.gt(0) && goodsValue.eq(value));
  if (!figure) return undefined;
  const mayBeSubtotal = figures
    .slice(figures.indexOf(figure))
    .some(
      ({ value, isStandalone }) =>
        isStandalone && goodsValue.lt(value) && goodsValue.times(2).gt(value),
    );
  return { ...createReading(figure.value, figure.span), isDoubtful: mayBeSubtotal };
}

function computeLineValue({ amount, quantity, unitPrice }: LineReading): Decimal {
  return amount
    ? toDecimal(amount.value)
    : toDecimal(quantity?.value ?? 0).times(unitPrice?.value ?? 0);
}

function mayBeCharge(amount: LabelledAmount): boolean {
  return !isTotal(amount) && amount.kind !== "payment" && amount.kind !== "measure";
}

/** Ranks totals by their label and appearance alone. */
function scoreTotal({ kind, figure, rowIndex }: LabelledAmount): number {
  const labelScore = 2 * Number(kind === "grandTotal") - 2 * Number(kind === "subtotal");
  const moneyScore = Number(Boolean(figure.currencyMark)) + Number(/\.\d\d$/.test(figure.value));
  return (
    labelScore + moneyScore / 2 + Math.round(Math.log10(Number(figure.value))) / 4 + rowIndex / 1e5
  );
}

/** A subtotal that adds up is not the total if a likelier one of a similar size follows it. */
function isSuperseded(total: LabelledAmount, printedTotal: LabelledAmount | undefined): boolean {
  if (!printedTotal || total.kind === "grandTotal") return false;
  const isLater = printedTotal.rowIndex >= total.rowIndex && printedTotal.label !== total.label;
  const ratio = Number(printedTotal.figure.value) / Number(total.figure.value);
  const marks = [total, printedTotal].map(({ figure }) => figure.currencyMark);
  const isConversion = marks.every(Boolean) && marks[0] !== marks[1];
  return isLater && !isConversion && ratio !== 1 && ratio > 0.75 && ratio < 2;
}

function readTotal({ figure }: LabelledAmount): Reading<DecimalString> {
  return createReading(figure.value, figure.span);
}

function readCharge(
  { label, figure, value }: SignedAmount,
  assess: (amount: Reading<DecimalString>) => Reading<DecimalString>,
): ChargeReading {
  const name = preferLatinScript(label.text).replace(/^(?:add|plus|less) ?: ?/i, "");
  const sign = value.lt(0) ? "-" : "";
  return {
    label: confirmReading(createReading(name, label)),
    amount: assess(createReading(sign + figure.value, figure.span)),
  };
}

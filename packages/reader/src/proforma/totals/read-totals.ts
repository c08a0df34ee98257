import { sumDecimals, toDecimal, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout, type Row } from "../../layout/build-layout";
import { findBest } from "../../statistics";
import { findFigures } from "../../table/figures";
import { preferLatinScript } from "../../text/fold-text";
import type { LineReading } from "../lines/read-lines";
import { findLabelledAmounts, isTotal, type LabelledAmount } from "./find-amounts";

export interface ChargeReading {
  label: Reading<string>;
  amount: Reading<DecimalString>;
}

export interface Totals {
  total: Reading<DecimalString> | undefined;
  charges: ChargeReading[];
  /** Whether the lines and charges add up to the printed total. */
  isBalanced: boolean;
}

/** A total, and the signed amounts that lead from the goods to it. */
interface Explanation {
  total: LabelledAmount;
  charges: SignedAmount[];
}

interface SignedAmount extends LabelledAmount {
  value: Decimal;
}

/** The search tries every subset of the charges, so their number is bounded. */
const MAX_CHARGE_COUNT = 8;
const MAX_TOTAL_COUNT = 24;

/** Finds the total and the charges as the amounts that add up with the goods. */
export function readTotals(layout: Layout, lines: LineReading[]): Totals {
  const lineRowIndexes = new Set(lines.flatMap((line) => line.rows.map((row) => row.index)));
  const otherRows = layout.rows.filter((row) => !lineRowIndexes.has(row.index));
  const amounts = findLabelledAmounts(layout, otherRows).filter(
    ({ figure }) => Number(figure.value) > 0,
  );

  const firstRowIndex = lines[0]?.rows[0]?.index ?? 0;
  // Under a table without prices, a bare total is a weight or a count.
  const isPriced = lines.length === 0 || lines.some((line) => line.amount ?? line.unitPrice);
  const totals = amounts
    .filter((amount) => isTotal(amount) && (isPriced || amount.figure.currencyMark))
    .slice(-MAX_TOTAL_COUNT);
  const charges = amounts.filter(
    (amount) => amount.rowIndex > firstRowIndex && mayBeCharge(amount),
  );
  const goodsValue = sumDecimals(lines.map(computeLineValue));
  // A total of unrounded lines differs from the sum of the printed ones by a few cents.
  const tolerance = toDecimal("0.01").times(Math.ceil(Math.sqrt(lines.length) / 2));

  const printedTotal = findBest(totals, scoreTotal);
  const explanations = totals.flatMap(
    (total) => explainTotal(total, charges, goodsValue, tolerance) ?? [],
  );
  const explanation = findBest(
    explanations,
    (each) => 10 * each.charges.length + scoreTotal(each.total),
  );
  if (explanation && !isSuperseded(explanation.total, printedTotal)) {
    return {
      total: confirmReading(readTotal(explanation.total)),
      charges: explanation.charges.map((charge) => readCharge(charge, confirmReading)),
      isBalanced: true,
    };
  }

  const bareTotal = printedTotal ? undefined : findBareTotal(layout, otherRows, goodsValue);
  if (bareTotal) return { total: bareTotal, charges: [], isBalanced: true };

  const namedCharges = charges
    .filter((charge) => charge.kind && charge.rowIndex <= (printedTotal?.rowIndex ?? Infinity))
    .slice(0, MAX_CHARGE_COUNT)
    .flatMap((charge) => listSignedAmounts(charge).slice(0, 1));
  return {
    total: printedTotal && doubtIf(true, readTotal(printedTotal)),
    charges: namedCharges.map((charge) => readCharge(charge, (amount) => doubtIf(true, amount))),
    isBalanced: false,
  };
}

/** A total without a label, or with one in an unknown language, is known by its value. */
function findBareTotal(
  layout: Layout,
  rows: Row[],
  goodsValue: Decimal,
): Reading<DecimalString> | undefined {
  const figure = listSpans(rows)
    .flatMap((span) => findFigures(span, layout.numberStyle))
    .find(({ value }) => goodsValue.gt(0) && goodsValue.eq(value));
  return figure && confirmReading(createReading(figure.value, figure.span));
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

/** A subtotal that adds up is not the total if a different and likelier total follows it. */
function isSuperseded(total: LabelledAmount, printedTotal: LabelledAmount | undefined): boolean {
  if (!printedTotal || printedTotal.rowIndex <= total.rowIndex || total.kind === "grandTotal")
    return false;
  const ratio = Number(printedTotal.figure.value) / Number(total.figure.value);
  const marks = [total, printedTotal].map(({ figure }) => figure.currencyMark);
  const isConversion = marks.every(Boolean) && marks[0] !== marks[1];
  return !isConversion && ratio !== 1 && ratio > 0.75 && ratio < 2;
}

function explainTotal(
  total: LabelledAmount,
  allCharges: LabelledAmount[],
  goodsValue: Decimal,
  tolerance: Decimal,
): Explanation | undefined {
  const earlierCharges = allCharges.filter((charge) => charge.rowIndex <= total.rowIndex);
  const namedCharges = earlierCharges.filter((charge) => charge.kind);
  const candidates = earlierCharges.length > MAX_CHARGE_COUNT ? namedCharges : earlierCharges;
  const difference = toDecimal(total.figure.value).minus(goodsValue);
  const charges = findSubset(candidates.slice(-MAX_CHARGE_COUNT), difference, tolerance);
  return charges && { total, charges };
}

function findSubset(
  candidates: LabelledAmount[],
  target: Decimal,
  tolerance: Decimal,
): SignedAmount[] | undefined {
  const [first, ...rest] = candidates;
  if (target.abs().lte(tolerance)) return [];
  if (!first) return undefined;
  for (const charge of listSignedAmounts(first)) {
    const subset = findSubset(rest, target.minus(charge.value), tolerance);
    if (subset) return [charge, ...subset];
  }
  return findSubset(rest, target, tolerance);
}

/** The signs that an amount can have, the likelier first: a deduction is often printed unsigned. */
function listSignedAmounts(amount: LabelledAmount): SignedAmount[] {
  const addition = { ...amount, value: toDecimal(amount.figure.value) };
  const deduction = { ...amount, value: addition.value.neg() };
  if (amount.kind === "discount") return [deduction];
  return amount.figure.isNegative ? [deduction, addition] : [addition, deduction];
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

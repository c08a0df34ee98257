import { computeShare, findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import type { ColumnKind } from "../../table/headings";
import { findProduct, listPriceFactors } from "../../table/products";
import { getFigure, listNumericColumns, type Table, type TableRecord } from "../../table/table";

export interface PricingColumns {
  quantity: Column | undefined;
  price: Column | undefined;
  amount: Column | undefined;
  discount: Column | undefined;
}

type KindScores = Partial<Record<ColumnKind, number>>;

/** How well a heading suits each role. Any other known heading counts against it. */
const QUANTITY_SCORES: KindScores = { quantity: 1, cartons: 0.5, weight: 0, unit: 0, amount: 0 };
const PRICE_SCORES: KindScores = { price: 1, unit: 0.3, amount: 0 };
const AMOUNT_SCORES: KindScores = { amount: 1, price: 0.5 };

const SAMPLE_SIZE = 10;
const ARITHMETIC_WEIGHT = 4;

/** Picks the columns for which quantity × price = amount, using the headings to break ties. */
export function findPricingColumns(table: Table): PricingColumns {
  const columns = listNumericColumns(table);
  const findByKind = (kind: ColumnKind): Column[] =>
    columns.filter((column) => column.kind === kind);
  const named: PricingColumns = {
    quantity: findByKind("quantity").at(-1) ?? findByKind("cartons")[0],
    price: findByKind("price")[0],
    amount: findByKind("amount").at(-1),
    // "Desc." over figures is short for desconto or descuento.
    discount:
      table.columns.find((column) => column.kind === "discount") ?? findByKind("description")[0],
  };

  const records = sampleRecords(table.records);
  // Carton counts of 1 multiply out by chance; columns that are named and mostly right are kept.
  const isNamedRight = computeShare(records, (record) => multipliesOut(record, named)) >= 0.5;
  if (isNamedRight && findByKind("quantity").length === 1) return named;

  const candidates = listCombinations(columns, named.discount).filter((candidate) =>
    records.some((record) => multipliesOut(record, candidate)),
  );
  const scoreCandidate = (candidate: PricingColumns): number =>
    ARITHMETIC_WEIGHT * computeShare(records, (record) => multipliesOut(record, candidate)) +
    scoreHeadings(candidate) +
    scoreAppearance(records, candidate);
  return findBest([...candidates, named], scoreCandidate) ?? named;
}

export function sampleRecords(records: TableRecord[]): TableRecord[] {
  const step = Math.ceil(records.length / SAMPLE_SIZE);
  return records.filter((_, index) => index % step === 0);
}

function listCombinations(columns: Column[], discount: Column | undefined): PricingColumns[] {
  const amounts = columns.filter((column) => scoreKind(column, AMOUNT_SCORES) >= 0);
  return amounts.flatMap((amount) =>
    columns.flatMap((quantity) =>
      columns
        .filter((price) => new Set([quantity, price, amount]).size === 3)
        .map((price) => ({ quantity, price, amount, discount })),
    ),
  );
}

function multipliesOut(record: TableRecord, columns: PricingColumns): boolean {
  const quantity = getFigure(record, columns.quantity);
  const price = getFigure(record, columns.price);
  const amount = getFigure(record, columns.amount);
  const discount = getFigure(record, columns.discount);
  const factors = listPriceFactors(discount ? [discount] : []);
  return factors.some((factor) => findProduct(quantity, price, amount, factor));
}

function scoreHeadings({ quantity, price, amount }: PricingColumns): number {
  return (
    scoreKind(quantity, QUANTITY_SCORES) +
    scoreKind(price, PRICE_SCORES) +
    scoreKind(amount, AMOUNT_SCORES)
  );
}

function scoreKind(column: Column | undefined, scores: KindScores): number {
  return column?.kind === undefined ? 0 : (scores[column.kind] ?? -1);
}

/** Money has a currency or a fraction, and quantities seldom do. */
function scoreAppearance(
  records: TableRecord[],
  { quantity, price, amount }: PricingColumns,
): number {
  const computeMoneyShare = (column: Column | undefined): number =>
    computeShare(records, (record) => {
      const figure = getFigure(record, column);
      return Boolean(figure && (figure.currencyMark ?? !Number.isInteger(Number(figure.value))));
    });
  return (computeMoneyShare(price) + computeMoneyShare(amount) - computeMoneyShare(quantity)) / 2;
}

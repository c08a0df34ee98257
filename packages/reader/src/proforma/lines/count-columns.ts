import { computeShare, findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import { HEADINGS, type ColumnKind } from "../../table/headings";
import { findProduct } from "../../table/products";
import {
  getCell,
  getFigure,
  getNumber,
  listNumericColumns,
  type Table,
  type TableRecord,
} from "../../table/table";
import { CARTON_UNITS } from "../../text/units";
import { DIMENSIONS } from "./dimensions";
import { sampleRecords, type PricingColumns } from "./pricing-columns";

export interface CountColumns {
  /** Units per carton. */
  pack: Column | undefined;
  cartons: Column | undefined;
  /** Set when neither a heading nor a product of two columns says which count a column holds. */
  isCountGuessed?: boolean;
}

const COUNT_KINDS: (ColumnKind | undefined)[] = [
  undefined,
  "pack",
  "cartons",
  "quantity",
  "packing",
  "unit",
  "amount",
];
const MULTIPLE_OF_USUAL_PACKS = 36_000;
/** Fewer quantities could all be multiples of a column by chance. */
const MIN_DIVISOR_RECORD_COUNT = 3;

/** `columns` are the numeric columns other than the price and the amount. */
export function findCountColumns(
  table: Table,
  columns: Column[],
  pricing: PricingColumns,
): CountColumns {
  const records = sampleRecords(table.records);
  const counts =
    findCountsByArithmetic(records, columns, pricing.quantity) ??
    findCountsByHeading(table, pricing);
  if (counts.pack || counts.cartons) return counts;
  const divisor = findDivisorColumn(records, columns, pricing.quantity);
  return divisor ? guessCountRole(records, divisor, pricing.quantity) : counts;
}

/** Finds pack × cartons = units, where either the cartons or the units are the priced quantity. */
function findCountsByArithmetic(
  records: TableRecord[],
  numericColumns: Column[],
  quantity: Column | undefined,
): CountColumns | undefined {
  const columns = numericColumns.filter(
    (column) => COUNT_KINDS.includes(column.kind) || column === quantity,
  );
  const multipliesOut = (pack: Column, cartons: Column, units: Column): boolean =>
    new Set([pack, cartons, units]).size === 3 &&
    (units === quantity || cartons === quantity) &&
    computeShare(records, (record) =>
      Boolean(
        findProduct(getFigure(record, pack), getFigure(record, cartons), getFigure(record, units)),
      ),
    ) >= 0.5;

  const candidates = numericColumns.flatMap((pack) =>
    // Beside a column that is named as the pack, the cartons may have any heading.
    (pack.kind === "pack" ? numericColumns : columns)
      .filter((cartons) => columns.some((units) => multipliesOut(pack, cartons, units)))
      .map((cartons) => ({ pack, cartons })),
  );
  const best = findBest(candidates, (candidate) => {
    const packSizes = records.map((record) => getNumber(record, candidate.pack));
    return countNamedRoles(records, candidate) + computeRoundShare(packSizes) / 2;
  });
  if (!best) return undefined;
  // The product holds in either order, so arithmetic does not tell the two columns apart.
  const swapped = { pack: best.cartons, cartons: best.pack };
  return {
    ...best,
    isCountGuessed: countNamedRoles(records, best) <= countNamedRoles(records, swapped),
  };
}

function countNamedRoles(records: TableRecord[], { pack, cartons }: CountColumns): number {
  const hasCartonUnit = records.some((record) =>
    CARTON_UNITS.test(getFigure(record, cartons)?.unit ?? ""),
  );
  return Number(pack?.kind === "pack") + Number(cartons?.kind === "cartons" || hasCartonUnit);
}

/** Pack sizes are round numbers far more often than carton counts are. */
function computeRoundShare(values: number[]): number {
  return computeShare(values, (value) => MULTIPLE_OF_USUAL_PACKS % value === 0);
}

function findCountsByHeading(table: Table, { quantity }: PricingColumns): CountColumns {
  const { records } = table;
  const numericColumns = listNumericColumns(table);
  const pack = [
    ...table.columns.filter((column) => column.kind === "pack"),
    ...numericColumns.filter((column) => column.kind === "packing"),
  ].find((column) => column !== quantity && !holdsSizes(records, column));
  const cartons = numericColumns.find((column) => column.kind === "cartons");
  if (pack || !cartons || cartons === quantity) return { pack, cartons };

  // "Case qty" heads either the number of cases or their content.
  return HEADINGS.quantity.test(cartons.heading)
    ? guessCountRole(records, cartons, quantity)
    : { pack, cartons };
}

/** The only column under a vague heading whose whole numbers divide every quantity. */
function findDivisorColumn(
  records: TableRecord[],
  columns: Column[],
  quantity: Column | undefined,
): Column | undefined {
  const dividesQuantities = (column: Column): boolean =>
    records.every((record) => {
      const [count, unitCount] = [getNumber(record, column), getNumber(record, quantity)];
      return Number.isInteger(count) && count > 1 && count < unitCount && unitCount % count === 0;
    });
  // A constant is the number of units that the prices are for.
  const isConstant = (column: Column): boolean =>
    new Set(records.map((record) => getNumber(record, column))).size === 1;
  const divisors = columns.filter(
    (column) =>
      (column.kind === undefined || column.kind === quantity?.kind) &&
      dividesQuantities(column) &&
      !isConstant(column),
  );
  return divisors.length === 1 && records.length >= MIN_DIVISOR_RECORD_COUNT
    ? divisors[0]
    : undefined;
}

/** Of a count and the quantity divided by it, takes the rounder for the pack size. */
function guessCountRole(
  records: TableRecord[],
  column: Column,
  quantity: Column | undefined,
): CountColumns {
  const counts = records.map((record) => getNumber(record, column));
  const quotients = records.map(
    (record) => getNumber(record, quantity) / getNumber(record, column),
  );
  return computeRoundShare(counts) > computeRoundShare(quotients)
    ? { pack: column, cartons: undefined, isCountGuessed: true }
    : { pack: undefined, cartons: column, isCountGuessed: true };
}

export function holdsSizes(records: TableRecord[], column: Column): boolean {
  return (
    computeShare(records, (record) => DIMENSIONS.test(getCell(record, column)?.folded ?? "")) >= 0.4
  );
}

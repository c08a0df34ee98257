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
import { DIMENSIONS } from "./dimensions";
import { sampleRecords, type PricingColumns } from "./pricing-columns";

export interface CountColumns {
  /** Units per carton. */
  pack: Column | undefined;
  cartons: Column | undefined;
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

/** `columns` are the numeric columns other than the price and the amount. */
export function findCountColumns(
  table: Table,
  columns: Column[],
  pricing: PricingColumns,
): CountColumns {
  return (
    findCountsByArithmetic(sampleRecords(table.records), columns, pricing.quantity) ??
    findCountsByHeading(table, pricing)
  );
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
    columns
      .filter((cartons) => columns.some((units) => multipliesOut(pack, cartons, units)))
      .map((cartons) => ({ pack, cartons })),
  );
  return findBest(candidates, ({ pack, cartons }) => {
    const headingScore = Number(pack.kind === "pack") + Number(cartons.kind === "cartons");
    return headingScore + computeRoundShare(records.map((record) => getNumber(record, pack))) / 2;
  });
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
  const values = records.map((record) => getNumber(record, cartons));
  const quotients = records.map(
    (record) => getNumber(record, quantity) / getNumber(record, cartons),
  );
  const isPack =
    HEADINGS.quantity.test(cartons.heading) &&
    computeRoundShare(values) > computeRoundShare(quotients);
  return isPack ? { pack: cartons, cartons: undefined } : { pack, cartons };
}

export function holdsSizes(records: TableRecord[], column: Column): boolean {
  return (
    computeShare(records, (record) => DIMENSIONS.test(getCell(record, column)?.folded ?? "")) >= 0.4
  );
}

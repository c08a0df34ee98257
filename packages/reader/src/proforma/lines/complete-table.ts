import { toDecimal } from "@iom/core/money/decimal";
import { computeShare } from "../../statistics";
import type { Column } from "../../table/columns";
import type { Figure } from "../../table/figures";
import { findProduct } from "../../table/products";
import { findColumn, getFigure, type Table, type TableRecord } from "../../table/table";

/** How many records away the one printed price of a merged cell can be, nearest first. */
const MERGED_CELL_OFFSETS = [-1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6, -7, -8];

/** Fills in the figures that a table implies without printing them on each record. */
export function completeTable(table: Table): Table {
  return shareMergedPrices(addImpliedQuantities(table));
}

/** Where cartons × pack × price = amount, the quantity is cartons × pack. */
function addImpliedQuantities(table: Table): Table {
  const pack = findColumn(table, "pack") ?? findColumn(table, "packing");
  if (!pack || findColumn(table, "quantity")) return table;

  const computeQuantity = (record: TableRecord): Figure | undefined => {
    const packSize = getFigure(record, pack);
    const cartons = getFigure(record, findColumn(table, "cartons"));
    if (!packSize || !cartons) return undefined;
    const value = toDecimal(packSize.value).times(cartons.value).toString();
    return {
      ...cartons,
      unit: packSize.unit,
      value,
      values: [value],
      approximations: [Number(value)],
    };
  };
  const quantities = table.records.map(computeQuantity);
  const verifiedShare = computeShare(table.records, (record, index) =>
    multipliesOut(table, record, quantities[index], getFigure(record, findColumn(table, "price"))),
  );
  if (verifiedShare < 0.5) return table;

  const column: Column = { ...pack, heading: "", groupHeading: "", kind: "quantity" };
  const records = table.records.map((record, index) =>
    addFigure(record, column, quantities[index]),
  );
  return { ...table, columns: [...table.columns, column], records };
}

function shareMergedPrices(table: Table): Table {
  const column = findColumn(table, "price");
  if (!column) return table;
  const prices = table.records.map((record) => getFigure(record, column));
  const records = table.records.map((record, index) => {
    if (prices[index]) return record;
    const quantity = getFigure(record, findColumn(table, "quantity"));
    const price = MERGED_CELL_OFFSETS.map((offset) => prices[index + offset]).find((candidate) =>
      multipliesOut(table, record, quantity, candidate),
    );
    return addFigure(record, column, price);
  });
  return { ...table, records };
}

function multipliesOut(
  table: Table,
  record: TableRecord,
  quantity?: Figure,
  price?: Figure,
): boolean {
  return findProduct(quantity, price, getFigure(record, findColumn(table, "amount"))) !== undefined;
}

function addFigure(record: TableRecord, column: Column, figure: Figure | undefined): TableRecord {
  return figure ? { ...record, figures: new Map(record.figures).set(column, figure) } : record;
}

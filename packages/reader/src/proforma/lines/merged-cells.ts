import { findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import { getFigure, listCellLines, type TableRecord } from "../../table/table";
import type { IdentityColumns } from "./identity-columns";
import type { PackingColumns } from "./packing-columns";
import type { PricingColumns } from "./pricing-columns";

type Columns = IdentityColumns & PackingColumns & PricingColumns;

/**
 * The colours or sizes of a product are often rows under one merged description, code or packing.
 * Gives each of those rows the whole of each such cell, wherever in it the text is printed.
 */
export function shareMergedCells(records: TableRecord[], columns: Columns): TableRecord[] {
  const heads = records.map((record, index) =>
    isVariant(record, columns) ? (findHead(records, index, columns) ?? record) : record,
  );
  return records.map((record, index) => {
    const head = heads[index] ?? record;
    if (heads[index - 1] !== head && heads[index + 1] !== head) return record;

    const { code, description, pack, dimensions, cartonVolume } = columns;
    const isShared = ([column]: [Column, unknown]): boolean =>
      [code, pack, cartonVolume, ...dimensions].includes(column);
    const cells = new Map([...[...head.cells].filter(isShared), ...record.cells]);
    const figures = new Map([...[...head.figures].filter(isShared), ...record.figures]);
    const group = records.filter((_, otherIndex) => heads[otherIndex] === head);
    const descriptionLines = group.flatMap((member) => listCellLines(member, description));
    if (description) cells.set(description, descriptionLines);
    return { ...record, cells, figures };
  });
}

function isVariant(record: TableRecord, { code, description, price }: Columns): boolean {
  const isEmpty = (column: Column | undefined): boolean =>
    listCellLines(record, column).length === 0;
  const hasMergedPrice = isEmpty(price) && getFigure(record, price) !== undefined;
  if (isEmpty(code)) return isEmpty(description) || (hasMergedPrice && code !== undefined);
  // A record with a code of its own may have its description on a row of its own.
  return description !== undefined && isEmpty(description) && record.rowsBelow.length === 0;
}

/** The nearest full record on either side, preferring one at the same price. */
function findHead(
  records: TableRecord[],
  index: number,
  columns: Columns,
): TableRecord | undefined {
  const isHead = (record: TableRecord): boolean => !isVariant(record, columns);
  const getPrice = (record: TableRecord | undefined): string | undefined =>
    record && getFigure(record, columns.price)?.value;
  const neighbours = [
    records.slice(0, index).reverse().find(isHead),
    records.slice(index).find(isHead),
  ];
  return findBest(
    neighbours.filter((record) => record !== undefined),
    (record) => Number(getPrice(record) === getPrice(records[index])),
  );
}

import { findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import { getFigure, listCellLines, type TableRecord } from "../../table/table";
import type { IdentityColumns } from "./identity-columns";
import type { PricingColumns } from "./pricing-columns";

type Columns = IdentityColumns & PricingColumns;

/**
 * The colours or sizes of a product are often rows under one merged code and description. Gives
 * each of those rows the whole of both cells, wherever in them the text is printed.
 */
export function shareMergedCells(records: TableRecord[], columns: Columns): TableRecord[] {
  const heads = records.map((record, index) =>
    isVariant(record, columns) ? (findHead(records, index, columns) ?? record) : record,
  );
  const sharedColumns = [columns.code, columns.description].filter(
    (column) => column !== undefined,
  );
  return records.map((record, index) => {
    const head = heads[index];
    if (heads[index - 1] !== head && heads[index + 1] !== head) return record;
    const group = records.filter((_, otherIndex) => heads[otherIndex] === head);
    const cells = new Map(record.cells);
    for (const column of sharedColumns) {
      cells.set(
        column,
        group.flatMap((member) => listCellLines(member, column)),
      );
    }
    return { ...record, cells };
  });
}

function isVariant(record: TableRecord, { code, description, price }: Columns): boolean {
  const isEmpty = (column: Column | undefined): boolean =>
    listCellLines(record, column).length === 0;
  const hasMergedPrice = isEmpty(price) && getFigure(record, price) !== undefined;
  return isEmpty(code) && (isEmpty(description) || (hasMergedPrice && code !== undefined));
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

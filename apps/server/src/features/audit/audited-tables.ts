import { INTERNAL, type Column, type Row, type Table, type Tables } from "./declaration";
import { bankTables } from "./tables/bank";
import { buyingTables } from "./tables/buying";
import { companyTables } from "./tables/company";
import { deliveryTables } from "./tables/deliveries";
import { sellingTables } from "./tables/selling";
import { shippingTables } from "./tables/shipping";
import { stockTables } from "./tables/stock";
import { verdictTables } from "./tables/verdicts";

/**
 * How every audited table and column reads, and the rights that it needs. What is missing here is
 * never shown. Of two changes of equal rank, that of the earlier table heads their event.
 */
export const AUDITED_TABLES: Tables = {
  ...companyTables,
  ...bankTables,
  ...shippingTables,
  ...buyingTables,
  ...sellingTables,
  ...deliveryTables,
  ...stockTables,
  ...verdictTables,
};

function omitInternal<Value>(values: Record<string, Value | typeof INTERNAL>): [string, Value][] {
  return Object.entries(values).filter((entry): entry is [string, Value] => entry[1] !== INTERNAL);
}

export const SHOWN_TABLES: ReadonlyMap<string, Table> = new Map(omitInternal(AUDITED_TABLES));

export const REWRITTEN_TABLE_NAMES = [...SHOWN_TABLES]
  .filter(([, table]) => table.isRewritten)
  .map(([name]) => name);

export function listShownColumns(table: Table): [name: string, column: Column][] {
  return omitInternal(table.columns);
}

export interface RowKey {
  entity: string;
  entityId: string;
}

/** The rows that `row` cites, in the order of `columnNames`. */
export function listReferences(
  table: Table,
  row: Row,
  columnNames: readonly string[] = Object.keys(row),
): RowKey[] {
  return columnNames.flatMap((name) => {
    const column = table.columns[name];
    const entity = column === INTERNAL ? undefined : column?.getReferencedTable?.(row);
    const entityId = row[name];
    return entity && entityId ? [{ entity, entityId }] : [];
  });
}

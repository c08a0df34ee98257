import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsPainted } from "../below-fold";
import { EmptyNote } from "../empty-state";
import { useFitsWidth } from "../use-fits-width";
import { COLUMN_GAP, getMinTableWidth, type Column } from "./columns";
import { CompactRow } from "./compact-row";
import { TableHeader } from "./table-header";
import { TableRow, type RowTarget } from "./table-row";

export interface TableDefinition<Item> {
  columns: readonly Column<Item>[];
  getTarget?: (item: Item) => RowTarget | undefined;
}

export interface TableProps<Item> extends TableDefinition<Item> {
  items: readonly Item[];
  emptyText?: string;
}

/** Enough to reach the fold. The other rows follow the first paint. */
const FIRST_PAINT_ROW_COUNTS = { table: 15, compact: 5 };

/** The rows of a section: a table where it fits, compact rows elsewhere. */
export function Table<Item extends { id: string }>({
  items,
  columns,
  getTarget,
  emptyText,
}: TableProps<Item>): ReactNode {
  const [isTable, onLayout] = useFitsWidth(getMinTableWidth(columns, COLUMN_GAP));
  const isPainted = useIsPainted();
  if (items.length === 0) return emptyText && <EmptyNote>{emptyText}</EmptyNote>;

  const ItemRow = isTable ? TableRow : CompactRow;
  const rowCount = isPainted ? items.length : FIRST_PAINT_ROW_COUNTS[isTable ? "table" : "compact"];
  return (
    <View onLayout={onLayout}>
      <View role={isTable ? "table" : "list"}>
        {isTable && <TableHeader columns={columns} />}
        {items.slice(0, rowCount).map((item) => (
          <ItemRow key={item.id} item={item} columns={columns} target={getTarget?.(item)} />
        ))}
      </View>
    </View>
  );
}

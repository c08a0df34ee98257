import type { LayoutChangeEvent } from "react-native";
import { useFitsWidth } from "../use-fits-width";
import { COLUMN_GAP, getMinTableWidth, type Column } from "./columns";

interface TableLayout<Item> {
  isTable: boolean;
  columns: readonly Column<Item>[];
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The whole table if it fits, else the table without its optional columns, else compact rows. */
export function useTableLayout<Item>(
  columns: readonly Column<Item>[],
  padding: number,
): TableLayout<Item> {
  const requiredColumns = columns.filter((column) => !column.isOptional);
  const [fitsAll, measureAll] = useFitsWidth(getMinTableWidth(columns, COLUMN_GAP) + padding);
  const [isTable, measureRequired] = useFitsWidth(
    getMinTableWidth(requiredColumns, COLUMN_GAP) + padding,
  );
  return {
    isTable,
    columns: isTable && !fitsAll ? requiredColumns : columns,
    onLayout(event) {
      measureAll(event);
      measureRequired(event);
    },
  };
}

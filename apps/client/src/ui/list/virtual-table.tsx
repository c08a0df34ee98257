import { useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { refreshQueries } from "../../data/query-cache";
import { Stack } from "../stack";
import { useTheme } from "../theme";
import { useFitsWidth } from "../use-fits-width";
import { COLUMN_GAP, getMinTableWidth } from "./columns";
import { CompactRow } from "./compact-row";
import type { TableDefinition } from "./table";
import { TableHeader, type SortOrder } from "./table-header";
import { TableRow } from "./table-row";

interface VirtualTableProps<Item> extends TableDefinition<Item> {
  items: readonly Item[];
  order: SortOrder;
  onSort: (order: SortOrder) => void;
  onEndReached: () => void;
}

/** A Table that scrolls by itself, and renders only the rows near the viewport. */
export function VirtualTable<Item extends { id: string }>(
  props: VirtualTableProps<Item>,
): ReactNode {
  const { items, columns, getTarget, order, onSort, onEndReached } = props;
  const { gutter } = useTheme();
  const [isTable, onLayout] = useFitsWidth(getMinTableWidth(columns, COLUMN_GAP) + 2 * gutter);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRows(): void {
    setIsRefreshing(true);
    void refreshQueries().finally(() => setIsRefreshing(false));
  }

  const ItemRow = isTable ? TableRow : CompactRow;
  return (
    <Stack grow onLayout={onLayout}>
      <Stack grow role={isTable ? "table" : "list"}>
        {isTable && (
          <View style={{ paddingHorizontal: gutter }}>
            <TableHeader columns={columns} order={order} onSort={onSort} />
          </View>
        )}
        <FlatList
          data={items}
          renderItem={({ item }) => (
            <ItemRow item={item} columns={columns} target={getTarget?.(item)} />
          )}
          initialNumToRender={25}
          onEndReached={onEndReached}
          refreshing={isRefreshing}
          onRefresh={refreshRows}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        />
      </Stack>
    </Stack>
  );
}

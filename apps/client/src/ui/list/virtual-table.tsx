import { memo, type ReactElement, type ReactNode } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";
import { SCROLLER_STYLE } from "../../platform/layout-styles";
import { Stack } from "../stack";
import { useTheme } from "../theme";
import { usePullToRefresh } from "../use-pull-to-refresh";
import { CompactRow } from "./compact-row";
import { GroupHeading } from "./group-heading";
import type { TableDefinition } from "./table";
import { TableHeader, type SortOrder } from "./table-header";
import { TableRow } from "./table-row";
import { useTableLayout } from "./use-table-layout";

/** Enough rows to fill a screen. The next ones are rendered after the first paint. */
const INITIAL_ROW_COUNTS = { table: 25, compact: 12 };

interface ItemRowProps<Item> extends TableDefinition<Item> {
  item: Item;
  isTable: boolean;
}

function ItemRow<Item>({ item, columns, getTarget, isTable }: ItemRowProps<Item>): ReactNode {
  const RowLayout = isTable ? TableRow : CompactRow;
  return <RowLayout item={item} columns={columns} target={getTarget?.(item)} />;
}

// FlatList calls `renderItem` for every mounted row each time that it mounts a batch.
const MemoizedItemRow = memo(ItemRow) as typeof ItemRow;

interface VirtualTableProps<Item> extends TableDefinition<Item> {
  items: readonly Item[];
  getGroup?: (item: Item) => string;
  order: SortOrder;
  onSort: (order: SortOrder) => void;
  onEndReached: () => void;
}

/** A Table that scrolls by itself, and renders only the rows near the viewport. */
export function VirtualTable<Item extends { id: string }>(
  props: VirtualTableProps<Item>,
): ReactNode {
  const { items, getTarget, getGroup, order, onSort, onEndReached } = props;
  const { gutter } = useTheme();
  const { isTable, columns, onLayout } = useTableLayout(props.columns, 2 * gutter);
  const refreshControl = usePullToRefresh();

  const groups = items.map((item) => getGroup?.(item));

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const group = groups[index];
    return (
      <>
        {group !== undefined && group !== groups[index - 1] && (
          <GroupHeading title={group} isInTable={isTable} />
        )}
        <MemoizedItemRow item={item} columns={columns} getTarget={getTarget} isTable={isTable} />
      </>
    );
  }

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
          renderItem={renderItem}
          initialNumToRender={INITIAL_ROW_COUNTS[isTable ? "table" : "compact"]}
          onEndReached={onEndReached}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={SCROLLER_STYLE}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        />
      </Stack>
    </Stack>
  );
}

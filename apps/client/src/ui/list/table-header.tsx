import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { ArrowDownIcon, ArrowUpIcon } from "../icons";
import { Row } from "../stack";
import { Caption } from "../text";
import { createStyles, SPACE } from "../theme";
import { Touchable } from "../touchable";
import { COLUMN_GAP, getColumnStyle, type Column } from "./columns";

export interface SortOrder {
  sort?: string;
  direction?: "asc" | "desc";
}

interface TableHeaderProps<Item> {
  columns: readonly Column<Item>[];
  order?: SortOrder;
  onSort?: (order: SortOrder) => void;
}

export function TableHeader<Item>({ columns, order, onSort }: TableHeaderProps<Item>): ReactNode {
  const styles = useStyles();

  function renderTitle({ title, align, sort }: Column<Item>): ReactNode {
    if (!sort || !onSort) return <Caption align={align}>{title}</Caption>;
    const isSorted = order?.sort === sort;
    const isAscending = isSorted && order.direction !== "desc";
    return (
      <Touchable
        feedback="fade"
        onPress={() => onSort({ sort, direction: isAscending ? "desc" : "asc" })}
        style={[styles.sortButton, align && styles.right]}
      >
        <Caption color={isSorted ? "text" : "textMuted"} align={align}>
          {title}
        </Caption>
        {isSorted && <Icon shape={isAscending ? ArrowUpIcon : ArrowDownIcon} size={12} />}
      </Touchable>
    );
  }

  return (
    <Row role="row" style={styles.header}>
      {columns.map((column) => (
        <View key={column.title} role="columnheader" style={getColumnStyle(column)}>
          {column.header ?? renderTitle(column)}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { minHeight: 36, gap: COLUMN_GAP, borderBottomWidth: 1, borderColor: colors.border },
  sortButton: { minHeight: 32, flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  right: { justifyContent: "flex-end" },
}));

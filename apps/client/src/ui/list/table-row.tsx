import type { ReactNode } from "react";
import { View } from "react-native";
import { Link } from "../../navigation/link";
import type { Destination } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { TextOrNode } from "../text";
import { createStyles, SPACE } from "../theme";
import { Touchable, type TouchableProps } from "../touchable";
import { UnsentMark } from "../unsent-mark";
import { COLUMN_GAP, getColumnStyle, type Column } from "./columns";

/** What pressing a row does: open a screen, or call a function. */
export type RowTarget = Destination | (() => void);

export interface RowProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  target?: RowTarget;
}

export function RowTouchable({
  target,
  ...props
}: TouchableProps & { target: RowTarget }): ReactNode {
  return typeof target === "function" ? (
    <Touchable onPress={target} {...props} />
  ) : (
    <Link to={target} {...props} />
  );
}

export function TableRow<Item>({ item, columns, target }: RowProps<Item>): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();

  const cells = columns.map((column) => {
    const isTitle = column.slot === "title";
    const content = (
      <TextOrNode
        variant={isTitle && target ? "strong" : "body"}
        align={column.align}
        numberOfLines={2}
      >
        {column.render(item)}
      </TextOrNode>
    );
    return (
      <View
        key={column.title}
        role="cell"
        style={[
          getColumnStyle(column),
          column.align && styles.right,
          column.renderPicture && styles.pictured,
        ]}
      >
        {column.renderPicture?.(item)}
        {isTitle && target ? (
          <RowTouchable target={target} feedback="fade" style={styles.link}>
            {content}
            <UnsentMark record={item} />
          </RowTouchable>
        ) : (
          content
        )}
      </View>
    );
  });

  if (!target) {
    return (
      <View role="row" style={styles.row}>
        {cells}
      </View>
    );
  }

  // The whole row takes clicks. The keyboard and screen readers use the link in its title cell.
  const openTarget = typeof target === "function" ? target : () => navigator.open(target);
  return (
    <Touchable role="row" tabIndex={-1} onPress={openTarget} style={styles.row}>
      {cells}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: COLUMN_GAP,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pictured: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  link: { flexShrink: 1 },
  right: { alignItems: "flex-end" },
}));

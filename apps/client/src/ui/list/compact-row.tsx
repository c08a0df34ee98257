import type { ReactNode } from "react";
import { View } from "react-native";
import { getOffscreenStyle } from "../../platform/layout-styles";
import { Row, Stack } from "../stack";
import { Caption, TextOrNode, type TextProps } from "../text";
import { createStyles, SPACE, TOUCH_TARGET } from "../theme";
import { UnsentMark } from "../unsent-mark";
import type { Column } from "./columns";
import { RowTouchable, type RowProps } from "./table-row";

const ESTIMATED_HEIGHTS = { plain: 66, detailed: 114 };

const SECONDARY_TEXT: TextProps = { variant: "caption", color: "textMuted", numberOfLines: 1 };

/** A record on two lines, for phones and narrow columns. */
export function CompactRow<Item>({ item, columns, target }: RowProps<Item>): ReactNode {
  const styles = useStyles();
  const cells = columns
    .map((column) => ({ ...column, content: column.slot && column.render(item) }))
    .filter((cell) => cell.content);
  const details = cells.filter((cell) => cell.slot === "detail");

  function renderSlot(slot: Column<Item>["slot"], textProps?: TextProps): ReactNode {
    return cells
      .filter((cell) => cell.slot === slot)
      .map(({ title, content }) => (
        <TextOrNode key={title} {...textProps}>
          {content}
        </TextOrNode>
      ));
  }

  const content = (
    <>
      <Row gap="md" align="flex-start">
        {columns.find((column) => column.renderPicture)?.renderPicture?.(item)}
        <Stack grow>
          {renderSlot("title", { variant: "strong", numberOfLines: 2 })}
          <Row wrap style={styles.subtitles}>
            {renderSlot("subtitle", SECONDARY_TEXT)}
            <UnsentMark record={item} />
          </Row>
        </Stack>
        <Stack align="flex-end" style={styles.trailing}>
          {renderSlot("value")}
          {renderSlot("status", SECONDARY_TEXT)}
        </Stack>
      </Row>
      {renderSlot("note")}
      {details.length > 0 && (
        <Row wrap align="flex-start" style={styles.details}>
          {details.map((detail) => (
            <View key={detail.title}>
              <Caption>{detail.title}</Caption>
              <TextOrNode>{detail.content}</TextOrNode>
            </View>
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Row role="listitem" style={details.length > 0 ? styles.detailedItem : styles.plainItem}>
      {renderSlot("control")}
      {target ? (
        <RowTouchable target={target} style={styles.row}>
          {content}
        </RowTouchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plainItem: getOffscreenStyle(ESTIMATED_HEIGHTS.plain),
  detailedItem: getOffscreenStyle(ESTIMATED_HEIGHTS.detailed),
  row: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  subtitles: { columnGap: SPACE.md },
  trailing: { maxWidth: "50%" },
  details: { columnGap: SPACE.xl, rowGap: SPACE.xs, paddingTop: SPACE.sm },
}));

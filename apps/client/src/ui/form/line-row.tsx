import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getOffscreenStyle } from "../../platform/layout-styles";
import { IconButton } from "../button";
import { XIcon } from "../icons";
import { getColumnStyle, type ColumnLayout } from "../list/columns";
import { Row } from "../stack";
import { Caption, Text } from "../text";
import { createStyles, SPACE } from "../theme";
import { ComputedCell } from "./computed-cell";

const ESTIMATED_HEIGHTS = { table: 68, compact: 240 };

/** A column has either `renderField` or, when it is read-only, `renderValue`. */
export interface LineColumn<Line> extends ColumnLayout {
  renderField?: (cell: { line: Line; index: number; label: string }) => ReactNode;
  renderValue?: (line: Line, index: number) => ReactNode;
  /** The key of the line's text or number field in this column. Enter moves through these. */
  field?: string;
  /** False where `renderField` gives that line no such field. */
  hasField?: (line: Line, index: number) => boolean;
  /** Where the table does not fit: a row of its own, or left out as the line's title has it. */
  compact?: "fullWidth" | "hidden";
}

interface LineRowProps<Line> {
  line: Line;
  index: number;
  title: string;
  columns: readonly LineColumn<Line>[];
  isTable: boolean;
  onRemove?: (index: number) => void;
}

function LineCells<Line>(props: LineRowProps<Line>): ReactNode {
  const { line, index, title, columns, isTable, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function renderCell(column: LineColumn<Line>): ReactNode {
    const field = column.renderField?.({ line, index, label: column.title });
    const value = column.renderValue?.(line, index);
    if (!isTable && (column.compact === "hidden" || (field ?? value) === false)) return null;

    const compactStyle = styles[column.compact ? "fullWidth" : "compactCell"];
    return (
      <View key={column.title} style={isTable ? getColumnStyle(column) : compactStyle}>
        {column.renderValue ? <ComputedCell {...column}>{value}</ComputedCell> : field}
      </View>
    );
  }

  const removeButton = onRemove && (
    <IconButton
      label={t("common.removeLine", { line: title })}
      icon={XIcon}
      onPress={() => onRemove(index)}
    />
  );
  const style = [styles.line, isTable ? styles.tableLine : styles.compactLine];
  return (
    <Row role="group" aria-label={title} wrap={!isTable} align="flex-start" style={style}>
      {!isTable && (
        <Row justify="space-between" style={styles.fullWidth}>
          <Text variant="strong">{title}</Text>
          {removeButton}
        </Row>
      )}
      {columns.map(renderCell)}
      {isTable && removeButton}
    </Row>
  );
}

function isShallowEqual<Value extends object>(a: Value, b: Value): boolean {
  const keys = Object.keys({ ...a, ...b }) as (keyof Value)[];
  return keys.every((key) => a[key] === b[key]);
}

/** With memoised `columns`, adding or editing one line renders none of the others. */
export const LineRow = memo(
  LineCells<object>,
  ({ line: previousLine, ...previous }, { line, ...next }) =>
    isShallowEqual(previous, next) && isShallowEqual(previousLine, line),
) as typeof LineCells;

export function LineHeader({
  columns,
  hasRemoveButton,
}: {
  columns: readonly ColumnLayout[];
  hasRemoveButton: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row
      aria-hidden
      align="flex-end"
      style={[styles.line, hasRemoveButton && styles.besideRemoveButton]}
    >
      {columns.map((column) => (
        <View key={column.title} style={getColumnStyle(column)}>
          <Caption align={column.align}>{column.title}</Caption>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  line: {
    gap: SPACE.sm,
    paddingVertical: isWide ? SPACE.sm : SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tableLine: getOffscreenStyle(ESTIMATED_HEIGHTS.table),
  compactLine: getOffscreenStyle(ESTIMATED_HEIGHTS.compact),
  besideRemoveButton: { paddingRight: controlHeight + SPACE.sm },
  fullWidth: { width: "100%" },
  compactCell: { flexGrow: 1, flexBasis: 104 },
}));

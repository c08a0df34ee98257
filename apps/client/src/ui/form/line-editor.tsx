import type { ReactNode } from "react";
import { get, useFormState, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Action } from "../action";
import { Button, IconButton } from "../button";
import { PlusIcon, XIcon } from "../icons";
import { getColumnStyle, getMinTableWidth, type ColumnLayout } from "../list/columns";
import { Row, Stack } from "../stack";
import { Caption, Text } from "../text";
import { createStyles, SPACE } from "../theme";
import { useFitsWidth } from "../use-fits-width";
import { ComputedCell } from "./computed-cell";
import { EnterKeyContext, IsInTableContext } from "./field";
import type { Form } from "./use-form";

/** A column has either `renderField` or, when it is read-only, `renderValue`. */
export interface LineColumn<Line> extends ColumnLayout {
  renderField?: (cell: { line: Line; index: number; label: string }) => ReactNode;
  renderValue?: (line: Line, index: number) => ReactNode;
  /** The key of the line's text or number field in this column. Enter moves through these. */
  field?: string;
  /** Where the table does not fit: a row of its own, or left out as the line's title has it. */
  compact?: "fullWidth" | "hidden";
}

interface LineEditorProps<Values extends FieldValues, Line> {
  form: Form<Values>;
  /** The array field. */
  name: FieldPath<Values>;
  /** One per element of the array field, such as the `fields` of useFieldArray. */
  lines: readonly Line[];
  columns: readonly LineColumn<Line>[];
  getLineTitle: (line: Line, index: number) => string;
  addAction?: Action;
  onRemove?: (index: number) => void;
}

/** Editable lines: a grid where it fits, a block of labelled fields per line elsewhere. */
export function LineEditor<Values extends FieldValues, Line extends { id: string }>(
  props: LineEditorProps<Values, Line>,
): ReactNode {
  const { form, name, lines, columns, getLineTitle, addAction, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTable, onLayout] = useFitsWidth(getMinTableWidth(columns, SPACE.sm));
  const { errors } = useFormState({ control: form.control, name });
  const errorText: string | undefined =
    get(errors, `${name}.message`) ?? get(errors, `${name}.root.message`);
  const visibleColumns = columns.filter((column) => isTable || column.compact !== "hidden");

  function focusNextField(currentPath: string): unknown {
    const paths = lines.flatMap((_, index) =>
      visibleColumns.flatMap(({ field }) => (field ? [`${name}.${index}.${field}`] : [])),
    );
    const nextPath = paths[paths.indexOf(currentPath) + 1];
    return nextPath ? form.setFocus(nextPath as FieldPath<Values>) : addAction?.onPress();
  }

  function renderLine(line: Line, index: number): ReactNode {
    const title = getLineTitle(line, index);
    const removeButton = onRemove && (
      <IconButton
        label={t("common.removeLine", { line: title })}
        icon={XIcon}
        onPress={() => onRemove(index)}
      />
    );
    return (
      <Row
        key={line.id}
        role="group"
        aria-label={title}
        wrap={!isTable}
        align="flex-start"
        style={styles.line}
      >
        {!isTable && (
          <Row justify="space-between" style={styles.fullWidth}>
            <Text variant="strong">{title}</Text>
            {removeButton}
          </Row>
        )}
        {visibleColumns.map((column) => (
          <View
            key={column.title}
            style={
              isTable
                ? getColumnStyle(column)
                : styles[column.compact ? "fullWidth" : "compactCell"]
            }
          >
            {column.renderField?.({ line, index, label: column.title })}
            {column.renderValue && (
              <ComputedCell {...column}>{column.renderValue(line, index)}</ComputedCell>
            )}
          </View>
        ))}
        {isTable && removeButton}
      </Row>
    );
  }

  return (
    <View onLayout={onLayout}>
      {isTable && lines.length > 0 && (
        <Row
          aria-hidden
          align="flex-end"
          style={[styles.line, onRemove && styles.besideRemoveButton]}
        >
          {columns.map((column) => (
            <View key={column.title} style={getColumnStyle(column)}>
              <Caption align={column.align}>{column.title}</Caption>
            </View>
          ))}
        </Row>
      )}
      <IsInTableContext value={isTable}>
        <EnterKeyContext value={focusNextField}>{lines.map(renderLine)}</EnterKeyContext>
      </IsInTableContext>
      <Stack gap="xs" align="flex-start" style={styles.footer}>
        {addAction && <Button icon={PlusIcon} {...addAction} />}
        {errorText !== undefined && (
          <Caption role="alert" color="danger">
            {errorText}
          </Caption>
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  line: {
    gap: SPACE.sm,
    paddingVertical: isWide ? SPACE.sm : SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  besideRemoveButton: { paddingRight: controlHeight + SPACE.sm },
  fullWidth: { width: "100%" },
  compactCell: { flexGrow: 1, flexBasis: 104 },
  footer: { paddingTop: SPACE.md },
}));

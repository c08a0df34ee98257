import { useCallback, useLayoutEffect, useRef, type ReactNode } from "react";
import { get, useFormState, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { listActions, type Action } from "../action";
import { useIsPainted } from "../below-fold";
import { Button } from "../button";
import { PlusIcon } from "../icons";
import { getMinTableWidth } from "../list/columns";
import { Row, Stack } from "../stack";
import { Caption } from "../text";
import { SPACE } from "../theme";
import { useFitsWidth } from "../use-fits-width";
import { EnterKeyContext, IsInTableContext } from "./field";
import { LineHeader, LineRow, type LineColumn } from "./line-row";
import type { Form } from "./use-form";

export type { LineColumn };

/** Enough to reach the fold. The other lines follow the first paint. */
const FIRST_PAINT_LINE_COUNT = 10;

interface LineEditorProps<Values extends FieldValues, Line> {
  form: Form<Values>;
  /** The array field. */
  name: FieldPath<Values>;
  /** One per element of the array field, such as the `fields` of useFieldArray. */
  lines: readonly Line[];
  columns: readonly LineColumn<Line>[];
  getLineTitle: (line: Line, index: number) => string;
  /** Enter in the last field runs it too. */
  addAction?: Action;
  secondaryAddAction?: Action;
  onRemove?: (index: number) => void;
}

/** Editable lines: a grid where it fits, a block of labelled fields per line elsewhere. */
export function LineEditor<Values extends FieldValues, Line extends { id: string }>(
  props: LineEditorProps<Values, Line>,
): ReactNode {
  const { form, name, lines, columns, getLineTitle, addAction, secondaryAddAction, onRemove } =
    props;
  const [isTable, onLayout] = useFitsWidth(getMinTableWidth(columns, SPACE.sm));
  const lineCount = useIsPainted() ? lines.length : FIRST_PAINT_LINE_COUNT;
  const { errors } = useFormState({ control: form.control, name });
  const errorText: string | undefined =
    get(errors, `${name}.message`) ?? get(errors, `${name}.root.message`);

  function listFieldPaths(line: Line, index: number): string[] {
    return columns
      .filter((column) => isTable || column.compact !== "hidden")
      .filter(({ field, hasField }) => field !== undefined && (hasField?.(line, index) ?? true))
      .map(({ field }) => `${name}.${index}.${field}`);
  }

  function focusNextField(currentPath: string): unknown {
    const paths = lines.flatMap(listFieldPaths);
    const nextPath = paths[paths.indexOf(currentPath) + 1];
    return nextPath ? form.setFocus(nextPath as FieldPath<Values>) : addAction?.onPress();
  }

  // A new context value would render every field of every line again.
  const latestHandler = useRef(focusNextField);
  useLayoutEffect(() => {
    latestHandler.current = focusNextField;
  });
  const handleEnter = useCallback((path: string) => latestHandler.current(path), []);

  return (
    <View onLayout={onLayout}>
      {isTable && lines.length > 0 && (
        <LineHeader columns={columns} hasRemoveButton={onRemove !== undefined} />
      )}
      <IsInTableContext value={isTable}>
        <EnterKeyContext value={handleEnter}>
          {lines.slice(0, lineCount).map((line, index) => (
            <LineRow
              key={line.id}
              line={line}
              index={index}
              title={getLineTitle(line, index)}
              columns={columns}
              isTable={isTable}
              onRemove={onRemove}
            />
          ))}
        </EnterKeyContext>
      </IsInTableContext>
      <Stack gap="xs" style={{ paddingTop: SPACE.md }}>
        <Row gap="sm" wrap>
          {listActions([addAction, secondaryAddAction]).map((action) => (
            <Button key={action.label} icon={PlusIcon} {...action} />
          ))}
        </Row>
        {errorText !== undefined && (
          <Caption role="alert" color="danger">
            {errorText}
          </Caption>
        )}
      </Stack>
    </View>
  );
}

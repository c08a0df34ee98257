import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { GripVerticalIcon } from "../icons";
import { Row } from "../stack";
import { createStyles, SPACE, TOUCH_TARGET } from "../theme";
import { DragArea } from "./drag-area";

interface Drag {
  from: number;
  to: number;
  deltaY: number;
  rowHeight: number;
}

interface SortableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  getHandleLabel: (item: Item, index: number) => string;
  /** Without it the rows have no handle. */
  onMove?: (from: number, to: number) => void;
}

/** A dragged row takes the index of each row whose middle it has passed. */
function findDropIndex(heights: readonly number[], from: number, deltaY: number): number {
  const direction = deltaY < 0 ? -1 : 1;
  let index = from;
  let distance = Math.abs(deltaY);
  while (distance > (heights[index + direction] ?? Infinity) / 2) {
    index += direction;
    distance -= heights[index] ?? 0;
  }
  return index;
}

function getRowOffset({ from, to, deltaY, rowHeight }: Drag, index: number): number {
  if (index === from) return deltaY;
  if (index > from && index <= to) return -rowHeight;
  return index < from && index >= to ? rowHeight : 0;
}

/** Ruled rows that are reordered by dragging their handle, or with the arrow keys. */
export function SortableList<Item extends { id: string }>(
  props: SortableListProps<Item>,
): ReactNode {
  const { items, renderItem, getHandleLabel, onMove } = props;
  const styles = useStyles();
  const heightsById = useRef(new Map<string, number>());
  // A drop can come before the render that its last move causes.
  const latestDrag = useRef<Drag | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  function moveRow(from: number, to: number): void {
    if (to !== from && to >= 0 && to < items.length) onMove?.(from, to);
  }

  function dragRow(from: number, deltaY: number): void {
    const heights = items.map((item) => heightsById.current.get(item.id) ?? 0);
    const to = findDropIndex(heights, from, deltaY);
    latestDrag.current = { from, to, deltaY, rowHeight: heights[from] ?? 0 };
    setDrag(latestDrag.current);
  }

  function dropRow(): void {
    if (latestDrag.current) moveRow(latestDrag.current.from, latestDrag.current.to);
    latestDrag.current = null;
    setDrag(null);
  }

  return (
    <View role="list">
      {items.map((item, index) => (
        <Row
          key={item.id}
          role="listitem"
          onLayout={({ nativeEvent }) =>
            heightsById.current.set(item.id, nativeEvent.layout.height)
          }
          style={[
            styles.row,
            drag?.from === index && styles.dragged,
            drag && { transform: [{ translateY: getRowOffset(drag, index) }] },
          ]}
        >
          {onMove && (
            <View style={styles.handleFrame}>
              <DragArea
                label={getHandleLabel(item, index)}
                onMove={({ deltaY }) => dragRow(index, deltaY)}
                onEnd={dropRow}
                onStep={(direction) => moveRow(index, index + direction)}
              >
                <View style={styles.handle}>
                  <Icon shape={GripVerticalIcon} color="textMuted" />
                </View>
              </DragArea>
            </View>
          )}
          {renderItem(item, index)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  dragged: { zIndex: 1, backgroundColor: colors.surfaceActive },
  handleFrame: { marginLeft: -SPACE.md },
  handle: {
    width: controlHeight,
    height: TOUCH_TARGET + SPACE.sm,
    alignItems: "center",
    justifyContent: "center",
  },
}));

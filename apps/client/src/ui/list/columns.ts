import { sumIntegers } from "@iom/core/collections";
import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { SPACE } from "../theme";

const MIN_WIDTH_PER_FLEX = 90;

export const COLUMN_GAP = SPACE.lg;

export interface ColumnLayout {
  title: string;
  /** A fixed width. Without it the column takes `flex` parts of the rest. */
  width?: number;
  flex?: number;
  align?: "right";
}

export interface Column<Item> extends ColumnLayout {
  render: (item: Item) => ReactNode;
  /** A thumbnail before the cell's content, and at the left of a compact row. */
  renderPicture?: (item: Item) => ReactNode;
  /** Replaces the title in the table's header. */
  header?: ReactNode;
  /** Left out of a screen's table that would otherwise be too wide. */
  isOptional?: boolean;
  /** The list endpoint's `sort` key. */
  sort?: string;
  /**
   * Its slot in the compact row shown where a table does not fit: title and subtitles on the left,
   * value and status on the right, a full-width note and labelled details below, a control beside
   * the row. Without one it is left out there.
   */
  slot?: "title" | "subtitle" | "value" | "status" | "note" | "detail" | "control";
}

export function getColumnStyle({ width, flex = 1 }: ColumnLayout): ViewStyle {
  return width === undefined ? { flex } : { width };
}

export function getMinTableWidth(columns: readonly ColumnLayout[], gap: number): number {
  return sumIntegers(
    columns.map(({ width, flex = 1 }) => (width ?? flex * MIN_WIDTH_PER_FLEX) + gap),
  );
}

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
  /** The list endpoint's `sort` key. */
  sort?: string;
  /**
   * Its slot in the compact row shown where a table does not fit: title and subtitles on the left,
   * value and status on the right, labelled details below. Without one it is left out there.
   */
  slot?: "title" | "subtitle" | "value" | "status" | "detail";
}

export function getColumnStyle({ width, flex = 1 }: ColumnLayout): ViewStyle {
  return width === undefined ? { flex } : { width };
}

export function getMinTableWidth(columns: readonly ColumnLayout[], gap: number): number {
  return sumIntegers(
    columns.map(({ width, flex = 1 }) => (width ?? flex * MIN_WIDTH_PER_FLEX) + gap),
  );
}

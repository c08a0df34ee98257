import type { ReactNode } from "react";

/** `x` and `y` are from the area's top left corner, `deltaY` from where the drag began. */
export interface DragPoint {
  x: number;
  y: number;
  deltaY: number;
}

/** An area where a finger or a mouse drags, instead of scrolling the page. */
export interface DragAreaProps {
  label: string;
  onStart?: (point: DragPoint) => void;
  onMove: (point: DragPoint) => void;
  onEnd?: () => void;
  /** One step up (-1) or down (1), by an arrow key or a screen reader's gesture. */
  onStep?: (direction: -1 | 1) => void;
  children: ReactNode;
}

import { useRef, type KeyboardEvent, type PointerEvent, type ReactNode } from "react";
import type { DragAreaProps, DragPoint } from "./drag-area-props";

export function DragArea(props: DragAreaProps): ReactNode {
  const { label, onStart, onMove, onEnd, onStep, children } = props;
  const startY = useRef(0);

  function toDragPoint({ clientX, clientY, currentTarget }: PointerEvent): DragPoint {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top, deltaY: clientY - startY.current };
  }

  function handlePointerDown(event: PointerEvent): void {
    if (!event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    startY.current = event.clientY;
    onStart?.(toDragPoint(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) onMove(toDragPoint(event));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== "ArrowUp" && event.key !== "ArrowDown") return;
    event.preventDefault();
    onStep?.(event.key === "ArrowUp" ? -1 : 1);
  }

  return (
    <div
      role={onStep ? "button" : "img"}
      aria-label={label}
      tabIndex={onStep && 0}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={onEnd}
      onPointerCancel={onEnd}
      onKeyDown={handleKeyDown}
      style={{ touchAction: "none", userSelect: "none", cursor: onStep ? "grab" : "crosshair" }}
    >
      {children}
    </div>
  );
}

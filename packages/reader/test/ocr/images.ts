import { createCanvas } from "@napi-rs/canvas";
import type { RotatedBox } from "../../src/ocr/geometry";

export function createBox(
  x: number,
  y: number,
  width: number,
  height: number,
  angle = 0,
): RotatedBox {
  return { center: { x, y }, width, height, angle };
}

/** A white 400 × 300 image with a black bar for each box. */
export function drawBars(...boxes: RotatedBox[]) {
  const context = createCanvas(400, 300).getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, 400, 300);
  context.fillStyle = "black";
  for (const { center, width, height, angle } of boxes) {
    context.resetTransform();
    context.translate(center.x, center.y);
    context.rotate(angle);
    context.fillRect(-width / 2, -height / 2, width, height);
  }
  const { width, height, data } = context.getImageData(0, 0, 400, 300);
  return { width, height, data };
}

import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

/** Drawings use a square of this side. */
const VIEW_SIZE = 400;
const JPEG_QUALITY_PERCENT = 88;

export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** Strokes the path instead of filling it. */
  lineWidth?: number;
  /** Lit from the left, like a round body. */
  isShaded?: boolean;
}

export interface Drawing {
  background: string;
  shapes: Shape[];
}

function drawBackground(context: SKRSContext2D, color: string): void {
  const light = context.createRadialGradient(150, 130, 0, 150, 130, VIEW_SIZE);
  light.addColorStop(0, "#ffffff70");
  light.addColorStop(1, "#ffffff00");
  for (const fill of [color, light]) {
    context.fillStyle = fill;
    context.fillRect(0, 0, VIEW_SIZE, VIEW_SIZE);
  }
}

function drawShape(context: SKRSContext2D, shape: Shape): void {
  const path = new Path2D(shape.path);
  if (shape.lineWidth !== undefined) {
    context.strokeStyle = shape.color;
    context.lineWidth = shape.lineWidth;
    context.stroke(path);
    return;
  }
  context.fillStyle = shape.color;
  context.fill(path);
  if (!shape.isShaded) return;

  const [left, , right] = path.computeTightBounds();
  const shading = context.createLinearGradient(left, 0, right, 0);
  shading.addColorStop(0, "#ffffff08");
  shading.addColorStop(0.22, "#ffffff48");
  shading.addColorStop(0.5, "#ffffff00");
  shading.addColorStop(0.51, "#00000000");
  shading.addColorStop(1, "#00000038");
  context.fillStyle = shading;
  context.fill(path);
}

/** A square JPEG of `sizePx`: the shapes, casting one soft shadow on the background. */
export function drawPicture(
  { background, shapes }: Drawing,
  sizePx: number,
): Uint8Array<ArrayBuffer> {
  const scale = sizePx / VIEW_SIZE;
  const subject = createCanvas(sizePx, sizePx);
  const subjectContext = subject.getContext("2d");
  subjectContext.scale(scale, scale);
  subjectContext.lineCap = "round";
  for (const shape of shapes) drawShape(subjectContext, shape);

  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext("2d");
  context.scale(scale, scale);
  drawBackground(context, background);
  context.resetTransform();
  context.filter = `drop-shadow(${8 * scale}px ${12 * scale}px ${10 * scale}px rgba(50, 35, 20, 0.3))`;
  context.drawImage(subject, 0, 0);
  return new Uint8Array(canvas.encodeSync("jpeg", JPEG_QUALITY_PERCENT));
}

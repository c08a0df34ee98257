// Draws the app icon, and the marks of the splash screen and of Android's adaptive icon.
import { writeFile } from "node:fs/promises";
import { createCanvas, Path2D } from "@napi-rs/canvas";
import { LOGO_PATH, LOGO_SIZE } from "../src/ui/logo-path";

const IMAGE_SIZE = 1024;
const INK = "#121317";
/** Android shows only the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

const IMAGES = [
  { name: "icon", color: "white", background: INK, scale: 1 },
  { name: "mark-white", color: "white", background: "transparent", scale: ADAPTIVE_ICON_SCALE },
  { name: "mark-ink", color: INK, background: "transparent", scale: ADAPTIVE_ICON_SCALE },
];

for (const { name, color, background, scale } of IMAGES) {
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext("2d");
  context.fillStyle = background;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);

  // Whole pixels keep the edges sharp.
  const pixelsPerUnit = Math.round((IMAGE_SIZE * scale) / LOGO_SIZE);
  const margin = (IMAGE_SIZE - pixelsPerUnit * LOGO_SIZE) / 2;
  context.translate(margin, margin);
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.fillStyle = color;
  context.fill(new Path2D(LOGO_PATH));
  await writeFile(new URL(`../assets/${name}.png`, import.meta.url), await canvas.encode("png"));
}

import type { RotatedBox } from "./geometry";
import { BYTES_PER_PIXEL, cropImage, type RgbaImage } from "./image";

/** Unlike the stem of a letter, a rule continues above and below the line of text. */
const HEIGHT_FACTOR = 1.25;
const CROP_HEIGHT = 30;
/** In crop pixels: a rule is narrower than this. */
const RULE_RADIUS = 3;
const MIN_CONTRAST = 14;

/** Where vertical rules cross a line of text, as fractions of its width. */
export function findRulePositions(image: RgbaImage, line: RotatedBox): number[] {
  const box = { ...line, height: HEIGHT_FACTOR * line.height };
  const width = Math.ceil((CROP_HEIGHT * box.width) / box.height);
  const crop = cropImage(image, box, { width, height: CROP_HEIGHT });

  const positions: number[] = [];
  for (let x = RULE_RADIUS; x < width - RULE_RADIUS; x++) {
    let y = 0;
    while (y < CROP_HEIGHT && isThinStroke(crop, x, y)) y++;
    if (y === CROP_HEIGHT) positions.push((x + 0.5) / width);
  }
  return positions;
}

function isThinStroke({ data, width }: RgbaImage, x: number, y: number): boolean {
  const readRed = (column: number): number => data[(y * width + column) * BYTES_PER_PIXEL] ?? 0;
  const paper = Math.min(readRed(x - RULE_RADIUS), readRed(x + RULE_RADIUS));
  const ink = Math.min(readRed(x - 1), readRed(x), readRed(x + 1));
  return paper - ink >= MIN_CONTRAST;
}

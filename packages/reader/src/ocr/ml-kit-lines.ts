import { fitBox } from "./blobs";
import { measureDistance, type Point } from "./geometry";
import type { RecognizedText } from "./rectify-page";

/** Clockwise from the top left corner of the text. */
type Corners = readonly [Point, Point, Point, Point];

interface Word {
  text: string;
  cornerPoints: Corners;
}

/** The fields of an ML Kit `TextLine` that locate its words. */
export interface MlKitLine {
  cornerPoints?: Corners;
  elements: { text: string; cornerPoints?: Corners }[];
}

/** The binding reports no confidence. At this value, bank codes are doubted and words are not. */
const ASSUMED_CONFIDENCE = 0.8;
/** In line heights: wider than a space of a typewriter font. */
const MIN_CELL_GAP = 1;

/** Converts a line to runs of text, split at wide gaps so that table cells come apart. */
export function convertMlKitLine(line: MlKitLine): RecognizedText[] {
  if (!line.cornerPoints) return [];
  const [topLeft, topRight, , bottomLeft] = line.cornerPoints;
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  const lineHeight = measureDistance(topLeft, bottomLeft);

  const cells: Word[][] = [];
  for (const { text, cornerPoints } of line.elements) {
    if (!cornerPoints) continue;
    const previousEnd = cells.at(-1)?.at(-1)?.cornerPoints[1];
    const gap = previousEnd ? measureDistance(previousEnd, cornerPoints[0]) : Infinity;
    if (gap > MIN_CELL_GAP * lineHeight) cells.push([]);
    cells.at(-1)?.push({ text, cornerPoints });
  }

  return cells.map((words) => {
    const corners = words.flatMap(({ cornerPoints }) => cornerPoints);
    const text = words.map((word) => word.text).join(" ");
    return { text, confidence: ASSUMED_CONFIDENCE, box: fitBox(corners, angle) };
  });
}

import type { TextBox, TextPage } from "../positioned-text";

/** The fields of a pdf.js `TextItem` that locate it. */
export interface PdfTextItem {
  str: string;
  /** [a, b, c, d, e, f] from text space to PDF user space, whose y axis points up. */
  transform: number[];
  width: number;
  height: number;
}

/** The members of a pdf.js `PageViewport` that map user space to the page. */
export interface PdfViewport {
  width: number;
  height: number;
  convertToViewportPoint(x: number, y: number): number[];
}

/** The share of the font size above the baseline. */
const ASCENT = 0.8;

/** The viewport rotation, in clockwise degrees, at which most characters read left to right. */
export function findUprightRotation(items: PdfTextItem[]): number {
  const characterCounts = [0, 0, 0, 0];
  for (const item of items) {
    const quarterTurns = (Math.round(getAngle(item) / (Math.PI / 2)) + 4) % 4;
    characterCounts[quarterTurns] = (characterCounts[quarterTurns] ?? 0) + item.str.trim().length;
  }
  return 90 * characterCounts.indexOf(Math.max(...characterCounts));
}

export function convertPdfText(items: PdfTextItem[], viewport: PdfViewport): TextPage {
  const boxes = items
    .filter((item) => item.str.trim() !== "")
    .map((item) => locateItem(item, viewport));
  return {
    origin: "pdf",
    width: viewport.width,
    height: viewport.height,
    boxes: removeOverprints(boxes),
  };
}

function getAngle({ transform: [a = 1, b = 0] }: PdfTextItem): number {
  return Math.atan2(b, a);
}

function locateItem(item: PdfTextItem, viewport: PdfViewport): TextBox {
  const [, , , , originX = 0, originY = 0] = item.transform;
  const angle = getAngle(item);
  const along = item.width / 2;
  const across = item.height * (ASCENT - 0.5);
  const [centerX = 0, centerY = 0] = viewport.convertToViewportPoint(
    originX + along * Math.cos(angle) - across * Math.sin(angle),
    originY + along * Math.sin(angle) + across * Math.cos(angle),
  );
  // Slanted text, such as a stamp, is laid flat about its centre so that it spans a single row.
  return {
    text: item.str.trim(),
    confidence: 1,
    x: centerX - item.width / 2,
    y: centerY - item.height / 2,
    width: item.width,
    height: item.height,
  };
}

/** Some generators imitate bold type by printing a run several times with a small offset. */
function removeOverprints(boxes: TextBox[]): TextBox[] {
  const boxesByText = new Map<string, TextBox[]>();
  return boxes.filter((box) => {
    const earlierBoxes = boxesByText.get(box.text) ?? [];
    const tolerance = Math.min(box.height, box.width) / 5;
    if (earlierBoxes.some(({ x, y }) => Math.hypot(x - box.x, y - box.y) < tolerance)) return false;
    earlierBoxes.push(box);
    boxesByText.set(box.text, earlierBoxes);
    return true;
  });
}

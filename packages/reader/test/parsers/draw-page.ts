import type { TextPage } from "@iom/reader/positioned-text";

export const CHARACTER_WIDTH = 6;
export const LINE_PITCH = 13;

/** Turns a typewritten layout into a page. Two or more spaces separate boxes. */
export function drawPage(layout: string, origin: TextPage["origin"] = "pdf"): TextPage {
  const boxes = layout.split("\n").flatMap((line, lineIndex) =>
    Array.from(line.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => ({
      text,
      confidence: 1,
      x: index * CHARACTER_WIDTH,
      y: lineIndex * LINE_PITCH,
      width: text.length * CHARACTER_WIDTH,
      height: 10,
    })),
  );
  return { origin, width: 800, height: 1100, boxes };
}

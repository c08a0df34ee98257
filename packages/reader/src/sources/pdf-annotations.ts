import type { PdfTextItem } from "./pdf-text";

/** The fields of pdf.js annotation data that hold text typed over a page. */
export interface PdfAnnotation {
  subtype: string;
  /** [left, bottom, right, top] in PDF user space. */
  rect: number[];
  hidden?: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  contentsObj?: { str: string };
  defaultAppearanceData?: { fontSize: number };
}

const DEFAULT_FONT_SIZE = 9;
/** In font sizes. Annotations carry no glyph positions, so their layout is estimated. */
const CHARACTER_WIDTH = 0.5;
const LINE_PITCH = 1.2;

/** The text of a filled form field or a typewriter note, which the page's content omits. */
export function listAnnotationItems(annotation: PdfAnnotation): PdfTextItem[] {
  const [left = 0, bottom = 0, right = 0, top = 0] = annotation.rect;
  const lines = getAnnotationText(annotation).split(/\r\n?|\n/);
  // A font size of zero means "fit the field".
  const fontSize = annotation.defaultAppearanceData?.fontSize || DEFAULT_FONT_SIZE;
  const linePitch = Math.min(LINE_PITCH * fontSize, (top - bottom) / lines.length);
  return lines.map((line, lineIndex) => ({
    str: line,
    transform: [fontSize, 0, 0, fontSize, left, top - (lineIndex + 1) * linePitch],
    width: Math.min(line.length * CHARACTER_WIDTH * fontSize, right - left),
    height: fontSize,
  }));
}

function getAnnotationText({
  subtype,
  hidden,
  fieldType,
  fieldValue,
  contentsObj,
}: PdfAnnotation): string {
  if (subtype === "FreeText") return contentsObj?.str ?? "";
  const isTextOrChoiceField = fieldType === "Tx" || fieldType === "Ch";
  return isTextOrChoiceField && !hidden ? [fieldValue ?? ""].flat().join("\n") : "";
}

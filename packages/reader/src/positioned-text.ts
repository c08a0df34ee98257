/** A rectangle on an upright page, in page units, with the origin at the top left. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A run of text on one line: a PDF text item, a recognised line or a worksheet cell. */
export interface TextBox extends Rectangle {
  text: string;
  /** From 0 to 1: the lowest character probability. Always 1 unless the origin is "ocr". */
  confidence: number;
  /** The probability of each character other than a space, where the engine reports it. */
  characterConfidences?: number[];
}

/** What every source is converted to, and the only input of the document parsers. */
export interface TextPage {
  origin: "pdf" | "ocr" | "sheet";
  width: number;
  height: number;
  boxes: TextBox[];
}

export interface PageRegion extends Rectangle {
  pageIndex: number;
}

/** How a draft was read. Field paths look like "total", "bank.swift" or "lines.2.qty". */
export interface ReadingEvidence {
  /** Paths of the fields to mark for a second look. A path covers every field below it. */
  doubts: string[];
  /** Where each field was read, by path. */
  regions: Record<string, PageRegion>;
}

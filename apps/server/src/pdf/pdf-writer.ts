import { buffer } from "node:stream/consumers";
import type { Download } from "@iom/core/contract/files";
import type { CalendarDate } from "@iom/core/dates";
import { Formatter } from "@iom/core/format";
import type { Language } from "@iom/core/language";
import { getTranslator } from "@iom/core/locales/translator";
import type { TFunction } from "i18next";
import { yieldToEventLoop } from "../time-slices";
import { loadTypefaces, toPrintableText, type FontWeight, type Typefaces } from "./typefaces";

/** The printed area of an A4 page, in points. The footer goes below `bottom`. */
export const PAGE = { left: 48, top: 48, width: 499, bottom: 770 };

const COLORS = { ink: "#121317", muted: "#5B6069", hairline: "#D5D7DB" };

const TEXT_STYLES = {
  caption: { size: 7.5, weight: "regular", color: COLORS.muted },
  body: { size: 9, weight: "regular", color: COLORS.ink },
  strong: { size: 9, weight: "semibold", color: COLORS.ink },
  heading: { size: 11, weight: "semibold", color: COLORS.ink },
  figure: { size: 15, weight: "regular", color: COLORS.ink },
  title: { size: 22, weight: "semibold", color: COLORS.ink },
} satisfies Record<string, { size: number; weight: FontWeight; color: string }>;

const RULE_STYLES = {
  hairline: { thickness: 0.5, color: COLORS.hairline },
  strong: { thickness: 0.75, color: COLORS.ink },
  heavy: { thickness: 1.5, color: COLORS.ink },
};

export type TextStyle = keyof typeof TEXT_STYLES;
type RuleStyle = keyof typeof RULE_STYLES;

/** A paragraph without text takes no space. */
export type Paragraph = readonly [style: TextStyle, text: string | null | undefined];

export interface Cell {
  /** From the left edge of the printed area. */
  x: number;
  width: number;
  align?: "right";
  paragraphs: readonly Paragraph[];
  ruleAbove?: RuleStyle;
}

export interface Row {
  cells: readonly Cell[];
  /** Above and below the text. */
  padding: number;
  /** From the first cell to the right edge. */
  ruleBelow?: RuleStyle;
}

/** Lays out rows of text down the pages of a PDF/A-3 file, in the product's look. */
export class PdfWriter {
  readonly t: TFunction;
  readonly formatter: Formatter;
  /** Where the next row starts. */
  y = PAGE.top;

  constructor(
    readonly document: PDFKit.PDFDocument,
    private readonly typefaces: Typefaces,
    readonly language: Language,
  ) {
    this.t = getTranslator(language);
    this.formatter = new Formatter(language);
  }

  /** Starts a page unless all of `rows` fit on this one. Returns whether it did. */
  breakPageFor(rows: readonly Row[]): boolean {
    const height = rows.reduce((sum, row) => sum + this.measureRow(row), 0);
    if (this.y + height <= PAGE.bottom || this.y === PAGE.top) return false;
    this.document.addPage();
    this.y = PAGE.top;
    return true;
  }

  /** Keeps `rows` on one page. A row of one cell that is taller than a page flows over several. */
  writeRows(...rows: Row[]): void {
    this.breakPageFor(rows);
    for (const row of rows) this.drawRow(row);
  }

  /** Draws at `y` without checking for room. */
  drawRow({ cells, padding, ruleBelow }: Row): void {
    const top = this.y;
    for (const cell of cells) {
      if (cell.ruleAbove) this.drawRule(cell.ruleAbove, { ...cell, y: top });
      this.document.y = top + padding;
      for (const [style, text] of cell.paragraphs) {
        if (!text) continue;
        const { x, width, align } = cell;
        const printable = this.applyStyle(style, text);
        this.document.fillColor(TEXT_STYLES[style].color);
        this.document.text(printable, PAGE.left + x, this.document.y, { width, align });
      }
      const bottom = this.document.y + padding;
      this.y = cells.length === 1 ? bottom : Math.max(this.y, bottom);
    }
    const x = cells[0]?.x ?? 0;
    if (ruleBelow) this.drawRule(ruleBelow, { x, y: this.y, width: PAGE.width - x });
  }

  async toDownload(name: string): Promise<Download> {
    await yieldToEventLoop();
    this.document.end();
    const bytes = new Uint8Array(await buffer(this.document));
    return { name: `${name.replaceAll("/", "-")}.pdf`, contentType: "application/pdf", bytes };
  }

  private measureRow({ cells, padding }: Row): number {
    const heights = cells.map(({ paragraphs, width }) =>
      paragraphs.reduce((height, [style, text]) => {
        if (!text) return height;
        return height + this.document.heightOfString(this.applyStyle(style, text), { width });
      }, 0),
    );
    return Math.max(...heights) + 2 * padding;
  }

  /** Selects the font for `rawText`, and returns the text that this font can print. */
  private applyStyle(style: TextStyle, rawText: string): string {
    const { size, weight } = TEXT_STYLES[style];
    const { text, font } = toPrintableText(rawText, weight, this.typefaces);
    this.document.font(font).fontSize(size);
    return text;
  }

  private drawRule(style: RuleStyle, { x, y, width }: Record<"x" | "y" | "width", number>): void {
    const { thickness, color } = RULE_STYLES[style];
    this.document.rect(PAGE.left + x, y, width, thickness).fill(color);
  }
}

interface PdfProperties {
  title: string;
  author: string;
  language: Language;
  /** Stands for the time of creation, so that a document has the same bytes at every download. */
  date: CalendarDate;
}

export async function createPdfWriter(properties: PdfProperties): Promise<PdfWriter> {
  const { title, author, language, date } = properties;
  // Imported on first use, which spares its memory in a process that prints nothing.
  const { default: PdfDocument } = await import("pdfkit");
  const typefaces = await loadTypefaces();
  const document = new PdfDocument({
    size: "A4",
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 70 },
    pdfVersion: "1.7",
    subset: "PDF/A-3b",
    // The default, Helvetica, is not embedded.
    font: "",
    lang: language,
    displayTitle: true,
    bufferPages: true,
    info: {
      Title: title,
      Author: toPrintableText(author, "regular", typefaces).text,
      Creator: getTranslator(language)("common.appName"),
      CreationDate: new Date(date),
    },
  });
  return new PdfWriter(document, typefaces, language);
}

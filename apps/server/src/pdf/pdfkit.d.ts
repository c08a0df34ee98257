import type { Font } from "fontkit";

interface PdfImage {
  width: number;
  height: number;
  colorSpace?: string;
  /** The compressed pixels of a PNG. */
  imgData?: Uint8Array;
  embed(document: PDFKit.PDFDocument): void;
}

// What pdfkit has and its published type definitions lack.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(parsedFont: Font): this;
    }

    interface PDFImage {
      openImage(source: Uint8Array): PdfImage;
    }
  }
}

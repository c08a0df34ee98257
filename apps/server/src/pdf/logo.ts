import { inflateSync } from "node:zlib";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";

/** A PNG pixel takes up to 8 bytes. The ninth leaves room for the filter byte of each row. */
const MAX_PIXEL_BYTES = 9 * LIMITS.logoSidePixels ** 2;

/** CMYK would contradict the file's sRGB output intent, which PDF/A forbids. */
function canEmbedImage(document: PDFKit.PDFDocument, bytes: Uint8Array): boolean {
  try {
    const image = document.openImage(bytes);
    if (Math.max(image.width, image.height) > LIMITS.logoSidePixels) return false;
    // Throws on a PNG that inflates past its dimensions, which pdfkit would inflate in full.
    if (image.imgData) inflateSync(image.imgData, { maxOutputLength: MAX_PIXEL_BYTES });
    image.embed(document);
    return image.colorSpace !== "DeviceCMYK";
  } catch {
    return false;
  }
}

export async function assertPrintableLogo(bytes: Uint8Array): Promise<void> {
  const { default: PdfDocument } = await import("pdfkit");
  if (!canEmbedImage(new PdfDocument({ font: "" }), bytes)) {
    throw new AppError("unprintable_logo", { maximum: LIMITS.logoSidePixels });
  }
}

import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";

/** CMYK would contradict the file's sRGB output intent, which PDF/A forbids. */
function canEmbedImage(document: PDFKit.PDFDocument, bytes: Uint8Array): boolean {
  try {
    const image = document.openImage(bytes);
    if (Math.max(image.width, image.height) > LIMITS.logoSidePixels) return false;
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

import type { PageViewport, PDFPageProxy } from "pdfjs-dist";

/** High enough that recognising a scanned page from its JPEG loses nothing. */
const JPEG_QUALITY = 0.92;

/** Returns the page as a JPEG data URL. */
export async function renderPdfPage(page: PDFPageProxy, viewport: PageViewport): Promise<string> {
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  // The display intent waits for animation frames, which a hidden tab or WebView never gets.
  await page.render({ canvas, viewport, intent: "print" }).promise;
  const dataUrl = canvas.toDataURL("image/jpeg", JPEG_QUALITY);
  // Safari frees a canvas's memory only once it is resized.
  canvas.width = 0;
  return dataUrl;
}

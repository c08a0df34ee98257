import { inspectFile } from "@iom/reader/sources/inspect-file";
import type { PdfPage } from "@iom/reader/sources/pdf-document";
import { assertHasText, assertSize } from "@iom/reader/sources/source-limits";
import { readFileBytes } from "../file-bytes";
import type { LocalFile } from "../local-file";
import { runUntilAborted } from "./abort";
import type { DocumentPage, ExtractionOptions } from "./document-page";
import { readPdf } from "./read-pdf";
import { readSheets } from "./read-sheets";
import { recognizeImage } from "./recognize-image";

/**
 * Converts a PDF, photo, workbook or delimited text to positioned text, on this device. Rejects
 * with a `DocumentError` when the file is at fault, and with an AbortError when cancelled.
 */
export function extractPages(file: LocalFile, options: ExtractionOptions): Promise<DocumentPage[]> {
  return runUntilAborted(options.signal, async () => {
    assertSize("fileBytes", file.size);
    const pages = await readPages(file, options);
    assertHasText(pages.map(({ text }) => text));
    return pages;
  });
}

async function readPages(file: LocalFile, options: ExtractionOptions): Promise<DocumentPage[]> {
  const bytes = await readFileBytes(file);
  const format = inspectFile(bytes);
  if (format === "image") return [await recognizeImage(file.uri, options)];
  if (format === "pdf") return recognizeScans(await readPdf(bytes, options.signal), options);
  const sheets = await readSheets(bytes, format, options.signal);
  return sheets.map((text) => ({ text, imageUri: null }));
}

async function recognizeScans(
  pdfPages: PdfPage<string>[],
  options: ExtractionOptions,
): Promise<DocumentPage[]> {
  const pages: DocumentPage[] = [];
  for (const [pageIndex, { text, image }] of pdfPages.entries()) {
    const onProgress = (fraction: number): void =>
      options.onProgress((pageIndex + fraction) / pdfPages.length);
    pages.push(
      text ? { text, imageUri: image } : await recognizeImage(image, { ...options, onProgress }),
    );
  }
  return pages;
}

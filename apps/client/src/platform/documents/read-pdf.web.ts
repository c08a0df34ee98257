import { unwrapOutcome } from "@iom/reader/sources/outcome";
import type { PdfPage } from "@iom/reader/sources/pdf-document";
import type * as PdfReader from "../../../workers/pdf-reader";

const PDF_READER_URL = "/vendor/pdf-reader.js";

export function loadPdfReader(): Promise<typeof PdfReader> {
  return import(/* @metro-ignore */ PDF_READER_URL);
}

/** Each page's text layer, and the URI of its picture. */
export async function readPdf(bytes: Uint8Array, signal: AbortSignal): Promise<PdfPage<string>[]> {
  const reader = await loadPdfReader();
  return unwrapOutcome(await reader.readPdf(bytes, signal));
}

import { captureOutcome, type Outcome } from "@iom/reader/sources/outcome";
import { readPdfPages, type PdfPage } from "@iom/reader/sources/pdf-document";
import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
import { renderPdfPage } from "./render-pdf-page";

const PDFJS_URL = new URL("pdfjs/", import.meta.url).href;

pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}worker.js`;

/** Shared by all documents, so that it starts once, as this module loads. */
const worker = new pdfjs.PDFWorker();

/** Runs in the page, where pdf.js can load fonts; pdf.js parses in a worker of its own. */
export function readPdf(
  data: Uint8Array,
  signal: AbortSignal,
): Promise<Outcome<PdfPage<string>[]>> {
  const source = {
    data,
    worker,
    cMapUrl: `${PDFJS_URL}cmaps/`,
    standardFontDataUrl: `${PDFJS_URL}standard_fonts/`,
    wasmUrl: `${PDFJS_URL}wasm/`,
  };
  return captureOutcome(() =>
    readPdfPages(pdfjs, source, (page, viewport) => {
      signal.throwIfAborted();
      return renderPdfPage(page, viewport);
    }),
  );
}

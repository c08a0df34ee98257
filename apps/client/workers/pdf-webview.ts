import { fromBase64 } from "@exodus/bytes/base64.js";
import { captureOutcome } from "@iom/reader/sources/outcome";
import { readPdfPages } from "@iom/reader/sources/pdf-document";
import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
// Importing the worker makes pdf.js run it on this thread: a file:// page cannot start workers.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import type { PdfWebViewMessage } from "../src/platform/documents/pdf-requests";
import { renderPdfPage } from "./render-pdf-page";

/** Base64 content by file name, inlined by `scripts/build-vendor.ts`. */
declare const PDFJS_FILES: Record<string, string>;
declare const ReactNativeWebView: { postMessage(message: string): void };

class InlineDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = PDFJS_FILES[filename];
    if (base64 === undefined) throw new Error(`${filename} is not in PDFJS_FILES`);
    return fromBase64(base64);
  }
}

async function readPdf(base64: string): Promise<void> {
  const message: PdfWebViewMessage = await captureOutcome(() => {
    const source = { data: fromBase64(base64), BinaryDataFactory: InlineDataFactory };
    return readPdfPages(pdfjs, source, renderPdfPage);
  });
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

Object.assign(window, { readPdf });

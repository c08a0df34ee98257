import { toBase64 } from "@exodus/bytes/base64.js";
import { unwrapOutcome } from "@iom/reader/sources/outcome";
import type { PdfPage } from "@iom/reader/sources/pdf-document";
import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { runUntilAborted } from "./abort";
import { addPdfRequest, removePdfRequest, type PdfWebViewMessage } from "./pdf-requests";

const TIMEOUT_MS = 120_000;

/**
 * Each page's text layer, and the URI of its picture. Hermes cannot run pdf.js, so the work is
 * done in a WebView of the mounted `DocumentReaderHost`.
 */
export async function readPdf(bytes: Uint8Array, signal: AbortSignal): Promise<PdfPage<string>[]> {
  const page = await Asset.fromModule(
    require("../../../public/vendor/pdf-webview.html"),
  ).downloadAsync();
  const request = {
    id: randomUUID(),
    pageUri: page.localUri ?? page.uri,
    // iOS rejects a script whose last value is a promise.
    script: `readPdf("${toBase64(bytes)}"); true;`,
  };

  let timer: ReturnType<typeof setTimeout> | undefined;
  function waitForMessage(): Promise<string> {
    return new Promise((resolve, reject) => {
      const timeoutError = new Error(`DocumentReaderHost did not respond in ${TIMEOUT_MS} ms`);
      timer = setTimeout(() => reject(timeoutError), TIMEOUT_MS);
      addPdfRequest({ ...request, onMessage: resolve, onError: reject });
    });
  }

  try {
    const message: PdfWebViewMessage = JSON.parse(await runUntilAborted(signal, waitForMessage));
    return unwrapOutcome(message);
  } finally {
    clearTimeout(timer);
    removePdfRequest(request.id);
  }
}

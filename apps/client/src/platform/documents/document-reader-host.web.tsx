import { useEffect, type ReactNode } from "react";
import { loadPdfReader } from "./read-pdf.web";

/** Browsers need no WebView. This starts pdf.js while the person is still choosing a file. */
export function DocumentReaderHost(): ReactNode {
  useEffect(() => {
    // Reading a PDF loads it too, and reports a failure.
    if (navigator.onLine) loadPdfReader().catch(() => {});
  }, []);
  return null;
}

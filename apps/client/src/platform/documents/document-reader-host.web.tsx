import { useEffect, type ReactNode } from "react";
import { preloadPdfReader } from "./preload-readers.web";

/** Browsers need no WebView. This starts pdf.js while the person is still choosing a file. */
export function DocumentReaderHost(): ReactNode {
  useEffect(() => {
    if (navigator.onLine) preloadPdfReader();
  }, []);
  return null;
}

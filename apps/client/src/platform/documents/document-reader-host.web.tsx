import type { ReactNode } from "react";

/** Browsers run pdf.js themselves and need no WebView. */
export function DocumentReaderHost(): ReactNode {
  return null;
}

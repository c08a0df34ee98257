import type { Outcome } from "@iom/reader/sources/outcome";
import type { PdfPage } from "@iom/reader/sources/pdf-document";

/** What the WebView's page posts to the app, as JSON. Each image is a JPEG data URL. */
export type PdfWebViewMessage = Outcome<PdfPage<string>[]>;

/** A PDF waiting for `DocumentReaderHost` to read it in a WebView. */
export interface PdfRequest {
  id: string;
  pageUri: string;
  script: string;
  onMessage: (message: string) => void;
  onError: (error: Error) => void;
}

let requests: PdfRequest[] = [];
const listeners = new Set<() => void>();

export function getPdfRequests(): PdfRequest[] {
  return requests;
}

export function subscribeToPdfRequests(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function addPdfRequest(request: PdfRequest): void {
  publishRequests([...requests, request]);
}

export function removePdfRequest(id: string): void {
  publishRequests(requests.filter((request) => request.id !== id));
}

function publishRequests(nextRequests: PdfRequest[]): void {
  requests = nextRequests;
  for (const listener of listeners) listener();
}

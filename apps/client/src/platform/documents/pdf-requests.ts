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

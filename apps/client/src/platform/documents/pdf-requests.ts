import type { Outcome } from "@iom/reader/sources/outcome";
import type { PdfPage } from "@iom/reader/sources/pdf-document";
import { Observable } from "../../data/observable";

/** What the WebView's page posts to the app, as JSON. Each image is a JPEG data URL. */
export type PdfWebViewMessage = Outcome<PdfPage<string>[]>;

/** A PDF waiting for `DocumentReaderHost` to read it in a WebView. */
interface PdfRequest {
  id: string;
  pageUri: string;
  script: string;
  onMessage: (message: string) => void;
  onError: (error: Error) => void;
}

export const pdfRequests = new Observable<readonly PdfRequest[]>([]);

export function addPdfRequest(request: PdfRequest): void {
  pdfRequests.setValue([...pdfRequests.getValue(), request]);
}

export function removePdfRequest(id: string): void {
  pdfRequests.setValue(pdfRequests.getValue().filter((request) => request.id !== id));
}

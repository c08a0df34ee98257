// These load a reader while the person is still choosing. A failure is left for the reading to report.
import { loadPdfReader } from "./read-pdf.web";
import { loadOcrModels } from "./recognize-image.web";

export function preloadPdfReader(): void {
  loadPdfReader().catch(() => {});
}

export function preloadPhotoReader(): void {
  loadOcrModels().catch(() => {});
}

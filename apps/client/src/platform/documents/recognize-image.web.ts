import { proxy } from "comlink";
import type { OcrWorker } from "../../../workers/ocr-worker";
import type { DocumentPage, ExtractionOptions } from "./document-page";
import { WorkerClient } from "./worker-client.web";

const ocrWorker = new WorkerClient<OcrWorker>("/vendor/ocr-worker.js");

export function recognizeImage(
  uri: string,
  { signal, onProgress }: ExtractionOptions,
): Promise<DocumentPage> {
  return ocrWorker.enqueueCall(signal, (api) => api.recognizeImage(uri, proxy(onProgress)));
}

export function loadOcrModels(): Promise<null> {
  return ocrWorker.enqueueCall(new AbortController().signal, (api) => api.waitForModels());
}

import type { TextPage } from "@iom/reader/positioned-text";
import type { SheetFormat } from "@iom/reader/sources/inspect-file";
import type { SheetWorker } from "../../../workers/sheet-worker";
import { WorkerClient } from "./worker-client.web";

export const sheetWorker = new WorkerClient<SheetWorker>("/vendor/sheet-worker.js");

export function readSheets(
  bytes: Uint8Array,
  format: SheetFormat,
  signal: AbortSignal,
): Promise<TextPage[]> {
  return sheetWorker.enqueueCall(signal, (api) => api.readSheets(bytes, format));
}

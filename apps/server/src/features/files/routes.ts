import type { fileEndpoints } from "@iom/core/contract/files";
import type { Routes } from "../../http/handler";
import { deferStorageCalls } from "./defer-storage-calls";
import { downloadFile, uploadFile } from "./stored-files";

export const fileRoutes: Routes<typeof fileEndpoints> = {
  uploadFile: (ctx, file) => uploadFile(deferStorageCalls(ctx), file),
  downloadFile: (ctx, { key }) => downloadFile(deferStorageCalls(ctx), key),
};

import type { fileEndpoints } from "@iom/core/contract/files";
import type { Routes } from "../../http/handler";
import { downloadFile, uploadFile } from "./stored-files";

export const fileRoutes: Routes<typeof fileEndpoints> = {
  uploadFile,
  downloadFile: (ctx, { key }) => downloadFile(ctx, key),
};

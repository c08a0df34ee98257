import type { importFileEndpoints } from "@iom/core/contract/import-files";
import type { Routes } from "../../http/handler";
import { attachImportFile, detachImportFile, listImportFiles } from "./import-files";

export const importFileRoutes: Routes<typeof importFileEndpoints> = {
  listImportFiles: (ctx, { importId }) => listImportFiles(ctx, importId),
  attachImportFile,
  detachImportFile,
};

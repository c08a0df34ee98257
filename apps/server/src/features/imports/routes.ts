import type { importEndpoints } from "@iom/core/contract/imports";
import type { Routes } from "../../http/handler";
import { assignContainer } from "./assign-container";
import { createImport } from "./create-import";
import { getImport } from "./get-import";
import { setImportStage } from "./import-stages";
import { listImports } from "./list-imports";
import { updateImport } from "./update-import";

export const importRoutes: Routes<typeof importEndpoints> = {
  listImports,
  getImport: (ctx, { id }) => getImport(ctx, id),
  createImport,
  updateImport,
  setImportStage,
  assignContainer,
};

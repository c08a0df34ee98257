import type { importEndpoints } from "@iom/core/contract/imports";
import type { Routes } from "../../http/handler";
import { assignContainer, removeFromContainer, splitImport } from "./assign-container";
import { cancelImport, reopenImport } from "./cancel-import";
import { createImport } from "./create-import";
import { getImport } from "./get-import";
import { correctImportStage, setImportStage } from "./import-stages";
import { listImports } from "./list-imports";
import { updateImport } from "./update-import";

export const importRoutes: Routes<typeof importEndpoints> = {
  listImports,
  getImport: (ctx, { id }) => getImport(ctx, id),
  createImport,
  updateImport,
  setImportStage,
  correctImportStage,
  cancelImport: (ctx, { id }) => cancelImport(ctx, id),
  reopenImport: (ctx, { id }) => reopenImport(ctx, id),
  splitImport,
  removeFromContainer,
  assignContainer,
};

import {
  EXPORTED_LIST_NAMES,
  getExportName,
  type ExportedLists,
  type exportEndpoints,
  type ListExportEndpoints,
  type TableOptions,
} from "@iom/core/contract/exports";
import type { Context } from "../../context";
import type { Routes } from "../../http/handler";
import { exportCompany } from "./export-company";
import { exportList, type ListHandler } from "./export-list";

/** `getListRoutes` is a function because the table of routes includes these ones. */
export function createExportRoutes(
  getListRoutes: () => Routes<ExportedLists>,
): Routes<typeof exportEndpoints> {
  const listExports = EXPORTED_LIST_NAMES.map((name) => [
    getExportName(name),
    (ctx: Context, query: TableOptions) =>
      exportList(ctx, name, getListRoutes()[name] as ListHandler, query),
  ]);
  return { ...(Object.fromEntries(listExports) as Routes<ListExportEndpoints>), exportCompany };
}

import type { InputOf } from "@iom/core/contract/api";
import type { ImportSummary } from "@iom/core/contract/imports";
import type { Page } from "@iom/core/contract/paging";
import type { CalendarDate } from "@iom/core/dates";
import {
  IMPORT_STATUSES,
  OPEN_IMPORT_STATUSES,
  type ImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { fetchPage, getSortDirection } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";

type ImportQuery = InputOf<"listImports">;

export const importEta = sql<CalendarDate | null>`(
  select max(containers.eta)
  from import_lines
  join lots on lots.import_line_id = import_lines.id
  join containers on containers.id = lots.container_id
  where import_lines.import_id = imports.id
)`.as("eta");

const SORT_COLUMNS = {
  latest: "imports.seq",
  ref: "imports.searchText",
  supplierName: "suppliers.searchText",
  status: "imports.status",
  eta: "eta",
} as const;

function listStatuses(filter: ImportQuery["filter"]): readonly ImportStatus[] {
  if (filter === "all") return IMPORT_STATUSES;
  return filter === "open" ? OPEN_IMPORT_STATUSES : [filter];
}

export async function listImports(ctx: Context, query: ImportQuery): Promise<Page<ImportSummary>> {
  const supplier = { table: "suppliers", idColumn: "supplierId" };
  const imports = ctx.db
    .selectFrom("imports")
    .innerJoin("suppliers", "suppliers.id", "imports.supplierId")
    .selectAll("imports")
    .select(["suppliers.name as supplierName", importEta])
    .where("status", "=", anyOf(listStatuses(query.filter)))
    .$if(query.supplierId !== null, (builder) => builder.where("supplierId", "=", query.supplierId))
    .where(await buildSearchCondition(ctx, query.search, "imports", supplier))
    .orderBy(SORT_COLUMNS[query.sort], getSortDirection(query))
    .orderBy("imports.seq", "desc");
  return fetchPage(imports, query);
}

import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { InvoiceSummary } from "@iom/core/contract/sales";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage, getSortDirection, matchesSearch } from "../../db/paging";

/** An issued document keeps the name that it was issued to. */
export const storeName = sql<string>`coalesce(buyer ->> 'name', stores.name)`.as("storeName");

export const isUnpaidInvoice = sql<boolean>`(kind = 'invoice' and status = 'sent')`;

const FILTERS = {
  all: sql<boolean>`status <> 'void'`,
  draft: sql<boolean>`status = 'draft'`,
  unpaid: isUnpaidInvoice,
};

const SORT_COLUMNS = {
  latest: "seq",
  storeName: "stores.searchText",
  issuedOn: "issuedOn",
  dueOn: "dueOn",
  total: "total",
} as const;

export function listInvoices(
  ctx: Context,
  query: InputOf<"listInvoices">,
): Promise<Page<InvoiceSummary>> {
  const invoices = ctx.db
    .selectFrom("salesDocs")
    .innerJoin("stores", "stores.id", "storeId")
    .select(["salesDocs.id", "number", "status", "storeId", storeName])
    .select(["issuedOn", "dueOn", "netTotal", "total"])
    .where("kind", "=", "invoice")
    .where(FILTERS[query.filter])
    .$if(query.storeId !== null, (builder) => builder.where("storeId", "=", query.storeId))
    .where(matchesSearch(query.search, "salesDocs.searchText", "stores.searchText"))
    .orderBy(SORT_COLUMNS[query.sort], getSortDirection(query))
    .orderBy("seq", "desc");
  return fetchPage(invoices, query);
}

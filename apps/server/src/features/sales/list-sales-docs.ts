import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { getPaymentStatus } from "@iom/core/rules/receivables";
import { sql, type Expression, type Selectable, type SelectQueryBuilder } from "kysely";
import { assertPermissions, type Context } from "../../context";
import { fetchPage, getSortDirection } from "../../db/paging";
import type { DB, SalesDocs } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { isUnpaidInvoice } from "./invoice-conditions";

type Query = InputOf<"listSalesDocs">;

type SalesDocRow = Selectable<SalesDocs> & Pick<SalesDocSummary, "storeName" | "isConverted">;

// Not EXISTS, which the planner would answer by hashing every document of the company.
const isConverted = sql<boolean>`kind = 'quote' and (
  select count(*) > 0 from sales_docs invoice where source_doc_id = sales_docs.id and status <> 'void'
)`;

const SORT_COLUMNS = {
  latest: "issuedOn",
  storeName: "stores.searchText",
  issuedOn: "issuedOn",
  dueOn: "dueOn",
  total: "total",
} as const;

export function selectSalesDocs(
  ctx: Context,
): SelectQueryBuilder<DB, "salesDocs" | "stores", SalesDocRow> {
  return ctx.db
    .selectFrom("salesDocs")
    .innerJoin("stores", "stores.id", "storeId")
    .selectAll("salesDocs")
    .select((eb) => eb.fn.coalesce("issuedTo", "stores.name").as("storeName"))
    .select(isConverted.as("isConverted"));
}

export function addSettlement(doc: SalesDocRow): SalesDocRow & SalesDocSummary {
  const isPayable = SALES_LIFECYCLES[doc.kind].allowsAction(doc.status, "settle");
  return { ...doc, settlement: isPayable ? { ...doc, status: getPaymentStatus(doc) } : null };
}

function buildFilter(ctx: Context, filter: Query["filter"]): Expression<boolean> {
  // A declined quote has a number. A discarded draft has none.
  if (filter === "all") return sql`(status <> 'void' or number is not null)`;
  if (filter !== "unpaid" && filter !== "overdue") return sql`status = ${filter}`;

  assertPermissions(ctx.actor, ["cash"]);
  return filter === "unpaid" ? isUnpaidInvoice : sql`${isUnpaidInvoice} and due_on < ${ctx.today}`;
}

/** By default drafts come first, since they have no date, and then the latest issued. */
export async function listSalesDocs(ctx: Context, query: Query): Promise<Page<SalesDocSummary>> {
  const store = { table: "stores", idColumn: "storeId" };
  const docs = selectSalesDocs(ctx)
    .where("kind", "=", query.kind)
    .where(buildFilter(ctx, query.filter))
    .$if(query.storeId !== null, (builder) => builder.where("storeId", "=", query.storeId))
    .where(await buildSearchCondition(ctx, query.search, "salesDocs", store))
    .orderBy(SORT_COLUMNS[query.sort], getSortDirection(query))
    .orderBy(sql`length(number)`, "desc")
    .orderBy("number", "desc")
    .orderBy("seq", "desc");
  const page = await fetchPage(docs, query);
  return { ...page, items: page.items.map(addSettlement) };
}

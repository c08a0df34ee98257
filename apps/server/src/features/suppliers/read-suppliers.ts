import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Supplier, SupplierSummary } from "@iom/core/contract/suppliers";
import type { Context } from "../../context";
import { fetchPage, matchesSearch } from "../../db/paging";

export function listSuppliers(
  ctx: Context,
  query: InputOf<"listSuppliers">,
): Promise<Page<SupplierSummary>> {
  const suppliers = ctx.db
    .selectFrom("suppliers")
    .select(["id", "name", "country", "currency", "email", "isArchived"])
    .where("isArchived", "=", query.filter === "archived")
    .where(matchesSearch(query.search, "searchText"))
    .orderBy(query.sort === "name" ? "searchText" : query.sort, query.direction)
    .orderBy("id", query.direction);
  return fetchPage(suppliers, query);
}

export async function getSupplier(ctx: Context, id: string): Promise<Supplier> {
  const supplier = await ctx.db
    .selectFrom("suppliers")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const accounts = await ctx.db
    .selectFrom("supplierAccounts")
    .selectAll()
    .where("supplierId", "=", id)
    .where("status", "<>", "retired")
    .orderBy("createdAt")
    .execute();
  return { ...supplier, accounts };
}

import { groupBy } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Supplier, SupplierAccount, SupplierSummary } from "@iom/core/contract/suppliers";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { fetchPage } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";

export async function listSuppliers(
  ctx: Context,
  query: InputOf<"listSuppliers">,
): Promise<Page<SupplierSummary>> {
  const suppliers = ctx.db
    .selectFrom("suppliers")
    .select(["id", "name", "country", "currency", "email", "isArchived"])
    .where("isArchived", "=", query.filter === "archived")
    .where(await buildSearchCondition(ctx, query.search, "suppliers"))
    .orderBy(query.sort === "name" ? "searchText" : query.sort, query.direction)
    .orderBy("id", query.direction);
  return fetchPage(suppliers, query);
}

function listAccounts(
  ctx: Context,
  supplierIds: readonly string[],
): Promise<(SupplierAccount & { supplierId: string })[]> {
  return ctx.db
    .selectFrom("supplierAccounts")
    .selectAll()
    .where("supplierId", "=", anyOf(supplierIds))
    .where("status", "<>", "retired")
    .orderBy("createdAt")
    .execute();
}

export async function getSupplier(ctx: Context, id: string): Promise<Supplier> {
  const supplier = await ctx.db
    .selectFrom("suppliers")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...supplier, accounts: await listAccounts(ctx, [id]) };
}

/** Archived suppliers are included, so that their proformas are still checked. */
export async function getSupplierDirectory(ctx: Context): Promise<Supplier[]> {
  const suppliers = await ctx.db
    .selectFrom("suppliers")
    .selectAll()
    .orderBy("searchText")
    .execute();
  const supplierIds = suppliers.map((supplier) => supplier.id);
  const accountsBySupplier = groupBy(
    await listAccounts(ctx, supplierIds),
    (account) => account.supplierId,
  );
  return suppliers.map((supplier) => ({
    ...supplier,
    accounts: accountsBySupplier.get(supplier.id) ?? [],
  }));
}

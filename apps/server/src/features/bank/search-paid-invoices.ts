import { getRequired } from "@iom/core/collections";
import { getTargetKey } from "@iom/core/rules/bank/match-targets";
import type { Context } from "../../context";
import { buildSearchCondition } from "../../db/search";
import { loadCitedTargets, type Target } from "./load-targets";

const MAX_RESULT_COUNT = 10;

/** The latest paid invoices with `search` in their number or store, for a store that paid twice. */
export async function searchPaidInvoices(ctx: Context, search: string): Promise<Target[]> {
  const store = { table: "stores", idColumn: "storeId" };
  const invoices = await ctx.db
    .selectFrom("salesDocs")
    .select("id")
    .where("kind", "=", "invoice")
    .where("status", "=", "sent")
    .where("balance", "=", "0")
    .where(await buildSearchCondition(ctx, search, "salesDocs", store))
    .orderBy("issuedOn", "desc")
    .orderBy("seq", "desc")
    .limit(MAX_RESULT_COUNT)
    .execute();
  const citations = invoices.map(({ id }) => ({ kind: "invoice" as const, targetId: id }));
  const targets = await loadCitedTargets(ctx, citations);
  return citations.map((citation) => getRequired(targets, getTargetKey(citation)));
}

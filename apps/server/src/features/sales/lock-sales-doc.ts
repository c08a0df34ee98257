import { AppError } from "@iom/core/errors";
import { SALES_LIFECYCLES, type SalesAction } from "@iom/core/lifecycles/sales-lifecycle";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { SalesDocs, SalesDocStatus } from "../../db/schema.generated";

export type LockedSalesDoc = Selectable<SalesDocs> & { nextStatus: SalesDocStatus };

/** Throws `invalid_transition` unless the document's kind and status allow `action`. */
export async function lockSalesDoc(
  ctx: Context,
  id: string,
  action: SalesAction,
): Promise<LockedSalesDoc> {
  const doc = await ctx.db
    .selectFrom("salesDocs")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (doc.isCarriedOver) throw new AppError("invoice_carried_over");
  return { ...doc, nextStatus: SALES_LIFECYCLES[doc.kind].getNextStatus(doc.status, action) };
}

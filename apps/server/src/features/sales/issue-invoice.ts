import type { Saved } from "@iom/core/contract/fields";
import { addDays } from "@iom/core/dates";
import { invoiceLifecycle } from "@iom/core/lifecycles/sales-lifecycle";
import type { Context } from "../../context";
import { updateRows } from "../../db/records";
import { getCompany } from "../company/company-settings";
import { moveStock } from "../stock/move-stock";
import { getStore } from "../stores/read-stores";
import { takeNextNumber } from "./document-numbers";
import { computeLineCosts } from "./line-costs";
import { lockInvoice } from "./lock-invoice";

/** Takes the invoice's goods out of stock, and freezes what they cost. */
async function issueStock(ctx: Context, invoiceId: string): Promise<void> {
  const lines = await ctx.db
    .selectFrom("salesLines")
    .select(["id", "productId", "qty"])
    .where("salesDocId", "=", invoiceId)
    .where("productId", "is not", null)
    .$narrowType<{ productId: string }>()
    .orderBy("position")
    .execute();

  const outgoing = lines.map(({ productId, qty }) => ({ productId, qty: -qty }));
  const moveValues = await moveStock(ctx, { kind: "sale", refId: invoiceId, lines: outgoing });

  const costs = [...computeLineCosts(lines, moveValues, ctx.company.baseCurrency)];
  const costedLines = costs.map(([id, cost]) => ({ id, costAtIssue: cost.toString() }));
  await updateRows(ctx, "salesLines", costedLines);
}

/** Numbered last, so that the counter is locked for as short a time as possible. */
export async function issueInvoice(ctx: Context, id: string): Promise<Saved> {
  const draft = await lockInvoice(ctx, id);
  const status = invoiceLifecycle.getNextStatus(draft.status, "issue");
  const seller = await getCompany(ctx);
  const buyer = await getStore(ctx, draft.storeId);

  await issueStock(ctx, id);
  await ctx.db
    .updateTable("salesDocs")
    .set({
      status,
      number: await takeNextNumber(ctx, "invoice"),
      issuedOn: ctx.today,
      dueOn: addDays(ctx.today, buyer.paymentTermDays),
      seller: JSON.stringify(seller),
      buyer: JSON.stringify(buyer),
    })
    .where("id", "=", id)
    .execute();
  return { id };
}

import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";
import { lockSalesDoc, type LockedSalesDoc } from "./lock-sales-doc";
import { loadLineInputs } from "./sales-lines";
import { saveSalesDoc } from "./save-sales-doc";

/** A quote that has an invoice keeps its status, unless that invoice is discarded as a draft. */
export async function changeSalesDocStatus(
  ctx: Context,
  id: string,
  action: "accept" | "convert" | "void",
): Promise<LockedSalesDoc> {
  const doc = await lockSalesDoc(ctx, id, action);
  const invoice = await ctx.db
    .selectFrom("salesDocs")
    .select("id")
    .where("sourceDocId", "=", id)
    .where("status", "<>", "void")
    .executeTakeFirst();
  if (invoice) throw new AppError("quote_converted");

  await updateRecord(ctx, "salesDocs", { id, status: doc.nextStatus });
  return doc;
}

export async function convertQuote(
  ctx: Context,
  { id, quoteId }: InputOf<"convertQuote">,
): Promise<Saved> {
  const quote = await changeSalesDocStatus(ctx, quoteId, "convert");
  return saveSalesDoc(ctx, {
    id,
    kind: "invoice",
    sourceDocId: quoteId,
    storeId: quote.storeId,
    dueOn: null,
    notes: quote.notes,
    lines: await loadLineInputs(ctx, quote),
    shouldIssue: false,
    takesReservedStock: false,
  });
}

import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { formatDocumentNumber } from "@iom/core/rules/number-series";
import type { VatGroup } from "@iom/core/rules/sales-totals";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { updateVersioned } from "../../db/records";
import type { SalesDocs } from "../../db/schema.generated";
import { advanceCounter } from "./document-numbers";
import { insertSalesLines, type DocumentLines } from "./sales-lines";
import { freezeParties, type SalesParties } from "./sales-parties";

/** With a `version`, it replaces that version of a stored draft. */
export interface PricedDoc
  extends Omit<Insertable<SalesDocs>, "id" | "kind" | "vatGroups">, DocumentLines {
  vatGroups: readonly VatGroup[];
  parties: SalesParties;
}

function toRow(kind: SalesDocKind, doc: PricedDoc): Insertable<SalesDocs> & { id: string } {
  const { id, storeId, sourceDocId, dueOn, notes, vatTreatment, netTotal, vatTotal, total } = doc;
  const { status, number, issuedOn, issuedTo } = doc;
  const vatGroups = JSON.stringify(doc.vatGroups);
  return {
    id,
    kind,
    storeId,
    sourceDocId,
    dueOn,
    notes,
    vatTreatment,
    netTotal,
    vatTotal,
    total,
    vatGroups,
    status,
    number,
    issuedOn,
    issuedTo,
  };
}

/** Writes the documents as they are: as drafts, unless they have a status. */
export async function writeDocs(
  ctx: Context,
  kind: SalesDocKind,
  docs: readonly PricedDoc[],
): Promise<void> {
  const newRows = [];
  for (const doc of docs) {
    const { version } = doc;
    const row = toRow(kind, doc);
    if (version === undefined) {
      newRows.push(row);
    } else {
      await updateVersioned(ctx, "salesDocs", { ...row, version });
      await ctx.db.deleteFrom("salesLines").where("salesDocId", "=", doc.id).execute();
    }
  }
  if (newRows.length > 0) await ctx.db.insertInto("salesDocs").values(newRows).execute();
  await insertSalesLines(ctx, docs);
}

/** Numbers documents in order, and freezes them. Call it last: the counter stays locked until the commit. */
export async function writeIssuedDocs(
  ctx: Context,
  kind: SalesDocKind,
  docs: readonly PricedDoc[],
): Promise<void> {
  const series = await advanceCounter(ctx, kind, docs.length);
  const firstNumber = series.lastNumber - docs.length + 1;
  const issuedDocs = docs.map((doc, index): PricedDoc => ({
    number: formatDocumentNumber(series, firstNumber + index),
    status: "sent",
    issuedOn: ctx.today,
    issuedTo: doc.parties.buyer.name,
    ...doc,
  }));
  await writeDocs(ctx, kind, issuedDocs);
  await freezeParties(ctx, docs);
}

import type { Saved } from "@iom/core/contract/fields";
import type { Decimal } from "@iom/core/money/decimal";
import type { VatGroup } from "@iom/core/rules/sales-totals";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import type { SalesDocs } from "../../db/schema.generated";
import { takeNextNumber } from "./document-numbers";
import { insertSalesLines, type NewSalesLine } from "./sales-lines";
import { freezeParties, type SalesParties } from "./sales-parties";

/** With a `version`, it replaces that version of a stored draft. */
interface PricedDoc extends Omit<Insertable<SalesDocs>, "vatGroups"> {
  id: string;
  vatGroups: readonly VatGroup[];
  lines: readonly NewSalesLine[];
}

type MoveValues = ReadonlyMap<string, Decimal | null>;

async function writeRows(ctx: Context, doc: PricedDoc, moveValues: MoveValues): Promise<void> {
  const { lines, version, ...fields } = doc;
  const row = { ...fields, vatGroups: JSON.stringify(doc.vatGroups) };
  if (version === undefined) {
    await insertRecord(ctx, "salesDocs", row);
  } else {
    await updateVersioned(ctx, "salesDocs", { ...row, version });
    await ctx.db.deleteFrom("salesLines").where("salesDocId", "=", doc.id).execute();
  }
  await insertSalesLines(ctx, { salesDocId: doc.id, lines, moveValues });
}

export async function writeDraft(ctx: Context, doc: PricedDoc): Promise<Saved> {
  await writeRows(ctx, doc, new Map());
  return { id: doc.id };
}

/** Numbers and freezes a document. Call it last: the counter stays locked until the commit. */
export async function writeIssuedDoc(
  ctx: Context,
  doc: PricedDoc,
  { parties, moveValues }: { parties: SalesParties; moveValues: MoveValues },
): Promise<Saved> {
  const number = await takeNextNumber(ctx, doc.kind);
  const issue = { number, issuedOn: ctx.today, issuedTo: parties.buyer.name };
  await writeRows(ctx, { ...doc, ...issue, status: "sent" }, moveValues);
  await freezeParties(ctx, doc.id, parties);
  return { id: doc.id };
}

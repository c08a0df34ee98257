import type { SalesLineInput } from "@iom/core/contract/sales";
import type { Decimal } from "@iom/core/money/decimal";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import type { SalesLines } from "../../db/schema.generated";
import { computeLineCosts } from "./line-costs";
import type { LockedSalesDoc } from "./lock-sales-doc";

export interface NewSalesLine extends Omit<Insertable<SalesLines>, "salesDocId" | "position"> {
  id: string;
  productId: string | null;
}

interface SalesLineBatch {
  salesDocId: string;
  lines: readonly NewSalesLine[];
  /** The values of the document's stock moves, by product id. They give the costs at issue. */
  moveValues: ReadonlyMap<string, Decimal | null>;
}

export async function insertSalesLines(
  ctx: Context,
  { salesDocId, lines, moveValues }: SalesLineBatch,
): Promise<void> {
  const costs = computeLineCosts(lines, moveValues, ctx.company.baseCurrency);
  const rows = lines.map((line, position) => ({
    salesDocId,
    position,
    costAtIssue: costs.get(line.id)?.toString() ?? null,
    ...line,
  }));
  await ctx.db.insertInto("salesLines").values(rows).execute();
}

/** A document's lines as they were typed. The zero rate of an exempt sale was not typed. */
export async function loadLineInputs(ctx: Context, doc: LockedSalesDoc): Promise<SalesLineInput[]> {
  const lines = await ctx.db
    .selectFrom("salesLines")
    .select(["productId", "description", "qty", "unitPrice", "discountPct", "vatPct"])
    .where("salesDocId", "=", doc.id)
    .orderBy("position")
    .execute();
  return doc.vatTreatment === "domestic" ? lines : lines.map((line) => ({ ...line, vatPct: null }));
}

import type { SalesLineInput } from "@iom/core/contract/sales";
import type { Decimal } from "@iom/core/money/decimal";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import type { SalesLines } from "../../db/schema.generated";
import { iterateInTimeSlices } from "../../time-slices";
import { computeLineCosts } from "./line-costs";
import type { LockedSalesDoc } from "./lock-sales-doc";

export interface NewSalesLine extends Omit<Insertable<SalesLines>, "salesDocId" | "position"> {
  id: string;
  productId: string | null;
}

export interface DocumentLines {
  id: string;
  lines: readonly NewSalesLine[];
  /** The values of the document's stock moves, by product id. They give the costs at issue. */
  moveValues?: ReadonlyMap<string, Decimal | null>;
}

export async function insertSalesLines(
  ctx: Context,
  docs: readonly DocumentLines[],
): Promise<void> {
  const rows = [];
  for await (const { id: salesDocId, lines, moveValues = new Map() } of iterateInTimeSlices(docs)) {
    const costs = computeLineCosts(lines, moveValues, ctx.company.baseCurrency);
    for (const [position, line] of lines.entries()) {
      rows.push({
        salesDocId,
        position,
        costAtIssue: costs.get(line.id)?.toString() ?? null,
        ...line,
      });
    }
  }
  await insertRows(ctx, "salesLines", rows);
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

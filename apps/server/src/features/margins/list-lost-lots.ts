import { getRequired, indexById, listUnique } from "@iom/core/collections";
import type { Period } from "@iom/core/contract/accounting";
import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import { sql } from "kysely";
import type { Context } from "../../context";
import { buildCostSheet } from "../costs/build-cost-sheet";
import { loadCostFacts } from "../costs/load-cost-facts";

export interface LostLot {
  productId: string;
  /** Of the receipt that closed the lot. */
  date: CalendarDate;
  /** Its total on the cost sheet. Null when that is incomplete. */
  cost: DecimalString | null;
}

/** The lots of which no unit arrived in good condition, so that no stock move bears their cost. */
export async function listLostLots(ctx: Context, { from, to }: Period): Promise<LostLot[]> {
  const { rows } = await sql<{ id: string; importId: string; date: CalendarDate }>`
    select lot_id as id, import_id, max(received_on) as date
    from receipt_lines
    join receipts on receipts.id = receipt_id
    join lots on lots.id = lot_id
    where good_qty = 0
    group by lot_id, import_id, lots.qty
    having sum(damaged_qty + missing_qty) = lots.qty and max(received_on) between ${from} and ${to}
  `.execute(ctx.db);
  if (rows.length === 0) return [];

  const importIds = listUnique(rows.map((row) => row.importId));
  const facts = await loadCostFacts(ctx, { importIds });
  const sheet = buildCostSheet(facts, () => true, ctx.company.baseCurrency);
  const linesByLot = indexById(sheet.lines);
  return rows.map(({ id, date }) => {
    const { productId, total } = getRequired(linesByLot, id);
    return { productId, date, cost: omitHidden(total) ?? null };
  });
}

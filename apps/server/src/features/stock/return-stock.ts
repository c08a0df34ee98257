import { groupBy, listUnique, sumIntegers } from "@iom/core/collections";
import { toNullableDecimal, type Decimal } from "@iom/core/money/decimal";
import { computeReturnValue } from "@iom/core/rules/stock-valuation";
import { sql } from "kysely";
import type { Context } from "../../context";
import { moveStock } from "./move-stock";
import { lockProducts } from "./stock-balances";

interface StockReturn {
  invoiceId: string;
  creditNoteId: string;
  lines: readonly { productId: string | null; qty: number }[];
}

const returnedQty = sql<number>`(
  select coalesce(sum(move.qty), 0)
  from sales_docs credit
  join stock_moves move on move.ref_id = credit.id and move.product_id = sale.product_id
  where credit.source_doc_id = sale.ref_id
)`.as("returnedQty");

/** Puts sold units back at the cost of their sale. Returns each move's value, by product id. */
export async function returnStock(
  ctx: Context,
  { invoiceId, creditNoteId, lines }: StockReturn,
): Promise<Map<string, Decimal | null>> {
  const linesByProduct = groupBy(lines, (line) => line.productId);
  // Locked before the sale is read, so that a concurrent revaluation cannot miss this return.
  await lockProducts(ctx, listUnique([...linesByProduct.keys()]));
  const sales = await ctx.db
    .selectFrom("stockMoves as sale")
    .select(["id", "productId", "qty", "value", returnedQty])
    .where("refId", "=", invoiceId)
    .execute();

  const returns = sales.map(({ id, productId, ...move }) => {
    const qty = sumIntegers((linesByProduct.get(productId) ?? []).map((line) => line.qty));
    const sale = { ...move, value: toNullableDecimal(move.value) };
    const value = computeReturnValue(sale, qty, ctx.company.baseCurrency);
    return { productId, qty, value, sourceMoveId: id };
  });
  return moveStock(ctx, { kind: "credit", refId: creditNoteId, lines: returns });
}

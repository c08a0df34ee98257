import type { Invoice } from "@iom/core/contract/sales";
import { toNullableDecimal } from "@iom/core/money/decimal";
import { computeMargin, type CostedSale, type Margin } from "@iom/core/rules/margin";
import type { Context } from "../../context";
import { computeLineCosts } from "./line-costs";
import { storeName } from "./list-invoices";

export async function getInvoice(ctx: Context, id: string): Promise<Invoice> {
  const currency = ctx.company.baseCurrency;
  const invoice = await ctx.db
    .selectFrom("salesDocs")
    .innerJoin("stores", "stores.id", "storeId")
    .selectAll("salesDocs")
    .select(storeName)
    .where("salesDocs.id", "=", id)
    .where("kind", "=", "invoice")
    .executeTakeFirstOrThrow();
  const lines = await ctx.db
    .selectFrom("salesLines")
    .leftJoin("products", "products.id", "productId")
    .selectAll("salesLines")
    .select("onHand")
    .where("salesDocId", "=", id)
    .orderBy("position")
    .execute();
  const moves = await ctx.db
    .selectFrom("stockMoves")
    .select(["productId", "value"])
    .where("refId", "=", id)
    .execute();

  const moveValues = new Map(moves.map((move) => [move.productId, toNullableDecimal(move.value)]));
  const costs = computeLineCosts(lines, moveValues, currency);
  const costedLines = lines.map((line) => ({ ...line, cost: costs.get(line.id) ?? null }));
  const getMargin = (sales: readonly CostedSale[]): Margin | null =>
    invoice.issuedOn === null ? null : computeMargin(sales, currency);

  return {
    ...invoice,
    lines: costedLines.map((line) => ({ ...line, margin: getMargin([line]) })),
    margin: getMargin(costedLines),
    marginAtIssue: getMargin(lines.map(({ net, costAtIssue }) => ({ net, cost: costAtIssue }))),
  };
}

import { getRequired, indexById, listUnique } from "@iom/core/collections";
import { VatGroups, type SalesDoc } from "@iom/core/contract/sales-docs";
import { toNullableDecimal, ZERO, type Decimal } from "@iom/core/money/decimal";
import { computeMargin, type CostedSale, type Margin } from "@iom/core/rules/margin";
import { computeAverageValue } from "@iom/core/rules/stock-valuation";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { SalesDocs, SalesLines } from "../../db/schema.generated";
import { parseBalance } from "../stock/stock-balances";
import { computeLineCosts } from "./line-costs";
import { addSettlement, selectSalesDocs } from "./list-sales-docs";

type Doc = Selectable<SalesDocs>;
type Line = Selectable<SalesLines>;

/**
 * Each line's cost now, by line id. A credit line that returns nothing recovers no cost, yet stays
 * out of the margin when its sale does.
 */
async function loadLineCosts(
  ctx: Context,
  doc: Doc,
  lines: readonly Line[],
): Promise<Map<string, Decimal>> {
  const moves = await ctx.db
    .selectFrom("stockMoves")
    .select(["refId", "productId", "value"])
    .where("refId", "=", anyOf(listUnique([doc.id, doc.sourceDocId])))
    .where("value", "is not", null)
    .execute();
  const ownMoves = moves.filter((move) => move.refId === doc.id);
  const values = new Map(ownMoves.map((move) => [move.productId, toNullableDecimal(move.value)]));
  const costs = computeLineCosts(lines, values, ctx.company.baseCurrency);

  const costedProductIds = new Set<string | null>(moves.map((move) => move.productId));
  const costedLines = lines.filter((line) => costedProductIds.has(line.productId));
  return new Map(costedLines.map(({ id }) => [id, costs.get(id) ?? ZERO]));
}

/** What each line of a quote would cost if it were sold now, by line id. */
async function estimateLineCosts(
  ctx: Context,
  lines: readonly Line[],
): Promise<Map<string, Decimal>> {
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "onHand", "stockValue", "unitCost"])
    .where("id", "=", anyOf(listUnique(lines.map((line) => line.productId))))
    .execute();
  const productsById = indexById(products);
  const entries = lines.flatMap(({ id, productId, qty }) => {
    if (productId === null) return [];
    const balance = parseBalance(getRequired(productsById, productId));
    const cost = computeAverageValue(balance, qty, ctx.company.baseCurrency);
    return cost ? [[id, cost] as const] : [];
  });
  return new Map(entries);
}

export async function getSalesDoc(ctx: Context, id: string): Promise<SalesDoc> {
  const doc = await selectSalesDocs(ctx)
    .select((eb) => eb.fn.coalesce("billingEmail", "email").as("storeEmail"))
    .where("salesDocs.id", "=", id)
    .executeTakeFirstOrThrow();
  const lines = await ctx.db
    .selectFrom("salesLines")
    .leftJoin("products", "products.id", "productId")
    .selectAll("salesLines")
    .select("onHand")
    .where("salesDocId", "=", id)
    .orderBy("position")
    .execute();
  const relatedDocs = await selectSalesDocs(ctx)
    .where((eb) => eb.or([eb("sourceDocId", "=", id), eb("salesDocs.id", "=", doc.sourceDocId)]))
    .where("status", "<>", "void")
    .orderBy("seq")
    .execute();

  function getMargin(sales: readonly (Line & CostedSale)[]): Margin | null {
    const goods = sales
      .filter((line) => line.productId !== null)
      .map(({ net, cost }) => ({ net: doc.kind === "credit" ? ZERO.minus(net) : net, cost }));
    const hasMargin = doc.issuedOn !== null && !doc.isConverted && goods.length > 0;
    return hasMargin ? computeMargin(goods, ctx.company.baseCurrency) : null;
  }

  const costs =
    doc.kind === "quote"
      ? await estimateLineCosts(ctx, lines)
      : await loadLineCosts(ctx, doc, lines);
  const linesNow = lines.map((line) => ({ ...line, cost: costs.get(line.id) ?? null }));
  const linesAtIssue = lines.map((line) => ({ ...line, cost: line.costAtIssue }));
  return {
    ...addSettlement(doc),
    storeEmail: doc.storeEmail,
    vatGroups: VatGroups.parse(doc.vatGroups),
    lines: linesNow.map((line) => ({ ...line, margin: getMargin([line]) })),
    margin: getMargin(linesNow),
    marginAtIssue: doc.kind === "invoice" ? getMargin(linesAtIssue) : null,
    relatedDocs: relatedDocs.map(addSettlement),
  };
}

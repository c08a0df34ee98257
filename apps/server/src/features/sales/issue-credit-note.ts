import { randomUUID } from "node:crypto";
import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { CreditLineInput } from "@iom/core/contract/sales";
import type { Creditable } from "@iom/core/contract/sales-docs";
import { AppError, createFieldError } from "@iom/core/errors";
import type { Currency } from "@iom/core/money/currency";
import {
  assertCreditable,
  computeCreditTotals,
  priceCreditLine,
} from "@iom/core/rules/credit-notes";
import type { Context } from "../../context";
import { returnStock } from "../stock/return-stock";
import { getCreditable } from "./get-creditable";
import { movesStock } from "./line-costs";
import { lockSalesDoc } from "./lock-sales-doc";
import type { NewSalesLine } from "./sales-lines";
import { loadFrozenParties, loadParties, type SalesParties } from "./sales-parties";
import { settleInvoices } from "./settle-invoices";
import { writeIssuedDocs } from "./write-sales-doc";

function priceCreditLines(
  requests: readonly CreditLineInput[],
  invoiceLines: Creditable["lines"],
  currency: Currency,
): NewSalesLine[] {
  const linesById = indexById(invoiceLines);
  const creditedIds = new Set<string>();

  return requests.flatMap((request, index) => {
    if (request.qty === 0) return [];
    const line = linesById.get(request.invoiceLineId);
    if (!line) throw new AppError("invalid_reference");
    if (creditedIds.has(line.id)) {
      throw createFieldError(`lines.${index}.invoiceLineId`, "already_used");
    }
    creditedIds.add(line.id);

    assertCreditable(line, request, `lines.${index}`, currency);

    const priced = priceCreditLine(line, request, currency);
    const { productId, sku, description, unitsPerCarton, vatPct } = line;
    const credit = { id: randomUUID(), creditedLineId: line.id, creditReason: request.reason };
    return { ...credit, ...priced, productId, sku, description, unitsPerCarton, vatPct };
  });
}

/** The buyer is the one that was invoiced, even if the store has changed hands since. */
async function loadCreditParties(
  ctx: Context,
  invoiceId: string,
  storeId: string,
): Promise<SalesParties> {
  const { seller, buyer } = await loadParties(ctx, storeId);
  const invoiced = await loadFrozenParties(ctx, invoiceId);
  return { seller, buyer: { ...invoiced.buyer, language: buyer.language } };
}

/** The invoice stays locked, so that two credit notes cannot both take what is left. */
export async function issueCreditNote(
  ctx: Context,
  input: InputOf<"issueCreditNote">,
): Promise<Saved> {
  const { id, invoiceId, notes } = input;
  const currency = ctx.company.baseCurrency;
  const { storeId, vatTreatment } = await lockSalesDoc(ctx, invoiceId, "settle");
  const parties = await loadCreditParties(ctx, invoiceId, storeId);

  const creditable = await getCreditable(ctx, invoiceId);
  const lines = priceCreditLines(input.lines, creditable.lines, currency);
  const totals = computeCreditTotals(lines, creditable.remainingVatGroups, currency);
  const returns = { invoiceId, creditNoteId: id, lines: lines.filter(movesStock) };
  const moveValues = await returnStock(ctx, returns);

  const fields = { id, sourceDocId: invoiceId, storeId, vatTreatment, notes, lines, ...totals };
  await writeIssuedDocs(ctx, "credit", [{ parties, moveValues, ...fields }]);
  await settleInvoices(ctx, [invoiceId]);
  return { id };
}

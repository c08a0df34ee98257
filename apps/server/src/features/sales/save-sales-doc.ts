import { getRequired, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { QUOTE_VALIDITY_DAYS } from "@iom/core/contract/sales";
import { addDays, type CalendarDate } from "@iom/core/dates";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { computeDueDate } from "@iom/core/rules/payment-terms";
import { computeSalesTotals } from "@iom/core/rules/sales-totals";
import { assertNotPast, type Context } from "../../context";
import { iterateInTimeSlices } from "../../time-slices";
import { issueStock } from "./issue-stock";
import { lockSalesDoc } from "./lock-sales-doc";
import { loadSoldProducts, priceSalesLines } from "./price-sales-lines";
import { loadLineInputs } from "./sales-lines";
import { loadPartiesByStore } from "./sales-parties";
import { writeDocs, writeIssuedDocs, type PricedDoc } from "./write-sales-doc";

/** With a `version`, it replaces that version of a stored draft. */
type Draft = Omit<InputOf<"createSalesDoc">, "kind" | "shouldIssue"> & {
  version?: number;
  sourceDocId?: string;
};

type PricedDraft = PricedDoc & Pick<Draft, "dueOn" | "takesReservedStock">;

/** Prices each draft for its store as it is now. */
async function priceDrafts(ctx: Context, drafts: readonly Draft[]): Promise<PricedDraft[]> {
  const storeIds = listUnique(drafts.map((draft) => draft.storeId));
  const partiesByStore = await loadPartiesByStore(ctx, storeIds);
  const allLines = drafts.flatMap((draft) => draft.lines);
  const products = await loadSoldProducts(ctx, allLines);

  const docs = [];
  for await (const { lines: inputs, ...fields } of iterateInTimeSlices(drafts)) {
    const parties = getRequired(partiesByStore, fields.storeId);
    const { vatTreatment } = parties.buyer;
    const lines = priceSalesLines(ctx, inputs, products, vatTreatment);
    const totals = computeSalesTotals(lines, ctx.company.baseCurrency);
    docs.push({ parties, vatTreatment, lines, ...totals, ...fields });
  }
  return docs;
}

function getDueDate(
  ctx: Context,
  kind: SalesDocKind,
  { dueOn, parties }: PricedDraft,
): CalendarDate {
  assertNotPast(ctx, dueOn, "dueOn");
  if (dueOn !== null) return dueOn;
  return kind === "quote"
    ? addDays(ctx.today, QUOTE_VALIDITY_DAYS)
    : computeDueDate(ctx.today, parties.buyer);
}

/** Issues quotes or invoices in the order given. New ones take a fixed number of queries. */
export async function issueDrafts(
  ctx: Context,
  kind: SalesDocKind,
  drafts: readonly Draft[],
): Promise<void> {
  const docs = await priceDrafts(ctx, drafts);
  for (const doc of docs) doc.dueOn = getDueDate(ctx, kind, doc);
  if (kind === "invoice") {
    const valuesByInvoice = await issueStock(ctx, docs);
    for (const doc of docs) doc.moveValues = getRequired(valuesByInvoice, doc.id);
  }
  await writeIssuedDocs(ctx, kind, docs);
}

/** Saves or issues a quote or an invoice. */
export async function saveSalesDoc(
  ctx: Context,
  { kind, shouldIssue, ...draft }: Draft & { kind: SalesDocKind; shouldIssue: boolean },
): Promise<Saved> {
  if (shouldIssue) await issueDrafts(ctx, kind, [draft]);
  else await writeDocs(ctx, kind, await priceDrafts(ctx, [draft]));
  return { id: draft.id };
}

export async function updateSalesDoc(
  ctx: Context,
  input: InputOf<"updateSalesDoc">,
): Promise<Saved> {
  const { kind } = await lockSalesDoc(ctx, input.id, "edit");
  return saveSalesDoc(ctx, { ...input, kind });
}

export async function issueSalesDoc(ctx: Context, input: InputOf<"issueSalesDoc">): Promise<Saved> {
  const draft = await lockSalesDoc(ctx, input.id, "issue");
  const { kind, version, storeId, dueOn, notes } = draft;
  const fields = { kind, version, storeId, dueOn, notes, lines: await loadLineInputs(ctx, draft) };
  return saveSalesDoc(ctx, { ...input, ...fields, shouldIssue: true });
}

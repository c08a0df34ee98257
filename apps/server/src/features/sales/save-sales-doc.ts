import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { QUOTE_VALIDITY_DAYS } from "@iom/core/contract/sales";
import { addDays, type CalendarDate } from "@iom/core/dates";
import { createFieldError } from "@iom/core/errors";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { computeDueDate } from "@iom/core/rules/payment-terms";
import { computeSalesTotals } from "@iom/core/rules/sales-totals";
import type { Context } from "../../context";
import { issueStock } from "./issue-stock";
import { lockSalesDoc } from "./lock-sales-doc";
import { priceSalesLines } from "./price-sales-lines";
import { loadLineInputs } from "./sales-lines";
import { loadParties, type Buyer } from "./sales-parties";
import { writeDraft, writeIssuedDoc } from "./write-sales-doc";

/** With a `version`, it replaces that version of a stored draft. */
type Draft = Omit<InputOf<"createSalesDoc">, "kind"> & {
  kind: SalesDocKind;
  version?: number;
  sourceDocId?: string;
};

function getDueDate(ctx: Context, { kind, dueOn }: Draft, buyer: Buyer): CalendarDate {
  if (dueOn !== null && dueOn < ctx.today) throw createFieldError("dueOn", "date_in_past");
  if (dueOn !== null) return dueOn;
  return kind === "quote"
    ? addDays(ctx.today, QUOTE_VALIDITY_DAYS)
    : computeDueDate(ctx.today, buyer);
}

/** Prices a quote or an invoice for its store as it is now, then saves or issues it. */
export async function saveSalesDoc(ctx: Context, draft: Draft): Promise<Saved> {
  const { shouldIssue, takesReservedStock, ...fields } = draft;
  const parties = await loadParties(ctx, draft.storeId);
  const { vatTreatment } = parties.buyer;
  const lines = await priceSalesLines(ctx, draft.lines, vatTreatment);
  const totals = computeSalesTotals(lines, ctx.company.baseCurrency);
  const doc = { ...fields, ...totals, vatTreatment, lines };
  if (!shouldIssue) return writeDraft(ctx, doc);

  const dueOn = getDueDate(ctx, draft, parties.buyer);
  const moveValues =
    draft.kind === "invoice" ? await issueStock(ctx, { ...doc, takesReservedStock }) : new Map();
  return writeIssuedDoc(ctx, { ...doc, dueOn }, { parties, moveValues });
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

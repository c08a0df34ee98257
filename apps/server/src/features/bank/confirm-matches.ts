import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import { AppError, createFieldError } from "@iom/core/errors";
import { canMatchKind, type MatchKind } from "@iom/core/rules/bank/match-targets";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { lockCosts } from "../costs/cost-lock";
import { lockPayments } from "../payments/record-payments";
import { loadReferenceRates } from "../rates/load-reference-rates";
import { lockInvoices } from "../sales/settle-invoices";
import { queueProofDownloads } from "./download-proof";
import { matchBills, undoBills } from "./match-bills";
import { listMatches, refreshLines } from "./match-rows";
import { matchStorePayments, undoStorePayments } from "./match-store-payments";
import { matchSupplierPayments, refreshSupplierPayments } from "./match-supplier-payments";
import { planMatches } from "./plan-matches";
import { refreshBankRates } from "./refresh-bank-rates";
import { resolveParts } from "./resolve-parts";
import { lockLines } from "./select-lines";

function assertCanMatch(ctx: Context, parts: readonly { kind: MatchKind }[]): void {
  const isAllowed = parts.every(({ kind }) => canMatchKind(ctx.actor.permissions, kind));
  if (!isAllowed) throw new AppError("forbidden");
}

export async function confirmBankMatches(
  ctx: Context,
  { lines: inputs }: InputOf<"confirmBankMatches">,
): Promise<void> {
  const lineIds = inputs.map((input) => input.id);
  const parts = inputs.flatMap((input) => input.parts);
  const targetIds = parts.map((part) => part.targetId);
  if (new Set(lineIds).size < lineIds.length) throw createFieldError("lines", "already_used");
  assertCanMatch(ctx, parts);

  await lockCosts(ctx);
  const lines = await lockLines(ctx, lineIds);
  await lockPayments(ctx, targetIds);
  const invoices = await lockInvoices(ctx, targetIds);

  const findRate = await loadReferenceRates(ctx, lines);
  const lineMatches = await resolveParts(ctx, inputs, lines);
  const matches = lineMatches.flatMap((match) => planMatches(ctx, match, findRate));
  await matchStorePayments(ctx, matches, invoices);
  await matchSupplierPayments(ctx, matches);
  await matchBills(ctx, matches);

  await refreshLines(ctx, lineIds);
  await refreshBankRates(ctx, await listMatches(ctx, "bankLineId", lineIds));
  await queueProofDownloads(ctx, lineIds);
}

export async function undoBankMatches(ctx: Context, lineIds: readonly string[]): Promise<void> {
  await lockCosts(ctx);
  await lockLines(ctx, lineIds);
  const ownMatches = await listMatches(ctx, "bankLineId", lineIds);
  assertCanMatch(ctx, ownMatches);

  // A payment that a match created goes with it, and so frees the lines of its fees.
  const creations = ownMatches.filter((match) => match.kind === "import");
  const createdIds = listUnique(creations.map((match) => match.supplierPaymentId));
  const matches = [...ownMatches, ...(await listMatches(ctx, "supplierPaymentId", createdIds))];
  await ctx.db
    .deleteFrom("bankMatches")
    .where("id", "=", anyOf(matches.map((match) => match.id)))
    .execute();

  await undoStorePayments(ctx, matches);
  await refreshSupplierPayments(ctx, matches);
  await undoBills(ctx, matches);
  await refreshLines(ctx, listUnique(matches.map((match) => match.bankLineId)));
  await refreshBankRates(ctx, matches);
}

export async function setBankLinesAside(
  ctx: Context,
  { lineIds, isSetAside }: InputOf<"setBankLinesAside">,
): Promise<void> {
  await lockLines(ctx, lineIds);
  await ctx.db
    .updateTable("bankLines")
    .set({ isSetAside, version: sql`version + 1` })
    .where("id", "=", anyOf(lineIds))
    .where("status", "<>", "matched")
    .execute();
}

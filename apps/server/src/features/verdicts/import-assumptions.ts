import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { ImportFields } from "@iom/core/contract/imports";
import type { LineAssumptions, TypedAssumptions } from "@iom/core/contract/verdicts";
import { AppError } from "@iom/core/errors";
import { omitHidden } from "@iom/core/permissions";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { assertExists } from "../../db/records";

export async function getImportAssumptions(ctx: Context, id: string): Promise<TypedAssumptions> {
  await assertExists(ctx, "imports", id);
  const order = await ctx.db
    .selectFrom("importAssumptions")
    .selectAll()
    .where("importId", "=", id)
    .executeTakeFirst();
  const lines = await ctx.db
    .selectFrom("importLineAssumptions as assumptions")
    .innerJoin("importLines", "importLines.id", "importLineId")
    .selectAll("assumptions")
    .where("assumptions.importId", "=", id)
    .orderBy("position")
    .execute();
  return { order: order ?? null, lines };
}

async function upsertLineAssumptions(
  ctx: Context,
  importId: string,
  lines: readonly LineAssumptions[],
): Promise<void> {
  const importLines = await ctx.db
    .selectFrom("importLines")
    .select("id")
    .where("importId", "=", importId)
    .where("id", "=", anyOf(lines.map((line) => line.importLineId)))
    .execute();
  if (importLines.length < lines.length) throw new AppError("invalid_reference");

  const rows = lines.map((line) => ({ ...line, importId }));
  // Locked in one order, so that two edits at once cannot deadlock.
  rows.sort((a, b) => (a.importLineId < b.importLineId ? -1 : 1));
  await ctx.db
    .insertInto("importLineAssumptions")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "importLineId"]).doUpdateSet((eb) => ({
        sellingPrice: eb.ref("excluded.sellingPrice"),
        dutyPct: eb.ref("excluded.dutyPct"),
      })),
    )
    .execute();
}

export async function setImportAssumptions(
  ctx: Context,
  { id, order, lines }: InputOf<"setImportAssumptions">,
): Promise<Saved> {
  await assertExists(ctx, "imports", id);
  if (order) {
    await ctx.db
      .insertInto("importAssumptions")
      .values({ ...order, importId: id })
      .onConflict((conflict) => conflict.columns(["companyId", "importId"]).doUpdateSet(order))
      .execute();
  }
  if (lines.length > 0) await upsertLineAssumptions(ctx, id, lines);
  return { id };
}

/** Keeps what was typed during a review, except for the lines that the review then removed. */
export async function saveReviewAssumptions(
  ctx: Context,
  { id, lines, assumptions }: ImportFields & { id: string },
): Promise<void> {
  const typed = omitHidden(assumptions);
  if (!typed) return;
  const lineIds = new Set(lines.map((line) => line.id));
  const keptLines = typed.lines.filter((line) => lineIds.has(line.importLineId));
  await setImportAssumptions(ctx, { id, order: typed.order, lines: keptLines });
}

import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import { assertStoredFiles } from "../files/stored-files";
import { saveReviewAssumptions } from "../verdicts/import-assumptions";
import {
  attachPackingLists,
  createNewSupplier,
  insertCharges,
  prepareLineRows,
  toHeaderRow,
  type LineRow,
} from "./import-rows";
import { recordStage } from "./import-stages";

/** Each line starts as one lot, in no container. */
async function insertLines(ctx: Context, lines: readonly LineRow[]): Promise<void> {
  const lots = lines.map(({ id, qty }) => ({ importLineId: id, qty }));
  await ctx.db.insertInto("importLines").values(lines).execute();
  await ctx.db.insertInto("lots").values(lots).execute();
}

export async function createImport(ctx: Context, input: InputOf<"createImport">): Promise<Saved> {
  const { id, status, proformaFileKey } = input;
  await assertStoredFiles(ctx, [proformaFileKey], "proforma");
  await createNewSupplier(ctx, input);
  await insertRecord(ctx, "imports", { ...toHeaderRow(input), proformaFileKey });
  await insertLines(ctx, await prepareLineRows(ctx, input));
  await insertCharges(ctx, input);
  await attachPackingLists(ctx, input);
  await saveReviewAssumptions(ctx, input);
  await recordStage(ctx, { importId: id, status, reachedOn: ctx.today });
  return { id };
}

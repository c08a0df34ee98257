import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { omitHidden } from "@iom/core/permissions";
import { assertNotFuture, type Context } from "../../context";
import { updateRecord } from "../../db/records";

export function setPortTerms(ctx: Context, input: InputOf<"setPortTerms">): Promise<Saved> {
  const dailyCharge = omitHidden(input.dailyCharge);
  if (dailyCharge) assertWholeMinorUnits(dailyCharge, ctx.company.baseCurrency, "dailyCharge");
  return updateRecord(ctx, "containers", { ...input, dailyCharge });
}

export function setPortStep(
  ctx: Context,
  step: InputOf<"setPortPapers" | "setPortPickup">,
): Promise<Saved> {
  return updateRecord(ctx, "containers", step);
}

export async function setPortExit(
  ctx: Context,
  { id, leftPortOn }: InputOf<"setPortExit">,
): Promise<Saved> {
  assertNotFuture(ctx, leftPortOn, "leftPortOn");
  const { arrivedOn } = await ctx.db
    .updateTable("containers")
    .set({ leftPortOn })
    .where("id", "=", id)
    .returning("arrivedOn")
    .executeTakeFirstOrThrow();
  if (leftPortOn !== null && (arrivedOn === null || leftPortOn < arrivedOn)) {
    throw createFieldError("leftPortOn", "date_before_arrival");
  }
  return { id };
}

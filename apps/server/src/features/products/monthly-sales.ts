import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";

export function setMonthlySales(
  ctx: Context,
  { id, monthlySales }: InputOf<"setMonthlySales">,
): Promise<Saved> {
  return updateRecord(ctx, "products", { id, typedMonthlySales: monthlySales });
}

import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import type { Context } from "../../context";
import { updateRows } from "../../db/records";
import { lockCosts, revalueReceipts } from "../costs/value-receipts";
import { listLots } from "../receipts/list-lots";
import { lockImportStatus } from "./import-stages";

export async function assignContainer(
  ctx: Context,
  { id, containerId }: InputOf<"assignContainer">,
): Promise<Saved> {
  await lockCosts(ctx);
  importLifecycle.assertAction(await lockImportStatus(ctx, id), "assignContainer");

  const lots = await listLots(ctx, id);
  await updateRows(
    ctx,
    "lots",
    lots.map((lot) => ({ id: lot.id, containerId })),
  );

  // The orders left behind now bear more of their container's bills.
  const formerContainerIds = listUnique(lots.map((lot) => lot.containerId));
  await revalueReceipts(ctx, { importIds: [id], containerIds: formerContainerIds });
  return { id };
}

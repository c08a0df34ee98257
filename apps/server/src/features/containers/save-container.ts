import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { assignContainer } from "../imports/assign-container";
import { recordEta } from "./record-eta";

export async function createContainer(
  ctx: Context,
  { importId, typedEta, ...container }: InputOf<"createContainer">,
): Promise<Saved> {
  const saved = await insertRecord(ctx, "containers", container);
  await recordEta(ctx, { containerId: saved.id, source: "typed", eta: typedEta });
  if (importId) await assignContainer(ctx, { id: importId, containerId: saved.id });
  return saved;
}

export async function updateContainer(
  ctx: Context,
  { typedEta, ...container }: InputOf<"updateContainer">,
): Promise<Saved> {
  const saved = await updateVersioned(ctx, "containers", container);
  await recordEta(ctx, { containerId: saved.id, source: "typed", eta: typedEta });
  return saved;
}
